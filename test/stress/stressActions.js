/**
 * The actions of the stress test. Each gets `{ phone, random, ledger }` and records in
 * `ledger` what the app acknowledged, without reading it back from the app's tables.
 */
import { addDays } from '../../src/rules/days';
import { readClock } from '../../src/store/clockActions';
import { deleteAllData, restoreBackup } from '../../src/store/dataActions';
import {
  createHabitDraft,
  deleteHabit,
  saveHabit,
} from '../../src/store/habitActions';
import { setHabitChecked } from '../../src/store/habitCheckActions';
import { requestInsight } from '../../src/store/insightActions';
import { handleDeepLink } from '../../src/store/linkActions';
import {
  addManualBlock,
  createBlockDraft,
  deleteSession,
} from '../../src/store/sessionActions';
import {
  setDefaultFocusLength,
  updateSettings,
} from '../../src/store/settingsActions';
import { ensureTag } from '../../src/store/tagActions';
import * as timerActions from '../../src/store/timerActions';
import { DAY, HOUR, MINUTE, SECOND } from '../support/testPhone';
import { createBackupText, pickBackupText } from '../support/userData';

const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

export const createLedger = () => ({
  habitNames: new Map(),
  checkKeys: new Set(),
  sessionIds: new Set(),
  tagIds: new Set(),
  insightCount: 0,
});

const pickHabitId = ({ random, ledger }) =>
  random.pickItem([...ledger.habitNames.keys(), undefined]);

export const USER_ACTIONS = {
  start: ({ phone }) => timerActions.startTimer(phone.app),
  startFromWidget: ({ phone }) => handleDeepLink(phone.app, 'ripen://start'),
  pause: ({ phone }) => timerActions.pauseTimer(phone.app),
  resume: ({ phone }) =>
    phone.services.notifier.pressAction('timer:countdown', 'resume'),
  skipBreak: ({ phone }) => timerActions.skipBreak(phone.app),
  reset({ phone, random, ledger }) {
    const reset = timerActions.resetTimer(phone.app);
    const isUndone =
      reset && random.isBelow(0.5) && timerActions.undoReset(phone.app, reset);
    if (reset?.session && !isUndone) {
      ledger.sessionIds.add(reset.session.id);
    }
  },
  chooseTag({ phone, random, ledger }) {
    const tagId = ensureTag(
      phone.app,
      random.pickItem(['Maths', ' maths ', 'Client', '']),
    );
    if (tagId !== null) {
      ledger.tagIds.add(tagId);
      timerActions.selectTag(phone.app, tagId);
    }
  },
  addBlock({ phone, random, ledger }) {
    const draft = {
      ...createBlockDraft(phone.app),
      minuteOfDay: random.pickInteger(0, 1439),
    };
    if (addManualBlock(phone.app, draft) === 'saved') {
      ledger.sessionIds.add(draft.id);
    }
  },
  deleteBlock({ phone, random, ledger }) {
    const session = random.pickItem([
      ...phone.readHistory('sessions'),
      undefined,
    ]);
    if (session && deleteSession(phone.app, session)) {
      ledger.sessionIds.delete(session.id);
    }
  },
  editHabit({ phone, random, ledger }) {
    const draft = createHabitDraft(phone.app);
    const habit = {
      ...draft,
      id: pickHabitId({ random, ledger }) ?? draft.id,
      name: `Habit ${random.pickInteger(1, 999)}`,
      days: random.pickInteger(0, 127),
      active: random.isBelow(0.8),
      reminderTime: random.pickItem([null, '00:00', '02:30', '09:00', '23:59']),
    };
    if (saveHabit(phone.app, habit) === 'saved') {
      ledger.habitNames.set(habit.id, habit.name);
    }
  },
  deleteHabit({ phone, random, ledger }) {
    const habitId = pickHabitId({ random, ledger });
    if (random.isBelow(0.2) && deleteHabit(phone.app, habitId)) {
      ledger.habitNames.delete(habitId);
      ledger.checkKeys = new Set(
        [...ledger.checkKeys].filter(key => !key.startsWith(habitId)),
      );
    }
  },
  checkHabit({ phone, random, ledger }) {
    const habitId = pickHabitId({ random, ledger });
    const localDate = addDays(
      readClock(phone.app).today,
      random.pickItem([0, 0, -1, -6, 1]),
    );
    const isChecked = random.isBelow(0.7);
    if (setHabitChecked(phone.app, { habitId, localDate, isChecked })) {
      ledger.checkKeys[isChecked ? 'add' : 'delete'](habitId + localDate);
    }
  },
  async askCoach({ phone, random, ledger }) {
    phone.services.coach.state.setState({
      behavior: random.pickItem([200, 200, 500, 'networkError']),
    });
    ledger.insightCount += Number(
      (await requestInsight(phone.app)) === 'saved',
    );
  },
  changeSettings({ phone, random }) {
    setDefaultFocusLength(phone.app, random.pickItem([15, 25, 45, 60]));
    updateSettings(phone.app, {
      remindersOn: random.isBelow(0.85),
      longBreakEvery: random.pickInteger(2, 6),
      hasApprovedInsights: true,
    });
  },
};

export const DEVICE_ACTIONS = {
  waitInForeground: ({ phone }) => phone.advanceTime(3 * SECOND),
  lockBriefly: ({ phone, random }) =>
    phone.suspendFor(random.pickInteger(0, 10 * MINUTE)),
  lockForAnHour: ({ phone }) => phone.suspendFor(HOUR),
  changeClock: ({ phone, random }) =>
    phone.suspendFor(random.pickInteger(-DAY, 3 * DAY)),
  changeTimeZone: ({ phone, random }) =>
    phone.changeTimeZone(random.pickItem(TIME_ZONES)),
  restart: ({ phone }) => phone.restartApp(),
  changeStorageHealth: ({ phone, random }) =>
    phone.failWritesAfter(
      random.isBelow(0.3) ? random.pickInteger(0, 8) : Infinity,
    ),
  async changeServiceHealth({ phone, random }) {
    const { billing, consent, notifier } = phone.services;
    billing.setPlan(random.pickItem(['free', 'trial', 'pro', 'expired']));
    billing.state.setState({
      storeStatus: random.pickItem(['reachable', 'unreachable']),
    });
    consent.state.setState({ isFailing: random.isBelow(0.2) });
    notifier.state.setState({ isFailing: random.isBelow(0.15) });
    await phone.setOnline(random.isBelow(0.8));
    await phone.suspendFor(0);
  },
};

export const RARE_ACTIONS = {
  async restoreOwnBackup({ phone }) {
    const { backup } = await pickBackupText(
      phone,
      await createBackupText(phone),
    );
    restoreBackup(phone.app, backup);
  },
  async deleteAll({ phone, ledger }) {
    if (await deleteAllData(phone.app)) {
      Object.assign(ledger, createLedger());
    }
  },
};
