import { createDeviceState } from './deviceState';

/** The real time plus `offsetMs`. A null `timeZone` means the host's zone. */
export function createClock(deviceEntries) {
  const state = createDeviceState(deviceEntries, 'clock', {
    offsetMs: 0,
    timeZone: null,
  });
  return {
    state,
    getNow: () => Date.now() + state.getState().offsetMs,
    getTimeZone: () =>
      state.getState().timeZone ??
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    moveBy: deltaMs =>
      state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + deltaMs })),
  };
}
