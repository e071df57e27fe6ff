/** Exact one-sided tests, which stay valid for the small counts of a few weeks. */
import { listIndexes, sumBy } from '../utils/collections';

function getLogCombinations(itemCount, chosenCount) {
  let logCount = 0;
  for (let index = 0; index < chosenCount; index++) {
    logCount += Math.log((itemCount - index) / (index + 1));
  }
  return logCount;
}

/** Sign test: the chance of at most `lowCount` in `totalCount` trials with even odds. */
export function getEvenSplitPValue(lowCount, totalCount) {
  return sumBy(listIndexes(lowCount + 1), count =>
    Math.exp(getLogCombinations(totalCount, count) - totalCount * Math.LN2),
  );
}

/**
 * Fisher's exact test: the chance that `group` has this few successes if it shares
 * one rate with `otherGroup`. Both are `{ doneCount, totalCount }`.
 */
export function getLowerRatePValue(group, otherGroup) {
  const allDoneCount = group.doneCount + otherGroup.doneCount;
  const logOutcomeCount = getLogCombinations(
    group.totalCount + otherGroup.totalCount,
    allDoneCount,
  );
  let pValue = 0;
  for (
    let count = Math.max(0, allDoneCount - otherGroup.totalCount);
    count <= group.doneCount;
    count++
  ) {
    pValue += Math.exp(
      getLogCombinations(group.totalCount, count) +
        getLogCombinations(otherGroup.totalCount, allDoneCount - count) -
        logOutcomeCount,
    );
  }
  return pValue;
}
