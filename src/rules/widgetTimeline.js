import { addDays } from './days';
import { countCompletedFocus } from './sessions';
import { settleTimer } from './timerSettlement';
import { getWallClock, toEpochMs } from './timeZones';

export const WIDGET_LINKS = { start: 'ripen://start', timer: 'ripen://timer' };

function getNextMidnight(epochMs, timeZone) {
  const localDate = addDays(getWallClock(epochMs, timeZone).localDate, 1);
  return toEpochMs({ localDate, minuteOfDay: 0 }, timeZone);
}

/**
 * Returns the widget's state at `now` and at each later instant at which it changes
 * with the app closed. `sessions` and `checks` are the rows from today on.
 */
export function buildWidgetTimeline({
  timer,
  settings,
  sessions,
  checks,
  now,
  timeZone,
}) {
  const events = timer.endsAt > now ? [now, timer.endsAt] : [now];
  const instants = new Set(
    events.flatMap(time => [time, getNextMidnight(time, timeZone)]),
  );

  return [...instants]
    .sort((first, second) => first - second)
    .map(startsAt => {
      const settled = settleTimer(timer, {
        now: startsAt,
        previousNow: now,
        timeZone,
        settings,
      });
      const { localDate } = getWallClock(startsAt, timeZone);
      const isOnDate = row => row?.localDate === localDate;
      return {
        startsAt,
        timer: settled.timer,
        blockCount: countCompletedFocus(
          [...sessions, settled.session].filter(isOnDate),
        ),
        habitCount: checks.filter(isOnDate).length,
      };
    });
}
