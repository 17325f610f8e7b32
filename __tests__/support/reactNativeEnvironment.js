const { testEnvironment } = require('@react-native/jest-preset');

const PresetEnvironment = require(testEnvironment);

/**
 * Clears the timeouts that a test file leaves pending. Firebase Auth leaves one of 60 s after each
 * failed request, which would keep Jest from exiting.
 */
module.exports = class extends PresetEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.timeouts.push(new WeakRef(timeout));
      return timeout;
    };
  }

  async teardown() {
    for (const reference of this.timeouts) clearTimeout(reference.deref());
    await super.teardown();
  }
};
