const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

const executablePath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
  .find(existsSync);

/** Playwright's options for the Chrome or Chromium on PATH, else for an installed Chrome. */
exports.launchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
};

exports.PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'America/New_York' };
