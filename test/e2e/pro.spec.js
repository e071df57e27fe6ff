const { test, expect } = require('./fixtures');

const findAd = app => app.findText(/test ad$/);

test('acceptance 12: in the EEA the consent form appears before any ad loads', async ({
  app,
}) => {
  await app.openApp('?region=eea');
  await expect(app.findControl('Consent form', 'dialog')).toBeVisible();
  await app.findControl('Stats', 'tab').dispatchEvent('click');
  await expect(app.findText('Session log')).toBeAttached();
  expect((await app.getStandInState('ads')).requestCount).toBe(0);
  await app.tapControl('Do not consent');
  await expect(findAd(app)).toHaveText('Non-personalized test ad');
});

for (const [query, expectedCounts] of [
  ['?plan=free', { Stats: 1, Timer: 0, Insights: 1, Habits: 0 }],
  ['?plan=pro', { Stats: 0, Insights: 0 }],
  ['?network=offline', { Stats: 0, Insights: 0 }],
]) {
  test(`with ${query}, ads show on the expected tabs`, async ({ app }) => {
    await app.openApp(query);
    for (const [tabName, expectedCount] of Object.entries(expectedCounts)) {
      await app.openTab(tabName);
      await expect(findAd(app)).toHaveCount(expectedCount);
    }
  });
}

test('subscribing from a locked range opens that range', async ({ app }) => {
  await app.openApp();
  await app.openTab('Stats');
  await app.tapControl('30 days', 'radio');
  await expect(app.findText('7 days free, then $2.99 a month')).toBeVisible();
  await app.tapControl('Subscribe');
  await expect(app.findControl('30 days', 'radio')).toBeChecked();
});

for (const [billingState, buttonName, expectedText] of [
  [{ purchaseOutcome: 'pending' }, 'Subscribe', 'waiting for approval'],
  [{ purchaseOutcome: 'cancelled' }, 'Subscribe', "You weren't charged"],
  [{}, 'Restore', 'no active Ripen Pro subscription'],
  [{ storeStatus: 'unreachable' }, 'Try again', 'needs a connection'],
  [
    { storeStatus: 'unsupported' },
    null,
    "Purchases aren't available on Android",
  ],
]) {
  test(`the Paywall can say "${expectedText}"`, async ({ app }) => {
    await app.openApp();
    await app.setStandInState('billing', billingState);
    await app.openTab('Stats');
    await app.tapControl('Export CSV');
    if (buttonName) {
      await app.tapControl(buttonName);
    }
    await expect(app.page.getByRole('alert')).toContainText(expectedText);
  });
}
