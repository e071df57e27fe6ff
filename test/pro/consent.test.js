import { showPrivacyOptions } from '../../src/store/consentActions';
import { createPhone, launchPhone } from '../support/testPhone';

async function launchInRegion(consentFields, isOnline = true) {
  const phone = createPhone();
  phone.services.consent.state.setState(consentFields);
  await phone.setOnline(isOnline);
  await phone.launchApp();
  return phone;
}

async function answerForm(phone, answer) {
  phone.services.consent.form.getState().submitAnswer(answer);
  await phone.flushEffects();
}

test('the answer is recorded in the settings', async () => {
  const phone = await launchInRegion({ region: 'eea' });
  await answerForm(phone, 'refused');
  expect(phone.readTable('settings').consentStatus).toBe('obtained');
});

test('after an offline launch, consent is gathered on reconnection', async () => {
  const phone = await launchInRegion({ region: 'none' }, false);
  expect(phone.getRuntime().consent).toBeNull();
  await phone.setOnline(true);
  expect(phone.getRuntime().consent.canRequestAds).toBe(true);
});

test('after a failure, consent is gathered on the next return', async () => {
  const phone = await launchInRegion({ isFailing: true });
  expect(phone.getRuntime()).toMatchObject({ consent: null, failure: null });
  phone.services.consent.state.setState({ isFailing: false });
  await phone.suspendFor(0);
  expect(phone.getRuntime().consent.canRequestAds).toBe(true);
});

test('Privacy options can withdraw consent', async () => {
  const phone = await launchInRegion({ region: 'eea', answer: 'accepted' });
  showPrivacyOptions(phone.app);
  await answerForm(phone, 'refused');
  expect(phone.getRuntime().consent.allowsPersonalizedAds).toBe(false);
});

test('Privacy options opens the opt-out in a US state', async () => {
  const phone = await launchInRegion({ region: 'us' });
  const outcome = showPrivacyOptions(phone.app);
  await answerForm(phone, 'refused');
  expect(await outcome).toBe('shown');
});

test('Privacy options reports a region without a form', async () => {
  const phone = await launchPhone();
  expect(await showPrivacyOptions(phone.app)).toBe('notRequired');
});
