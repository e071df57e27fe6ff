import BootSplash from 'react-native-bootsplash';
import LinearGradient from 'react-native-linear-gradient';
import { appState } from './appState';
import { clock } from './clock';
import { haptics } from './haptics';
import { locale } from './locale';
import { notifier } from './notifier';
import { storage } from './storage';

export const phoneServices = {
  appState,
  clock,
  haptics,
  locale,
  notifier,
  storage,
  splash: { hide: () => BootSplash.hide() },
  views: { LinearGradient },
};
