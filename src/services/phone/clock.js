import { getTimeZone } from 'react-native-localize';

export const clock = {
  getNow: () => Date.now(),
  // Asks the system on each call, because Hermes caches the launch-time zone.
  getTimeZone,
};
