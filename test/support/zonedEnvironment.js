const { TestEnvironment } = require('jest-environment-node');

const setTimeZone = (zone = 'America/New_York') => {
  process.env.TZ = zone;
};

/** Adds `setTimeZone`: a test's own `process.env` is a copy, which `Date` never reads. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone();
    await super.teardown();
  }
};
