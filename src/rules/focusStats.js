import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { groupBy, listIndexes, maxBy, sumBy } from '../utils/collections';
import { findRow } from '../utils/rows';
import { getRangeStart, listDays, toDayNumber, toLocalDate } from './days';
import {
  getSessionMin,
  isCompletedFocus,
  isFocus,
  isGoalMet,
} from './sessions';

const HOURS_IN_DAY = 24;

/** Returns the focus blocks, stopped ones included, of the `dayCount` days that end at `today`. */
export function listFocusBlocks(sessions, today, dayCount) {
  const startDate = getRangeStart(today, dayCount);
  return sessions.filter(
    session =>
      isFocus(session) &&
      session.localDate >= startDate &&
      session.localDate <= today,
  );
}

/** Counts each focused minute in the local hour that contains its midpoint, skipping pauses. */
export function getMinutesByHour(completedBlocks) {
  const minutesByHour = new Array(HOURS_IN_DAY).fill(0);
  for (const block of completedBlocks) {
    const focusMs = getSessionMin(block) * millisecondsInMinute;
    const localEndMs =
      Date.parse(block.endedAt) + block.utcOffsetMin * millisecondsInMinute;
    for (
      let elapsedMs = millisecondsInMinute / 2;
      elapsedMs < focusMs;
      elapsedMs += millisecondsInMinute
    ) {
      const laterPausesMs = sumBy(block.pauses, pause =>
        pause.afterMs > elapsedMs ? pause.durationMs : 0,
      );
      const localMs = localEndMs - (focusMs - elapsedMs) - laterPausesMs;
      minutesByHour[Math.floor(localMs / millisecondsInHour) % HOURS_IN_DAY]++;
    }
  }
  return minutesByHour;
}

/** Returns the two consecutive hours with the most minutes. */
export function findPeakWindow(minutesByHour) {
  // On a tie, a window that starts with an empty hour would report the peak an hour early.
  const startHours = listIndexes(HOURS_IN_DAY).filter(
    hour => minutesByHour[hour] > 0,
  );
  const windows = startHours.map(startHour => {
    const hours = [startHour, (startHour + 1) % HOURS_IN_DAY];
    return {
      startHour,
      endHour: startHour + hours.length,
      hours,
      minutes: sumBy(hours, hour => minutesByHour[hour]),
    };
  });
  return maxBy(windows, peakWindow => peakWindow.minutes);
}

function listTagTotals(completedBlocks, tags) {
  return [...groupBy(completedBlocks, block => findRow(tags, block.tagId))]
    .map(([tag, blocks]) => ({ tag, minutes: sumBy(blocks, getSessionMin) }))
    .sort((first, second) => second.minutes - first.minutes);
}

/** Totals the completed focus blocks of the `dayCount` days that end at `today`. */
export function getFocusStats({ sessions, tags, dailyGoal, today, dayCount }) {
  const blocks = listFocusBlocks(sessions, today, dayCount).filter(
    isCompletedFocus,
  );
  const blocksByDate = groupBy(blocks, block => block.localDate);
  const days = listDays(toDayNumber(today), dayCount).map(day => {
    const dayBlocks = blocksByDate.get(toLocalDate(day)) ?? [];
    return {
      day,
      minutes: sumBy(dayBlocks, getSessionMin),
      isGoalMet: isGoalMet(dayBlocks.length, dailyGoal),
    };
  });
  const tagTotals = listTagTotals(blocks, tags);
  return {
    totalMin: sumBy(blocks, getSessionMin),
    days,
    goalMetDayCount: days.filter(day => day.isGoalMet).length,
    minutesByHour: getMinutesByHour(blocks),
    tagTotals,
    billableMin: sumBy(tagTotals, ({ tag, minutes }) =>
      tag?.billable ? minutes : 0,
    ),
  };
}
