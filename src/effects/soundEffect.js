import { shallow } from 'zustand/vanilla/shallow';
import i18n from '../localization/i18n';
import { isSoundDue } from '../rules/soundscapes';
import {
  clearSoundInterruption,
  handleSoundEvent,
} from '../store/soundActions';
import { combineCleanups, watchRuntime, watchTables } from './subscriptions';

function getVolume({ store, runtime }) {
  const { soundInterruption, draftSoundVolume } = runtime.getState();
  if (soundInterruption !== null) {
    return 0;
  }
  return draftSoundVolume ?? store.read('settings').soundVolume;
}

/** Returns null when nothing should play. */
function getPlan({ store, runtime }) {
  const timer = store.read('timer');
  const { soundInterruption } = runtime.getState();
  if (!isSoundDue(timer) || soundInterruption === 'permanent') {
    return null;
  }
  return {
    soundId: timer.soundId,
    endsAt: timer.endsAt,
    isInterrupted: soundInterruption === 'transient',
  };
}

const toRequest = ({ soundId, endsAt }) => ({
  soundId,
  endsAt,
  title: i18n.t(`sound.names.${soundId}`),
  subtitle: i18n.t('sound.notificationSubtitle'),
});

/** Plays the chosen soundscape while a focus block runs. */
export function startSoundEffect(app) {
  const { sound } = app.services;
  let appliedPlan = null;
  let appliedVolume = null;

  function syncVolume() {
    const volume = getVolume(app);
    if (volume !== appliedVolume) {
      appliedVolume = volume;
      sound.setVolume(volume);
    }
  }

  function syncPlayback() {
    const plan = getPlan(app);
    if (shallow(plan, appliedPlan)) {
      return;
    }
    appliedPlan = plan;
    // A transient interruption only mutes. The session must stay to receive its end,
    // and the scheduled stop must stay to release the session at `endsAt`.
    if (plan === null) {
      sound.stop();
    } else if (!plan.isInterrupted) {
      sound.play(toRequest(plan));
    }
  }

  function syncSound() {
    // The volume goes first, so that an interruption mutes the fade-out too.
    syncVolume();
    syncPlayback();
  }

  function handleTableChange() {
    syncSound();
    if (!isSoundDue(app.store.read('timer'))) {
      clearSoundInterruption(app);
    }
  }

  syncSound();
  return {
    waitUntilIdle: sound.waitUntilIdle,
    stop: combineCleanups(
      sound.subscribe(event => handleSoundEvent(app, event)),
      watchTables(app, ['timer', 'settings'], handleTableChange),
      watchRuntime(app, ['soundInterruption', 'draftSoundVolume'], syncSound),
      // The audio clock does not follow a system clock that was set forward.
      watchRuntime(app, ['isForeground'], () => sound.rescheduleStop()),
      sound.stop,
    ),
  };
}
