/** History for a screen. A hidden screen ignores changes until it is focused again. */
import { useMemo } from 'react';
import { getRangeStart } from '../rules/days';
import {
  listHabitHistories,
  readRecentCheckIndex,
} from '../store/habitQueries';
import { useApp, useTable, useToday, useWhileFocused } from './appHooks';

/** Returns the rows of a history table from the start of the last `dayCount` days on. */
export function useRecentRows(table, dayCount) {
  const { store } = useApp();
  const startDate = getRangeStart(useToday(), dayCount);
  return useWhileFocused(store, () => store.readHistory(table, startDate));
}

export function useHabitHistories() {
  const app = useApp();
  const habits = useTable('habits');
  const checkIndex = useWhileFocused(app.store, () =>
    readRecentCheckIndex(app),
  );
  return useMemo(
    () => listHabitHistories(habits, checkIndex),
    [habits, checkIndex],
  );
}
