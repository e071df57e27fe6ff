import { DeviceEventEmitter, Platform } from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import { createSoundSession } from '../../src/services/phone/soundSession';

// The mock delivers the library's events through DeviceEventEmitter.
jest.mock('react-native-audio-api', () => {
  const addListener = (name, listener) =>
    require('react-native').DeviceEventEmitter.addListener(name, listener);
  return {
    AudioManager: {
      addSystemEventListener: addListener,
      observeAudioInterruptions: jest.fn(),
      setAudioSessionActivity: jest.fn(),
      setAudioSessionOptions: jest.fn(),
    },
    PlaybackNotificationManager: {
      addEventListener: addListener,
      enableControl: jest.fn(),
      hide: jest.fn(),
      show: jest.fn(),
    },
  };
});

const REQUEST = { title: 'Ocean', subtitle: 'Focus' };

async function activateSession(platform) {
  jest.clearAllMocks();
  Platform.OS = platform;
  const session = createSoundSession();
  const emitEvent = jest.fn();
  await session.activate(REQUEST, emitEvent);
  return { session, emitEvent };
}

test('iOS holds the audio session until deactivation', async () => {
  const { session } = await activateSession('ios');
  await session.deactivate();
  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

test('Android shows the playback notification until deactivation', async () => {
  const { session } = await activateSession('android');
  expect(PlaybackNotificationManager.show).toHaveBeenCalledWith({
    title: 'Ocean',
    artist: 'Focus',
    state: 'playing',
  });
  await session.deactivate();
  expect(PlaybackNotificationManager.hide).toHaveBeenCalledTimes(1);
});

test('Android holds audio focus until deactivation', async () => {
  const { session } = await activateSession('android');
  await session.deactivate();
  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

test.each([
  ['interruption', { type: 'began' }, ['interruptionBegan']],
  [
    'interruption',
    { type: 'ended', shouldResume: true },
    ['interruptionEnded'],
  ],
  ['interruption', { type: 'ended', shouldResume: false }, ['stopRequested']],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, ['stopRequested']],
  ['routeChange', { reason: 'NewDeviceAvailable' }, []],
  ['audioBecomingNoisy', null, ['stopRequested']],
  ['playbackNotificationPause', {}, ['stopRequested']],
])('%s with %j emits %j', async (name, payload, expectedTypes) => {
  const { emitEvent } = await activateSession('android');
  DeviceEventEmitter.emit(name, payload);
  expect(emitEvent.mock.calls.map(([event]) => event.type)).toEqual(
    expectedTypes,
  );
});

test('deactivation removes the listeners of repeated activations', async () => {
  const { session, emitEvent } = await activateSession('ios');
  await session.activate(REQUEST, emitEvent);
  await session.deactivate();
  DeviceEventEmitter.emit('interruption', { type: 'began' });
  expect(emitEvent).not.toHaveBeenCalled();
});
