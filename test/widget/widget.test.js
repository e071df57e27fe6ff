import { toggleHabitCheck } from '../../src/store/habitCheckActions';
import { handleDeepLink } from '../../src/store/linkActions';
import { pauseTimer, startTimer } from '../../src/store/timerActions';
import { addHabit, buildSession } from '../support/builders';
import { launchPhone, MINUTE } from '../support/testPhone';

let phone;
beforeEach(async () => {
  phone = await launchPhone({ time: '2026-01-05T23:00:00Z' });
});

async function closeApp() {
  await phone.flushEffects();
  phone.killApp();
}

const getEntryAt = timestamp =>
  phone.services.widget.getEntryAt(Date.parse(timestamp));

test('with the app closed, the countdown ends and its block is counted', async () => {
  startTimer(phone.app);
  await closeApp();
  expect(getEntryAt('2026-01-05T23:24:59Z')).toMatchObject({
    endsAt: Date.parse('2026-01-05T23:25Z'),
    goalText: '0 / 4',
  });
  expect(getEntryAt('2026-01-05T23:25:00Z')).toMatchObject({
    endsAt: null,
    headline: 'Start focus',
    goalText: '1 / 4',
  });
});

test('4 / 4 at 23:00 reads 0 / 4 the next morning', async () => {
  const sessions = [10, 11, 12, 13].map(hour =>
    buildSession(`2026-01-05T${hour}:00Z`),
  );
  phone.app.store.commit({ table: 'sessions', value: sessions });
  toggleHabitCheck(phone.app, addHabit(phone));
  await closeApp();
  expect(getEntryAt('2026-01-05T23:00Z')).toMatchObject({
    goalText: '4 / 4',
    habitsText: '1',
  });
  expect(getEntryAt('2026-01-06T07:00Z')).toMatchObject({
    goalText: '0 / 4',
    habitsText: '0',
  });
});

test('a block across midnight counts for the next day only', async () => {
  phone.jumpClock(50 * MINUTE);
  startTimer(phone.app);
  await closeApp();
  const timestamps = [
    '2026-01-06T00:05Z',
    '2026-01-06T07:00Z',
    '2026-01-07T07:00Z',
  ];
  expect(timestamps.map(timestamp => getEntryAt(timestamp).goalText)).toEqual([
    '0 / 4',
    '1 / 4',
    '0 / 4',
  ]);
});

test('a paused block shows its remaining time', async () => {
  startTimer(phone.app);
  phone.jumpClock(10 * MINUTE);
  pauseTimer(phone.app);
  await closeApp();
  expect(getEntryAt('2026-01-06T07:00Z')).toMatchObject({
    title: 'Paused',
    headline: '15:00',
    endsAt: null,
  });
});

test('Start focus starts a focus block in place of an offered break', () => {
  startTimer(phone.app);
  phone.jumpClock(30 * MINUTE);
  handleDeepLink(phone.app, 'ripen://start');
  expect(phone.readTable('timer')).toMatchObject({
    phase: 'focus',
    status: 'running',
    focusCountInCycle: 1,
  });
});

test.each([
  ['running', () => {}],
  ['paused', pauseTimer],
])('Start focus does not disturb a %s block', (_, runAction) => {
  startTimer(phone.app);
  phone.jumpClock(MINUTE);
  runAction(phone.app);
  const expectedTimer = phone.readTable('timer');
  handleDeepLink(phone.app, 'ripen://start');
  expect(phone.readTable('timer')).toBe(expectedTimer);
});
