import { v4 as createId } from 'uuid';
import { HABIT_ICON_ROWS } from '../constants/habitOptions';
import { suggestAccent } from '../rules/accents';
import {
  getHabitErrors,
  hasFreeHabitSlot,
  listActiveHabits,
} from '../rules/habits';
import { EVERY_DAY, recordSchedule } from '../rules/habitSchedule';
import { normalizeName } from '../rules/names';
import { toIsoTimestamp } from '../rules/timeZones';
import { findRow, removeRow, updateRow, upsertRow } from '../utils/rows';
import { readTier } from './billingActions';
import { readClock } from './clockActions';

export const canActivateHabit = app =>
  hasFreeHabitSlot(app.store.read('habits'), readTier(app));

/** Returns the editable fields of a new habit. It has its id already, so saving twice is harmless. */
export const createHabitDraft = ({ store }) => ({
  id: createId(),
  name: '',
  icon: HABIT_ICON_ROWS[0][0],
  color: suggestAccent(store.read('habits')),
  days: EVERY_DAY,
  reminderTime: null,
});

/** Returns 'saved', 'invalid', 'limitReached' or 'failed'. */
export function saveHabit(app, fields) {
  const { now, today } = readClock(app);
  const habits = app.store.read('habits');
  const storedHabit = findRow(habits, fields.id);
  const habit = {
    active: true,
    createdAt: toIsoTimestamp(now),
    sortOrder: Math.max(-1, ...habits.map(({ sortOrder }) => sortOrder)) + 1,
    schedule: [],
    ...storedHabit,
    ...fields,
  };
  if (Object.values(getHabitErrors(habit)).some(Boolean)) {
    return 'invalid';
  }
  if (habit.active && !storedHabit?.active && !canActivateHabit(app)) {
    return 'limitReached';
  }
  const row = recordSchedule(
    { ...habit, name: normalizeName(habit.name) },
    today,
  );
  return app.store.commit({ table: 'habits', value: upsertRow(habits, row) })
    ? 'saved'
    : 'failed';
}

/** Swaps an active habit with its neighbour. `offset` is -1 for up or 1 for down. */
export function moveHabit({ store }, habitId, offset) {
  const habits = store.read('habits');
  const activeHabits = listActiveHabits(habits);
  const habit = findRow(activeHabits, habitId);
  const neighbor = activeHabits[activeHabits.indexOf(habit) + offset];
  if (!habit || !neighbor) {
    return false;
  }
  const movedHabits = updateRow(habits, habit.id, {
    sortOrder: neighbor.sortOrder,
  });
  return store.commit({
    table: 'habits',
    value: updateRow(movedHabits, neighbor.id, { sortOrder: habit.sortOrder }),
  });
}

export const deleteHabit = ({ store }, habitId) =>
  store.commit(
    { table: 'habits', value: removeRow(store.read('habits'), habitId) },
    {
      table: 'habitChecks',
      value: store
        .readHistory('habitChecks')
        .filter(check => check.habitId !== habitId),
    },
  );
