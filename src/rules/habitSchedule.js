/**
 * A habit's `days` is a bitmask with Monday as bit 0. Its `schedule` lists the mask
 * in force from each `startDate` on, oldest first, and is 0 while the habit is archived.
 * The first period also covers the days before the habit was created.
 */
import { getWeekday, toDayNumber } from './days';

export const EVERY_DAY = 0b1111111;
export const WEEKDAYS = 0b0011111;
export const WEEKENDS = 0b1100000;

export const includesWeekday = (days, weekday) => (days & (1 << weekday)) !== 0;

export const toggleWeekday = (days, weekday) => days ^ (1 << weekday);

/** Returns `{ startDay, days }` periods, newest first. */
export const listPeriods = habit =>
  habit.schedule
    .map(({ startDate, days }, index) => ({
      startDay: index === 0 ? 0 : toDayNumber(startDate),
      days,
    }))
    .reverse();

/** Returns a function that tells whether `habit` is scheduled on a day number. */
export function createScheduleLookup(habit) {
  const periods = listPeriods(habit);
  return day =>
    includesWeekday(
      periods.find(period => period.startDay <= day).days,
      getWeekday(day),
    );
}

/** Records the habit's current `days` and `active` as in force from `today` on. */
export function recordSchedule(habit, today) {
  const schedule = habit.schedule.filter(period => period.startDate < today);
  if (schedule.length === 0) {
    schedule.push({ startDate: today, days: habit.days });
  }
  const days = habit.active ? habit.days : 0;
  if (schedule[schedule.length - 1].days !== days) {
    schedule.push({ startDate: today, days });
  }
  return { ...habit, schedule };
}
