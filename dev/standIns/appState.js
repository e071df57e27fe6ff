import { createStore } from 'zustand/vanilla';

export function createAppState() {
  const state = createStore(() => ({ isLocked: false, isHidden: false }));
  return {
    state,
    isForeground: () =>
      !state.getState().isLocked && !state.getState().isHidden,
    subscribe: state.subscribe,
    setLocked: isLocked => state.setState({ isLocked }),
    /** Simulates a visit to another app, such as system settings. */
    leaveAndReturn() {
      state.setState({ isHidden: true });
      state.setState({ isHidden: false });
    },
  };
}
