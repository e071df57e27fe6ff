const { AxeBuilder } = require('@axe-core/playwright');
const { findLayoutProblems } = require('./findLayoutProblems');
const { test, expect } = require('./fixtures');
const { TOURS } = require('./screenTour');

const DEVICES = {
  '320x568': { viewport: { width: 320, height: 568 }, textScale: 1 },
  '320x568 at 200% text': {
    viewport: { width: 320, height: 568 },
    textScale: 2,
  },
  '390x844': {
    viewport: { width: 390, height: 844 },
    textScale: 1,
    shouldRunAxe: true,
  },
  tablet: { viewport: { width: 820, height: 1180 }, textScale: 1 },
};

async function findAxeProblems(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
    );
}

for (const [
  deviceName,
  { viewport, textScale, shouldRunAxe },
] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`the ${tourName} screens have no layout or access problem`, async ({
        app,
        page,
      }, testInfo) => {
        await runTour(app, async screenName => {
          await page.addStyleTag({
            content: `html { font-size: ${16 * textScale}px }`,
          });
          await page.screenshot({
            path: testInfo.outputPath(`${screenName}.png`),
          });
          expect
            .soft(await page.evaluate(findLayoutProblems), screenName)
            .toEqual([]);
          if (shouldRunAxe) {
            expect.soft(await findAxeProblems(page), screenName).toEqual([]);
          }
        });
      });
    }
  });
}
