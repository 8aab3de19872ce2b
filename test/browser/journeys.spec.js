const { readFileSync } = require('node:fs');

const { version } = require('../../package.json');
const { daysAgo, drive } = require('./app');
const { expect, test } = require('./fixtures');

test('a new user logs, sees BMI and a chart, and finds it all after a reload', async ({ app, page }) => {
  await app.onboard('175');
  await app.log({ Weight: '70' });
  await app.log({ Weight: '72', at: `${daysAgo(10)}T07:30` });
  for (let visit = 0; visit < 2; visit += 1) {
    for (const text of ['22.9', 'Healthy', '56.7–76.3 kg']) await expect(app.text(text)).toBeVisible();
    await expect(app.text('Steps')).toBeHidden();
    await app.tab('Progress');
    await expect(page.getByRole('img', { name: /^Weight chart.*2 points.*change −2.0 kg/ })).toBeVisible();
    await page.reload();
  }
});

/** Every byte that the browser keeps for the app. */
const storedBytes = (page) =>
  page.evaluate(async () => {
    async function textOf(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Array.fromAsync(handle.values(), textOf)).join();
    }
    return (await textOf(await navigator.storage.getDirectory())) + JSON.stringify(localStorage);
  });

test('export, delete all, import gives the same file, and the reset leaves no trace', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.log({ Weight: '86.95', Waist: '91,25', Note: '=1+1, "MARKED-NOTE"\nmüde' });
  await app.log({ Waist: '92', at: '2026-07-01T07:30' });
  await app.tab('Settings');
  const file = await app.exportFile();
  expect(await storedBytes(page)).toContain('MARKED-NOTE');

  await app.press('Delete all my data');
  await app.answer('Delete');
  await expect(app.button('I understand')).toBeVisible();
  expect(await storedBytes(page)).not.toMatch(/MARKED-NOTE|lastExport|onboarded/);

  await app.onboard();
  await app.tab('History');
  await app.pickFile(file);
  await app.press('Import 2 entries');
  await expect(app.rows()).toHaveCount(2);
  await app.tab('Settings');
  expect(readFileSync(await app.exportFile(), 'utf8')).toBe(readFileSync(file, 'utf8'));
});

test('a second tab says so, and opens the data once the first is closed', async ({ app, page, context }) => {
  await app.onboard();
  const second = drive(await context.newPage());
  await second.page.goto(process.env.WEB_URL);
  await expect(second.text('Evenkeel is open in another tab')).toBeVisible();
  await page.close();
  await second.press('Retry');
  await expect(second.text('Log your first weight.')).toBeVisible();
});

test('a stored dark theme is there before the app’s code runs, and no frame is light', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tab('Settings');
  await expect(app.text(`Version ${version}`)).toBeVisible();
  await app.choose('Dark');
  await expect.poll(() => page.evaluate(() => localStorage['evenkeel.theme'])).toBe('dark');
  await page.addInitScript(() => {
    window.grounds = new Set();
    (function sample() {
      for (const element of document.elementsFromPoint(2, 300))
        window.grounds.add(getComputedStyle(element).backgroundColor);
      requestAnimationFrame(sample);
    })();
  });
  await page.reload();
  await expect(app.text('Log your first weight.')).toBeVisible();
  expect(await page.evaluate(() => [...window.grounds].sort())).toEqual(['rgb(0, 0, 0)', 'rgba(0, 0, 0, 0)']);
});

test('a backup moves everything to a fresh profile', async ({ app, browser }) => {
  async function backUp(from) {
    await from.tab('Settings');
    await from.press('Backup');
    const file = await from.exportFile('Back up now');
    return { file, ...JSON.parse(readFileSync(file, 'utf8')) };
  }
  await app.openDemo();
  await app.tab('Progress');
  await app.choose('3M');
  await app.tab('Settings');
  for (const choice of ['Imperial', 'Dark']) await app.choose(choice);
  const { file, profile, settings, entries } = await backUp(app);

  const fresh = drive(await browser.newPage());
  await fresh.page.goto(process.env.WEB_URL);
  await fresh.pickFile(file, 'Restore or import');
  await fresh.press('Restore 365 entries');
  await expect(fresh.button(/^Goal, .* lb to go/)).toBeVisible();
  expect(await backUp(fresh)).toMatchObject({ profile, settings, entries });
  expect([profile.theme, settings.period]).toEqual(['dark', '3M']);
});
