import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import { COLORS } from '../../constants/theme';
import i18n from '../../localization/i18n';

/** One channel per `content.kind`. Android fixes these options at first creation. */
const CHANNEL_OPTIONS = {
  timerEnd: { importance: AndroidImportance.HIGH, sound: 'default' },
  reminder: { importance: AndroidImportance.HIGH, sound: 'default' },
  // Lock screens hide LOW channels by default. Without a sound this one is silent.
  countdown: {
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  },
};

const getActionTitle = actionId => i18n.t(`notifications.action.${actionId}`);

// On Android the library renders titles and bodies as HTML.
const toPlainText = text =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

export const listChannels = () =>
  Object.entries(CHANNEL_OPTIONS).map(([id, options]) => ({
    id,
    name: i18n.t(`notifications.channel.${id}`),
    ...options,
  }));

export const listCategories = () => [
  { id: 'reminder', actions: [{ id: 'done', title: getActionTitle('done') }] },
];

function getAndroidOptions({ kind, actionId, endsAt }) {
  const options = {
    channelId: kind,
    smallIcon: 'ic_notification',
    color: COLORS.primary,
    pressAction: { id: 'default', launchActivity: 'default' },
  };
  if (actionId) {
    options.actions = [
      { title: getActionTitle(actionId), pressAction: { id: actionId } },
    ];
  }
  if (kind === 'timerEnd') {
    Object.assign(options, {
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
    });
  }
  if (kind === 'countdown') {
    Object.assign(options, {
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
    });
  }
  if (endsAt) {
    Object.assign(options, {
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: endsAt,
      timeoutAfter: Math.max(1, endsAt - Date.now()),
    });
  }
  return options;
}

/** Converts the app's notification content to react-native-notify-kit's. */
export const toNativeNotification = (id, content) => ({
  id,
  title: toPlainText(content.title),
  body: toPlainText(content.body),
  android: getAndroidOptions(content),
  ios: { sound: 'default', categoryId: content.kind },
});
