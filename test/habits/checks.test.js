import { toDayNumber, toLocalDate } from '../../src/rules/days';
import {
  getHabitCompletion,
  listHabitDays,
} from '../../src/rules/habitCompletion';
import {
  isHabitChecked,
  toggleHabitCheck,
} from '../../src/store/habitCheckActions';
import { addHabit, buildHabitHistory } from '../support/builders';
import { HOUR, launchPhone, MINUTE } from '../support/testPhone';

const listCheckedDates = phone =>
  phone.readHistory('habitChecks').map(check => check.localDate);

test('in Chicago a habit checked at 09:00 is still checked at 19:00', async () => {
  const phone = await launchPhone({
    time: '2026-01-05T09:00:00-06:00',
    timeZone: 'America/Chicago',
  });
  const id = addHabit(phone);
  toggleHabitCheck(phone.app, id);
  phone.jumpClock(10 * HOUR);
  await phone.restartApp();
  expect(isHabitChecked(phone.app, id, phone.getRuntime().today)).toBe(true);
});

test('in Berlin just after the clock change, the strip has seven distinct days', async () => {
  const phone = await launchPhone({
    time: '2026-03-30T00:30:00+02:00',
    timeZone: 'Europe/Berlin',
  });
  const history = buildHabitHistory({
    startDate: '2026-03-01',
    checkedDates: [],
  });
  const week = listHabitDays(history, toDayNumber(phone.getRuntime().today), 7);
  expect(week.map(({ day }) => toLocalDate(day))).toEqual(
    [24, 25, 26, 27, 28, 29, 30].map(day => `2026-03-${day}`),
  );
});

test('travel from Berlin to Seattle does not move stored dates', async () => {
  const phone = await launchPhone({
    time: '2026-01-06T01:00:00+01:00',
    timeZone: 'Europe/Berlin',
  });
  toggleHabitCheck(phone.app, addHabit(phone));
  await phone.changeTimeZone('America/Los_Angeles');
  await phone.restartApp();
  expect(listCheckedDates(phone)).toEqual(['2026-01-06']);
});

test('a tap just after midnight checks the new day', async () => {
  const phone = await launchPhone({ time: '2026-01-05T23:59:30Z' });
  const id = addHabit(phone);
  toggleHabitCheck(phone.app, id);
  phone.jumpClock(MINUTE);
  toggleHabitCheck(phone.app, id);
  expect(listCheckedDates(phone)).toEqual(['2026-01-05', '2026-01-06']);
});

test('a future day cannot be checked', async () => {
  const phone = await launchPhone({ time: '2026-01-05T10:00:00Z' });
  toggleHabitCheck(phone.app, addHabit(phone), '2026-01-06');
  expect(listCheckedDates(phone)).toEqual([]);
});

describe('the 7-day rate on 8 January of a habit created on the 6th', () => {
  test.each([
    [
      'skips earlier days and an unfinished today',
      ['2026-01-06'],
      { doneCount: 1, totalCount: 2 },
    ],
    [
      'counts today once it is done',
      ['2026-01-08'],
      { doneCount: 1, totalCount: 3 },
    ],
    [
      'starts at an earlier check',
      ['2026-01-04'],
      { doneCount: 1, totalCount: 4 },
    ],
  ])('%s', (_, checkedDates, expectedCompletion) => {
    const history = buildHabitHistory({
      startDate: '2026-01-06',
      checkedDates,
    });
    expect(
      getHabitCompletion(listHabitDays(history, toDayNumber('2026-01-08'), 7)),
    ).toEqual(expectedCompletion);
  });
});
