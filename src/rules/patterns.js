/** Finds patterns in recent history, and reports one only if chance is an unlikely cause. */
import { groupBy, maxBy, sumValues } from '../utils/collections';
import { getWeekday, listWeekdays, toDayNumber } from './days';
import {
  findPeakWindow,
  getMinutesByHour,
  listFocusBlocks,
} from './focusStats';
import { getHabitCompletion, listHabitDays } from './habitCompletion';
import { getPercent } from './rates';
import { countCompletedFocus, isCompletedFocus } from './sessions';
import { getEvenSplitPValue, getLowerRatePValue } from './significance';

export const PATTERN_DAY_COUNT = 56;

const TREND_DAY_COUNT = 14;
const MIN_PEAK_BLOCK_COUNT = 8;
const MIN_PEAK_DAY_COUNT = 3;
const MIN_GROUP_SIZE = 4;
const MIN_PERFECT_DAY_COUNT = 7;
const MAX_P_VALUE = 0.01;

/**
 * Each candidate has a `low` and a `high` completion. Returns the one whose gap is
 * clearest, with a Bonferroni correction for the number of candidates tried.
 */
function findSignificantGap(candidates) {
  const significant = candidates
    .filter(
      ({ low, high }) =>
        Math.min(low.totalCount, high.totalCount) >= MIN_GROUP_SIZE,
    )
    .map(candidate => ({
      candidate,
      pValue: getLowerRatePValue(candidate.low, candidate.high),
    }))
    .filter(({ pValue }) => pValue <= MAX_P_VALUE / candidates.length);
  return maxBy(significant, ({ pValue }) => -pValue)?.candidate;
}

function findPeakHours(blocks) {
  const completedBlocks = blocks.filter(isCompletedFocus);
  const dayCount = new Set(completedBlocks.map(block => block.localDate)).size;
  if (
    completedBlocks.length < MIN_PEAK_BLOCK_COUNT ||
    dayCount < MIN_PEAK_DAY_COUNT
  ) {
    return undefined;
  }
  const minutesByHour = getMinutesByHour(completedBlocks);
  const totalMin = sumValues(minutesByHour);
  const peak = findPeakWindow(minutesByHour);
  const runnerUp = findPeakWindow(
    minutesByHour.map((minutes, hour) =>
      peak.hours.includes(hour) ? 0 : minutes,
    ),
  );

  // Blocks are the independent observations, so the test counts in blocks of average length.
  const toBlockCount = minutes =>
    Math.round((minutes / totalMin) * completedBlocks.length);
  const runnerUpCount = toBlockCount(runnerUp?.minutes ?? 0);
  if (
    getEvenSplitPValue(
      runnerUpCount,
      runnerUpCount + toBlockCount(peak.minutes),
    ) > MAX_P_VALUE
  ) {
    return undefined;
  }
  return {
    kind: 'peak',
    ...peak,
    totalMin,
    percent: getPercent({ doneCount: peak.minutes, totalCount: totalMin }),
  };
}

/** Returns the completion of each day's first `blockCount` blocks, and of its later ones. */
export function splitBlockCompletion(blocks, blockCount) {
  const days = [...groupBy(blocks, block => block.localDate).values()];
  const getCompletion = selectBlocks => {
    const selected = days.flatMap(selectBlocks);
    return {
      doneCount: countCompletedFocus(selected),
      totalCount: selected.length,
    };
  };
  return {
    early: getCompletion(dayBlocks => dayBlocks.slice(0, blockCount)),
    late: getCompletion(dayBlocks => dayBlocks.slice(blockCount)),
  };
}

function findFatigue(blocks) {
  const candidates = [2, 3, 4, 5].map(blockCount => {
    const { early, late } = splitBlockCompletion(blocks, blockCount);
    return { kind: 'fatigue', blockCount, low: late, high: early };
  });
  return findSignificantGap(candidates);
}

function findHabitTrend(habit, habitDays) {
  const recent = getHabitCompletion(habitDays.slice(-TREND_DAY_COUNT));
  const earlier = getHabitCompletion(habitDays.slice(0, -TREND_DAY_COUNT));
  const change = findSignificantGap([
    { kind: 'rising', habit, low: earlier, high: recent },
    { kind: 'falling', habit, low: recent, high: earlier },
  ]);
  const isPerfect =
    recent.totalCount >= MIN_PERFECT_DAY_COUNT &&
    recent.doneCount === recent.totalCount;
  return (
    change ?? (isPerfect ? { kind: 'perfect', habit, high: recent } : undefined)
  );
}

function findHardestWeekday(habit, habitDays) {
  const candidates = listWeekdays(0).map(weekday => ({
    kind: 'weekday',
    habit,
    weekday,
    low: getHabitCompletion(
      habitDays.filter(({ day }) => getWeekday(day) === weekday),
    ),
    high: getHabitCompletion(
      habitDays.filter(({ day }) => getWeekday(day) !== weekday),
    ),
  }));
  return findSignificantGap(candidates);
}

export function findPatterns({ sessions, habitHistories, today }) {
  const blocks = listFocusBlocks(sessions, today, PATTERN_DAY_COUNT);
  const habitPatterns = habitHistories.flatMap(history => {
    const habitDays = listHabitDays(
      history,
      toDayNumber(today),
      PATTERN_DAY_COUNT,
    );
    return [
      findHabitTrend(history.habit, habitDays),
      findHardestWeekday(history.habit, habitDays),
    ];
  });
  return [findPeakHours(blocks), findFatigue(blocks), ...habitPatterns].filter(
    Boolean,
  );
}
