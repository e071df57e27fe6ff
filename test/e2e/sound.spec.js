const { AxeBuilder } = require('@axe-core/playwright');
const { test, expect } = require('./fixtures');

const MIN_AUDIBLE_PEAK = 0.01;

/** Runs in the page. It inserts an analyser before each context's destination. */
function installAudioProbe() {
  window.AudioContext = class extends window.AudioContext {
    constructor(options) {
      super(options);
      window.audioProbe = this.createAnalyser();
      window.audioProbe.connect(super.destination);
    }

    get destination() {
      return window.audioProbe;
    }
  };
}

const getContextState = app =>
  app.page.evaluate(() => window.audioProbe.context.state);

const getPeak = app =>
  app.page.evaluate(() => {
    const samples = new Float32Array(2048);
    window.audioProbe?.getFloatTimeDomainData(samples);
    return Math.max(...samples);
  });

const expectAudible = app =>
  expect.poll(() => getPeak(app)).toBeGreaterThan(MIN_AUDIBLE_PEAK);

const expectSuspended = app =>
  expect.poll(() => getContextState(app)).toBe('suspended');

async function startBlock(app) {
  await app.tapControl('Close');
  await app.tapControl('Start');
  await expectAudible(app);
}

test.beforeEach(async ({ app }) => {
  await app.page.addInitScript(installAudioProbe);
  await app.openApp();
  await app.tapControl('Sound: Off');
  await app.tapControl('Rain', 'radio');
});

test('Pause stops the sound, and Resume restarts it', async ({ app }) => {
  await startBlock(app);
  await app.tapControl('Pause');
  await expectSuspended(app);
  await app.tapControl('Resume');
  await expect.poll(() => getContextState(app)).toBe('running');
  await expectAudible(app);
});

test('the sound ends with the block while the screen is locked', async ({
  app,
}) => {
  await startBlock(app);
  await app.page.evaluate(() => {
    const { appState, clock, notifier } = window.standIns;
    const [endAlert] = notifier.state.getState().pending;
    appState.setLocked(true);
    clock.moveBy(endAlert.time - clock.getNow() - 1000);
  });
  await expectSuspended(app);
});

test('the slider changes the output before it is released', async ({ app }) => {
  await startBlock(app);
  await app.tapControl('Sound: Rain');
  await app
    .findControl('Volume', 'slider')
    .hover({ position: { x: 1, y: 22 } });
  await app.page.mouse.down();
  await expect.poll(() => getPeak(app)).toBeCloseTo(0, 4);
});

test('the choice and the volume survive a restart', async ({ app }) => {
  await app.findControl('Volume', 'slider').press('ArrowLeft');
  await app.page.reload();
  await app.tapControl('Sound: Rain');
  await expect(app.findControl('Rain', 'radio')).toBeChecked();
  await expect(app.findControl('Volume', 'slider')).toHaveValue('65');
});

test('Play again restarts the sound after headphones are unplugged', async ({
  app,
}) => {
  await startBlock(app);
  await app.page.evaluate(() =>
    window.standIns.sound.emitEvent({ type: 'stopRequested' }),
  );
  await expectSuspended(app);
  await app.tapControl('Sound: Rain, stopped');
  await app.tapControl('Play again');
  await expectAudible(app);
});

test('the sheet has no serious accessibility violation', async ({ app }) => {
  const { violations } = await new AxeBuilder({ page: app.page })
    .include('[role="dialog"]')
    .analyze();
  expect(
    violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
});
