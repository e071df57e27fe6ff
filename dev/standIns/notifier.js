import { findRow, removeRow } from '../../src/utils/rows';
import { waitForDelay } from './delay';
import { createDeviceState } from './deviceState';

/** Keeps notifications in two lists and delivers them on the stand-in clock. */
export function createNotifier(deviceEntries, { appState, clock }) {
  const state = createDeviceState(deviceEntries, 'notifier', {
    pending: [],
    displayed: [],
    promptCount: 0,
    // The answer to the permission prompt, and afterwards the system setting.
    permission: 'granted',
    delayMs: 0,
    isFailing: false,
  });
  let actionListener = null;

  async function applyUpdate(getFields) {
    await waitForDelay(state.getState().delayMs);
    if (state.getState().isFailing) {
      throw new Error('Simulated notifier failure');
    }
    state.setState(getFields);
  }

  const addTo = (listName, item) =>
    applyUpdate(lists => ({
      [listName]: [...removeRow(lists[listName], item.id), item],
    }));

  const removeFrom = (listName, id) =>
    applyUpdate(lists => ({ [listName]: removeRow(lists[listName], id) }));

  function deliverDue() {
    const now = clock.getNow();
    const { pending, displayed, permission } = state.getState();
    const due = pending.filter(item => item.time <= now);
    const hasTimedOut = item => item.content.endsAt <= now;
    if (due.length > 0 || displayed.some(hasTimedOut)) {
      const remaining = displayed.filter(
        item => !hasTimedOut(item) && !findRow(due, item.id),
      );
      state.setState({
        pending: pending.filter(item => item.time > now),
        displayed: permission === 'denied' ? remaining : [...remaining, ...due],
      });
    }
  }

  return {
    state,
    deliverDue,
    schedule: (id, time, content) => addTo('pending', { id, time, content }),
    display: (id, content) => addTo('displayed', { id, time: null, content }),
    cancel: id => removeFrom('pending', id),
    dismiss: id => removeFrom('displayed', id),
    async listIds() {
      deliverDue();
      const { pending, displayed } = state.getState();
      return {
        pendingIds: pending.map(item => item.id),
        displayedIds: displayed.map(item => item.id),
      };
    },
    async getPermission() {
      const { promptCount, permission } = state.getState();
      return promptCount > 0 ? permission : 'denied';
    },
    requestPermission: () =>
      applyUpdate(({ promptCount }) => ({ promptCount: promptCount + 1 })),
    async openSettings() {
      state.setState({ permission: 'granted' });
      appState.leaveAndReturn();
    },
    subscribe(listener) {
      actionListener = listener;
      return () => {
        actionListener = null;
      };
    },
    /** Simulates a tap on a notification ('open') or on one of its buttons. */
    pressAction: (id, actionId) => actionListener({ id, actionId }),
  };
}
