const { runInContext, runInNewContext } = require('node:vm');
const { testEnvironment } = require('@react-native/jest-preset');
const NodeWebSocket = require('ws');

const ReactNativeEnvironment = require(testEnvironment);

const MISSING_BUILT_INS = [
  'Array.prototype.toSorted',
  'Array.fromAsync',
  'Object.groupBy',
  'Map.groupBy',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'globalThis.WebAssembly',
];

// Of Node's own globals: those that a phone has too, and `Buffer`, which Jest needs.
const KEPT_GLOBALS = [
  ...['global', 'process', 'console', 'performance', 'queueMicrotask'],
  ...['setTimeout', 'setInterval', 'setImmediate'],
  ...['clearTimeout', 'clearInterval', 'clearImmediate'],
  ...['TextEncoder', 'atob', 'btoa', 'Buffer'],
];

/** The globals of Hermes before React Native adds its own. */
module.exports = class HermesEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    const languageGlobals = runInNewContext(
      'Object.getOwnPropertyNames(globalThis)',
    );
    for (const name of Object.getOwnPropertyNames(global)) {
      if (!languageGlobals.includes(name) && !KEPT_GLOBALS.includes(name)) {
        delete this.global[name];
      }
    }
    for (const path of MISSING_BUILT_INS) {
      runInContext(`delete ${path}`, this.context);
    }
    this.global.hostNetwork = { fetch, WebSocket: NodeWebSocket };
    // React Query's cache timers run for minutes, and must not keep Jest from exiting.
    this.global.setTimeout = (...timerArguments) =>
      setTimeout(...timerArguments).unref();
  }
};
