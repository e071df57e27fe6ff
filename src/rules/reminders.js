import { getWeekday, toDayNumber, toLocalDate } from './days';
import { includesWeekday } from './habitSchedule';
import { getWallClock, toEpochMs, toMinuteOfDay } from './timeZones';

export const REMINDER_ID_PREFIX = 'habit:';

/** iOS holds 64 pending notifications. The app stays at 50, one of which is the timer's. */
const MAX_REMINDER_COUNT = 49;

const LOCAL_DATE_LENGTH = 10;

const toReminderId = (localDate, habitId) =>
  `${REMINDER_ID_PREFIX}${localDate}:${habitId}`;

export function parseReminderId(id) {
  const fields = id.slice(REMINDER_ID_PREFIX.length);
  return {
    localDate: fields.slice(0, LOCAL_DATE_LENGTH),
    habitId: fields.slice(LOCAL_DATE_LENGTH + 1),
  };
}

export const listRemindedHabits = (habits, settings) =>
  habits.filter(
    habit =>
      settings.remindersOn && habit.active && habit.reminderTime !== null,
  );

/**
 * Returns the `{ id, time, habit }` reminders that should be pending, soonest first.
 * Each is a one-off, because a repeating notification cannot skip a checked day.
 */
export function planReminders({ remindedHabits, isChecked, now, timeZone }) {
  const reminders = [];
  let day = toDayNumber(getWallClock(now, timeZone).localDate);
  for (
    ;
    remindedHabits.length > 0 && reminders.length < MAX_REMINDER_COUNT;
    day++
  ) {
    const localDate = toLocalDate(day);
    for (const habit of remindedHabits) {
      if (
        !includesWeekday(habit.days, getWeekday(day)) ||
        isChecked(habit.id, localDate)
      ) {
        continue;
      }
      const time = toEpochMs(
        { localDate, minuteOfDay: toMinuteOfDay(habit.reminderTime) },
        timeZone,
      );
      if (time > now) {
        reminders.push({ id: toReminderId(localDate, habit.id), time, habit });
      }
    }
  }
  return reminders
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_REMINDER_COUNT);
}
