import Slider from '@react-native-community/slider';
import BootSplash from 'react-native-bootsplash';
import LinearGradient from 'react-native-linear-gradient';
import { AdBanner } from './AdBanner';
import { appState } from './appState';
import { billing } from './billing';
import { clock } from './clock';
import { coach } from './coach';
import { consent } from './consent';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { notifier } from './notifier';
import { sound } from './sound';
import { storage } from './storage';
import { TimePicker } from './TimePicker';
import { widget } from './widget';

export const phoneServices = {
  appState,
  billing,
  clock,
  coach,
  consent,
  files,
  haptics,
  links,
  locale,
  network,
  notifier,
  sound,
  storage,
  widget,
  splash: { hide: () => BootSplash.hide() },
  views: { AdBanner, LinearGradient, Slider, TimePicker },
};
