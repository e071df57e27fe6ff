import { millisecondsInSecond } from 'date-fns/constants';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {
  listCategories,
  listChannels,
  toNativeNotification,
} from './notificationPayloads';

const isAndroid = () => Platform.OS === 'android';

let isRegistered = false;

async function registerKinds() {
  if (!isRegistered) {
    await notifee.createChannels(listChannels());
    await notifee.setNotificationCategories(listCategories());
    isRegistered = true;
  }
}

/** The library rejects a past timestamp, and iOS truncates to whole seconds. */
function toTriggerTimestamp(time) {
  const futureTime = Math.max(time, Date.now() + millisecondsInSecond);
  return Math.ceil(futureTime / millisecondsInSecond) * millisecondsInSecond;
}

async function schedule(id, time, content) {
  await registerKinds();
  const alarmType =
    content.kind === 'timerEnd'
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(toNativeNotification(id, content), {
    type: TriggerType.TIMESTAMP,
    timestamp: toTriggerTimestamp(time),
    alarmManager: { type: alarmType },
  });
}

/** Only Android has ongoing notifications. */
async function display(id, content) {
  if (isAndroid()) {
    await registerKinds();
    await notifee.displayNotification(toNativeNotification(id, content));
  }
}

async function listIds() {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const displayed = await notifee.getDisplayedNotifications();
  // Notifications of other libraries, such as audio playback, can lack an id.
  return {
    pendingIds,
    displayedIds: displayed.map(item => item.id).filter(Boolean),
  };
}

async function getPermission() {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return 'denied';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'granted';
}

async function openSettings() {
  if (!isAndroid()) {
    await Linking.openSettings();
  } else if ((await getPermission()) === 'inexact') {
    await notifee.openAlarmPermissionSettings();
  } else {
    await notifee.openNotificationSettings();
  }
}

/** Must be called while index.js loads, so that a headless task finds its handler. */
function subscribe(listener) {
  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      await listener({ id: detail.notification.id, actionId: 'open' });
    } else if (type === EventType.ACTION_PRESS) {
      await listener({
        id: detail.notification.id,
        actionId: detail.pressAction.id,
      });
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  if (isAndroid()) {
    // iOS reports the launching notification as an event; Android must be asked.
    notifee
      .getInitialNotification()
      .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }));
  }
  return notifee.onForegroundEvent(handleEvent);
}

export const notifier = {
  schedule,
  display,
  cancel: id => notifee.cancelTriggerNotification(id),
  dismiss: id => notifee.cancelDisplayedNotification(id),
  listIds,
  getPermission,
  requestPermission: () => notifee.requestPermission({ badge: false }),
  openSettings,
  subscribe,
};
