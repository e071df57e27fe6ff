import { syncClock } from './clockActions';
import { requestTab } from './runtimeActions';
import { pauseTimer, resumeTimer } from './timerActions';

/** Handles a tap on a notification (`actionId` is 'open') or on one of its buttons. */
export function handleNotificationAction(app, { actionId }) {
  if (actionId === 'pause') {
    pauseTimer(app);
  } else if (actionId === 'resume') {
    resumeTimer(app);
  } else {
    syncClock(app);
    requestTab(app, 'Timer');
  }
}
