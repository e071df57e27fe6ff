import { DEFAULT_FOCUS_MIN } from './timer';

export const DAILY_GOAL_RANGE = { min: 1, max: 12 };
export const LONG_BREAK_INTERVALS = [2, 3, 4, 5, 6];

export const INITIAL_SETTINGS = {
  dailyGoal: 4,
  defaultFocusMin: DEFAULT_FOCUS_MIN,
  longBreakEvery: 4,
  remindersOn: true,
  soundVolume: 0.7,
  consentStatus: 'unknown',
  lastInsightDate: null,
  insightsUsedToday: 0,
  hasApprovedInsights: false,
  hasRequestedNotifications: false,
  acknowledgedUnreadableCount: 0,
};
