const { test, expect } = require('./fixtures');

test.beforeEach(async ({ app }) => {
  await app.openApp('?history=demo');
  await app.tapControl('Settings');
});

async function deleteAllData(app) {
  await app.tapControl('Delete all data');
  await expect(app.findControl('Delete everything')).toBeDisabled();
  await app.page.getByRole('textbox').fill('delete ');
  await app.tapControl('Delete everything');
}

test('acceptance 11: Delete all data leaves empty states and no reminders', async ({
  app,
}) => {
  expect((await app.getStandInState('notifier')).pending).toHaveLength(49);
  await deleteAllData(app);
  await app.tapControl('Back');
  for (const [tabName, emptyText] of [
    ['Habits', /^No habits yet/],
    ['Stats', /^No focus time/],
    ['Insights', /^No insights yet/],
  ]) {
    await app.openTab(tabName);
    await expect(app.findText(emptyText)).toBeVisible();
  }
  await app.lockForMinutes(48 * 60);
  expect(await app.getStandInState('notifier')).toMatchObject({
    pending: [],
    displayed: [],
  });
});

test('a backup file restores deleted data', async ({ app }) => {
  const download = app.page.waitForEvent('download');
  await app.tapControl(/^Back up to a file/);
  const backupPath = await (await download).path();
  await deleteAllData(app);
  await app.pickBackupFile(backupPath);
  await expect(app.page.getByRole('dialog')).toContainText('Habits3');
  await app.tapControl('Replace my data');
  await app.tapControl('Back');
  await app.openTab('Habits');
  await expect(app.findControl('Read 20 pages', 'checkbox')).toBeChecked();
});

test('a foreign file is refused with its cause', async ({ app }) => {
  await app.pickBackupFile('package.json');
  await expect(app.page.getByRole('dialog')).toContainText(
    "This isn't a Ripen backup",
  );
});

test('the only request that the app makes is a requested insight', async ({
  app,
}) => {
  const urls = [];
  app.page.on(
    'request',
    request => request.resourceType() !== 'font' && urls.push(request.url()),
  );
  await app.tapControl('Back');
  await app.tapControl('Start');
  await app.lockForMinutes(48 * 60);
  for (const tabName of ['Habits', 'Stats', 'Insights']) {
    await app.openTab(tabName);
  }
  await app.tapControl("Get today's insight");
  await app.tapControl('Send totals');
  await expect(app.findText('1 of 1 used today')).toBeVisible();
  expect((await app.getStandInState('coach')).requestBodies).toHaveLength(1);
  expect(urls).toEqual([]);
});
