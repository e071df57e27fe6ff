import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';

export const locale = {
  getPreferences: () => ({
    languageTag: getLocales()[0].languageTag,
    region: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
