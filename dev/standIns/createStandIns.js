import { createAppState } from './appState';
import { createClock } from './clock';
import { createHaptics } from './haptics';
import { createNotifier } from './notifier';
import { createStorage } from './storage';

/**
 * Creates the stand-ins that need no browser, for the preview and for tests.
 * `appEntries` backs the app's storage, and `deviceEntries` the simulated phone's state.
 */
export function createStandIns({
  appEntries = new Map(),
  deviceEntries = new Map(),
} = {}) {
  const appState = createAppState();
  const clock = createClock(deviceEntries);
  return {
    appState,
    clock,
    haptics: createHaptics(),
    notifier: createNotifier(deviceEntries, { appState, clock }),
    splash: { hide() {} },
    storage: createStorage(appEntries),
  };
}
