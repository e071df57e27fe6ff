import fc from 'fast-check';
import { addDays, toDayNumber } from '../../src/rules/days';
import {
  EVERY_DAY,
  recordSchedule,
  WEEKDAYS,
} from '../../src/rules/habitSchedule';
import { getBestStreak, getCurrentStreak } from '../../src/rules/streaks';
import { saveHabit } from '../../src/store/habitActions';
import { toggleHabitCheck } from '../../src/store/habitCheckActions';
import { readCurrentStreak } from '../../src/store/habitQueries';
import { addHabit } from '../support/builders';
import { DAY, launchPhone } from '../support/testPhone';

const readStreak = phone =>
  readCurrentStreak(phone.app, phone.readTable('habits')[0]);

describe('a Monday to Friday habit checked on 5 to 9 January 2026', () => {
  let phone;
  let id;
  beforeEach(async () => {
    phone = await launchPhone({ time: '2026-01-05T10:00:00Z' });
    id = addHabit(phone, { days: WEEKDAYS });
    for (let index = 0; index < 5; index++) {
      toggleHabitCheck(phone.app, id);
      await phone.suspendFor(DAY);
    }
    await phone.suspendUntil('2026-01-12T10:00:00Z');
  });

  test('has a streak of 5 on the 12th', () => {
    expect(readStreak(phone)).toBe(5);
  });

  test('has a streak of 0 on the 13th', async () => {
    await phone.suspendFor(DAY);
    expect(readStreak(phone)).toBe(0);
  });

  test('keeps its streak when switched to daily on the 12th', () => {
    saveHabit(phone.app, { id, days: EVERY_DAY });
    expect(readStreak(phone)).toBe(5);
  });

  test('gains nothing from a check on a day off', () => {
    expect(toggleHabitCheck(phone.app, id, '2026-01-10')).toBe(true);
    expect(readStreak(phone)).toBe(5);
  });

  test('gains from a check before it was created', () => {
    toggleHabitCheck(phone.app, id, '2026-01-02');
    expect(readStreak(phone)).toBe(6);
  });

  test('keeps its streak across archived days', async () => {
    saveHabit(phone.app, { id, active: false });
    await phone.suspendFor(14 * DAY);
    saveHabit(phone.app, { id, active: true });
    expect(readStreak(phone)).toBe(5);
  });
});

test('a free user has the full count of a five-year streak', async () => {
  const phone = await launchPhone({ time: '2026-01-05T10:00:00Z' });
  const habitId = addHabit(phone);
  const checks = Array.from({ length: 1826 }, (_, index) => ({
    habitId,
    localDate: addDays('2026-01-05', -index),
    doneAt: '2026-01-05T10:00:00.000Z',
  }));
  phone.app.store.commit({ table: 'habitChecks', value: checks });
  await phone.restartApp();
  expect(readStreak(phone)).toBe(1826);
});

test('streaks agree with a day-by-day count under changing schedules', () => {
  const dayPlans = fc.record({
    edits: fc.array(
      fc.record({
        days: fc.integer({ min: 1, max: 127 }),
        active: fc.boolean(),
      }),
      { maxLength: 2 },
    ),
    isChecked: fc.nat(4).map(Boolean),
  });
  const property = fc.property(
    fc.array(dayPlans, { minLength: 30, maxLength: 80 }),
    plans => {
      let habit = recordSchedule(
        { days: EVERY_DAY, active: true, schedule: [] },
        '2026-01-05',
      );
      const checkedDays = new Set();
      let expectedStreak = 0;
      let expectedBest = 0;
      plans.forEach(({ edits, isChecked }, index) => {
        const localDate = addDays('2026-01-05', index);
        const today = toDayNumber(localDate);
        habit = edits.reduce(
          (edited, edit) => recordSchedule({ ...edited, ...edit }, localDate),
          habit,
        );
        const isScheduled =
          habit.active && (habit.days >> (index % 7)) % 2 === 1;
        if (isChecked) {
          checkedDays.add(today);
          expectedStreak += Number(isScheduled);
        }
        expectedBest = Math.max(expectedBest, expectedStreak);

        expect(getCurrentStreak({ habit, checkedDays }, today).count).toBe(
          expectedStreak,
        );
        expect(getBestStreak({ habit, checkedDays }, today)).toBe(expectedBest);
        if (isScheduled && !isChecked) {
          expectedStreak = 0;
        }
      });
    },
  );
  fc.assert(property, { seed: 3, numRuns: 100 });
});
