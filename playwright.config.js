const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');
const { PAGE_OPTIONS } = require('./test/e2e/driver');

const BUILD_PORT = Number(process.env.E2E_PORT ?? 4173);
const DEV_SERVER_PORT = BUILD_PORT + 1;

const getUrl = port => `http://127.0.0.1:${port}`;
const defineServer = (command, port) => ({
  command,
  url: getUrl(port),
  env: { PORT: String(port) },
  timeout: 300000,
});

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    ...PAGE_OPTIONS,
    actionTimeout: 20000,
  },
  projects: [
    {
      name: 'build',
      testIgnore: 'preview.spec.js',
      use: { baseURL: getUrl(BUILD_PORT) },
    },
    {
      name: 'dev',
      testMatch: 'preview.spec.js',
      use: { baseURL: getUrl(DEV_SERVER_PORT) },
    },
  ],
  webServer: [
    defineServer(
      'npx vite build --logLevel warn && npx vite preview',
      BUILD_PORT,
    ),
    defineServer('npm run dev', DEV_SERVER_PORT),
  ],
});
