import { ACCENT_NAMES } from '../constants/theme';

/** Returns a colour for a new habit or tag, preferring one that no row uses. */
export function suggestAccent(rows) {
  const unusedName = ACCENT_NAMES.find(name =>
    rows.every(row => row.color !== name),
  );
  return unusedName ?? ACCENT_NAMES[rows.length % ACCENT_NAMES.length];
}
