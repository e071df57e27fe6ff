/** Returns a whole percentage, or null when `totalCount` is 0. */
export const getPercent = ({ doneCount, totalCount }) =>
  totalCount === 0 ? null : Math.round((100 * doneCount) / totalCount);
