const ReactNativeEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

/** Adds `setTimeZone`. Inside a test, `process.env` is a copy, so assigning TZ has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => (process.env.TZ = timeZone);
  }
};
