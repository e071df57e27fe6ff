/** The shape of every stored value. Storage reads and backup restores share these. */
import * as v from 'valibot';
import { ACCENT_NAMES } from '../../constants/theme';
import { DAILY_GOAL_RANGE, LONG_BREAK_INTERVALS } from '../../rules/settings';
import { SOUND_IDS } from '../../rules/soundscapes';
import { FOCUS_LENGTHS_MIN } from '../../rules/timer';

const defineInteger = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const id = v.pipe(v.string(), v.nonEmpty());
const count = defineInteger(0, Number.MAX_SAFE_INTEGER);
const epochMs = count;
export const localDate = v.pipe(v.string(), v.isoDate());
const timestamp = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T[\d:.]+Z$/));
const name = v.pipe(v.string(), v.nonEmpty());
const color = v.picklist(ACCENT_NAMES);
const phase = v.picklist(['focus', 'short', 'long']);
const pauses = v.array(v.object({ afterMs: count, durationMs: count }));

export const timerFieldsSchema = v.object({
  phase,
  status: v.picklist(['idle', 'running', 'paused', 'finished']),
  endsAt: v.nullable(epochMs),
  remainingMs: count,
  plannedMin: defineInteger(1, 60),
  focusCountInCycle: count,
  tagId: v.nullable(id),
  soundId: v.nullable(v.picklist(SOUND_IDS)),
  block: v.nullable(
    v.object({
      id,
      startedAt: epochMs,
      timeZone: v.string(),
      pausedAt: v.nullable(epochMs),
      pauses,
    }),
  ),
  chosenFocusMin: v.nullable(v.picklist(FOCUS_LENGTHS_MIN)),
  completedMin: v.nullable(count),
  idleSince: v.nullable(epochMs),
});

export const timerSchema = v.pipe(
  timerFieldsSchema,
  v.check(
    timer => (timer.endsAt !== null) === (timer.status === 'running'),
    'endsAt must be set exactly when status is running',
  ),
  v.check(
    timer =>
      (timer.block !== null) === ['running', 'paused'].includes(timer.status),
    'block must be set exactly when status is running or paused',
  ),
);

export const sessionSchema = v.object({
  id,
  phase,
  plannedMin: defineInteger(1, 60),
  startedAt: timestamp,
  endedAt: timestamp,
  actualSec: defineInteger(0, 3600),
  tagId: v.nullable(id),
  completed: v.boolean(),
  localDate,
  utcOffsetMin: defineInteger(-720, 840),
  pauses,
});

export const tagSchema = v.object({
  id,
  name,
  billable: v.boolean(),
  color,
  archived: v.boolean(),
});

export const settingsSchema = v.object({
  dailyGoal: defineInteger(DAILY_GOAL_RANGE.min, DAILY_GOAL_RANGE.max),
  defaultFocusMin: v.picklist(FOCUS_LENGTHS_MIN),
  longBreakEvery: v.picklist(LONG_BREAK_INTERVALS),
  remindersOn: v.boolean(),
  soundVolume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  consentStatus: v.picklist(['unknown', 'obtained', 'notRequired']),
  lastInsightDate: v.nullable(localDate),
  insightsUsedToday: count,
  hasApprovedInsights: v.boolean(),
  hasRequestedNotifications: v.boolean(),
  acknowledgedUnreadableCount: count,
});

export const habitSchema = v.object({
  id,
  name,
  icon: name,
  color,
  days: defineInteger(1, 127),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  active: v.boolean(),
  createdAt: timestamp,
  sortOrder: count,
  schedule: v.pipe(
    v.array(v.object({ startDate: localDate, days: defineInteger(0, 127) })),
    v.nonEmpty(),
  ),
});

export const habitCheckSchema = v.object({
  habitId: id,
  localDate,
  doneAt: timestamp,
});

export const insightSchema = v.object({
  id,
  createdAt: timestamp,
  localDate,
  model: v.string(),
  promptSummary: v.looseObject({}),
  text: v.string(),
});

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  source: v.picklist(['none', 'trial', 'subscription']),
  expiresAt: v.nullable(timestamp),
  lastCheckedAt: v.nullable(timestamp),
});
