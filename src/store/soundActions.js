import { getNextInterruption, isSoundDue } from '../rules/soundscapes';
import { reportFailure } from './runtimeActions';
import { updateSettings } from './settingsActions';
import { updateTimer } from './timerActions';

export const clearSoundInterruption = app =>
  app.runtime.setState({ soundInterruption: null });

/** A null `soundId` is Off. */
export function selectSound(app, soundId) {
  const isSaved = updateTimer(app, timer => ({ ...timer, soundId }));
  if (isSaved) {
    clearSoundInterruption(app);
  }
  return isSaved;
}

/** Overrides the saved volume without a storage write. Null removes the override. */
export const setDraftSoundVolume = (app, draftSoundVolume) =>
  app.runtime.setState({ draftSoundVolume });

export function saveSoundVolume(app, soundVolume) {
  const isSaved = updateSettings(app, { soundVolume });
  setDraftSoundVolume(app, null);
  return isSaved;
}

/** Handles an event of `services.sound`. The timer keeps running in every case. */
export function handleSoundEvent(app, { type, error }) {
  // An event during the final fade-out or release must not silence the next block.
  if (!isSoundDue(app.store.read('timer'))) {
    return;
  }
  if (type === 'failure') {
    reportFailure(app, 'sound', error);
  }
  app.runtime.setState(({ soundInterruption }) => ({
    soundInterruption: getNextInterruption(soundInterruption, type),
  }));
}
