import { createStore } from 'zustand/vanilla';

/** Records the request and the volume, and plays nothing. `emitEvent` simulates a system event. */
export function createSound() {
  const state = createStore(() => ({ request: null, volume: 1 }));
  const listeners = new Set();
  return {
    state,
    play: request => state.setState({ request }),
    stop: () => state.setState({ request: null }),
    rescheduleStop() {},
    setVolume: volume => state.setState({ volume }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitUntilIdle: () => Promise.resolve(),
    emitEvent: event => listeners.forEach(listener => listener(event)),
  };
}
