import { createStandIns } from '../../dev/standIns/createStandIns';
import { startApp } from '../../src/startApp';
import { TEST_SERVICES } from './testServices';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Simulates a phone on Jest's fake clock. Its storage and notifications outlive the app. */
export function createPhone({
  time = '2026-01-05T10:00:00Z',
  timeZone = 'UTC',
  entries = [],
  plan = 'free',
} = {}) {
  jest.useFakeTimers({ now: new Date(time) });
  const appEntries = new Map(entries);
  const services = { ...createStandIns({ appEntries }), ...TEST_SERVICES };
  services.clock.state.setState({ timeZone });
  services.billing.setPlan(plan);

  const phone = {
    services,
    appEntries,
    app: null,

    /** Lets time pass with the app's timers running. */
    async advanceTime(durationMs) {
      await jest.advanceTimersByTimeAsync(durationMs);
      services.notifier.deliverDue();
    },
    flushEffects: () => phone.advanceTime(0),
    /** Moves the clock without running any of the app's timers. */
    jumpClock(deltaMs) {
      services.clock.moveBy(deltaMs);
      services.notifier.deliverDue();
    },
    jumpClockTo: timestamp =>
      phone.jumpClock(Date.parse(timestamp) - services.clock.getNow()),
    /** Locks the screen, lets `durationMs` pass, and unlocks it. */
    async suspendFor(durationMs) {
      services.appState.setLocked(true);
      await phone.flushEffects();
      phone.jumpClock(durationMs);
      services.appState.setLocked(false);
      await phone.flushEffects();
    },
    suspendUntil: timestamp =>
      phone.suspendFor(Date.parse(timestamp) - services.clock.getNow()),
    async changeTimeZone(nextTimeZone) {
      services.clock.state.setState({ timeZone: nextTimeZone });
      await phone.advanceTime(SECOND);
    },

    async setOnline(isOnline) {
      services.network.state.setState({ isOnline });
      await phone.flushEffects();
    },

    async launchApp() {
      phone.app = startApp(services);
      await phone.flushEffects();
    },
    killApp: () => phone.app.stop(),
    async restartApp() {
      phone.killApp();
      await phone.launchApp();
    },
    failWritesAfter: writeCount =>
      services.storage.state.setState({ writesUntilFailure: writeCount }),
    /** Runs `action` with only `writeCount` writes reaching storage, then restarts the app. */
    async crashAfterWrites(writeCount, action) {
      phone.failWritesAfter(writeCount);
      await action();
      phone.killApp();
      phone.failWritesAfter(Infinity);
      await phone.launchApp();
    },

    readTable: table => phone.app.store.read(table),
    readHistory: table => phone.app.store.readHistory(table),
    getRuntime: () => phone.app.runtime.getState(),
    getPending: () => services.notifier.state.getState().pending,
    getDisplayed: () => services.notifier.state.getState().displayed,
  };
  return phone;
}

export async function launchPhone(options) {
  const phone = createPhone(options);
  await phone.launchApp();
  return phone;
}
