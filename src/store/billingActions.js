import { getTier } from '../rules/entitlement';
import { toIsoTimestamp } from '../rules/timeZones';

const EXPECTED_ERROR_CODES = ['offline', 'unavailable'];

export const readTier = ({ store, runtime }) =>
  getTier(store.read('entitlement'), runtime.getState().now);

/** Resolves to the result of `request`, or to `{ outcome }` with the cause of its failure. */
async function callBilling(app, request) {
  if (!app.services.billing.isSupported()) {
    return { outcome: 'unsupported' };
  }
  if (!app.runtime.getState().isOnline) {
    return { outcome: 'offline' };
  }
  try {
    return await request(app.services.billing);
  } catch (error) {
    return {
      outcome: EXPECTED_ERROR_CODES.includes(error.code)
        ? error.code
        : 'failed',
    };
  }
}

async function cacheEntitlement({ services, store }) {
  const wasPro = store.read('entitlement').isPro;
  const entitlement = await services.billing.getEntitlement();
  // A slow answer must not undo a purchase that completed while it was on its way.
  if (!wasPro && store.read('entitlement').isPro) {
    return store.read('entitlement');
  }
  const lastCheckedAt = toIsoTimestamp(services.clock.getNow());
  store.commit({
    table: 'entitlement',
    value: { ...entitlement, lastCheckedAt },
  });
  return entitlement;
}

/** If the store does not answer, the cached entitlement stays in force. */
export const refreshEntitlement = app =>
  callBilling(app, () => cacheEntitlement(app));

export const loadOffer = app =>
  callBilling(app, async billing => ({
    outcome: 'loaded',
    offer: await billing.loadOffer(),
  }));

export const purchasePro = app =>
  callBilling(app, async billing => {
    const outcome = await billing.purchase();
    if (outcome === 'purchased') {
      await cacheEntitlement(app);
    }
    return { outcome };
  });

export const restorePurchases = app =>
  callBilling(app, async billing => {
    if ((await billing.restore()) === 'cancelled') {
      return { outcome: 'cancelled' };
    }
    const { isPro } = await cacheEntitlement(app);
    return { outcome: isPro ? 'restored' : 'nothingToRestore' };
  });
