import { createStore } from 'zustand/vanilla';

/** Implements MMKV's interface over `entries`. Writes throw once `writesUntilFailure` is 0. */
export function createStorage(entries) {
  const state = createStore(() => ({ writesUntilFailure: Infinity }));

  function countWrite(key) {
    const { writesUntilFailure } = state.getState();
    if (writesUntilFailure === 0) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
    state.setState({ writesUntilFailure: writesUntilFailure - 1 });
  }

  return {
    state,
    getString: key => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    set(key, value) {
      countWrite(key);
      entries.set(key, value);
    },
    remove(key) {
      countWrite(key);
      entries.delete(key);
    },
    clearAll() {
      countWrite('*');
      [...entries.keys()].forEach(key => entries.delete(key));
    },
    trim() {},
  };
}
