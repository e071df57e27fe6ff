const { test, expect } = require('./fixtures');

const MINUTES_IN_DAY = 24 * 60;

/** Each day has one 25-minute block and one habit check, and ends the next morning. */
async function simulateDays(app, dayCount) {
  for (let index = 0; index < dayCount; index++) {
    await app.openTab('Timer');
    await expect(app.findText('0 / 4')).toBeVisible();
    await app.tapControl('Start');
    await app.lockForMinutes(25);
    await app.openTab('Habits');
    await app.findControl('Read', 'checkbox').check();
    await app.lockForMinutes(MINUTES_IN_DAY - 25);
  }
}

test('figures stay right for a month, from first launch through trial, lapse and Pro', async ({
  app,
}) => {
  test.slow();
  await app.openApp();
  await app.openTab('Habits');
  await app.addHabit('Read');
  await simulateDays(app, 10);

  await test.step('the trial reveals the older days and allows a fourth habit', async () => {
    await app.openTab('Stats');
    await expect(app.findControl('Focused: 2h 30m', 'group')).toBeVisible();
    await app.tapControl('30 days', 'radio');
    await app.tapControl('Subscribe');
    await expect(app.findControl('Focused: 4h 10m', 'group')).toBeVisible();
    await app.openTab('Habits');
    for (const name of ['Run', 'Write', 'Stretch']) {
      await app.addHabit(name);
    }
  });
  await simulateDays(app, 10);

  await test.step('the lapse locks the range and keeps every habit', async () => {
    await app.findControl('Stretch', 'checkbox').check();
    await app.openTab('Stats');
    await expect(app.findControl('7 days', 'radio')).toBeChecked();
  });
  await app.page.reload();
  await simulateDays(app, 10);

  await test.step('Pro has no second trial and shows the whole month', async () => {
    await expect(app.page.getByLabel('30 day streak')).toBeVisible();
    await app.openTab('Stats');
    await app.tapControl('30 days', 'radio');
    await expect(app.findText('$2.99 a month')).toBeVisible();
    await app.tapControl('Subscribe');
    await expect(app.findControl('Focused: 12h 05m', 'group')).toBeVisible();
  });
});
