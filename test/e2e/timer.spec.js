const { test, expect } = require('./fixtures');

test.beforeEach(({ app }) => app.openApp());

async function completeBlock(app, minutes) {
  await app.tapControl('Start');
  await app.lockForMinutes(minutes);
}

test('acceptance 1: 20:00 remains after five locked minutes, offline', async ({
  app,
}) => {
  await app.openApp('?network=offline');
  await app.page.evaluate(() => {
    const frozenNow = Date.now();
    Date.now = () => frozenNow;
  });
  await completeBlock(app, 5);
  await expect(app.countdown).toHaveText('20:00');
});

test('acceptance 2: a two-minute pause leaves the remaining time unchanged', async ({
  app,
}) => {
  await completeBlock(app, 5.5);
  await app.tapControl('Pause');
  const pausedText = await app.countdown.textContent();
  await app.lockForMinutes(2);
  await expect(app.countdown).toHaveText(pausedText);
  await app.tapControl('Resume');
  await expect(app.countdown).toHaveText(/^19:[123]\d$/);
});

test('acceptance 3: the second of two blocks meets the goal and offers a short break', async ({
  app,
}) => {
  await app.tapControl('Settings');
  await app.tapControl('Decrease Daily goal');
  await app.tapControl('Decrease Daily goal');
  await app.tapControl('Back');
  await completeBlock(app, 25);
  await app.tapControl('Skip break');
  await app.tapControl('15 min', 'radio');
  await completeBlock(app, 15);
  await expect(app.findText('2 / 2')).toBeVisible();
  await expect(app.findText('Goal met')).toBeVisible();
  await expect(app.findText('Short break')).toBeVisible();
  await expect(app.findControl('Start break')).toBeVisible();
});

test('acceptance 4: the break after four blocks is 15 minutes', async ({
  app,
}) => {
  for (let index = 0; index < 3; index++) {
    await completeBlock(app, 25);
    await app.tapControl('Skip break');
  }
  await completeBlock(app, 25);
  await expect(app.findText('Long break')).toBeVisible();
  await expect(app.countdown).toHaveText('15:00');
});

test('Start shows the end time and turns the background black', async ({
  app,
}) => {
  await app.tapControl('Start');
  await expect(app.findText('Ends at 10:25')).toBeVisible();
  await expect(app.page.getByTestId('blackout').first()).toHaveCSS(
    'opacity',
    '1',
  );
});

test('the button dips while a finger is down', async ({ app }) => {
  await app.findControl('Start').hover();
  await app.page.mouse.down();
  await expect(app.findControl('Start')).toHaveCSS(
    'transform',
    /^matrix\(0\.92/,
  );
});

test('the primary button keeps its position in every state', async ({
  app,
}) => {
  const expectedBox = await app.findControl('Start').boundingBox();
  const expectSameBox = name =>
    expect.poll(() => app.findControl(name).boundingBox()).toEqual(expectedBox);
  await app.tapControl('Start');
  await expectSameBox('Pause');
  await app.tapControl('Pause');
  await expectSameBox('Resume');
  await app.tapControl('Resume');
  await app.lockForMinutes(25);
  await expectSameBox('Start break');
});

test('Reset says what was kept, and Undo brings the block back', async ({
  app,
}) => {
  await completeBlock(app, 10.1);
  await app.tapControl('Reset');
  await expect(
    app.findText('10 min kept in your log as stopped early.'),
  ).toBeVisible();
  await app.tapControl('Undo');
  await expect(app.countdown).toHaveText(/^14:/);
});

test('a running block survives a restart', async ({ app }) => {
  await completeBlock(app, 10.1);
  await app.page.reload();
  await expect(app.countdown).toHaveText(/^14:/);
});

test('a tag made in the picker names the logged block', async ({ app }) => {
  await app.tapControl('Tag: No tag');
  await app.findControl('Name', 'textbox').fill('  Thesis ');
  await app.tapControl('Add tag');
  await completeBlock(app, 25);
  await expect(app.findText('25 minutes of Thesis logged')).toBeVisible();
});

test('denied permission shows a banner to system settings', async ({ app }) => {
  const banner = app.findControl(
    'Notifications are off. Open settings',
    'link',
  );
  await app.setStandInState('notifier', { permission: 'denied' });
  await app.tapControl('Start');
  await banner.click();
  await expect(banner).toBeHidden();
  await expect(app.findControl('Pause')).toBeVisible();
});

test('a failed write is shown, and the timer stays idle', async ({ app }) => {
  await app.setStandInState('storage', { writesUntilFailure: 0 });
  await app.tapControl('Start');
  await expect(app.page.getByRole('alert')).toContainText("couldn't write");
  await expect(app.findControl('Start')).toBeVisible();
});

test('an unreadable table is announced once', async ({ app }) => {
  await app.page.evaluate(() =>
    localStorage.setItem('ripen:tags', '{"version":1,"da'),
  );
  await app.page.reload();
  await expect(app.findText("Some saved data couldn't be read")).toBeVisible();
  await app.tapControl('OK');
  await app.page.reload();
  await app.tapControl('Start');
});

test('dragging a sheet down closes it', async ({ app }) => {
  await app.tapControl('Tag: No tag');
  await app.findText('What are you working on?').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(150, 830, { steps: 12 });
  await app.page.mouse.up();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
