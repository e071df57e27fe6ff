import { deleteHabit, saveHabit } from '../../src/store/habitActions';
import { toggleHabitCheck } from '../../src/store/habitCheckActions';
import { updateSettings } from '../../src/store/settingsActions';
import { startTimer } from '../../src/store/timerActions';
import { addHabit } from '../support/builders';
import { launchPhone } from '../support/testPhone';

const MONDAY_WEDNESDAY_FRIDAY = 0b0010101;

const listTimes = notifications =>
  notifications
    .map(({ time }) => new Date(time).toISOString().slice(0, 16))
    .sort();

describe('a daily 09:00 reminder, at 08:00', () => {
  let phone;
  let id;
  beforeEach(async () => {
    phone = await launchPhone({ time: '2026-01-05T08:00:00Z' });
    id = addHabit(phone, { reminderTime: '09:00' });
    await phone.flushEffects();
  });

  test('is silent once checked, and fires tomorrow with the app closed', async () => {
    toggleHabitCheck(phone.app, id);
    await phone.flushEffects();
    phone.killApp();
    phone.jumpClockTo('2026-01-06T09:00:00Z');
    expect(listTimes(phone.getDisplayed())).toEqual(['2026-01-06T09:00']);
  });

  test('fires if it is unchecked again at 08:30', async () => {
    toggleHabitCheck(phone.app, id);
    await phone.suspendUntil('2026-01-05T08:30:00Z');
    toggleHabitCheck(phone.app, id);
    await phone.suspendUntil('2026-01-05T09:00:00Z');
    expect(listTimes(phone.getDisplayed())).toEqual(['2026-01-05T09:00']);
  });

  test('goes away when the habit is checked at 09:05', async () => {
    await phone.suspendUntil('2026-01-05T09:05:00Z');
    expect(phone.getDisplayed()).toHaveLength(1);
    toggleHabitCheck(phone.app, id);
    await phone.flushEffects();
    expect(phone.getDisplayed()).toEqual([]);
  });

  test('checks its own day when Done is pressed after midnight', async () => {
    await phone.suspendUntil('2026-01-06T00:30:00Z');
    await phone.services.notifier.pressAction(
      phone.getDisplayed()[0].id,
      'done',
    );
    expect(phone.readHistory('habitChecks')).toMatchObject([
      { localDate: '2026-01-05' },
    ]);
  });

  test('moves to 09:00 in a new time zone', async () => {
    await phone.changeTimeZone('America/Los_Angeles');
    expect(listTimes(phone.getPending())[0]).toBe('2026-01-05T17:00');
  });

  test.each([
    ['archived', app => saveHabit(app, { id, active: false })],
    ['deleted', app => deleteHabit(app, id)],
    [
      'switched off in Settings',
      app => updateSettings(app, { remindersOn: false }),
    ],
  ])('is cancelled when %s', async (_, runAction) => {
    runAction(phone.app);
    await phone.flushEffects();
    expect(phone.getPending()).toEqual([]);
  });

  test('shares 50 notifications, soonest first, with another habit and the timer', async () => {
    addHabit(phone, { reminderTime: '08:30' });
    startTimer(phone.app);
    await phone.flushEffects();
    const times = listTimes(phone.getPending());
    expect(times).toHaveLength(50);
    expect([times[0], times[49]]).toEqual([
      '2026-01-05T08:25',
      '2026-01-29T08:30',
    ]);
  });
});

test('Monday, Wednesday and Friday reminders stay at 09:00 across a clock change', async () => {
  const phone = await launchPhone({
    time: '2026-03-23T07:00:00+01:00',
    timeZone: 'Europe/Berlin',
  });
  addHabit(phone, { days: MONDAY_WEDNESDAY_FRIDAY, reminderTime: '09:00' });
  await phone.flushEffects();
  phone.killApp();
  phone.jumpClockTo('2026-04-05T23:00:00+02:00');
  expect(listTimes(phone.getDisplayed())).toEqual([
    '2026-03-23T08:00',
    '2026-03-25T08:00',
    '2026-03-27T08:00',
    '2026-03-30T07:00',
    '2026-04-01T07:00',
    '2026-04-03T07:00',
  ]);
});
