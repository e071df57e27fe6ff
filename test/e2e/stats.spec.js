const { readFileSync } = require('node:fs');
const { test, expect } = require('./fixtures');

async function addBlock(app, startTime) {
  await app.tapControl('Add block');
  await app.page.getByLabel('Start time').fill(startTime);
  await app.tapControl('Save');
}

test.beforeEach(async ({ app }) => {
  await app.openApp('?plan=pro', '2027-01-07T22:00:00Z');
  await app.openTab('Stats');
  await app.tapControl(/^Session log/);
});

test('acceptance 10: ten sessions export as ten rows and a header', async ({
  app,
}) => {
  for (let hour = 10; hour < 20; hour++) {
    await addBlock(app, `${hour}:00`);
  }
  await app.tapControl('Back');
  const downloads = [];
  app.page.on('download', download => downloads.push(download));
  await app.tapControl('Export CSV');
  await expect
    .poll(() => downloads.map(download => download.suggestedFilename()).sort())
    .toEqual(['habit-checks.csv', 'sessions.csv']);
  const sessionsFile = downloads.find(
    download => download.suggestedFilename() === 'sessions.csv',
  );
  expect(
    readFileSync(await sessionsFile.path(), 'utf8').split('\r\n'),
  ).toHaveLength(11);
});

test('retagging a block moves it into the billable total', async ({ app }) => {
  await addBlock(app, '09:00');
  await app.tapControl('Back');
  await app.tapControl('Settings');
  await app.tapControl(/^Tags/);
  await app.tapControl('Add tag');
  await app.findControl('Name', 'textbox').fill('Acme');
  await app.tapControl('Billable', 'switch');
  for (const name of [
    'Save',
    'Back',
    'Back',
    /^Session log/,
    /^No tag 09:00/,
  ]) {
    await app.tapControl(name);
  }
  await app.tapControl('Acme', 'radio');
  await app.tapControl('Back');
  await expect(app.findText('Billable 25m')).toBeVisible();
});

test('a deleted block comes back with Undo', async ({ app }) => {
  await addBlock(app, '09:00');
  await app.tapControl(/^No tag 09:00/);
  await app.tapControl('Delete block');
  await expect(app.findText('No blocks in this range')).toBeVisible();
  await app.tapControl('Undo');
  await expect(app.findText('09:00 – 09:25')).toBeVisible();
});

test('a tap on a bar shows its value', async ({ app }) => {
  await addBlock(app, '09:40');
  await app.tapControl('Back');
  const chart = app.findControl(/^Focus by time of day/, 'slider');
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: (width * 10.5) / 24, y: 30 } });
  await expect(app.findText('10:00–11:00 · 5m')).toBeVisible();
});
