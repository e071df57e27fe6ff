import { parseReminderId, REMINDER_ID_PREFIX } from '../rules/reminders';
import { findRow } from '../utils/rows';
import { syncClock } from './clockActions';
import { setHabitChecked } from './habitCheckActions';
import { requestNavigation, requestTab } from './runtimeActions';
import { pauseTimer, resumeTimer } from './timerActions';

function handleReminderAction(app, { habitId, localDate }, actionId) {
  if (actionId === 'done') {
    setHabitChecked(app, { habitId, localDate, isChecked: true });
  } else if (findRow(app.store.read('habits'), habitId)) {
    requestNavigation(app, 'HabitDetail', { habitId });
  }
}

function handleTimerAction(app, actionId) {
  if (actionId === 'pause') {
    pauseTimer(app);
  } else if (actionId === 'resume') {
    resumeTimer(app);
  } else {
    syncClock(app);
    requestTab(app, 'Timer');
  }
}

/** Handles a tap on a notification (`actionId` is 'open') or on one of its buttons. */
export function handleNotificationAction(app, { id, actionId }) {
  if (id.startsWith(REMINDER_ID_PREFIX)) {
    handleReminderAction(app, parseReminderId(id), actionId);
  } else {
    handleTimerAction(app, actionId);
  }
}
