import { millisecondsInMinute } from 'date-fns/constants';
import { createSession, isFocus } from './sessions';
import { isBlockActive, isBreak, toSession } from './timer';
import { toEpochMs } from './timeZones';

/** Builds the row of a block that was not timed. `localDate` and `minuteOfDay` give its start. */
export function createManualBlock(
  { id, localDate, minuteOfDay, plannedMin, tagId },
  timeZone,
) {
  const startedAt = toEpochMs({ localDate, minuteOfDay }, timeZone);
  const elapsedMs = plannedMin * millisecondsInMinute;
  return createSession({
    id,
    phase: 'focus',
    plannedMin,
    tagId,
    startedAt,
    endedAt: startedAt + elapsedMs,
    elapsedMs,
    pauses: [],
    timeZone,
  });
}

// The log shows whole minutes, so a block may start in the minute in which another ends.
const toEpochMinute = timestamp =>
  Math.floor(Date.parse(timestamp) / millisecondsInMinute);

const isOverlapping = (first, second) =>
  toEpochMinute(first.startedAt) < toEpochMinute(second.endedAt) &&
  toEpochMinute(second.startedAt) < toEpochMinute(first.endedAt);

/** Returns 'future', 'overlap' or null. */
export function getManualBlockError(block, { sessions, timer, now }) {
  if (Date.parse(block.endedAt) > now) {
    return 'future';
  }
  const otherBlocks = sessions.filter(isFocus);
  if (isBlockActive(timer) && !isBreak(timer)) {
    otherBlocks.push(toSession(timer, now));
  }
  return otherBlocks.some(other => isOverlapping(block, other))
    ? 'overlap'
    : null;
}
