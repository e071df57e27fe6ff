/** The services that the preview takes from the browser. A string renders as a host view. */
export const TEST_SERVICES = {
  locale: {
    getPreferences: () => ({
      languageTag: 'en-GB',
      region: 'GB',
      uses24HourClock: true,
    }),
  },
  views: {
    AdBanner: 'AdBanner',
    LinearGradient: 'LinearGradient',
    Slider: 'Slider',
    TimePicker: 'TimePicker',
  },
};
