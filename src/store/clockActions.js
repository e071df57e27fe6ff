import { countCompletedFocus, isFocus } from '../rules/sessions';
import { settleTimer } from '../rules/timerSettlement';
import { getWallClock } from '../rules/timeZones';
import { commitTimer } from './sessionChanges';

function publishCompletion({ store, runtime }, session) {
  const { today } = runtime.getState();
  const blockCount = countCompletedFocus(store.readDay('sessions', today));
  const reachedGoal =
    isFocus(session) &&
    session.localDate === today &&
    blockCount === store.read('settings').dailyGoal;
  runtime.setState({ completion: { reachedGoal } });
}

/**
 * Reads the clock into the runtime state and settles the timer against it.
 * Returns false if the settled timer could not be saved.
 */
export function syncClock(app) {
  const { store, runtime, services } = app;
  const previousNow = runtime.getState().now;
  const now = services.clock.getNow();
  const timeZone = services.clock.getTimeZone();
  runtime.setState({
    now,
    timeZone,
    today: getWallClock(now, timeZone).localDate,
  });

  const storedTimer = store.read('timer');
  const context = {
    now,
    previousNow,
    timeZone,
    settings: store.read('settings'),
  };
  const { timer, session } = settleTimer(storedTimer, context);
  if (timer === storedTimer) {
    return true;
  }
  const isSaved = commitTimer(store, timer, session);
  if (isSaved && session !== null) {
    publishCompletion(app, session);
  }
  return isSaved;
}

/** Returns a fresh `{ now, timeZone, today }` for an action. */
export function readClock(app) {
  syncClock(app);
  const { now, timeZone, today } = app.runtime.getState();
  return { now, timeZone, today };
}
