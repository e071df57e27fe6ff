import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { getTier } from '../rules/entitlement';

export const AppContext = createContext(null);

export const useApp = () => useContext(AppContext);

/** `select` must return a primitive or an object with a stable identity. */
export const useRuntime = select => useStore(useApp().runtime, select);

/** `select` must return a primitive or a value that the store returned. */
export function useStored(select) {
  const { store } = useApp();
  return useSyncExternalStore(store.subscribe, () => select(store));
}

export const useTable = table => useStored(store => store.read(table));

export const useSetting = name =>
  useStored(store => store.read('settings')[name]);

export const useToday = () => useRuntime(state => state.today);

export const useIsTimerRunning = () =>
  useStored(store => store.read('timer').status === 'running');

export function useTier() {
  const entitlement = useTable('entitlement');
  return useRuntime(state => getTier(entitlement, state.now));
}

const skipSubscription = () => () => {};

/** Follows `source` (the store or the runtime) only while the screen is focused. */
export function useWhileFocused(source, getSnapshot) {
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? source.subscribe : skipSubscription,
    getSnapshot,
  );
}
