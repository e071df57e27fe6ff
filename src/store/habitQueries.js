import { toDayNumber, toLocalDate } from '../rules/days';
import { listActiveHabits } from '../rules/habits';
import { getCurrentStreak } from '../rules/streaks';

/** Covers the longest rate window plus the year by which a check can precede a new habit. */
const RECENT_DAY_COUNT = 425;

const NO_DAYS = new Set();

const getToday = app => toDayNumber(app.runtime.getState().today);

export const readRecentCheckIndex = app =>
  app.readCheckIndex(toLocalDate(getToday(app) - RECENT_DAY_COUNT));

export const getCheckedDays = (checkIndex, habitId) =>
  checkIndex.get(habitId) ?? NO_DAYS;

/** Returns a `{ habit, checkedDays }` history for each active habit. */
export const listHabitHistories = (habits, checkIndex) =>
  listActiveHabits(habits).map(habit => ({
    habit,
    checkedDays: getCheckedDays(checkIndex, habit.id),
  }));

/** Loads the full history only for a streak that reaches beyond the recent days. */
export function readCurrentStreak(app, habit) {
  const today = getToday(app);
  const getStreakIn = checkIndex =>
    getCurrentStreak(
      { habit, checkedDays: getCheckedDays(checkIndex, habit.id) },
      today,
    );
  const recentStreak = getStreakIn(readRecentCheckIndex(app));
  return recentStreak.missedDay >= today - RECENT_DAY_COUNT
    ? recentStreak.count
    : getStreakIn(app.readCheckIndex()).count;
}
