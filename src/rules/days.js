/**
 * Calendar arithmetic without a time zone. A `localDate` is a YYYY-MM-DD string,
 * and a `dayNumber` is the same date as a count of days since 1970-01-01.
 */
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const EPOCH_WEEKDAY = 3;

export const toDayNumber = localDate =>
  Date.parse(localDate) / millisecondsInDay;

export const toLocalDate = dayNumber =>
  new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);

export const addDays = (localDate, dayCount) =>
  toLocalDate(toDayNumber(localDate) + dayCount);

/** Returns 0 for Monday through 6 for Sunday. */
export const getWeekday = dayNumber => (dayNumber + EPOCH_WEEKDAY) % daysInWeek;

/** Returns the seven weekday indexes, starting at `firstWeekday`. */
export const listWeekdays = firstWeekday =>
  Array.from(
    { length: daysInWeek },
    (_, index) => (firstWeekday + index) % daysInWeek,
  );

export const getWeekStart = (dayNumber, firstWeekday) =>
  dayNumber -
  ((getWeekday(dayNumber) - firstWeekday + daysInWeek) % daysInWeek);

/** Returns `dayCount` ascending day numbers that end at `lastDay`. */
export const listDays = (lastDay, dayCount) =>
  Array.from(
    { length: dayCount },
    (_, index) => lastDay - dayCount + 1 + index,
  );

/** Returns the first localDate of the `dayCount` days that end at `today`. */
export const getRangeStart = (today, dayCount) => addDays(today, 1 - dayCount);

export const getDayOfMonth = dayNumber =>
  new Date(dayNumber * millisecondsInDay).getUTCDate();

export const getMonthStart = dayNumber =>
  dayNumber - getDayOfMonth(dayNumber) + 1;

/** Whether a well-formed localDate exists, which 2026-02-30 does not. */
export const isRealDate = localDate => isValid(parseISO(localDate));
