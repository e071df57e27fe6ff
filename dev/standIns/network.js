import { createStore } from 'zustand/vanilla';

export function createNetwork() {
  const state = createStore(() => ({ isOnline: true }));
  return {
    state,
    subscribe(listener) {
      listener(state.getState().isOnline);
      return state.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}
