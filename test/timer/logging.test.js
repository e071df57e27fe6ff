import { syncClock } from '../../src/store/clockActions';
import {
  pauseTimer,
  resetTimer,
  startTimer,
  undoReset,
} from '../../src/store/timerActions';
import { DAY, launchPhone, MINUTE, SECOND } from '../support/testPhone';

const WRITE_COUNTS = [0, 1, 2, 3, 4];

let phone;
beforeEach(async () => {
  phone = await launchPhone({ time: '2026-01-05T10:00:00Z' });
  startTimer(phone.app);
  await phone.flushEffects();
});

test('Reset under 60 seconds logs nothing', () => {
  phone.jumpClock(MINUTE - 1);
  resetTimer(phone.app);
  expect(phone.readHistory('sessions')).toEqual([]);
});

test('Reset at 60 seconds logs an incomplete block', () => {
  phone.jumpClock(MINUTE);
  resetTimer(phone.app);
  expect(phone.readHistory('sessions')).toMatchObject([
    { completed: false, actualSec: 60 },
  ]);
});

test('a block reset while paused ends when it was paused', () => {
  phone.jumpClock(5 * MINUTE);
  pauseTimer(phone.app);
  phone.jumpClock(DAY);
  resetTimer(phone.app);
  expect(phone.readHistory('sessions')).toMatchObject([
    { endedAt: '2026-01-05T10:05:00.000Z' },
  ]);
});

test('Undo restores the timer and removes its row', () => {
  const runningTimer = phone.readTable('timer');
  phone.jumpClock(5 * MINUTE);
  const reset = resetTimer(phone.app);
  phone.jumpClock(4 * SECOND);
  undoReset(phone.app, reset);
  expect(phone.readTable('timer')).toEqual(runningTimer);
  expect(phone.readHistory('sessions')).toEqual([]);
});

test('Undo after the original deadline completes the block', () => {
  phone.jumpClock(25 * MINUTE - SECOND);
  const reset = resetTimer(phone.app);
  phone.jumpClock(3 * SECOND);
  undoReset(phone.app, reset);
  expect(phone.readHistory('sessions')).toMatchObject([{ completed: true }]);
});

test('Undo cannot replace a newer block', () => {
  const reset = resetTimer(phone.app);
  startTimer(phone.app);
  expect(undoReset(phone.app, reset)).toBe(false);
});

test('a tick, a return, a notification tap and a restart on the deadline log one block', async () => {
  phone.jumpClock(25 * MINUTE - SECOND);
  await phone.advanceTime(SECOND);
  await phone.suspendFor(0);
  await phone.services.notifier.pressAction('timer:end', 'open');
  await phone.restartApp();
  expect(phone.readHistory('sessions')).toHaveLength(1);
  expect(phone.readTable('timer').focusCountInCycle).toBe(1);
});

test.each(WRITE_COUNTS)(
  'a crash after %d writes of a finish logs one block',
  async writeCount => {
    phone.jumpClock(25 * MINUTE);
    await phone.crashAfterWrites(writeCount, () => syncClock(phone.app));
    expect(phone.readHistory('sessions')).toHaveLength(1);
    expect(phone.readTable('timer').focusCountInCycle).toBe(1);
  },
);

test.each(WRITE_COUNTS)(
  'a crash after %d writes of a reset applies all or none',
  async writeCount => {
    phone.jumpClock(5 * MINUTE);
    await phone.crashAfterWrites(writeCount, () => resetTimer(phone.app));
    const result = [
      phone.readTable('timer').status,
      phone.readHistory('sessions').length,
    ];
    expect(result).toEqual(writeCount === 0 ? ['running', 0] : ['idle', 1]);
  },
);

test('a block whose write failed is logged once storage works again', async () => {
  phone.failWritesAfter(0);
  await phone.suspendFor(30 * MINUTE);
  resetTimer(phone.app);
  phone.failWritesAfter(Infinity);
  await phone.advanceTime(SECOND);
  expect(phone.readHistory('sessions')).toMatchObject([{ completed: true }]);
});
