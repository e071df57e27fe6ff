/** Returns a Map from each key to its items, in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

export const sumValues = values => sumBy(values, value => value);

/** Returns [0, 1, ..., length - 1]. */
export const listIndexes = length =>
  Array.from({ length }, (_, index) => index);

/** Returns the first item with the highest value, or undefined if there is none. */
export const maxBy = (items, getValue) =>
  items.reduce(
    (best, item) => (getValue(item) > getValue(best) ? item : best),
    items[0],
  );
