import { toDayNumber } from '../rules/days';
import { groupBy } from '../utils/collections';

const MAX_CACHED_INDEXES = 3;

function buildIndex(checks) {
  const index = new Map();
  groupBy(checks, check => check.habitId).forEach((habitChecks, habitId) => {
    index.set(
      habitId,
      new Set(habitChecks.map(check => toDayNumber(check.localDate))),
    );
  });
  return index;
}

/** Copies only the sets that change, so that other habits' cards need not render. */
function applyDayChange(index, { localDate, rows }) {
  const day = toDayNumber(localDate);
  const checkedIds = new Set(rows.map(check => check.habitId));
  const nextIndex = new Map(index);
  index.forEach((days, habitId) => {
    if (days.has(day) && !checkedIds.has(habitId)) {
      const remainingDays = new Set(days);
      remainingDays.delete(day);
      nextIndex.set(habitId, remainingDays);
    }
  });
  checkedIds.forEach(habitId => {
    if (!index.get(habitId)?.has(day)) {
      nextIndex.set(habitId, new Set(index.get(habitId)).add(day));
    }
  });
  return nextIndex;
}

/**
 * Returns `readCheckIndex(startDate)`, which gives an immutable Map from habit id to
 * the Set of its checked day numbers from `startDate` on. The default is all history.
 */
export function createCheckIndexReader(store) {
  const indexesByStartDate = new Map();

  store.subscribe(changes => {
    for (const change of changes.filter(
      ({ table }) => table === 'habitChecks',
    )) {
      if (change.localDate === undefined) {
        indexesByStartDate.clear();
      }
      indexesByStartDate.forEach((index, startDate) => {
        indexesByStartDate.set(startDate, applyDayChange(index, change));
      });
    }
  });

  return (startDate = '') => {
    if (!indexesByStartDate.has(startDate)) {
      // Start dates move each day, so old indexes would otherwise accumulate.
      if (indexesByStartDate.size >= MAX_CACHED_INDEXES) {
        indexesByStartDate.clear();
      }
      indexesByStartDate.set(
        startDate,
        buildIndex(store.readHistory('habitChecks', startDate)),
      );
    }
    return indexesByStartDate.get(startDate);
  };
}
