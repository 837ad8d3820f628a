const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const TIMER_CLEARERS = {
  setTimeout: clearTimeout,
  setInterval: clearInterval,
  setImmediate: clearImmediate,
};

/** Clears a file's pending timers. One that fired after teardown would throw in the next file's test. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  clearersByTimer = new Map();

  constructor(config, context) {
    super(config, context);
    for (const [name, clearTimer] of Object.entries(TIMER_CLEARERS)) {
      this.global[name] = (callback, ...timerArguments) => {
        const timer = global[name](
          (...callbackArguments) => {
            if (name !== 'setInterval') {
              this.clearersByTimer.delete(timer);
            }
            callback(...callbackArguments);
          },
          ...timerArguments,
        );
        this.clearersByTimer.set(timer, clearTimer);
        return timer;
      };
    }
  }

  async teardown() {
    this.clearersByTimer.forEach((clearTimer, timer) => clearTimer(timer));
    await super.teardown();
  }
};
