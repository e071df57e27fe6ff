import { getRingAccent, PHASE_ACCENTS } from '../constants/timerAccents';
import i18n from '../localization/i18n';
import { getRemainingSec, isBlockActive } from '../rules/timer';
import { toClockText } from '../rules/timeZones';
import { buildWidgetTimeline, WIDGET_LINKS } from '../rules/widgetTimeline';
import { reportFailure } from '../store/runtimeActions';
import { createSerialRunner } from '../utils/createSerialRunner';
import { findRow } from '../utils/rows';
import { combineCleanups, watchRuntime, watchTables } from './subscriptions';

function describeTimer(timer, now) {
  if (!isBlockActive(timer)) {
    return {
      title: i18n.t('common.appName'),
      headline: i18n.t('widget.start'),
      endsAt: null,
      accentColor: PHASE_ACCENTS.focus.light,
      link: WIDGET_LINKS.start,
    };
  }
  return {
    title: i18n.t(
      timer.status === 'paused' ? 'timer.paused' : `timer.phase.${timer.phase}`,
    ),
    headline: toClockText(getRemainingSec(timer, now)),
    endsAt: timer.endsAt,
    accentColor: getRingAccent(timer).light,
    link: WIDGET_LINKS.timer,
  };
}

/** Returns finished text, so that native code only draws it. */
function listWidgetEntries({ store, runtime }) {
  const { now, timeZone, today } = runtime.getState();
  const settings = store.read('settings');
  const timeline = buildWidgetTimeline({
    timer: store.read('timer'),
    sessions: store.readHistory('sessions', today),
    checks: store
      .readHistory('habitChecks', today)
      .filter(check => findRow(store.read('habits'), check.habitId)?.active),
    settings,
    now,
    timeZone,
  });
  return timeline.map(({ startsAt, timer, blockCount, habitCount }) => ({
    startsAt,
    ...describeTimer(timer, startsAt),
    goalText: i18n.t('timer.goalProgress', {
      count: blockCount,
      goal: settings.dailyGoal,
    }),
    goalLabel: i18n.t('widget.goalLabel'),
    goalRatio: Math.min(1, blockCount / settings.dailyGoal),
    habitsText: String(habitCount),
    habitsLabel: i18n.t('widget.habitsLabel', { count: habitCount }),
  }));
}

export function startWidgetEffect(app) {
  const { requestRun, waitUntilIdle } = createSerialRunner(
    () => app.services.widget.setTimeline(listWidgetEntries(app)),
    error => reportFailure(app, 'widget', error),
  );
  requestRun();
  return {
    waitUntilIdle,
    stop: combineCleanups(
      watchTables(
        app,
        ['timer', 'settings', 'sessions', 'habits', 'habitChecks'],
        requestRun,
      ),
      watchRuntime(app, ['today', 'timeZone'], requestRun),
    ),
  };
}
