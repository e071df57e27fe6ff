import { createStore } from 'zustand/vanilla';

/** Creates stand-in state that outlives an app restart, as the phone's own state does. */
export function createDeviceState(deviceEntries, key, initialState) {
  const savedState = JSON.parse(deviceEntries.get(key) ?? '{}');
  const state = createStore(() => ({ ...initialState, ...savedState }));
  state.subscribe(value => deviceEntries.set(key, JSON.stringify(value)));
  return state;
}
