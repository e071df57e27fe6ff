import fc from 'fast-check';
import { createStorage } from '../../dev/standIns/storage';
import { addDays } from '../../src/rules/days';
import { INITIAL_SETTINGS } from '../../src/rules/settings';
import { createStore } from '../../src/store/storage/createStore';

const TAG = {
  id: 'tag-1',
  name: 'Maths',
  billable: false,
  color: 'green',
  archived: false,
};

let entries;
let storage;
let callbacks;
beforeEach(() => {
  entries = new Map();
  storage = createStorage(entries);
  callbacks = { onWriteError: jest.fn(), onUnreadableValue: jest.fn() };
});

const openStore = () => createStore(storage, callbacks);

const buildDayChange = (localDate, habitIds) => ({
  table: 'habitChecks',
  localDate,
  rows: habitIds.map(habitId => ({
    habitId,
    localDate,
    doneAt: '2026-01-05T10:00:00.000Z',
  })),
});

test('a table is versioned JSON under its own key', () => {
  openStore().commit({ table: 'tags', value: [TAG] });
  expect(JSON.parse(entries.get('tags'))).toEqual({ version: 1, data: [TAG] });
});

test('a failed write is reported and changes nothing', () => {
  const store = openStore();
  storage.state.setState({ writesUntilFailure: 0 });
  expect(store.commit({ table: 'tags', value: [TAG] })).toBe(false);
  expect(callbacks.onWriteError).toHaveBeenCalledTimes(1);
  expect(store.read('tags')).toEqual([]);
});

test('a half-applied journal does not overwrite a later commit', () => {
  const store = openStore();
  storage.state.setState({ writesUntilFailure: 1 });
  store.commit(
    { table: 'tags', value: [] },
    buildDayChange('2026-01-05', ['a']),
  );
  storage.state.setState({ writesUntilFailure: Infinity });
  store.commit({ table: 'tags', value: [TAG] });
  expect(openStore().read('tags')).toEqual([TAG]);
  expect(openStore().readHistory('habitChecks')).toHaveLength(1);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"dailyG'],
  [
    'an invalid field',
    JSON.stringify({ version: 1, data: { ...INITIAL_SETTINGS, dailyGoal: 0 } }),
  ],
  ['a newer format', JSON.stringify({ version: 2, data: INITIAL_SETTINGS })],
])('a table with %s', (_, text) => {
  beforeEach(() => {
    openStore().commit({ table: 'tags', value: [TAG] });
    entries.set('settings', text);
  });

  test('is reported, and the other tables open', () => {
    const store = openStore();
    expect(store.read('settings')).toEqual(INITIAL_SETTINGS);
    expect(store.read('tags')).toEqual([TAG]);
    expect(callbacks.onUnreadableValue).toHaveBeenCalledTimes(1);
  });

  test.each([0, 1, Infinity])(
    'keeps its text when %d further writes succeed',
    writeCount => {
      const store = openStore();
      storage.state.setState({ writesUntilFailure: writeCount });
      store.commit({
        table: 'settings',
        value: { ...store.read('settings'), dailyGoal: 2 },
      });
      expect([...entries.values()]).toContain(text);
    },
  );
});

describe('a history table with one damaged day', () => {
  let damagedText;
  beforeEach(() => {
    openStore().commit(
      buildDayChange('2026-01-01', ['a']),
      buildDayChange('2026-01-02', ['damaged']),
      buildDayChange('2026-01-03', ['c']),
    );
    damagedText = entries.get('habitChecks').replace('"damaged"', '???');
    entries.set('habitChecks', damagedText);
  });

  test('reads later days without parsing the damaged one', () => {
    expect(openStore().readDay('habitChecks', '2026-01-03')).toHaveLength(1);
    expect(callbacks.onUnreadableValue).not.toHaveBeenCalled();
  });

  test('recovers the other days and sets the original text aside', () => {
    const store = openStore();
    expect(
      store.readHistory('habitChecks').map(check => check.habitId),
    ).toEqual(['a', 'c']);
    store.flushWrites();
    expect(entries.get('unreadable.habitChecks.1')).toBe(damagedText);
  });
});

test('a history table equals a plain object after random writes and reopenings', () => {
  const steps = fc.record({
    localDate: fc.nat(12).map(offset => addDays('2025-12-25', offset)),
    habitIds: fc.array(fc.constantFrom('a', 'line\nbreak', '"],\n', '読書📚'), {
      maxLength: 2,
    }),
    shouldReopen: fc.boolean(),
  });
  const property = fc.property(
    fc.array(steps, { minLength: 1, maxLength: 30 }),
    script => {
      entries.clear();
      let store = openStore();
      const expectedDays = {};
      for (const { localDate, habitIds, shouldReopen } of script) {
        store = shouldReopen ? openStore() : store;
        const change = buildDayChange(localDate, habitIds);
        store.commit(change);
        expectedDays[localDate] = habitIds.length > 0 ? change.rows : undefined;
      }
      const expectedRows = Object.keys(expectedDays)
        .sort()
        .flatMap(date => expectedDays[date] ?? []);
      expect(JSON.parse(entries.get('habitChecks')).data).toEqual(expectedDays);
      expect(openStore().readHistory('habitChecks')).toEqual(expectedRows);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
});
