import {
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInMinute,
} from 'date-fns/constants';
import {
  getUtcOffsetMin,
  getWallClockAtOffset,
  toIsoTimestamp,
} from './timeZones';

/** Builds a session row. `startedAt` and `endedAt` are epoch ms. */
export function createSession({
  id,
  phase,
  plannedMin,
  tagId,
  startedAt,
  endedAt,
  elapsedMs,
  pauses,
  timeZone,
}) {
  // After a clock setback, the recorded start can be later than the true one.
  const startMs = Math.min(startedAt, endedAt - elapsedMs);
  const utcOffsetMin = getUtcOffsetMin(endedAt, timeZone);
  return {
    id,
    phase,
    plannedMin,
    startedAt: toIsoTimestamp(startMs),
    endedAt: toIsoTimestamp(endedAt),
    actualSec: Math.floor(elapsedMs / millisecondsInSecond),
    tagId,
    completed: elapsedMs === plannedMin * millisecondsInMinute,
    localDate: getWallClockAtOffset(endedAt, utcOffsetMin).localDate,
    utcOffsetMin,
    pauses,
  };
}

export const isFocus = session => session.phase === 'focus';

export const isCompletedFocus = session =>
  isFocus(session) && session.completed;

export const countCompletedFocus = sessions =>
  sessions.filter(isCompletedFocus).length;

export const isGoalMet = (blockCount, dailyGoal) => blockCount >= dailyGoal;

/** Returns the whole minutes that a session ran. */
export const getSessionMin = session =>
  Math.floor(session.actualSec / secondsInMinute);
