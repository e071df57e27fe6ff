import { v4 as createId } from 'uuid';
import { getRangeStart } from '../rules/days';
import { buildPromptSummary, COACH_INSTRUCTION } from '../rules/insightPrompt';
import {
  countRemainingInsights,
  countUsedInsights,
} from '../rules/insightQuota';
import { toInsightText } from '../rules/insightText';
import { toIsoTimestamp } from '../rules/timeZones';
import { readTier } from './billingActions';
import { readClock } from './clockActions';
import {
  listHabitHistories,
  readCurrentStreak,
  readRecentCheckIndex,
} from './habitQueries';
import { buildSettingsChange } from './settingsActions';

/** Returns the `summary` to send, and the `habitNames` that stay on the phone. */
export function prepareInsightRequest(app) {
  const { store } = app;
  const { today } = app.runtime.getState();
  const dayCount = readTier(app).statsDayCount;
  const habitHistories = listHabitHistories(
    store.read('habits'),
    readRecentCheckIndex(app),
  );
  const summary = buildPromptSummary({
    sessions: store.readHistory('sessions', getRangeStart(today, dayCount)),
    tags: store.read('tags'),
    habitHistories,
    getStreak: habit => readCurrentStreak(app, habit),
    dailyGoal: store.read('settings').dailyGoal,
    today,
    dayCount,
  });
  return { summary, habitNames: habitHistories.map(({ habit }) => habit.name) };
}

/** Returns the reason why no request may be sent now, or null. */
function getBlockingReason(app) {
  const { today } = readClock(app);
  const { insightRequest, isOnline } = app.runtime.getState();
  const settings = app.store.read('settings');
  if (insightRequest !== null) {
    return 'busy';
  }
  if (countRemainingInsights(settings, readTier(app), today) === 0) {
    return 'quota';
  }
  if (!isOnline) {
    return 'offline';
  }
  return settings.hasApprovedInsights ? null : 'needsApproval';
}

/** Saves the insight and counts it against the quota in one commit. */
function saveInsight(app, request, reply) {
  const { store } = app;
  const text = toInsightText(reply.text, request.habitNames);
  if (text === '') {
    return 'empty';
  }
  const { now, today } = readClock(app);
  const insight = {
    id: createId(),
    createdAt: toIsoTimestamp(now),
    localDate: today,
    model: reply.model,
    promptSummary: request.summary,
    text,
  };
  const insightsUsedToday =
    countUsedInsights(store.read('settings'), today) + 1;
  const isSaved = store.commit(
    {
      table: 'insights',
      localDate: today,
      rows: [...store.readDay('insights', today), insight],
    },
    buildSettingsChange(store, { lastInsightDate: today, insightsUsedToday }),
  );
  return isSaved ? 'saved' : 'notSaved';
}

/** Resolves to 'saved', 'dropped', a blocking reason, or the code of the failure. */
export async function requestInsight(app) {
  const { runtime, services } = app;
  const blockingReason = getBlockingReason(app);
  if (blockingReason !== null) {
    return blockingReason;
  }
  const request = prepareInsightRequest(app);
  runtime.setState({ insightRequest: request });
  const reply = await services.coach
    .generateAdvice({
      instruction: COACH_INSTRUCTION,
      prompt: JSON.stringify(request.summary),
    })
    .catch(error => ({ errorCode: error.code ?? 'unavailable' }));

  // Deleting or restoring data clears the request, so that its reply is not saved.
  if (runtime.getState().insightRequest !== request) {
    return 'dropped';
  }
  runtime.setState({ insightRequest: null });
  return reply.errorCode ?? saveInsight(app, request, reply);
}
