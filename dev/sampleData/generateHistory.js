import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import {
  getWeekday,
  listDays,
  toDayNumber,
  toLocalDate,
} from '../../src/rules/days';
import { includesWeekday } from '../../src/rules/habitSchedule';
import { createSession } from '../../src/rules/sessions';
import {
  getWallClock,
  toEpochMs,
  toIsoTimestamp,
} from '../../src/rules/timeZones';
import { TABLES } from '../../src/store/storage/tables';
import { createRandom } from './createRandom';
import { SAMPLE_ADVICE, SAMPLE_HABITS, SAMPLE_TAGS } from './sampleContent';

/** A year has about 2,000 sessions and 1,500 checks, and `heavy` has ten such years. */
const SIZES = {
  demo: { dayCount: 42, habitCount: 3 },
  year: { dayCount: 365, habitCount: 5 },
  heavy: { dayCount: 3650, habitCount: 5 },
};

export const HISTORY_NAMES = Object.keys(SIZES);

/** The first four blocks of a day fall in the morning, and later ones are often stopped early. */
function generateDayBlocks(midnightMs, { tags, timeZone, random }) {
  let minuteOfDay = 9 * minutesInHour + random.pickInteger(-10, 15);
  return Array.from({ length: random.pickInteger(3, 8) }, (_, index) => {
    const isMorning = index < 4;
    const plannedMin = isMorning ? 25 : random.pickItem([15, 25, 25, 45, 60]);
    const isCompleted = random.isBelow(isMorning ? 0.96 : 0.6);
    const elapsedMin = isCompleted
      ? plannedMin
      : random.pickInteger(2, plannedMin - 2);
    minuteOfDay += isMorning ? 0 : random.pickInteger(20, 110);
    const startedAt = midnightMs + minuteOfDay * millisecondsInMinute;
    const elapsedMs = elapsedMin * millisecondsInMinute;
    minuteOfDay += elapsedMin + 5;
    return createSession({
      id: random.createId(),
      phase: 'focus',
      plannedMin,
      tagId: random.isBelow(0.92)
        ? random.pickItem([tags[0], ...tags]).id
        : null,
      startedAt,
      endedAt: startedAt + elapsedMs,
      elapsedMs,
      pauses: [],
      timeZone,
    });
  });
}

function generateHabit({ getCheckRate, ...fields }, sortOrder, days, random) {
  const id = random.createId();
  const today = days[days.length - 1].day;
  const checks = days
    .filter(({ day }) => includesWeekday(fields.days, getWeekday(day)))
    .filter(({ day }) =>
      random.isBelow(
        getCheckRate({ daysAgo: today - day, weekday: getWeekday(day) }),
      ),
    )
    .map(({ localDate, timestamp }) => ({
      habitId: id,
      localDate,
      doneAt: timestamp,
    }));
  const schedule = [{ startDate: days[0].localDate, days: fields.days }];
  return {
    habit: {
      id,
      ...fields,
      active: true,
      createdAt: days[0].timestamp,
      sortOrder,
      schedule,
    },
    checks,
  };
}

/** Returns the tables of a seeded history that ends at `now`. */
export function generateHistory(name, { now, timeZone, seed = 1 }) {
  const { dayCount, habitCount } = SIZES[name];
  const random = createRandom(seed);
  const today = toDayNumber(getWallClock(now, timeZone).localDate);
  const days = listDays(today, dayCount).map(day => {
    const localDate = toLocalDate(day);
    const midnightMs = toEpochMs({ localDate, minuteOfDay: 0 }, timeZone);
    const eveningMs = midnightMs + 20 * minutesInHour * millisecondsInMinute;
    return {
      day,
      localDate,
      midnightMs,
      timestamp: toIsoTimestamp(Math.min(now, eveningMs)),
    };
  });

  const tags = SAMPLE_TAGS.map(tag => ({
    id: random.createId(),
    ...tag,
    archived: false,
  }));
  const habits = SAMPLE_HABITS.slice(0, habitCount).map((sample, index) =>
    generateHabit(sample, index, days, random),
  );
  const sessions = days
    .flatMap(({ midnightMs }) =>
      generateDayBlocks(midnightMs, { tags, timeZone, random }),
    )
    .filter(session => Date.parse(session.endedAt) <= now);
  const insights = days
    .filter(({ day }) => (today - day) % 14 === 1)
    .map(({ localDate, timestamp }, index) => ({
      id: random.createId(),
      createdAt: timestamp,
      localDate,
      model: 'sample',
      promptSummary: {},
      text: SAMPLE_ADVICE[index % SAMPLE_ADVICE.length],
    }));

  return {
    tags,
    habits: habits.map(({ habit }) => habit),
    habitChecks: habits.flatMap(({ checks }) => checks),
    sessions,
    insights,
  };
}

/** Returns the `[key, text]` storage entries that hold `tables`. */
export const toStorageEntries = tables =>
  Object.entries(tables).map(([table, value]) => [
    table,
    TABLES[table].wrapValue(value).serialize(),
  ]);
