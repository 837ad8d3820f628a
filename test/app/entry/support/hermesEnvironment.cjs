const { runInContext, runInNewContext } = require('node:vm');
const NodeWebSocket = require('ws');
const AppEnvironment = require('../../support/appEnvironment.cjs');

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
module.exports = class HermesEnvironment extends AppEnvironment {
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
  }
};
