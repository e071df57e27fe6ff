import { toIsoTimestamp } from '../rules/timeZones';
import { findRow } from '../utils/rows';
import { readClock } from './clockActions';

export const isHabitChecked = ({ store }, habitId, localDate) =>
  store
    .readDay('habitChecks', localDate)
    .some(check => check.habitId === habitId);

/** Returns false for a future date, an unknown habit or a failed write. */
export function setHabitChecked(app, { habitId, localDate, isChecked }) {
  const { now, today } = readClock(app);
  if (localDate > today || !findRow(app.store.read('habits'), habitId)) {
    return false;
  }
  const rows = app.store
    .readDay('habitChecks', localDate)
    .filter(check => check.habitId !== habitId);
  if (isChecked) {
    rows.push({ habitId, localDate, doneAt: toIsoTimestamp(now) });
  }
  return app.store.commit({ table: 'habitChecks', localDate, rows });
}

/** Handles a tap on a day. The default `localDate` is today at the moment of the tap. */
export function toggleHabitCheck(
  app,
  habitId,
  localDate = readClock(app).today,
) {
  const isChecked = !isHabitChecked(app, habitId, localDate);
  const isSaved = setHabitChecked(app, { habitId, localDate, isChecked });
  if (isSaved) {
    app.services.haptics.trigger(isChecked ? 'success' : 'light');
  }
  return isSaved;
}
