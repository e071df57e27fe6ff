/** Calls `listener` after each commit that changes one of `tables`. */
export const watchTables = (app, tables, listener) =>
  app.store.subscribe(changes => {
    if (changes.some(change => tables.includes(change.table))) {
      listener();
    }
  });

/** Calls `listener` when one of the runtime `fields` changes. */
export const watchRuntime = (app, fields, listener) =>
  app.runtime.subscribe((state, previousState) => {
    if (fields.some(field => state[field] !== previousState[field])) {
      listener(state);
    }
  });

export const combineCleanups =
  (...cleanups) =>
  () =>
    cleanups.forEach(cleanup => cleanup());
