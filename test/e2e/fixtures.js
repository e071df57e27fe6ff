const { test: baseTest, expect } = require('@playwright/test');
const { createDriver } = require('./driver');

/** Adds the `app` driver, and fails a test whose page logs an error or a warning. */
const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(createDriver(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { test, expect };
