import { millisecondsInSecond } from 'date-fns/constants';
import { createSerialRunner } from '../utils/createSerialRunner';
import { startVoice } from './soundVoice';

/** The loops' own rate. Resampling during decoding would put a click at the seam. */
export const SOUND_SAMPLE_RATE = 24000;

const END_FADE_SEC = 3;
const STOP_FADE_SEC = 0.4;

/**
 * Implements `services.sound` on Web Audio.
 *
 * - `audio`: `createContext(options)`, `loadBuffer(context, soundId)` and
 *   `setEndedHandler(source, handler)`.
 * - `session`: `activate(request, emitEvent)` and `deactivate()`, which acquire and
 *   release what the system requires for playback.
 */
export function createSoundPlayer({ audio, session, clock }) {
  const listeners = new Set();
  // Includes the voices that are fading out.
  const voices = new Set();
  let context = null;
  let cachedLoop = null;
  let pendingRequest = null;
  let playback = null;
  let isOutputInUse = false;
  let volume = 1;

  const emitEvent = event => listeners.forEach(listener => listener(event));
  const { requestRun, waitUntilIdle } = createSerialRunner(
    reconcilePlayback,
    error => emitEvent({ type: 'failure', error }),
  );

  const getRemainingSec = ({ endsAt }) =>
    Math.max(0, endsAt - clock.getNow()) / millisecondsInSecond;

  const isPlayable = request =>
    request === pendingRequest && getRemainingSec(request) > 0;

  function addVoice(buffer) {
    const voice = startVoice(context, buffer, volume);
    // The audio thread sends this event, so it arrives while JavaScript timers are halted.
    audio.setEndedHandler(voice.source, () => removeVoice(voice));
    voices.add(voice);
    return voice;
  }

  function removeVoice(voice) {
    // The phone's library retains a source and its buffer while a handler is set.
    audio.setEndedHandler(voice.source, null);
    voice.disconnect();
    voices.delete(voice);
    if (playback?.voice === voice) {
      playback = null;
    }
    requestRun();
  }

  function stopPlayback() {
    playback?.voice.scheduleStop(STOP_FADE_SEC, STOP_FADE_SEC);
    playback = null;
    // A context that the system has halted never reaches a scheduled stop.
    if (context?.state !== 'running') {
      voices.forEach(removeVoice);
    }
  }

  function rescheduleStop() {
    playback?.voice.scheduleStop(getRemainingSec(playback), END_FADE_SEC);
  }

  async function loadLoop(soundId) {
    if (cachedLoop?.soundId !== soundId) {
      cachedLoop = {
        soundId,
        buffer: await audio.loadBuffer(context, soundId),
      };
    }
    return cachedLoop.buffer;
  }

  /** Starts nothing if `request` is superseded or expires during an await. */
  async function startPlayback(request) {
    const { soundId, endsAt } = request;
    context ??= await audio.createContext({ sampleRate: SOUND_SAMPLE_RATE });
    isOutputInUse = true;
    const buffer = await loadLoop(soundId);
    if (!isPlayable(request)) {
      return;
    }
    await session.activate(request, emitEvent);
    await context.resume();
    if (!isPlayable(request)) {
      return;
    }
    if (playback?.soundId !== soundId) {
      stopPlayback();
    }
    playback = { soundId, endsAt, voice: playback?.voice ?? addVoice(buffer) };
    pendingRequest = null;
    rescheduleStop();
  }

  async function processRequest(request) {
    try {
      await startPlayback(request);
    } catch (error) {
      // The failure of a superseded request must not affect its successor.
      if (request === pendingRequest) {
        throw error;
      }
    } finally {
      // A request that is still pending has failed or expired.
      if (request === pendingRequest) {
        stop();
      }
    }
  }

  async function releaseOutput() {
    isOutputInUse = false;
    try {
      await context.suspend();
    } finally {
      await session.deactivate();
    }
  }

  async function reconcilePlayback() {
    if (pendingRequest !== null) {
      await processRequest(pendingRequest);
    } else if (isOutputInUse && voices.size === 0) {
      await releaseOutput();
    }
  }

  function stop() {
    pendingRequest = null;
    stopPlayback();
    requestRun();
  }

  return {
    /** `request` is `{ soundId, endsAt, title, subtitle }`. The latest request wins. */
    play(request) {
      pendingRequest = request;
      requestRun();
    },
    stop,
    rescheduleStop,
    setVolume(nextVolume) {
      volume = nextVolume;
      playback?.voice.setVolume(volume);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitUntilIdle,
  };
}
