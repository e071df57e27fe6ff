import { isBreak } from './timer';

export const SOUND_IDS = ['ocean', 'thunderstorm', 'library', 'rain', 'forest'];

const INTERRUPTIONS_BY_EVENT = {
  interruptionBegan: 'transient',
  interruptionEnded: null,
  stopRequested: 'permanent',
  failure: 'permanent',
};

export const isSoundDue = timer =>
  timer.soundId !== null && timer.status === 'running' && !isBreak(timer);

/**
 * Returns the interruption after an event of the sound service. The system ends a
 * 'transient' one, only the user ends a 'permanent' one, and null means none.
 */
export const getNextInterruption = (interruption, eventType) =>
  interruption === 'permanent'
    ? interruption
    : INTERRUPTIONS_BY_EVENT[eventType];

/** Returns 'playing', or the reason for silence. */
export function getSoundStatus(timer, interruption) {
  if (timer.soundId === null) {
    return 'off';
  }
  if (isSoundDue(timer)) {
    return interruption === null ? 'playing' : 'interrupted';
  }
  if (isBreak(timer)) {
    return 'onBreak';
  }
  return timer.status === 'paused' ? 'paused' : 'idle';
}
