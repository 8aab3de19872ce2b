const initSqlJs = require('sql.js');

const { launchOptions, PHONE } = require('../support/chromium');
const { drive } = require('./app');
const { expect, test } = require('./fixtures');

/** Playwright's own contexts are private windows, whose files are in memory and fail in other ways. */
const testOnDisk = test.extend({
  context: async ({ playwright }, provide) => {
    const context = await playwright.chromium.launchPersistentContext('', { ...launchOptions, ...PHONE });
    await provide(context);
    await context.close();
  },
});

/** Leaves the site so many more bytes, and returns what lifts the limit. */
async function limitSpace(page, url, bytes) {
  const { origin } = new URL(url);
  const devtools = await page.context().newCDPSession(page);
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + bytes });
  return () => devtools.send('Storage.overrideQuotaForOrigin', { origin });
}

/** What another SQLite makes of the stored file. expo-sqlite puts 4,096 bytes with its name before it. */
async function inspectFile(page) {
  const base64 = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      const file = await handle.getFile();
      if (!(await file.slice(0, 512).text()).includes('.db\0')) continue;
      const bytes = new Uint8Array(await file.slice(4096).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    }
  });
  const database = new (await initSqlJs()).Database(Buffer.from(base64, 'base64'));
  const ask = (statement) => database.exec(statement)[0].values[0][0];
  return {
    integrity: ask('pragma integrity_check'),
    entries: ask('select count(*) from measurement not indexed'),
  };
}

async function failToSave(app) {
  await app.press('Add measurement');
  await app.field('Weight').fill('74');
  await app.press('Save');
  await expect(app.text(/out of storage space. This could not be saved/)).toBeVisible();
}

async function saveAgain(app) {
  await app.press('Save');
  await expect(app.button('Save')).toBeHidden();
}

test('with the quota full a save fails, the data still opens, and it saves once there is room', async ({
  app,
  page,
}) => {
  await app.openDemo('entries=3001');
  const lift = await limitSpace(page, page.url(), 0);
  await app.openDemo();
  await failToSave(app);
  await lift();
  await saveAgain(app);
  await app.openDemo();
  expect(await inspectFile(page)).toEqual({ integrity: 'ok', entries: 3002 });
});

// Chromium grants a file its quota a megabyte ahead, so a real limit cannot choose the write that fails.
testOnDisk('a save that runs out of space at any page leaves a sound database', async ({ app, page }) => {
  const PAGES_IN_A_SAVE = 10;
  await app.openDemo('entries=3001');
  for (let failAt = 1; failAt <= PAGES_IN_A_SAVE; failAt += 1) {
    await page.workers()[0].evaluate((pagesLeft) => {
      const { prototype } = globalThis.FileSystemSyncAccessHandle;
      const { write } = prototype;
      prototype.write = function (bytes, options) {
        if (bytes.length !== 4096 || --pagesLeft > 0) return write.call(this, bytes, options);
        prototype.write = write;
        throw new DOMException('No space available for this operation', 'QuotaExceededError');
      };
    }, failAt);
    await failToSave(app);
    await saveAgain(app);
    expect(await inspectFile(page)).toEqual({ integrity: 'ok', entries: 3001 + failAt });
  }
});

testOnDisk('a first start that runs out of space works once there is room', async ({ app, page }) => {
  const lift = await limitSpace(page, process.env.WEB_URL, 200_000);
  await page.goto(process.env.WEB_URL);
  await expect(app.text('The device is out of storage space')).toBeVisible();
  await lift();
  await app.press('Retry');
  await expect(app.button('I understand')).toBeVisible();
});

testOnDisk('a reload in the middle of a long write opens the data as it was', async ({ app, page }) => {
  await app.openDemo('entries=3001');
  await page.workers()[0].evaluate(() => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    const { write } = prototype;
    let overwritten = 0;
    prototype.write = function (bytes, options) {
      if (options.at < this.getSize() && ++overwritten === 100) {
        console.log('busy');
        for (;;);
      }
      return write.call(this, bytes, options);
    };
  });
  await app.tab('Settings');
  await app.press('Delete all my data');
  await Promise.all([
    page.waitForEvent('console', (message) => message.text() === 'busy'),
    app.answer('Delete'),
  ]);

  await page.reload();
  await expect(app.button('BMI')).toBeVisible();
  expect(await inspectFile(page)).toEqual({ integrity: 'ok', entries: 3001 });
});

test('a second tab does not wait for the files, or take them while the first reloads', async ({
  app,
  page,
  context,
}) => {
  await app.openDemo();
  const second = drive(await context.newPage());
  await second.page.goto(process.env.DEMO_URL);
  await expect(second.text('Evenkeel is open in another tab')).toBeVisible();
  expect(second.page.workers()).toHaveLength(0);
  await page.reload();
  await expect(app.button('BMI')).toBeVisible();
});

test('the browser is asked to keep the data, and the app does not wait for its answer', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.timesAsked = 0;
    navigator.storage.persist = () => new Promise(() => (window.timesAsked += 1));
  });
  await app.openDemo();
  expect(await page.evaluate(() => window.timesAsked)).toBe(1);
});
