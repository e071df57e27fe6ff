import { millisecondsInDay } from 'date-fns/constants';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export const INITIAL_ENTITLEMENT = {
  isPro: false,
  source: 'none',
  expiresAt: null,
  lastCheckedAt: null,
};

/** What each tier may do. No other code decides this. */
export const TIERS = {
  free: {
    isPro: false,
    maxActiveHabits: 3,
    insightsPerDay: 1,
    statsDayCount: 7,
    heatmapDayCount: 7,
    canExportCsv: false,
    showsAds: true,
  },
  pro: {
    isPro: true,
    maxActiveHabits: Infinity,
    insightsPerDay: 30,
    statsDayCount: 30,
    heatmapDayCount: 365,
    canExportCsv: true,
    showsAds: false,
  },
};

const getExpiryMs = ({ expiresAt }) =>
  expiresAt === null ? Infinity : Date.parse(expiresAt);

/** Whether the cached period has ended and the store has not answered since. */
export const isAwaitingRenewal = (entitlement, now) =>
  entitlement.isPro && now >= getExpiryMs(entitlement);

/**
 * A store that answers "expired" clears `isPro`, so the grace period applies only
 * without an answer.
 */
export function getTier(entitlement, now) {
  const isPro =
    entitlement.isPro && now < getExpiryMs(entitlement) + GRACE_PERIOD_MS;
  return isPro ? TIERS.pro : TIERS.free;
}
