/** `checkedDays` is a Set of day numbers, and `today` is a day number. */
import { getWeekday } from './days';
import {
  createScheduleLookup,
  includesWeekday,
  listPeriods,
} from './habitSchedule';
import { getStartDay } from './habitCompletion';

/** Returns the streak's `count`, and the `missedDay` that precedes it. */
export function getCurrentStreak({ habit, checkedDays }, today) {
  let count = 0;
  // An unchecked today does not break the streak until the day ends.
  let day = checkedDays.has(today) ? today : today - 1;
  for (const { startDay, days } of listPeriods(habit)) {
    for (; day >= startDay; day--) {
      if (includesWeekday(days, getWeekday(day))) {
        if (!checkedDays.has(day)) {
          return { count, missedDay: day };
        }
        count++;
      }
    }
  }
  return { count, missedDay: day };
}

export function getBestStreak(history, today) {
  const isScheduled = createScheduleLookup(history.habit);
  let bestCount = 0;
  let count = 0;
  for (let day = getStartDay(history); day <= today; day++) {
    if (isScheduled(day)) {
      count = history.checkedDays.has(day) ? count + 1 : 0;
      bestCount = Math.max(bestCount, count);
    }
  }
  return bestCount;
}
