import { reportFailure } from '../store/runtimeActions';
import { createSerialRunner } from '../utils/createSerialRunner';
import { combineCleanups, watchRuntime, watchTables } from './subscriptions';

const RUNTIME_FIELDS = [
  'today',
  'timeZone',
  'isForeground',
  'notificationPermission',
];

/**
 * Keeps the notifications whose id starts with `idPrefix` equal to a plan, which is
 * recomputed when one of `tables` changes. `getPlan(now)` returns:
 *
 * - `notifications`: `{ id, time, content }` items. A null `time` means "show now".
 * - `canStayPending(id)` and `canStayDisplayed(id)`: whether a notification may remain
 *   although it is not among `notifications`, because its time has come.
 */
export function startNotificationSync(app, { idPrefix, tables, getPlan }) {
  const { notifier, clock } = app.services;
  // Empty at launch, so each launch renews alarms that the system may have dropped.
  const appliedSignatures = new Map();

  async function removeObsolete(existingIds, plannedItems, canStay, remove) {
    for (const id of existingIds) {
      const isPlanned = plannedItems.some(item => item.id === id);
      if (id.startsWith(idPrefix) && !isPlanned && !canStay(id)) {
        appliedSignatures.delete(id);
        await remove(id);
      }
    }
  }

  async function applyMissing(existingIds, plannedItems, apply) {
    const { notificationPermission } = app.runtime.getState();
    for (const item of plannedItems) {
      const signature = JSON.stringify([item, notificationPermission]);
      if (
        !existingIds.includes(item.id) ||
        appliedSignatures.get(item.id) !== signature
      ) {
        await apply(item);
        appliedSignatures.set(item.id, signature);
      }
    }
  }

  async function reconcileNotifications() {
    const { pendingIds, displayedIds } = await notifier.listIds();
    const plan = getPlan(clock.getNow());
    const scheduled = plan.notifications.filter(item => item.time !== null);
    const immediate = plan.notifications.filter(item => item.time === null);

    await removeObsolete(
      pendingIds,
      scheduled,
      plan.canStayPending,
      notifier.cancel,
    );
    await removeObsolete(
      displayedIds,
      immediate,
      plan.canStayDisplayed,
      notifier.dismiss,
    );
    // iOS rejects requests made without permission. A grant triggers another run.
    if (
      ['granted', 'inexact'].includes(
        app.runtime.getState().notificationPermission,
      )
    ) {
      await applyMissing(pendingIds, scheduled, ({ id, time, content }) =>
        notifier.schedule(id, time, content),
      );
      await applyMissing(displayedIds, immediate, ({ id, content }) =>
        notifier.display(id, content),
      );
    }
  }

  const { requestRun, waitUntilIdle } = createSerialRunner(
    reconcileNotifications,
    error => reportFailure(app, 'notifications', error),
  );
  requestRun();
  return {
    waitUntilIdle,
    stop: combineCleanups(
      watchTables(app, tables, requestRun),
      watchRuntime(app, RUNTIME_FIELDS, requestRun),
    ),
  };
}
