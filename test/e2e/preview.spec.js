const { test, expect } = require('./fixtures');

test.use({ viewport: { width: 1280, height: 900 } });

test('the development server runs a block to its end from the control panel', async ({
  app,
}) => {
  await app.openApp();
  await app.findControl('Start').click({ timeout: 90000 });
  await app.tapControl('Lock screen');
  await app.tapControl('+25 min');
  await expect(app.page.locator('.system-overlay')).toContainText(
    'Focus block complete',
  );
  await app.tapControl('Relaunch app');
  await expect(app.findControl('Today: 1 of 4 blocks', 'group')).toBeVisible();
  await expect(app.findControl('Start break')).toBeVisible();
});
