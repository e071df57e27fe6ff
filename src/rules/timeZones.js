/**
 * Conversions between instants and wall-clock time in a named IANA zone.
 * Hermes keeps the launch-time zone in `Date` after the device changes zone,
 * so nothing here uses a local-time method of `Date`.
 */
import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { toDayNumber, toLocalDate } from './days';

const formattersByZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByZone.set(timeZone, formatter);
  }
  return formattersByZone.get(timeZone);
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `epochMs`. */
export function getUtcOffsetMin(epochMs, timeZone) {
  const fields = getFormatter(timeZone).format(epochMs).match(/\d+/g);
  const [month, day, year, hour, minute] = fields.map(Number);
  // Some engines format the first hour of the day as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return (
    wallClockMs / millisecondsInMinute -
    Math.floor(epochMs / millisecondsInMinute)
  );
}

/** Returns the date and minute of the day at a fixed UTC offset. */
export function getWallClockAtOffset(epochMs, utcOffsetMin) {
  const wallClockMin =
    Math.floor(epochMs / millisecondsInMinute) + utcOffsetMin;
  return {
    localDate: toLocalDate(Math.floor(wallClockMin / minutesInDay)),
    minuteOfDay: wallClockMin % minutesInDay,
  };
}

export const getWallClock = (epochMs, timeZone) =>
  getWallClockAtOffset(epochMs, getUtcOffsetMin(epochMs, timeZone));

/**
 * Returns the epoch ms of a wall-clock time. A time that occurs twice resolves to
 * its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function toEpochMs({ localDate, minuteOfDay }, timeZone) {
  const wallClockMs =
    toDayNumber(localDate) * millisecondsInDay +
    minuteOfDay * millisecondsInMinute;
  const applyOffset = offsetMin =>
    wallClockMs - offsetMin * millisecondsInMinute;
  const offsetBefore = getUtcOffsetMin(
    wallClockMs - millisecondsInDay,
    timeZone,
  );
  const offsetAfter = getUtcOffsetMin(
    wallClockMs + millisecondsInDay,
    timeZone,
  );
  if (offsetBefore === offsetAfter) {
    return applyOffset(offsetBefore);
  }
  const validOffset = [offsetBefore, offsetAfter].find(
    offsetMin =>
      getUtcOffsetMin(applyOffset(offsetMin), timeZone) === offsetMin,
  );
  return applyOffset(validOffset ?? offsetBefore);
}

export const toIsoTimestamp = epochMs => new Date(epochMs).toISOString();

const padField = value => String(value).padStart(2, '0');

/** Formats a count as two base-60 fields: minutes as HH:mm, or seconds as mm:ss. */
export function toClockText(count) {
  return `${padField(Math.floor(count / 60))}:${padField(count % 60)}`;
}

/** Parses HH:mm. */
export function toMinuteOfDay(clockText) {
  const [hours, minutes] = clockText.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

/** Rewrites an ISO timestamp in a fixed offset, as in 2026-01-05T10:25:00+01:00. */
export function toOffsetTimestamp(timestamp, utcOffsetMin) {
  const wallClock = toIsoTimestamp(
    Date.parse(timestamp) + utcOffsetMin * millisecondsInMinute,
  );
  const sign = utcOffsetMin < 0 ? '-' : '+';
  return (
    wallClock.slice(0, -'.000Z'.length) +
    sign +
    toClockText(Math.abs(utcOffsetMin))
  );
}
