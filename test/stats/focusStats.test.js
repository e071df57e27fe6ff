import fc from 'fast-check';
import { findPeakWindow, getFocusStats } from '../../src/rules/focusStats';
import { sumBy, sumValues } from '../../src/utils/collections';
import { buildSession, buildTag } from '../support/builders';
import { HOUR, MINUTE } from '../support/testPhone';

const TAGS = [
  buildTag('client', { billable: true, archived: true }),
  buildTag('maths'),
];

const getStats = sessions =>
  getFocusStats({
    sessions,
    tags: TAGS,
    dailyGoal: 2,
    today: '2026-01-07',
    dayCount: 7,
  });

const getBusyHours = session =>
  Object.fromEntries(
    [...getStats([session]).minutesByHour.entries()].filter(
      ([, minutes]) => minutes > 0,
    ),
  );

test('09:40 to 10:25 is split into 20 and 25 minutes', () => {
  expect(
    getBusyHours(buildSession('2026-01-05T09:40Z', { plannedMin: 45 })),
  ).toEqual({ 9: 20, 10: 25 });
});

test('paused hours get no minutes', () => {
  const pauses = [{ afterMs: 10 * MINUTE, durationMs: 3 * HOUR }];
  expect(getBusyHours(buildSession('2026-01-05T09:00Z', { pauses }))).toEqual({
    9: 10,
    12: 15,
  });
});

test('hours are those of the zone in which the block ran', () => {
  const session = buildSession('2026-01-05T23:50+05:30', {
    timeZone: 'Asia/Kolkata',
  });
  expect(getBusyHours(session)).toEqual({ 23: 10, 0: 15 });
});

test.each([
  [
    'a break',
    buildSession('2026-01-05T09:00Z', { phase: 'long', plannedMin: 15 }),
  ],
  ['a stopped block', buildSession('2026-01-05T09:00Z', { elapsedMin: 24 })],
  ['a block before the range', buildSession('2025-12-31T09:00Z')],
  ['a block dated tomorrow', buildSession('2026-01-08T09:00Z')],
])('%s does not count', (_, session) => {
  expect(getStats([session]).totalMin).toBe(0);
});

test('an archived tag keeps its billable minutes', () => {
  const sessions = ['client', 'maths', null].map(tagId =>
    buildSession('2026-01-05T09:00Z', { tagId }),
  );
  expect(getStats(sessions).billableMin).toBe(25);
});

test('a day meets the goal with at least the goal count of blocks', () => {
  const starts = [
    '2026-01-05T09:00Z',
    '2026-01-05T10:00Z',
    '2026-01-06T09:00Z',
  ];
  expect(
    getStats(starts.map(start => buildSession(start))).goalMetDayCount,
  ).toBe(1);
});

test('the peak of a single busy hour starts at that hour', () => {
  const { minutesByHour } = getStats([buildSession('2026-01-05T09:00Z')]);
  expect(findPeakWindow(minutesByHour).startHour).toBe(9);
});

test('the day, hour and tag charts add up to the same total', () => {
  const sessions = fc
    .record({
      start: fc.integer({
        min: Date.UTC(2025, 11, 30),
        max: Date.UTC(2026, 0, 9),
      }),
      plannedMin: fc.constantFrom(15, 25, 45, 60),
      elapsedMin: fc.constantFrom(undefined, undefined, 3),
      tagId: fc.constantFrom(null, 'client', 'maths', 'unknown'),
      timeZone: fc.constantFrom('UTC', 'Asia/Kathmandu', 'America/St_Johns'),
      pauses: fc.array(
        fc.record({
          afterMs: fc.nat(15 * MINUTE),
          durationMs: fc.nat(30 * HOUR),
        }),
        { maxLength: 3 },
      ),
    })
    .map(({ start, ...fields }) => buildSession(start, fields));
  const property = fc.property(
    fc.array(sessions, { minLength: 5, maxLength: 30 }),
    rows => {
      const { totalMin, days, minutesByHour, tagTotals } = getStats(rows);
      expect(sumBy(days, day => day.minutes)).toBe(totalMin);
      expect(sumValues(minutesByHour)).toBe(totalMin);
      expect(sumBy(tagTotals, tagTotal => tagTotal.minutes)).toBe(totalMin);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 200 });
});
