/**
 * The one module that reads and writes storage. Tables load on first use.
 *
 * A change is `{ table, value }`, which replaces a table, or
 * `{ table, localDate, rows }`, which replaces one day of a history table.
 */
import { FORMAT_VERSION } from './format';
import { createQuarantine } from './quarantine';
import { TABLES } from './tables';

const JOURNAL_KEY = 'journal';

export function createStore(storage, { onWriteError, onUnreadableValue }) {
  const quarantine = createQuarantine(storage);
  const contentsByTable = new Map();
  const unsavedTables = new Set();
  const listeners = new Set();
  let hasJournal = false;

  /** Brings storage up to date with memory, and throws if a write fails. */
  function flushWrites() {
    quarantine.saveCopies();
    for (const table of unsavedTables) {
      storage.set(table, contentsByTable.get(table).serialize());
      unsavedTables.delete(table);
    }
    if (hasJournal) {
      storage.remove(JOURNAL_KEY);
      hasJournal = false;
    }
  }

  function tryWrite(write) {
    try {
      write();
      return true;
    } catch (error) {
      onWriteError(error);
      return false;
    }
  }

  function loadTable(table) {
    if (!contentsByTable.has(table)) {
      const text = storage.getString(table);
      const { wrapValue, parseText } = TABLES[table];
      contentsByTable.set(
        table,
        text === undefined ? wrapValue() : parseText(text),
      );
    }
    return contentsByTable.get(table);
  }

  /** Runs `query` on a table. If the table is unreadable, runs it on what is recoverable. */
  function queryTable(table, query) {
    try {
      return query(loadTable(table));
    } catch {
      const text = storage.getString(table);
      const latestText = contentsByTable.get(table)?.serialize() ?? text;
      quarantine.queueCopy(table, text);
      contentsByTable.set(table, TABLES[table].recoverText(latestText));
      unsavedTables.add(table);
      onUnreadableValue();
      return query(contentsByTable.get(table));
    }
  }

  const applyChange = ({ table, value, localDate, rows }) =>
    localDate === undefined
      ? TABLES[table].wrapValue(value)
      : queryTable(table, contents => contents.replaceDay(localDate, rows));

  function stageChange(change) {
    contentsByTable.set(change.table, applyChange(change));
    unsavedTables.add(change.table);
  }

  function writeChange(change) {
    const contents = applyChange(change);
    flushWrites();
    storage.set(change.table, contents.serialize());
    contentsByTable.set(change.table, contents);
  }

  /** The journal write is the commit point: after a crash, the next launch replays it. */
  function writeJournaledChanges(changes) {
    flushWrites();
    storage.set(
      JOURNAL_KEY,
      JSON.stringify({ version: FORMAT_VERSION, data: changes }),
    );
    hasJournal = true;
    changes.forEach(stageChange);
    tryWrite(flushWrites);
  }

  function replayJournal() {
    const text = storage.getString(JOURNAL_KEY);
    if (text === undefined) {
      return;
    }
    hasJournal = true;
    try {
      JSON.parse(text).data.forEach(stageChange);
    } catch {
      quarantine.queueCopy(JOURNAL_KEY, text);
      onUnreadableValue();
    }
    tryWrite(flushWrites);
  }

  const notifyListeners = changes =>
    listeners.forEach(listener => listener(changes));

  /** Saves all of `changes` or none, and returns whether they were saved. */
  function commit(...changes) {
    const isSaved = tryWrite(() =>
      changes.length === 1
        ? writeChange(changes[0])
        : writeJournaledChanges(changes),
    );
    if (isSaved) {
      notifyListeners(changes);
    }
    return isSaved;
  }

  /** Removes every key in one step, then writes `keptTable` back. It needs no free space. */
  function clearAllExcept(keptTable) {
    const keptValue = queryTable(keptTable, contents => contents.value);
    if (!tryWrite(() => storage.clearAll())) {
      return false;
    }
    storage.trim();
    quarantine.discardUnsaved();
    contentsByTable.clear();
    unsavedTables.clear();
    stageChange({ table: keptTable, value: keptValue });
    tryWrite(flushWrites);
    notifyListeners(Object.keys(TABLES).map(table => ({ table })));
    return true;
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  replayJournal();

  return {
    read: table => queryTable(table, contents => contents.value),
    readDay: (table, localDate) =>
      queryTable(table, contents => contents.readDay(localDate)),
    /** Returns rows from `startDate` on, oldest day first. The default is all rows. */
    readHistory: (table, startDate = '') =>
      queryTable(table, contents => contents.readSince(startDate)),
    getUnreadableCount: quarantine.getCount,
    flushWrites: () => tryWrite(flushWrites),
    commit,
    clearAllExcept,
    subscribe,
  };
}
