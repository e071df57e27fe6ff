import { millisecondsInSecond } from 'date-fns/constants';
import { syncClock } from '../store/clockActions';
import { combineCleanups, watchTables } from './subscriptions';

/** While a block runs, ticks land on the instants at which its digits change. */
function getTickDelayMs(timer, now) {
  const remainingMs =
    timer.status === 'running' ? Math.max(0, timer.endsAt - now) : 0;
  return remainingMs % millisecondsInSecond || millisecondsInSecond;
}

/**
 * Reads the clock once a second while the app is in the foreground. This is what
 * notices the end of a block, midnight, and a change of clock or time zone.
 */
export function startClockEffect(app) {
  const { appState, clock } = app.services;
  let timeoutId = null;

  function scheduleTick() {
    clearTimeout(timeoutId);
    if (app.runtime.getState().isForeground) {
      const delayMs = getTickDelayMs(app.store.read('timer'), clock.getNow());
      timeoutId = setTimeout(handleTick, delayMs);
    }
  }

  function handleTick() {
    syncClock(app);
    scheduleTick();
  }

  function handleAppState() {
    syncClock(app);
    app.runtime.setState({ isForeground: appState.isForeground() });
    scheduleTick();
  }

  handleAppState();
  return {
    stop: combineCleanups(
      appState.subscribe(handleAppState),
      watchTables(app, ['timer'], scheduleTick),
      () => clearTimeout(timeoutId),
    ),
  };
}
