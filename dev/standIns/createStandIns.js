import { createAppState } from './appState';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createCoach } from './coach';
import { createConsent } from './consent';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createSound } from './sound';
import { createStorage } from './storage';
import { createWidget } from './widget';

/**
 * Creates the stand-ins that need no browser, for the preview, tests and benchmarks.
 * `appEntries` backs the app's storage, and `deviceEntries` the simulated phone's state.
 * `latencyMs` delays the answers of the store and the coach.
 */
export function createStandIns({
  appEntries = new Map(),
  deviceEntries = new Map(),
  latencyMs = 0,
} = {}) {
  const appState = createAppState();
  const clock = createClock(deviceEntries);
  return {
    appState,
    billing: createBilling(deviceEntries, { clock, latencyMs }),
    clock,
    coach: createCoach({ latencyMs }),
    consent: createConsent(deviceEntries),
    files: createFiles(),
    haptics: createHaptics(),
    links: createLinks(),
    network: createNetwork(),
    notifier: createNotifier(deviceEntries, { appState, clock }),
    sound: createSound(),
    splash: { hide() {} },
    storage: createStorage(appEntries),
    widget: createWidget(),
  };
}
