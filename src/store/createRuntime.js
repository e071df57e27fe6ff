import { createStore } from 'zustand/vanilla';

/** Creates the state that lasts only as long as the process. */
export const createRuntime = () =>
  createStore(() => ({
    // The last clock reading, written by syncClock.
    now: 0,
    timeZone: null,
    today: null,

    isForeground: false,
    isOnline: false,
    notificationPermission: null,
    consent: null,
    soundInterruption: null,
    draftSoundVolume: null,
    insightRequest: null,
    unreadableCount: 0,

    // Events. Each occurrence is a new object, so that subscribers see it.
    failure: null,
    completion: null,
    navigationRequest: null,
  }));
