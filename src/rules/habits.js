import { getNameError } from './names';

export const MAX_HABIT_NAME_LENGTH = 40;

export const listActiveHabits = habits =>
  habits
    .filter(habit => habit.active)
    .sort((first, second) => first.sortOrder - second.sortOrder);

export const hasFreeHabitSlot = (habits, tier) =>
  listActiveHabits(habits).length < tier.maxActiveHabits;

/** Returns an error code, or null, for each field that can be invalid. */
export const getHabitErrors = ({ name, days }) => ({
  name: getNameError(name, MAX_HABIT_NAME_LENGTH),
  days: days === 0 ? 'empty' : null,
});
