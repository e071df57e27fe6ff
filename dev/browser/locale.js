export const locale = {
  getPreferences() {
    const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    const { region } = new Intl.Locale(languageTag).maximize();
    return { languageTag, region, uses24HourClock: !hour12 };
  },
};
