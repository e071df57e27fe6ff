import fc from 'fast-check';
import {
  getWeekday,
  getWeekStart,
  toDayNumber,
  toLocalDate,
} from '../../src/rules/days';
import {
  getUtcOffsetMin,
  getWallClock,
  toEpochMs,
} from '../../src/rules/timeZones';

test.each([
  ['2026-01-05T00:00:30Z', 'UTC', 0],
  ['2026-01-05T18:30:00Z', 'Asia/Kolkata', 330],
  ['2026-11-01T05:59:59Z', 'America/New_York', -240],
  ['2026-11-01T06:00:00Z', 'America/New_York', -300],
])(
  'the UTC offset at %s in %s is %d minutes',
  (time, timeZone, expectedOffset) => {
    expect(getUtcOffsetMin(Date.parse(time), timeZone)).toBe(expectedOffset);
  },
);

test('a skipped wall-clock time moves forward by the gap', () => {
  const epochMs = toEpochMs(
    { localDate: '2026-03-29', minuteOfDay: 150 },
    'Europe/Berlin',
  );
  expect(epochMs).toBe(Date.parse('2026-03-29T03:30:00+02:00'));
});

test('a repeated wall-clock time resolves to its first occurrence', () => {
  const epochMs = toEpochMs(
    { localDate: '2026-11-01', minuteOfDay: 90 },
    'America/New_York',
  );
  expect(epochMs).toBe(Date.parse('2026-11-01T01:30:00-04:00'));
});

test('toEpochMs inverts getWallClock', () => {
  const instants = fc.integer({
    min: Date.UTC(2024, 0),
    max: Date.UTC(2030, 0),
  });
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
  );
  const property = fc.property(instants, zones, (epochMs, timeZone) => {
    const wallClock = getWallClock(epochMs, timeZone);
    expect(getWallClock(toEpochMs(wallClock, timeZone), timeZone)).toEqual(
      wallClock,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('weekdays count from Monday', () => {
  expect(getWeekday(toDayNumber('2026-01-05'))).toBe(0);
});

test.each([
  [0, '2026-01-05'],
  [6, '2026-01-04'],
])(
  'with first weekday %d, the week of 7 January starts on %s',
  (firstWeekday, expectedDate) => {
    expect(
      toLocalDate(getWeekStart(toDayNumber('2026-01-07'), firstWeekday)),
    ).toBe(expectedDate);
  },
);
