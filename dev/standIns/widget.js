import { createStore } from 'zustand/vanilla';

export function createWidget() {
  const state = createStore(() => ({ entries: [] }));
  return {
    state,
    setTimeline: async entries => state.setState({ entries }),
    /** Selects an entry as the native widgets do. */
    getEntryAt(now) {
      const { entries } = state.getState();
      return entries.findLast(entry => entry.startsAt <= now) ?? entries[0];
    },
  };
}
