import { DeviceEventEmitter, Platform } from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';

// The library sends `routeChange` only on iOS. On Android, the app's own native code
// forwards ACTION_AUDIO_BECOMING_NOISY as this event.
const BECOMING_NOISY_EVENT = 'audioBecomingNoisy';

// Below this API level, the Pause button sends a broadcast that the library ignores.
const MIN_PAUSE_CONTROL_API_LEVEL = 33;

const iosSession = {
  async activate() {
    // Only a mixable session can be activated in the background, as Resume requires.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: ['mixWithOthers'],
    });
    await AudioManager.setAudioSessionActivity(true);
  },
  deactivate: () => AudioManager.setAudioSessionActivity(false),
};

/** The foreground service runs for as long as the playback notification shows. */
const androidSession = {
  async activate({ title, subtitle }) {
    await PlaybackNotificationManager.show({
      title,
      artist: subtitle,
      state: 'playing',
    });
    if (Platform.Version >= MIN_PAUSE_CONTROL_API_LEVEL) {
      await PlaybackNotificationManager.enableControl('pause', true);
    }
  },
  deactivate: () => PlaybackNotificationManager.hide(),
};

function subscribeToSystemEvents(emitEvent) {
  const requestStop = () => emitEvent({ type: 'stopRequested' });

  function handleInterruption({ type, shouldResume }) {
    if (type === 'began') {
      emitEvent({ type: 'interruptionBegan' });
    } else if (shouldResume) {
      emitEvent({ type: 'interruptionEnded' });
    } else {
      requestStop();
    }
  }

  function handleRouteChange({ reason }) {
    if (reason === 'OldDeviceUnavailable') {
      requestStop();
    }
  }

  return [
    AudioManager.addSystemEventListener('interruption', handleInterruption),
    AudioManager.addSystemEventListener('routeChange', handleRouteChange),
    DeviceEventEmitter.addListener(BECOMING_NOISY_EVENT, requestStop),
    PlaybackNotificationManager.addEventListener(
      'playbackNotificationPause',
      requestStop,
    ),
  ];
}

/** Holds the iOS audio session, or Android's foreground service and audio focus. */
export function createSoundSession() {
  const platformSession = Platform.OS === 'ios' ? iosSession : androidSession;
  let subscriptions = null;
  return {
    async activate(request, emitEvent) {
      subscriptions ??= subscribeToSystemEvents(emitEvent);
      await platformSession.activate(request);
      // This requests audio focus, which a background app gets only with a foreground service.
      AudioManager.observeAudioInterruptions(true);
    },
    async deactivate() {
      subscriptions?.forEach(subscription => subscription.remove());
      subscriptions = null;
      AudioManager.observeAudioInterruptions(false);
      await platformSession.deactivate();
    },
  };
}
