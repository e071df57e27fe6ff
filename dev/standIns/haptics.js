import { createStore } from 'zustand/vanilla';

export function createHaptics() {
  const state = createStore(() => ({ lastKind: null }));
  return { state, trigger: lastKind => state.setState({ lastKind }) };
}
