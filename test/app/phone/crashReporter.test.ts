jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
}));

const PRIVATE_MESSAGE =
  'Jo Ortiz <jo@example.com> cannot open https://review.example.com/s/secret\n    at Jo Ortiz 10:15:00';
const PRIVATE_TEXT = /Ortiz|example\.com|secret/;

function createHermesError() {
  const error = new TypeError(PRIVATE_MESSAGE);
  error.stack = `TypeError: ${PRIVATE_MESSAGE}\n    at openAsset (address at index.android.bundle:1:4711)\n    at apply (native)`;
  return error;
}

/** Loads the real Firebase packages over native modules in the given state. */
function launchReporter({
  isLinked = true,
  isConfigured = true,
  isCollectionEnabled = true,
} = {}) {
  jest.resetModules();
  const native = {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: isCollectionEnabled,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    setAttribute: jest.fn(async () => null),
    setAttributes: jest.fn(async () => null),
    logPromise: jest.fn(async () => null),
    recordErrorPromise: jest.fn(async () => null),
  };
  const apps = [{ appConfig: { name: '[DEFAULT]' }, options: {} }];
  if (isLinked) {
    Object.assign(require('react-native').NativeModules, {
      NativeRNFBTurboCrashlytics: native,
      NativeRNFBTurboApp: {
        getConstants: () => ({
          NATIVE_FIREBASE_APPS: isConfigured ? apps : [],
          FIREBASE_RAW_JSON: '{}',
        }),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
      },
    });
  }
  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };

  const {
    createCrashReporter,
  } = require('../../../src/device/phone/crashReporter');
  return {
    reporter: createCrashReporter(),
    native,
    reactNativeHandler,
    async takeReport() {
      await new Promise(resolve => setImmediate(resolve));
      return native.recordErrorPromise.mock.lastCall[0];
    },
  };
}

test.each([
  ['is not linked', { isLinked: false }],
  ['has no configuration file', { isConfigured: false }],
  ['collects nothing, as in a debug build', { isCollectionEnabled: false }],
])('there is no reporter when Firebase %s', (_description, state) => {
  expect(launchReporter(state).reporter).toBeUndefined();
});

test('reports carry the version and the build number', () => {
  expect(launchReporter().native.setAttributes).toHaveBeenCalledWith({
    version: '1.2.0',
    build: '34',
  });
});

test('a reported error keeps its type and frames, and loses its message', async () => {
  const { reporter, takeReport } = launchReporter();
  reporter.reportError(createHermesError());

  const report = await takeReport();
  expect(report.message).toBe('TypeError');
  expect(report.frames[0].fn).toBe('openAsset');
  expect(report.frames[0].file).toContain('index.android.bundle:1:4711');
  expect(JSON.stringify(report)).not.toMatch(PRIVATE_TEXT);
});

test("an uncaught error is redacted for Crashlytics and for React Native's own crash", async () => {
  const { takeReport, reactNativeHandler } = launchReporter();
  await ErrorUtils.getGlobalHandler()(createHermesError(), true);

  expect(JSON.stringify(await takeReport())).not.toMatch(PRIVATE_TEXT);
  const [{ message, stack }, isFatal] = reactNativeHandler.mock.lastCall;
  expect(message + stack).not.toMatch(PRIVATE_TEXT);
  expect(isFatal).toBe(true);
});

test('an unhandled rejection with a string is reported without it', async () => {
  const { takeReport } = launchReporter();
  const [{ onUnhandled }] =
    global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, PRIVATE_MESSAGE);

  expect((await takeReport()).message).toBe('Thrown string');
});
