const { test, expect } = require('./fixtures');

async function requestInsight(app, query) {
  await app.openApp(query);
  await app.openTab('Insights');
  await expect(app.findText('1 left today')).toBeVisible();
  await app.tapControl("Get today's insight");
}

test('acceptance 8: the second request of a free user shows "1 of 1 used today"', async ({
  app,
}) => {
  await requestInsight(app);
  await app.tapControl('Send totals');
  await expect(app.findText(/pick tomorrow's first task/)).toBeVisible();
  await app.tapControl("Get today's insight");
  await expect(app.findText('1 of 1 used today')).toBeVisible();
  expect((await app.getStandInState('coach')).requestBodies).toHaveLength(1);
});

test('acceptance 9: offline shows a message and leaves the quota unchanged', async ({
  app,
}) => {
  await requestInsight(app, '?network=offline');
  await expect(
    app.findText('Insights need a connection; your data is safe offline.'),
  ).toBeVisible();
  await expect(app.findText('1 left today')).toBeVisible();
});

test('closing the first sheet sends nothing', async ({ app }) => {
  await requestInsight(app, '?history=demo');
  await expect(app.page.getByRole('dialog')).toContainText(
    /Google.*tag names are included.*adults.*Thesis.*Habit 1/,
  );
  await app.tapControl('Close');
  expect((await app.getStandInState('coach')).requestBodies).toEqual([]);
});
