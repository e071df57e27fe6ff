import i18n from '../localization/i18n';
import { getRemainingSec, isBreak } from '../rules/timer';
import { toClockText } from '../rules/timeZones';
import { startNotificationSync } from './notificationSync';

const ID_PREFIX = 'timer:';
const END_ALERT_ID = `${ID_PREFIX}end`;
const COUNTDOWN_ID = `${ID_PREFIX}countdown`;

/** The system can deliver the alert just after the app has settled the block. */
const DELIVERY_TIMEOUT_MS = 10000;

function createEndAlert(timer) {
  const key = isBreak(timer) ? 'timer.breakAlert' : 'timer.focusAlert';
  const content = {
    kind: 'timerEnd',
    title: i18n.t(`${key}.title`),
    body: i18n.t(`${key}.body`, { count: timer.plannedMin }),
  };
  return { id: END_ALERT_ID, time: timer.endsAt, content };
}

function createCountdown(timer, fields) {
  const title = i18n.t(`timer.phase.${timer.phase}`);
  return {
    id: COUNTDOWN_ID,
    time: null,
    content: { kind: 'countdown', title, ...fields },
  };
}

function listNotifications(timer, now) {
  if (timer.status === 'running' && timer.endsAt > now) {
    const countdown = createCountdown(timer, {
      body: i18n.t('timer.countdown.running', { count: timer.plannedMin }),
      endsAt: timer.endsAt,
      actionId: 'pause',
    });
    return [createEndAlert(timer), countdown];
  }
  if (timer.status === 'paused') {
    const time = toClockText(getRemainingSec(timer, now));
    const body = i18n.t('timer.countdown.paused', { time });
    return [createCountdown(timer, { body, actionId: 'resume' })];
  }
  return [];
}

/** Returns when the last block ended, or null if the timer has been used since. */
function getLastEndTime(timer, now) {
  if (timer.status === 'finished') {
    return timer.idleSince;
  }
  return timer.status === 'running' && timer.endsAt <= now
    ? timer.endsAt
    : null;
}

/** Maintains the end alert and the lock-screen countdown. */
export const startTimerNotificationEffect = app =>
  startNotificationSync(app, {
    idPrefix: ID_PREFIX,
    tables: ['timer'],
    getPlan(now) {
      const timer = app.store.read('timer');
      const endedAt = getLastEndTime(timer, now);
      const isDueAlert = id => id === END_ALERT_ID && endedAt !== null;
      return {
        notifications: listNotifications(timer, now),
        canStayPending: id =>
          isDueAlert(id) && now - endedAt < DELIVERY_TIMEOUT_MS,
        canStayDisplayed: isDueAlert,
      };
    },
  });
