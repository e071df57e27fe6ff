import { gatherConsent } from '../store/consentActions';
import { createSerialRunner } from '../utils/createSerialRunner';
import { watchRuntime } from './subscriptions';

/** Gathers consent once per launch, as soon as the app is visible and online. */
export function startConsentEffect(app) {
  let hasGathered = false;

  async function gatherOnce() {
    const { isOnline, isForeground } = app.runtime.getState();
    if (!hasGathered && isOnline && isForeground) {
      hasGathered = true;
      await gatherConsent(app);
    }
  }

  // After a failure no ads load, and the next return or reconnection tries again.
  const { requestRun } = createSerialRunner(gatherOnce, () => {
    hasGathered = false;
  });
  requestRun();
  return { stop: watchRuntime(app, ['isOnline', 'isForeground'], requestRun) };
}
