import { createRandom } from '../../dev/sampleData/createRandom';
import { createStorage } from '../../dev/standIns/storage';
import { listRemindedHabits, planReminders } from '../../src/rules/reminders';
import { createStore } from '../../src/store/storage/createStore';
import { launchPhone } from '../support/testPhone';
import {
  createLedger,
  DEVICE_ACTIONS,
  RARE_ACTIONS,
  USER_ACTIONS,
} from './stressActions';

const ACTION_COUNT = 10000;
const SEED = Number(process.env.STRESS_SEED ?? 1);
const TIMEOUT_MS = 600000;

/** Opens a copy of the stored text, as the next launch would after a crash right now. */
function expectStorageToMatchLedger(phone, ledger) {
  const onUnreadableValue = jest.fn();
  const store = createStore(createStorage(new Map(phone.appEntries)), {
    onUnreadableValue,
  });
  const toSortedText = values => [...values].sort().join('\n');
  expect({
    habits: toSortedText(
      store.read('habits').map(habit => [habit.id, habit.name]),
    ),
    checks: toSortedText(
      store
        .readHistory('habitChecks')
        .map(check => check.habitId + check.localDate),
    ),
    sessions: toSortedText(
      store.readHistory('sessions').map(session => session.id),
    ),
    tags: toSortedText(store.read('tags').map(tag => tag.id)),
    insightCount: store.readHistory('insights').length,
    timer: store.read('timer'),
    unreadableCount: onUnreadableValue.mock.calls.length,
  }).toEqual({
    habits: toSortedText(ledger.habitNames),
    checks: toSortedText(ledger.checkKeys),
    sessions: toSortedText(ledger.sessionIds),
    tags: toSortedText(ledger.tagIds),
    insightCount: ledger.insightCount,
    timer: phone.readTable('timer'),
    unreadableCount: 0,
  });
}

function expectNotificationsToMatchState(phone, ledger) {
  const { clock } = phone.services;
  const now = clock.getNow();
  const { endsAt } = phone.readTable('timer');
  const expectedItems = planReminders({
    remindedHabits: listRemindedHabits(
      phone.readTable('habits'),
      phone.readTable('settings'),
    ),
    isChecked: (habitId, localDate) =>
      ledger.checkKeys.has(habitId + localDate),
    now,
    timeZone: clock.getTimeZone(),
  }).concat(endsAt > now ? [{ id: 'timer:end', time: endsAt }] : []);
  const describeItems = items =>
    items
      .map(({ id, time }) => `${id} at ${time}`)
      .sort()
      .join('\n');
  expect(describeItems(phone.getPending())).toBe(describeItems(expectedItems));
}

/** Returns whether the block that was running before an action has since been settled. */
function hasBlockFinished(phone, previousTimer, previousNow) {
  const latestTime = Math.max(previousNow, phone.services.clock.getNow());
  // After a clock setback whose correction failed to save, the stored endsAt is too late.
  const deadline = Math.min(
    previousTimer.endsAt,
    previousNow + previousTimer.remainingMs,
  );
  const isDue = previousTimer.status === 'running' && deadline <= latestTime;
  return isDue && phone.readTable('timer').block?.id !== previousTimer.block.id;
}

test(
  '10,000 random actions lose nothing, log nothing twice and keep notifications in step',
  async () => {
    const phone = await launchPhone();
    phone.services.notifier.state.setState({ promptCount: 1 });
    await phone.suspendFor(0);
    const random = createRandom(SEED);
    const ledger = createLedger();
    let finishedBlockCount = 0;

    for (let index = 0; index < ACTION_COUNT; index++) {
      const isRare = random.isBelow(0.003);
      const actions = isRare
        ? RARE_ACTIONS
        : { ...USER_ACTIONS, ...DEVICE_ACTIONS };
      const previousTimer = phone.readTable('timer');
      const previousNow = phone.services.clock.getNow();
      await random.pickItem(Object.values(actions))({ phone, random, ledger });
      await phone.flushEffects();

      if (!isRare && hasBlockFinished(phone, previousTimer, previousNow)) {
        ledger.sessionIds.add(previousTimer.block.id);
        finishedBlockCount++;
      }
      expectStorageToMatchLedger(phone, ledger);
      if (!phone.services.notifier.state.getState().isFailing) {
        expectNotificationsToMatchState(phone, ledger);
      }
    }
    expect(finishedBlockCount).toBeGreaterThan(100);
  },
  TIMEOUT_MS,
);
