import { NativeModules } from 'react-native';

export const widget = {
  setTimeline: entries =>
    NativeModules.RipenWidget.setTimeline(JSON.stringify({ entries })),
};
