import { createContext, useContext, useMemo } from 'react';
import { createFormat } from '../localization/createFormat';
import { useApp, useRuntime } from './appHooks';

const FormatContext = createContext(null);

export const useFormat = () => useContext(FormatContext);

export const FormatProvider = ({ children }) => {
  const { locale } = useApp().services;
  // Device preferences can change while the app is in the background.
  useRuntime(state => state.isForeground);
  const { languageTag, region, uses24HourClock } = locale.getPreferences();
  const format = useMemo(
    () => createFormat({ languageTag, region, uses24HourClock }),
    [languageTag, region, uses24HourClock],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
};
