import { IOS_PRODUCT_ID, TERMS_URL } from '@env';
import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import { toIsoTimestamp } from '../../rules/timeZones';
import { ServiceError } from '../ServiceError';

const { RipenStore } = NativeModules;
const PRODUCT_ID = IOS_PRODUCT_ID || 'app.ripen.focus.pro';
const STANDARD_EULA_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

// Google Play sells only through its billing library, which the app does not include.
const isSupported = () => Platform.OS === 'ios';

function throwServiceError(error) {
  throw new ServiceError(
    error.code === 'network' ? 'offline' : error.code,
    error.message,
  );
}

function toEntitlement({ isActive, isTrial, expiresAtMs }) {
  if (!isActive) {
    return { isPro: false, source: 'none', expiresAt: null };
  }
  return {
    isPro: true,
    source: isTrial ? 'trial' : 'subscription',
    expiresAt: expiresAtMs ? toIsoTimestamp(expiresAtMs) : null,
  };
}

function subscribe(listener) {
  if (!isSupported()) {
    return () => {};
  }
  const subscription = new NativeEventEmitter(RipenStore).addListener(
    'entitlementChanged',
    listener,
  );
  return () => subscription.remove();
}

export const billing = {
  termsUrl: TERMS_URL || STANDARD_EULA_URL,
  manageUrl: 'https://apps.apple.com/account/subscriptions',
  isSupported,
  loadOffer: () => RipenStore.loadProduct(PRODUCT_ID).catch(throwServiceError),
  purchase: () => RipenStore.purchase(PRODUCT_ID).catch(throwServiceError),
  restore: () => RipenStore.syncPurchases().catch(throwServiceError),
  getEntitlement: () =>
    RipenStore.getEntitlement(PRODUCT_ID).then(
      toEntitlement,
      throwServiceError,
    ),
  subscribe,
};
