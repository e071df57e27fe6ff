import { isAwaitingRenewal } from '../rules/entitlement';
import { refreshEntitlement } from '../store/billingActions';
import { createSerialRunner } from '../utils/createSerialRunner';
import { combineCleanups, watchRuntime } from './subscriptions';

/** Asks the store at launch, on return, on reconnection, at expiry, and when it reports a change. */
export function startEntitlementEffect(app) {
  const { requestRun } = createSerialRunner(() => refreshEntitlement(app));

  function refreshInForeground() {
    if (app.runtime.getState().isForeground) {
      requestRun();
    }
  }

  function refreshAtExpiry(state, previousState) {
    const entitlement = app.store.read('entitlement');
    if (
      isAwaitingRenewal(entitlement, state.now) &&
      !isAwaitingRenewal(entitlement, previousState.now)
    ) {
      requestRun();
    }
  }

  refreshInForeground();
  return {
    stop: combineCleanups(
      watchRuntime(app, ['isOnline', 'isForeground'], refreshInForeground),
      app.runtime.subscribe(refreshAtExpiry),
      app.services.billing.subscribe(requestRun),
    ),
  };
}
