/** Runs the effect and the real player on a fake context. A buffer is its sound's id. */
import { createSoundPlayer } from '../../src/services/soundPlayer';
import {
  clearSoundInterruption,
  selectSound,
} from '../../src/store/soundActions';
import {
  pauseTimer,
  resetTimer,
  resumeTimer,
  startTimer,
} from '../../src/store/timerActions';
import { createPhone, HOUR, MINUTE, SECOND } from '../support/testPhone';
import { createFakeAudioContext } from './fakeAudioContext';

let phone;
let context;
let audio;
let session;

beforeEach(async () => {
  phone = createPhone();
  context = createFakeAudioContext();
  audio = {
    createContext: jest.fn(() => context),
    loadBuffer: jest.fn(async (_, soundId) => soundId),
    setEndedHandler(source, handler) {
      source.onended = handler;
    },
  };
  session = {
    isActive: false,
    activate: (_, emitEvent) =>
      Object.assign(session, { isActive: true, emitEvent }),
    deactivate: () => Object.assign(session, { isActive: false }),
  };
  const { clock } = phone.services;
  phone.services.sound = createSoundPlayer({ audio, session, clock });
  await phone.launchApp();
});

async function runAction(action, ...args) {
  action(phone.app, ...args);
  await phone.flushEffects();
}

async function advanceTime(durationMs) {
  context.advanceTime(durationMs);
  await phone.advanceTime(durationMs);
}

async function emitSystemEvent(type) {
  session.emitEvent({ type });
  await phone.flushEffects();
}

/** Makes the next decode wait. Returns its `{ resolve, reject }`. */
function deferNextLoad() {
  const deferred = {};
  audio.loadBuffer.mockReturnValueOnce(
    new Promise((resolve, reject) =>
      Object.assign(deferred, { resolve, reject }),
    ),
  );
  return deferred;
}

const getOutput = () => ({
  audible: context.listAudibleBuffers(),
  contextState: context.state,
  isSessionActive: session.isActive,
});

const expectPlaying = soundId =>
  expect(getOutput()).toEqual({
    audible: [soundId],
    contextState: 'running',
    isSessionActive: true,
  });

const expectReleased = () =>
  expect(getOutput()).toEqual({
    audible: [],
    contextState: 'suspended',
    isSessionActive: false,
  });

/** Locks the screen first, so that only the audio clock can end playback. */
async function expectPlaybackFor(durationMs) {
  phone.services.appState.setLocked(true);
  await advanceTime(durationMs - SECOND);
  expectPlaying('ocean');
  await advanceTime(SECOND);
  expectReleased();
}

test('with sound Off, launch and Start create no context and load nothing', async () => {
  await runAction(startTimer);
  expect(audio.createContext).not.toHaveBeenCalled();
  expect(audio.loadBuffer).not.toHaveBeenCalled();
});

test('selecting a sound while idle creates no context', async () => {
  await runAction(selectSound, 'ocean');
  expect(audio.createContext).not.toHaveBeenCalled();
});

describe('during a focus block with a sound', () => {
  beforeEach(async () => {
    await runAction(selectSound, 'ocean');
    await runAction(startTimer);
  });

  test('playback ends at endsAt without the app settling the timer', async () => {
    await expectPlaybackFor(25 * MINUTE);
    expect(phone.readTable('timer').status).toBe('running');
  });

  test('a running minute makes no call to the sound service', async () => {
    const spies = ['play', 'stop', 'setVolume', 'rescheduleStop'].map(name =>
      jest.spyOn(phone.services.sound, name),
    );
    await advanceTime(MINUTE);
    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  test.each([
    ['Pause', pauseTimer],
    ['Reset', resetTimer],
    ['Off', app => selectSound(app, null)],
    ['Delete all data', app => app.store.clearAllExcept('entitlement')],
  ])('%s releases the output', async (_, action) => {
    await runAction(action);
    await advanceTime(SECOND);
    expectReleased();
  });

  test('the following break is silent', async () => {
    await advanceTime(25 * MINUTE);
    await runAction(startTimer);
    expectReleased();
  });

  test('lock-screen Resume plays for the remaining time', async () => {
    const { appState, notifier } = phone.services;
    appState.setLocked(true);
    await advanceTime(5 * MINUTE);
    await notifier.pressAction('timer:countdown', 'pause');
    await advanceTime(2 * MINUTE);
    await notifier.pressAction('timer:countdown', 'resume');
    await expectPlaybackFor(20 * MINUTE);
  });

  test('Resume during the fade-out keeps the session', async () => {
    await runAction(pauseTimer);
    await runAction(resumeTimer);
    await advanceTime(SECOND);
    expectPlaying('ocean');
  });

  test('Resume reuses the decoded loop', async () => {
    await runAction(pauseTimer);
    await advanceTime(SECOND);
    await runAction(resumeTimer);
    expect(audio.loadBuffer).toHaveBeenCalledTimes(1);
  });

  test('a relaunch plays for the remaining time', async () => {
    phone.killApp();
    await advanceTime(10 * MINUTE);
    await phone.launchApp();
    await expectPlaybackFor(15 * MINUTE);
  });

  test('a clock set back keeps the remaining time', async () => {
    await advanceTime(5 * MINUTE);
    phone.jumpClock(-HOUR);
    phone.services.appState.leaveAndReturn();
    await phone.flushEffects();
    await expectPlaybackFor(20 * MINUTE);
  });

  test('a clock set forward shortens playback', async () => {
    phone.jumpClock(10 * MINUTE);
    await expectPlaybackFor(15 * MINUTE);
  });

  test('the last of several selections during a slow decode plays', async () => {
    const load = deferNextLoad();
    for (const soundId of ['rain', 'library', null, 'forest']) {
      await runAction(selectSound, soundId);
    }
    load.resolve('rain');
    await advanceTime(SECOND);
    expectPlaying('forest');
  });

  test('Pause does not wait for a slow decode', async () => {
    deferNextLoad();
    await runAction(selectSound, 'rain');
    await runAction(pauseTimer);
    await advanceTime(SECOND);
    expect(context.listAudibleBuffers()).toEqual([]);
  });

  test('a decode that completes after Pause starts nothing', async () => {
    const load = deferNextLoad();
    await runAction(selectSound, 'rain');
    await runAction(pauseTimer);
    load.resolve('rain');
    await advanceTime(SECOND);
    expectReleased();
  });

  test('a failed decode is reported and releases the output', async () => {
    audio.loadBuffer.mockRejectedValueOnce(new Error('Decode failed'));
    await runAction(selectSound, 'rain');
    await advanceTime(SECOND);
    expect(phone.getRuntime().failure.kind).toBe('sound');
    expectReleased();
  });

  test('a failed decode does not affect a later selection', async () => {
    const load = deferNextLoad();
    await runAction(selectSound, 'rain');
    await runAction(selectSound, 'forest');
    load.reject(new Error('Decode failed'));
    await phone.flushEffects();
    await advanceTime(SECOND);
    expectPlaying('forest');
  });

  describe('with the screen locked', () => {
    beforeEach(() => phone.services.appState.setLocked(true));

    test('a call mutes the sound', async () => {
      await emitSystemEvent('interruptionBegan');
      expect(context.listAudibleBuffers()).toEqual([]);
    });

    test('after a call that halted the audio clock, playback ends at endsAt', async () => {
      await emitSystemEvent('interruptionBegan');
      await context.suspend();
      await advanceTime(10 * MINUTE);
      await emitSystemEvent('interruptionEnded');
      await expectPlaybackFor(15 * MINUTE);
    });

    test('an interruption that never ends releases the output at endsAt', async () => {
      await emitSystemEvent('interruptionBegan');
      await advanceTime(25 * MINUTE);
      expectReleased();
    });

    test('a call that outlasts the block does not restart the sound', async () => {
      await emitSystemEvent('interruptionBegan');
      await context.suspend();
      await advanceTime(HOUR);
      await emitSystemEvent('interruptionEnded');
      expectReleased();
    });

    test('unplugging headphones mutes without a fade', async () => {
      await emitSystemEvent('stopRequested');
      expect(context.listAudibleBuffers()).toEqual([]);
    });

    test('unplugging during a call keeps the sound off after it', async () => {
      await emitSystemEvent('interruptionBegan');
      await emitSystemEvent('stopRequested');
      await emitSystemEvent('interruptionEnded');
      await advanceTime(SECOND);
      expectReleased();
    });
  });

  test.each([
    ['Play again', clearSoundInterruption],
    ['selecting the sound', app => selectSound(app, 'ocean')],
    ['Pause then Resume', app => pauseTimer(app) && resumeTimer(app)],
  ])('after unplugging, %s restarts the sound', async (_, action) => {
    await emitSystemEvent('stopRequested');
    await advanceTime(SECOND);
    await runAction(action);
    expectPlaying('ocean');
  });
});
