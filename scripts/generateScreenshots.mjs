/** Writes docs/screenshots.png from the preview with its demo data. */
import sharp from 'sharp';
import { PAGE_OPTIONS } from '../test/e2e/driver.js';
import { runWithPreview } from './runWithPreview.mjs';

const GAP = 16;
const ANIMATION_TIMEOUT_MS = 1200;
const { width, height } = PAGE_OPTIONS.viewport;
const screenshots = [];

await runWithPreview(async openDriver => {
  const app = await openDriver();
  async function captureScreen() {
    await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    screenshots.push(await app.page.screenshot());
  }

  await app.openApp('?history=demo&plan=pro', '2027-01-07T10:15:00Z');
  await app.tapControl(/^Tag:/);
  await app.tapControl('Thesis', 'radio');
  await app.tapControl('Start');
  await app.lockForMinutes(7.3);
  await captureScreen();
  await app.lockForMinutes(20);
  await app.openTab('Habits');
  await captureScreen();
  await app.tapControl(/^Meditate/);
  await app.tapControl('30 days', 'radio');
  await captureScreen();
  await app.tapControl('Back');
  for (const tabName of ['Stats', 'Insights']) {
    await app.openTab(tabName);
    await captureScreen();
  }
});

const canvas = {
  width: screenshots.length * (width + GAP) - GAP,
  height,
  channels: 4,
  background: 'transparent',
};
await sharp({ create: canvas })
  .composite(
    screenshots.map((input, index) => ({
      input,
      left: index * (width + GAP),
      top: 0,
    })),
  )
  .toFile('docs/screenshots.png');
