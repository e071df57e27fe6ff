import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../support/nativeModules';

function loadBilling(methods) {
  installNativeModules('ios', {
    RipenStore: { ...EVENT_EMITTER_METHODS, ...methods },
  });
  return require('../../src/services/phone/billing').billing;
}

test.each([
  [
    { isActive: true, isTrial: true, expiresAtMs: Date.UTC(2026, 0, 12) },
    { isPro: true, source: 'trial', expiresAt: '2026-01-12T00:00:00.000Z' },
  ],
  [
    { isActive: true, isTrial: false, expiresAtMs: null },
    { isPro: true, source: 'subscription', expiresAt: null },
  ],
  [
    { isActive: false, isTrial: false, expiresAtMs: null },
    { isPro: false, source: 'none', expiresAt: null },
  ],
])(
  'the native entitlement %j is converted',
  async (nativeEntitlement, expectedEntitlement) => {
    const billing = loadBilling({
      getEntitlement: async () => nativeEntitlement,
    });
    expect(await billing.getEntitlement()).toEqual(expectedEntitlement);
  },
);

test.each(['purchased', 'pending', 'cancelled'])(
  'a purchase can end as %s',
  async outcome => {
    expect(
      await loadBilling({ purchase: async () => outcome }).purchase(),
    ).toBe(outcome);
  },
);

test.each([
  ['network', 'offline'],
  ['unavailable', 'unavailable'],
  ['failed', 'failed'],
])('the native error %s becomes %s', async (nativeCode, code) => {
  const billing = loadBilling({
    loadProduct: () => Promise.reject({ code: nativeCode }),
  });
  await expect(billing.loadOffer()).rejects.toMatchObject({ code });
});

test('a transaction update reaches the listener', () => {
  const listener = jest.fn();
  loadBilling({}).subscribe(listener);
  require('react-native').DeviceEventEmitter.emit('entitlementChanged');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('on Android, which has no native module, purchases are unsupported', () => {
  installNativeModules('android', { RipenStore: undefined });
  const { billing } = require('../../src/services/phone/billing');
  expect(billing.isSupported()).toBe(false);
  expect(billing.subscribe(jest.fn())).toBeInstanceOf(Function);
});
