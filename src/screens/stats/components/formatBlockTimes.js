import { getWallClockAtOffset } from '../../../rules/timeZones';

/** Returns a block's start and end, in the zone in which it was logged. */
export const formatBlockTimes = (
  { startedAt, endedAt, utcOffsetMin },
  format,
) =>
  [startedAt, endedAt]
    .map(
      timestamp =>
        getWallClockAtOffset(Date.parse(timestamp), utcOffsetMin).minuteOfDay,
    )
    .map(format.formatTime)
    .join(' – ');
