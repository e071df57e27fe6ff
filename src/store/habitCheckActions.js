import { toIsoTimestamp } from '../rules/timeZones';
import { findRow } from '../utils/rows';
import { readClock } from './clockActions';

export const isHabitChecked = ({ store }, habitId, localDate) =>
  store
    .readDay('habitChecks', localDate)
    .some(check => check.habitId === habitId);

function saveCheck(app, { habitId, localDate, isChecked }, { now, today }) {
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

/** Returns false for a future date, an unknown habit or a failed write. */
export const setHabitChecked = (app, check) =>
  saveCheck(app, check, readClock(app));

/** Handles a tap on a day. The default `tappedDate` is today at the moment of the tap. */
export function toggleHabitCheck(app, habitId, tappedDate) {
  const clockReading = readClock(app);
  const localDate = tappedDate ?? clockReading.today;
  const isChecked = !isHabitChecked(app, habitId, localDate);
  const isSaved = saveCheck(
    app,
    { habitId, localDate, isChecked },
    clockReading,
  );
  if (isSaved) {
    app.services.haptics.trigger(isChecked ? 'success' : 'light');
  }
  return isSaved;
}
