const { env } = require('node:process');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests a global `setTimeZone`, because Jest hands them only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      env.TZ = timeZone;
    };
  }

  async teardown() {
    env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
