const { test, expect } = require('./fixtures');

const MINUTES_IN_DAY = 24 * 60;

test.beforeEach(async ({ app }) => {
  await app.openApp('', '2027-01-07T08:00:00Z');
  await app.openTab('Habits');
});

const openHabit = (app, name) => app.tapControl(new RegExp(`^${name}`));
const findStreak = (app, count) =>
  app.page.getByLabel(`${count} day streak`, { exact: true });

test('acceptance 5: a fourth habit opens the Paywall and creates nothing', async ({
  app,
}) => {
  for (const name of ['Read', 'Run', 'Write']) {
    await app.addHabit(name);
  }
  await app.tapControl('Add habit');
  await expect(app.findControl('Subscribe')).toBeVisible();
  await app.tapControl('Close');
  await expect(app.page.getByRole('checkbox')).toHaveCount(3);
});

test('acceptance 6: three checked days show 3, and the next morning 4', async ({
  app,
}) => {
  await app.addHabit('Read');
  for (let index = 0; index < 3; index++) {
    await app.findControl('Read', 'checkbox').check();
    await app.lockForMinutes(MINUTES_IN_DAY);
  }
  await expect(findStreak(app, 3)).toBeVisible();
  await app.tapControl('Read', 'checkbox');
  await expect(findStreak(app, 4)).toBeVisible();
});

test('acceptance 7: of two 09:00 reminders, the one checked at 08:00 stays silent', async ({
  app,
}) => {
  for (const name of ['Read', 'Run']) {
    await app.tapControl('Add habit');
    await app.findControl('Name', 'textbox').fill(name);
    await app.tapControl('Reminder', 'switch');
    await app.page.getByLabel('Reminder time').fill('09:00');
    await app.tapControl('Save');
  }
  await app.tapControl('Read', 'checkbox');
  await app.lockForMinutes(61);
  const { displayed } = await app.getStandInState('notifier');
  expect(displayed.map(item => item.content.title)).toEqual(['🌱 Run']);
});

test('an overlong name gets an error and stays in the field', async ({
  app,
}) => {
  await app.addHabit('a'.repeat(41));
  await expect(app.page.getByRole('alert')).toHaveText(
    'Use 40 characters or fewer.',
  );
  await expect(app.findControl('Name', 'textbox')).toHaveValue('a'.repeat(41));
});

test('Back asks before it discards typed text', async ({ app }) => {
  await app.tapControl('Add habit');
  await app.findControl('Name', 'textbox').fill('Read');
  await app.tapControl('Back');
  await app.tapControl('Cancel');
  await expect(app.findControl('Name', 'textbox')).toHaveValue('Read');
});

test('a past day checked in the detail screen counts on the list', async ({
  app,
}) => {
  await app.tapControl('Reading');
  await app.tapControl('Save');
  await openHabit(app, 'Reading');
  await app.tapControl(/Wednesday,? 6 January/, 'checkbox');
  await app.tapControl('Back');
  await expect(findStreak(app, 1)).toBeVisible();
});

test('an archived habit can be restored', async ({ app }) => {
  await app.addHabit('Read');
  await openHabit(app, 'Read');
  await app.tapControl('Edit habit');
  await app.tapControl('Archive habit');
  await app.tapControl('Restore Read');
  await expect(app.findControl('Read', 'checkbox')).toBeVisible();
});

test('deleting the last habit returns to the empty state', async ({ app }) => {
  await app.addHabit('Read');
  await openHabit(app, 'Read');
  await app.tapControl('Edit habit');
  await app.tapControl('Delete habit');
  await app.tapControl('Delete');
  await expect(app.findText('No habits yet — add your first')).toBeVisible();
});

test('the rate chart of a new habit appears with its first check', async ({
  app,
}) => {
  await app.addHabit('Read');
  await openHabit(app, 'Read');
  await expect(app.findText(/^Check off a scheduled day/)).toBeVisible();
  await app.tapControl(/Thursday,? 7 January/, 'checkbox');
  await expect(app.findText('Up to Thu · 100%')).toBeVisible();
});
