/** A `history` is `{ habit, checkedDays }`, where `checkedDays` is a Set of day numbers. */
import { listDays, toDayNumber } from './days';
import { createScheduleLookup } from './habitSchedule';

/** A habit starts on the day it was created, or on its first check if that is earlier. */
export function getStartDay({ habit, checkedDays }) {
  return Math.min(toDayNumber(habit.schedule[0].startDate), ...checkedDays);
}

/**
 * Describes the `dayCount` days that end at `today`. `isDue` marks the days that count
 * in a rate: scheduled, not before the habit's start, and not an unfinished today.
 */
export function listHabitDays(history, today, dayCount) {
  const isScheduledOn = createScheduleLookup(history.habit);
  const startDay = getStartDay(history);
  return listDays(today, dayCount).map(day => {
    const isDone = history.checkedDays.has(day);
    const isScheduled =
      isScheduledOn(day) && (day >= startDay || day === today);
    return {
      day,
      isDone,
      isScheduled,
      isDue: isScheduled && (isDone || day < today),
    };
  });
}

export const countDoneDays = habitDays =>
  habitDays.filter(habitDay => habitDay.isDone).length;

/** Returns the `{ doneCount, totalCount }` of days from `listHabitDays`. */
export function getHabitCompletion(habitDays) {
  const dueDays = habitDays.filter(habitDay => habitDay.isDue);
  return {
    doneCount: countDoneDays(dueDays),
    totalCount: dueDays.length,
  };
}
