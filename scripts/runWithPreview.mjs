import { chromium } from '@playwright/test';
import { build, preview } from 'vite';
import { createDriver, PAGE_OPTIONS } from '../test/e2e/driver.js';
import { findChromium } from './findChromium.js';

const VITE_CONFIG = {
  logLevel: 'warn',
  build: { outDir: '../build/script-preview' },
  preview: { port: 0 },
};

/** Serves a production build while `run(openDriver)` runs. Each driver has a page of its own. */
export async function runWithPreview(run) {
  await build(VITE_CONFIG);
  const server = await preview(VITE_CONFIG);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--js-flags=--expose-gc'],
  });
  const [baseURL] = server.resolvedUrls.local;
  try {
    await run(async () =>
      createDriver(await browser.newPage({ ...PAGE_OPTIONS, baseURL })),
    );
  } finally {
    await browser.close();
    await server.close();
  }
}
