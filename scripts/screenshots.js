// Makes the README's pictures from the demo build.
const { chromium } = require('@playwright/test');

const { drive } = require('../test/browser/app');
const { PARTS } = require('../test/browser/tour');
const { launchOptions, PHONE } = require('../test/support/chromium');
const { serve } = require('../test/support/serve');

const SHOWN = ['today', 'editor', 'progress-weight', 'history', 'settings'];

async function main() {
  process.env.DEMO_URL = await serve('demo');
  const browser = await chromium.launch(launchOptions);
  for (const colorScheme of ['light', 'dark']) {
    const shots = {};
    const page = await browser.newPage({ ...PHONE, colorScheme, deviceScaleFactor: 2 });
    await PARTS.everyday(drive(page), async (name) => {
      await page.waitForTimeout(800);
      if (SHOWN.includes(name)) shots[name] = (await page.screenshot()).toString('base64');
    });
    const sheet = await browser.newPage({ viewport: { width: 2040, height: 846 } });
    await sheet.setContent(
      `<body style="margin:0;display:flex;justify-content:space-between">${SHOWN.map(
        (name) =>
          `<img width="390" style="border:1px solid #8886;border-radius:24px" src="data:image/png;base64,${shots[name]}">`,
      ).join('')}`,
    );
    await sheet.screenshot({ path: `docs/screenshots/${colorScheme}.png`, omitBackground: true });
  }
  await browser.close();
}

main();
