import { createRandom } from '../../dev/sampleData/createRandom';
import {
  getWeekday,
  listDays,
  toDayNumber,
  toLocalDate,
} from '../../src/rules/days';
import { findPatterns } from '../../src/rules/patterns';
import {
  getEvenSplitPValue,
  getLowerRatePValue,
} from '../../src/rules/significance';
import { listIndexes } from '../../src/utils/collections';
import { buildHabitHistory, buildSession } from '../support/builders';
import { DAY, HOUR } from '../support/testPhone';

const TODAY = '2026-03-01';
const SEED_COUNT = 100;

const FLAT_PROFILE = {
  dayCount: 56,
  pickHour: random => random.pickInteger(8, 19),
  getFinishRate: () => 0.8,
  getCheckRate: () => 0.7,
};

function findGeneratedPatterns(seed, overrides) {
  const { dayCount, pickHour, getFinishRate, getCheckRate } = {
    ...FLAT_PROFILE,
    ...overrides,
  };
  const random = createRandom(seed);
  const today = toDayNumber(TODAY);
  const days = listDays(today, dayCount);
  const sessions = days.flatMap(day =>
    listIndexes(6)
      .map(() => day * DAY + pickHour(random) * HOUR)
      .sort()
      .map((start, index) =>
        buildSession(start, {
          elapsedMin: random.isBelow(getFinishRate(index)) ? 25 : 5,
        }),
      ),
  );
  const checkedDates = days
    .filter(day =>
      random.isBelow(
        getCheckRate({ daysAgo: today - day, weekday: getWeekday(day) }),
      ),
    )
    .map(toLocalDate);
  const habitHistories = [
    buildHabitHistory({ startDate: toLocalDate(days[0]), checkedDates }),
  ];
  return findPatterns({ sessions, habitHistories, today: TODAY });
}

const listPatternsOfAllSeeds = overrides =>
  listIndexes(SEED_COUNT).flatMap(seed =>
    findGeneratedPatterns(seed, overrides),
  );

const countMatches = (patterns, fields) =>
  patterns.filter(pattern =>
    Object.keys(fields).every(key => pattern[key] === fields[key]),
  ).length;

test.each([
  [
    { kind: 'peak', startHour: 14 },
    {
      pickHour: random =>
        random.isBelow(0.35)
          ? random.pickInteger(14, 15)
          : random.pickInteger(8, 19),
    },
  ],
  [
    { kind: 'fatigue', blockCount: 4 },
    { getFinishRate: index => (index < 4 ? 0.9 : 0.45) },
  ],
  [
    { kind: 'rising' },
    { getCheckRate: ({ daysAgo }) => (daysAgo < 14 ? 0.92 : 0.3) },
  ],
  [
    { kind: 'falling' },
    { getCheckRate: ({ daysAgo }) => (daysAgo < 14 ? 0.25 : 0.9) },
  ],
  [{ kind: 'perfect' }, { getCheckRate: () => 1 }],
  [
    { kind: 'weekday', weekday: 2 },
    { getCheckRate: ({ weekday }) => (weekday === 2 ? 0.1 : 0.9) },
  ],
])(
  'a planted %j is found in at least 90 of 100 histories',
  (expectedFields, overrides) => {
    expect(
      countMatches(listPatternsOfAllSeeds(overrides), expectedFields),
    ).toBeGreaterThanOrEqual(90);
  },
);

describe('in 100 flat random histories', () => {
  const patterns = listPatternsOfAllSeeds({});

  test.each(['peak', 'fatigue', 'rising', 'falling', 'perfect', 'weekday'])(
    '%s is reported at most twice',
    kind => {
      expect(countMatches(patterns, { kind })).toBeLessThanOrEqual(2);
    },
  );
});

test('two days of data yield no pattern', () => {
  const overrides = {
    dayCount: 2,
    pickHour: () => 9,
    getFinishRate: () => 1,
    getCheckRate: () => 1,
  };
  expect(findGeneratedPatterns(1, overrides)).toEqual([]);
});

test("Fisher's test gives 17/70 for 1 of 4 against 3 of 4", () => {
  expect(
    getLowerRatePValue(
      { doneCount: 1, totalCount: 4 },
      { doneCount: 3, totalCount: 4 },
    ),
  ).toBeCloseTo(17 / 70, 10);
});

test('the sign test gives 11/1024 for 1 of 10', () => {
  expect(getEvenSplitPValue(1, 10)).toBeCloseTo(11 / 1024, 10);
});
