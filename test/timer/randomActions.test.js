import fc from 'fast-check';
import { getRemainingMs } from '../../src/rules/timer';
import * as timerActions from '../../src/store/timerActions';
import { launchPhone, MINUTE } from '../support/testPhone';

const LENGTHS_MS = { focus: 25 * MINUTE, short: 5 * MINUTE, long: 15 * MINUTE };

/** A reference timer that counts elapsed time and knows no timestamps. */
function createModel() {
  const model = {
    phase: 'focus',
    status: 'idle',
    elapsedMs: 0,
    focusCount: 0,
    rowCount: 0,
  };
  const enterPhase = phase =>
    Object.assign(model, { phase, status: 'idle', elapsedMs: 0 });
  const changeStatus = (from, to) =>
    model.status === from && Object.assign(model, { status: to });

  function finishBlock() {
    model.rowCount++;
    if (model.phase === 'focus') {
      model.focusCount++;
      enterPhase(model.focusCount % 4 === 0 ? 'long' : 'short');
    } else {
      enterPhase('focus');
    }
  }

  return Object.assign(model, {
    startTimer: () => changeStatus('idle', 'running'),
    pauseTimer: () => changeStatus('running', 'paused'),
    resumeTimer: () => changeStatus('paused', 'running'),
    skipBreak: () => model.phase !== 'focus' && enterPhase('focus'),
    resetTimer() {
      if (model.status !== 'idle') {
        model.rowCount += Number(
          model.phase === 'focus' && model.elapsedMs >= MINUTE,
        );
        enterPhase('focus');
      }
    },
    moveClock(deltaMs) {
      if (model.status === 'running') {
        model.elapsedMs += Math.max(0, deltaMs);
      }
      if (model.elapsedMs >= LENGTHS_MS[model.phase]) {
        finishBlock();
      }
    },
  });
}

const taps = fc.constantFrom(
  'startTimer',
  'pauseTimer',
  'resumeTimer',
  'resetTimer',
  'skipBreak',
);
const steps = fc.record({
  actionName: taps,
  deltaMs: fc.integer({ min: -10 * MINUTE, max: 30 * MINUTE }),
  shouldRestart: fc.boolean(),
});

test('random taps, clock jumps and restarts agree with a reference timer', async () => {
  const property = fc.asyncProperty(
    fc.array(steps, { minLength: 40, maxLength: 60 }),
    async script => {
      const phone = await launchPhone();
      const model = createModel();
      for (const { actionName, deltaMs, shouldRestart } of script) {
        timerActions[actionName](phone.app);
        model[actionName]();
        await phone.suspendFor(deltaMs);
        model.moveClock(deltaMs);
        if (shouldRestart) {
          await phone.restartApp();
        }

        const now = phone.services.clock.getNow();
        const expectedRemainingMs = LENGTHS_MS[model.phase] - model.elapsedMs;
        const expectedAlertTimes =
          model.status === 'running' ? [now + expectedRemainingMs] : [];
        expect(phone.readTable('timer').phase).toBe(model.phase);
        expect(getRemainingMs(phone.readTable('timer'), now)).toBe(
          expectedRemainingMs,
        );
        expect(phone.readHistory('sessions')).toHaveLength(model.rowCount);
        expect(phone.getPending().map(item => item.time)).toEqual(
          expectedAlertTimes,
        );
      }
    },
  );
  await fc.assert(property, { seed: 25, numRuns: 40 });
});
