import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../support/nativeModules';

const NOW = Date.parse('2026-01-05T10:00:00Z');
const END_ALERT = {
  kind: 'timerEnd',
  title: 'Focus block complete',
  body: '25 minutes done.',
};

function loadNotifier(platform) {
  jest.useFakeTimers({ now: NOW });
  const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    ...EVENT_EMITTER_METHODS,
    createChannels: jest.fn().mockResolvedValue(),
    setNotificationCategories: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    getNotificationSettings: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
  };
  installNativeModules(platform, { NotifeeApiModule: nativeModule });
  const library = require('react-native-notify-kit');
  return {
    ...require('../../src/services/phone/notifier'),
    nativeModule,
    library,
  };
}

async function getScheduledPayload(platform, time, content) {
  const { notifier, nativeModule } = loadNotifier(platform);
  await notifier.schedule('some-id', time, content);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.calls[0];
  return { notification, trigger, nativeModule };
}

test('on Android the end alert is an alarm clock on a channel with sound', async () => {
  const { notification, trigger, nativeModule } = await getScheduledPayload(
    'android',
    NOW + 60000,
    END_ALERT,
  );
  const [channels] = nativeModule.createChannels.mock.calls[0];
  expect(trigger.alarmManager.type).toBe(
    require('react-native-notify-kit').AlarmType.SET_ALARM_CLOCK,
  );
  expect(
    channels.find(({ id }) => id === notification.android.channelId).sound,
  ).toBe('default');
});

test('on iOS the alert has a sound and its time is rounded up to a second', async () => {
  const { notification, trigger } = await getScheduledPayload(
    'ios',
    NOW + 60001,
    END_ALERT,
  );
  expect(notification.ios.sound).toBe('default');
  expect(trigger.timestamp).toBe(NOW + 61000);
});

test('a time that has just passed is scheduled for the next second', async () => {
  const { trigger } = await getScheduledPayload('ios', NOW - 5, END_ALERT);
  expect(trigger.timestamp).toBe(NOW + 1000);
});

test.each([
  ['android', '&lt;b&gt;R&amp;D'],
  ['ios', '<b>R&D'],
])('on %s markup in a title stays text', async (platform, expectedTitle) => {
  const content = {
    kind: 'reminder',
    title: '<b>R&D',
    body: 'Body',
    actionId: 'done',
  };
  const { notification } = await getScheduledPayload(
    platform,
    NOW + 60000,
    content,
  );
  expect(notification.title).toBe(expectedTitle);
});

test('the Android countdown is a chronometer whose button does not open the app', async () => {
  const { notifier, nativeModule } = loadNotifier('android');
  const content = {
    kind: 'countdown',
    title: 'Focus',
    body: 'Body',
    actionId: 'pause',
  };
  await notifier.display('timer:countdown', {
    ...content,
    endsAt: NOW + 90000,
  });
  const [{ android }] = nativeModule.displayNotification.mock.calls[0];
  expect(android).toMatchObject({
    chronometerDirection: 'down',
    timestamp: NOW + 90000,
    timeoutAfter: 90000,
  });
  expect(android.actions[0].pressAction).toEqual({ id: 'pause' });
});

test.each([
  [{ authorizationStatus: 0, android: { alarm: 1 } }, 'denied'],
  [{ authorizationStatus: 1, android: { alarm: 0 } }, 'inexact'],
  [{ authorizationStatus: 1, android: { alarm: 1 } }, 'granted'],
])('the Android settings %j mean %s', async (settings, expectedPermission) => {
  const { notifier, nativeModule } = loadNotifier('android');
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  expect(await notifier.getPermission()).toBe(expectedPermission);
});

test('a background button press reaches the listener', async () => {
  const { notifier, library } = loadNotifier('android');
  const onBackgroundEvent = jest.spyOn(library.default, 'onBackgroundEvent');
  const listener = jest.fn();
  notifier.subscribe(listener);
  const detail = {
    notification: { id: 'timer:countdown' },
    pressAction: { id: 'pause' },
  };
  await onBackgroundEvent.mock.calls[0][0]({
    type: library.EventType.ACTION_PRESS,
    detail,
  });
  expect(listener.mock.calls).toEqual([
    [{ id: 'timer:countdown', actionId: 'pause' }],
  ]);
});
