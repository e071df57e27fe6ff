import { getRemainingMs } from '../../src/rules/timer';
import {
  pauseTimer,
  resumeTimer,
  startTimer,
} from '../../src/store/timerActions';
import { HOUR, launchPhone, MINUTE, SECOND } from '../support/testPhone';

const readRemainingMs = phone =>
  getRemainingMs(phone.readTable('timer'), phone.services.clock.getNow());

async function launchAndStart(options) {
  const phone = await launchPhone(options);
  startTimer(phone.app);
  await phone.flushEffects();
  return phone;
}

test('a block that ends while the app is killed is logged as ending on its deadline', async () => {
  const phone = await launchAndStart({ time: '2026-01-05T10:00:00Z' });
  await phone.suspendFor(10 * MINUTE);
  phone.killApp();
  phone.jumpClockTo('2026-01-05T11:00:00Z');
  await phone.launchApp();
  expect(phone.readHistory('sessions')).toMatchObject([
    { completed: true, endedAt: '2026-01-05T10:25:00.000Z', actualSec: 1500 },
  ]);
});

test('1,000 pauses lose no milliseconds', async () => {
  const phone = await launchAndStart();
  for (let index = 0; index < 1000; index++) {
    phone.jumpClock(333);
    pauseTimer(phone.app);
    phone.jumpClock(777);
    resumeTimer(phone.app);
  }
  expect(readRemainingMs(phone)).toBe(25 * MINUTE - 333000);
});

test('a block across the end of daylight saving time logs 1,500 seconds', async () => {
  const phone = await launchAndStart({
    time: '2026-11-01T01:50:00-04:00',
    timeZone: 'America/New_York',
  });
  await phone.suspendFor(25 * MINUTE);
  expect(phone.readHistory('sessions')).toMatchObject([
    { actualSec: 1500, utcOffsetMin: -300 },
  ]);
});

test('a block across midnight belongs to the day on which it ended', async () => {
  const phone = await launchAndStart({ time: '2026-01-05T23:50:00Z' });
  await phone.suspendFor(25 * MINUTE);
  expect(phone.readHistory('sessions')).toMatchObject([
    { localDate: '2026-01-06' },
  ]);
});

test('a block settled after a flight keeps the zone in which it ran', async () => {
  const phone = await launchAndStart({
    time: '2026-01-06T06:00:00+01:00',
    timeZone: 'Europe/Berlin',
  });
  phone.killApp();
  phone.jumpClock(12 * HOUR);
  await phone.changeTimeZone('America/Los_Angeles');
  await phone.launchApp();
  expect(phone.readHistory('sessions')).toMatchObject([
    { localDate: '2026-01-06', utcOffsetMin: 60 },
  ]);
});

describe('when the clock is set back an hour, five minutes into a block', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchAndStart();
    await phone.suspendFor(5 * MINUTE);
    phone.jumpClock(-HOUR);
  });

  test('the countdown continues from where it was', async () => {
    await phone.advanceTime(11 * SECOND);
    expect(readRemainingMs(phone)).toBe(20 * MINUTE - 10 * SECOND);
  });

  test('the alert moves with the deadline', async () => {
    await phone.advanceTime(SECOND);
    expect(phone.getPending()).toMatchObject([
      { time: phone.services.clock.getNow() + 20 * MINUTE },
    ]);
  });

  test('a restarted app counts down from no more than the block length', async () => {
    await phone.restartApp();
    await phone.advanceTime(10 * SECOND);
    expect(readRemainingMs(phone)).toBe(25 * MINUTE - 10 * SECOND);
  });

  test('the logged block starts 25 minutes before it ends', async () => {
    await phone.suspendFor(HOUR);
    const [{ startedAt, endedAt }] = phone.readHistory('sessions');
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(25 * MINUTE);
  });
});

test('today changes at midnight while the app is open', async () => {
  const phone = await launchPhone({ time: '2026-01-05T23:59:58Z' });
  await phone.advanceTime(3 * SECOND);
  expect(phone.getRuntime().today).toBe('2026-01-06');
});

test('today follows a time zone change while the app is open', async () => {
  const phone = await launchPhone({
    time: '2026-01-06T01:00:00+01:00',
    timeZone: 'Europe/Berlin',
  });
  await phone.changeTimeZone('America/Los_Angeles');
  expect(phone.getRuntime().today).toBe('2026-01-05');
});
