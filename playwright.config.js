const { defineConfig } = require('@playwright/test');

const { launchOptions, PHONE } = require('./test/support/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/serveBuilds.js',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 15_000 },
});
