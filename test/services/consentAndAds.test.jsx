import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { EVENT_EMITTER_METHODS } from '../support/nativeModules';

const nativeModule = {
  ...EVENT_EMITTER_METHODS,
  getConstants: () => ({}),
  eventsNotifyReady() {},
  eventsAddListener() {},
  initialize: jest.fn().mockResolvedValue([]),
  requestInfoUpdate: jest.fn(),
  loadAndShowConsentFormIfRequired: jest.fn(),
  showPrivacyOptionsForm: jest.fn(),
  getGdprApplies: jest.fn(),
  getTCString: jest.fn(),
};

// The library resolves one native module per ad format when it is imported.
const getEnforcing = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    /^RN(GoogleMobileAds|AppModule)/.test(name)
      ? nativeModule
      : getEnforcing(name),
  );
const { AdBanner } = require('../../src/services/phone/AdBanner');
const { consent } = require('../../src/services/phone/consent');

/** Encodes an IAB TCF v2 core string in which the given purpose numbers are granted. */
function encodeTcString(grantedPurposes) {
  const toBits = (value, width) => value.toString(2).padStart(width, '0');
  const english = toBits(4, 6) + toBits(13, 6);
  const header =
    toBits(2, 6) +
    toBits(17e9, 36).repeat(2) +
    toBits(300, 12) +
    toBits(1, 12) +
    toBits(1, 6);
  const policy = english + toBits(1, 12) + toBits(4, 6) + '10' + toBits(0, 12);
  const purposes = Array.from({ length: 24 }, (_, index) =>
    Number(grantedPurposes.includes(index + 1)),
  ).join('');
  const bits = (header + policy + purposes + toBits(0, 25) + english).padEnd(
    264,
    '0',
  );
  return Buffer.from(
    bits.match(/.{8}/g).map(byte => parseInt(byte, 2)),
  ).toString('base64url');
}

function setNativeConsent(status, grantedPurposes = []) {
  const info = {
    status,
    canRequestAds: status !== 'REQUIRED',
    privacyOptionsRequirementStatus: 'REQUIRED',
  };
  nativeModule.loadAndShowConsentFormIfRequired.mockResolvedValue(info);
  nativeModule.showPrivacyOptionsForm.mockResolvedValue(info);
  nativeModule.getGdprApplies.mockResolvedValue(status !== 'NOT_REQUIRED');
  nativeModule.getTCString.mockResolvedValue(encodeTcString(grantedPurposes));
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [[1, 2, 3, 4], true],
  [[], false],
  [[3, 4], false],
  [[1, 4], false],
  [[1, 3], false],
])(
  'OBTAINED with the purposes %j allows personalized ads: %s',
  async (purposes, allowsPersonalizedAds) => {
    setNativeConsent('OBTAINED', purposes);
    expect(await consent.gather()).toMatchObject({
      status: 'obtained',
      allowsPersonalizedAds,
    });
  },
);

test('a US state reports NOT_REQUIRED and still has privacy options', async () => {
  setNativeConsent('NOT_REQUIRED');
  expect(await consent.showPrivacyOptions()).toEqual({
    status: 'notRequired',
    canRequestAds: true,
    allowsPersonalizedAds: false,
    hasPrivacyOptions: true,
  });
});

test('an unanswered form allows no ads', async () => {
  setNativeConsent('REQUIRED');
  expect(await consent.gather()).toMatchObject({
    status: 'unknown',
    canRequestAds: false,
  });
});

test('gathering consent does not start the ads SDK', async () => {
  setNativeConsent('OBTAINED');
  await consent.gather();
  expect(nativeModule.initialize).not.toHaveBeenCalled();
});

async function renderBanner(props) {
  render(
    <AdBanner
      width={320}
      isPersonalized={false}
      onLoad={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  await act(async () => {});
  return screen.UNSAFE_getByType('RNGoogleMobileAdsBannerView');
}

test('a banner without consent to personalize requests non-personalized ads only', async () => {
  const nativeView = await renderBanner();
  expect(
    JSON.parse(nativeView.props.request).requestNonPersonalizedAdsOnly,
  ).toBe(true);
});

test.each([
  [{ type: 'onAdLoaded', width: 320, height: 50 }, 'onLoad'],
  [{ type: 'onAdFailedToLoad', code: 'no-fill', message: 'No ad' }, 'onError'],
])('the native event %j calls %s', async (nativeEvent, propName) => {
  const listener = jest.fn();
  fireEvent(await renderBanner({ [propName]: listener }), 'nativeEvent', {
    nativeEvent,
  });
  expect(listener).toHaveBeenCalledTimes(1);
});
