import {
  setDefaultFocusLength,
  updateSettings,
} from '../../src/store/settingsActions';
import {
  pauseTimer,
  selectFocusLength,
  skipBreak,
  startTimer,
} from '../../src/store/timerActions';
import { DAY, HOUR, launchPhone, MINUTE } from '../support/testPhone';

let phone;
beforeEach(async () => {
  phone = await launchPhone();
});

async function completeBlock() {
  startTimer(phone.app);
  await phone.suspendFor(phone.readTable('timer').plannedMin * MINUTE);
}

async function listOfferedBreaks(blockCount) {
  const breakLengths = [];
  for (let index = 0; index < blockCount; index++) {
    await completeBlock();
    breakLengths.push(phone.readTable('timer').plannedMin);
    skipBreak(phone.app);
  }
  return breakLengths;
}

test('every fourth break is long', async () => {
  expect(await listOfferedBreaks(8)).toEqual([5, 5, 5, 15, 5, 5, 5, 15]);
});

test('lowering the interval below the count makes the next break long', async () => {
  await listOfferedBreaks(3);
  updateSettings(phone.app, { longBreakEvery: 2 });
  expect(await listOfferedBreaks(3)).toEqual([15, 5, 15]);
});

test('a break never starts by itself', async () => {
  await completeBlock();
  await phone.suspendFor(HOUR);
  expect(phone.readTable('timer')).toMatchObject({
    phase: 'short',
    status: 'finished',
  });
});

test('a finished break is logged as a break and leads to focus', async () => {
  await completeBlock();
  await completeBlock();
  expect(phone.readHistory('sessions').map(session => session.phase)).toEqual([
    'focus',
    'short',
  ]);
  expect(phone.readTable('timer')).toMatchObject({
    phase: 'focus',
    focusCountInCycle: 1,
  });
});

test('a chosen length is kept after the break', async () => {
  selectFocusLength(phone.app, 45);
  await listOfferedBreaks(1);
  expect(phone.readTable('timer').plannedMin).toBe(45);
});

test('the next day starts with the default length and no break offer', async () => {
  selectFocusLength(phone.app, 45);
  await completeBlock();
  await phone.suspendFor(DAY);
  expect(phone.readTable('timer')).toMatchObject({
    phase: 'focus',
    status: 'idle',
    plannedMin: 25,
  });
});

test('Pause on the deadline completes the block', () => {
  startTimer(phone.app);
  phone.jumpClock(25 * MINUTE);
  pauseTimer(phone.app);
  expect(phone.readTable('timer').status).toBe('finished');
});

test('a new default length sets the next block and its alert', async () => {
  selectFocusLength(phone.app, 60);
  setDefaultFocusLength(phone.app, 15);
  expect(phone.readTable('timer').remainingMs).toBe(15 * MINUTE);
  startTimer(phone.app);
  await phone.flushEffects();
  expect(phone.getPending()).toMatchObject([
    { time: Date.now() + 15 * MINUTE },
  ]);
});

test('a new default length leaves a running block untouched', () => {
  startTimer(phone.app);
  const runningTimer = phone.readTable('timer');
  setDefaultFocusLength(phone.app, 15);
  expect(phone.readTable('timer')).toEqual(runningTimer);
});

test('only the block that meets the goal is celebrated', async () => {
  updateSettings(phone.app, { dailyGoal: 2 });
  const results = [];
  for (let index = 0; index < 3; index++) {
    await listOfferedBreaks(1);
    results.push(phone.getRuntime().completion.reachedGoal);
  }
  expect(results).toEqual([false, true, false]);
});
