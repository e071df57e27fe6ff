import { millisecondsInDay } from 'date-fns/constants';
import { toIsoTimestamp } from '../../src/rules/timeZones';
import { ServiceError } from '../../src/services/ServiceError';
import { waitForDelay } from './delay';
import { createDeviceState } from './deviceState';

/** The days until each plan expires, from the moment it is set. Only 'pro' renews. */
export const PLAN_DAY_COUNTS = { free: 0, trial: 7, pro: 30, expired: -1 };

export function createBilling(deviceEntries, { clock, latencyMs }) {
  const state = createDeviceState(deviceEntries, 'billing', {
    plan: 'free',
    expiresAtMs: 0,
    purchaseOutcome: 'purchased',
    // 'reachable', 'unreachable' or 'unsupported'.
    storeStatus: 'reachable',
  });
  const getExpiryMs = plan =>
    clock.getNow() + PLAN_DAY_COUNTS[plan] * millisecondsInDay;
  const setPlan = plan =>
    state.setState({ plan, expiresAtMs: getExpiryMs(plan) });
  const isTrialEligible = () => state.getState().plan === 'free';

  async function contactStore(delayMs) {
    await waitForDelay(delayMs);
    if (state.getState().storeStatus === 'unreachable') {
      throw new ServiceError('offline', 'Simulated store outage');
    }
    return state.getState();
  }

  return {
    state,
    setPlan,
    termsUrl: 'https://example.com/terms',
    manageUrl: 'https://example.com/subscriptions',
    isSupported: () => state.getState().storeStatus !== 'unsupported',
    subscribe: state.subscribe,
    async loadOffer() {
      await contactStore(latencyMs);
      const trial = isTrialEligible() ? { unit: 'day', count: 7 } : null;
      return {
        displayPrice: '$2.99',
        period: { unit: 'month', count: 1 },
        trial,
      };
    },
    async purchase() {
      const { purchaseOutcome } = await contactStore(latencyMs);
      if (purchaseOutcome === 'purchased') {
        setPlan(isTrialEligible() ? 'trial' : 'pro');
      }
      return purchaseOutcome;
    },
    async restore() {
      await contactStore(latencyMs);
      return 'synced';
    },
    async getEntitlement() {
      const { plan, expiresAtMs } = await contactStore(0);
      const isCurrent = expiresAtMs > clock.getNow();
      if (plan === 'pro') {
        const expiresAt = toIsoTimestamp(
          isCurrent ? expiresAtMs : getExpiryMs(plan),
        );
        return { isPro: true, source: 'subscription', expiresAt };
      }
      return plan === 'trial' && isCurrent
        ? {
            isPro: true,
            source: 'trial',
            expiresAt: toIsoTimestamp(expiresAtMs),
          }
        : { isPro: false, source: 'none', expiresAt: null };
    },
  };
}
