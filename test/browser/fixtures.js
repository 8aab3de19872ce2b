const { expect, test } = require('@playwright/test');

const { drive } = require('./app');

exports.expect = expect;

/** Adds `app`, and fails any test that leaves an error in the console. */
exports.test = test.extend({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide(drive(page));
    expect(errors).toEqual([]);
  },
});
