import { removeRow } from '../utils/rows';

/** Returns the change that removes `session`. */
export function buildSessionRemoval(store, { id, localDate }) {
  const rows = removeRow(store.readDay('sessions', localDate), id);
  return { table: 'sessions', localDate, rows };
}

/** Returns the change that inserts `session`, or replaces the row with its id. */
export function buildSessionUpsert(store, session) {
  const removal = buildSessionRemoval(store, session);
  const rows = [...removal.rows, session].sort(
    (first, second) =>
      Date.parse(first.startedAt) - Date.parse(second.startedAt),
  );
  return { ...removal, rows };
}

/** Saves the timer and, unless it is null, `session` in one commit. */
export function commitTimer(store, timer, session) {
  const timerChange = { table: 'timer', value: timer };
  return session === null
    ? store.commit(timerChange)
    : store.commit(buildSessionUpsert(store, session), timerChange);
}
