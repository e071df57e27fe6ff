import { listRemindedHabits } from '../rules/reminders';
import { reportFailure } from '../store/runtimeActions';
import { updateSettings } from '../store/settingsActions';
import { createSerialRunner } from '../utils/createSerialRunner';
import { combineCleanups, watchRuntime, watchTables } from './subscriptions';

const needsNotifications = ({ store }) =>
  store.read('timer').status === 'running' ||
  listRemindedHabits(store.read('habits'), store.read('settings')).length > 0;

const shouldPrompt = app =>
  app.runtime.getState().isForeground &&
  !app.store.read('settings').hasRequestedNotifications &&
  needsNotifications(app);

/** Tracks the permission, and prompts once, when a notification is first needed. */
export function startNotificationPermissionEffect(app) {
  const { notifier } = app.services;

  async function refreshPermission() {
    const isPrompting = shouldPrompt(app);
    if (isPrompting) {
      await notifier.requestPermission();
    }
    app.runtime.setState({
      notificationPermission: await notifier.getPermission(),
    });
    // Saved last: until the prompt is answered the permission reads as denied.
    if (isPrompting) {
      updateSettings(app, { hasRequestedNotifications: true });
    }
  }

  const { requestRun, waitUntilIdle } = createSerialRunner(
    refreshPermission,
    error => reportFailure(app, 'notifications', error),
  );
  requestRun();
  return {
    waitUntilIdle,
    stop: combineCleanups(
      watchRuntime(app, ['isForeground'], requestRun),
      watchTables(
        app,
        ['timer', 'habits', 'settings'],
        () => shouldPrompt(app) && requestRun(),
      ),
    ),
  };
}
