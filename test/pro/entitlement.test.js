import { waitForDelay } from '../../dev/standIns/delay';
import {
  loadOffer,
  purchasePro,
  readTier,
  refreshEntitlement,
  restorePurchases,
} from '../../src/store/billingActions';
import { DAY, launchPhone, SECOND } from '../support/testPhone';

const isPro = phone => readTier(phone.app).isPro;

describe.each([
  ['offline', phone => phone.setOnline(false)],
  [
    'unreachable',
    phone =>
      phone.services.billing.state.setState({ storeStatus: 'unreachable' }),
  ],
])('a 7-day trial that expires with the store %s', (_, disconnectStore) => {
  test.each([
    [10 * DAY - 1, true],
    [10 * DAY, false],
  ])('after %d ms has Pro: %s', async (elapsedMs, expectedIsPro) => {
    const phone = await launchPhone({ plan: 'trial' });
    await disconnectStore(phone);
    await phone.suspendFor(elapsedMs);
    await phone.restartApp();
    expect(isPro(phone)).toBe(expectedIsPro);
  });
});

test('a store that answers "expired" ends Pro at once, with the app open', async () => {
  const phone = await launchPhone({ plan: 'trial' });
  await phone.suspendFor(7 * DAY - SECOND);
  expect(isPro(phone)).toBe(true);
  await phone.advanceTime(SECOND);
  expect(isPro(phone)).toBe(false);
});

test('a subscription that renewed during a long time offline returns on reconnection', async () => {
  const phone = await launchPhone({ plan: 'pro' });
  await phone.setOnline(false);
  await phone.suspendFor(40 * DAY);
  await phone.setOnline(true);
  expect(isPro(phone)).toBe(true);
});

test.each([
  ['purchased', true],
  ['pending', false],
  ['cancelled', false],
])('a %s purchase gives Pro: %s', async (outcome, expectedIsPro) => {
  const phone = await launchPhone();
  phone.services.billing.state.setState({ purchaseOutcome: outcome });
  expect(await purchasePro(phone.app)).toEqual({ outcome });
  expect(isPro(phone)).toBe(expectedIsPro);
});

test.each([
  ['pro', 'restored'],
  ['expired', 'nothingToRestore'],
])('restoring the plan %s gives %s', async (plan, outcome) => {
  const phone = await launchPhone({ plan });
  expect(await restorePurchases(phone.app)).toEqual({ outcome });
});

test('a phone without purchases says so even when offline', async () => {
  const phone = await launchPhone();
  phone.services.billing.state.setState({ storeStatus: 'unsupported' });
  await phone.setOnline(false);
  expect(await loadOffer(phone.app)).toEqual({ outcome: 'unsupported' });
});

test('a slow answer from before a purchase does not undo it', async () => {
  const phone = await launchPhone();
  const staleAnswer = { isPro: false, source: 'none', expiresAt: null };
  jest
    .spyOn(phone.services.billing, 'getEntitlement')
    .mockImplementationOnce(() => waitForDelay(SECOND).then(() => staleAnswer));
  refreshEntitlement(phone.app);
  await purchasePro(phone.app);
  await phone.advanceTime(SECOND);
  expect(isPro(phone)).toBe(true);
});
