const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@notifee',
  '@d11',
  '@sayem314',
  'standard-navigation',
  'uuid',
  'pretty-bytes',
  'p-(queue|timeout)',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  testEnvironment: '<rootDir>/test/app/support/appEnvironment.cjs',
  // Each lookup of a global in Jest's vm context is a call into C++.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Map',
    'Math',
    'Object',
    'Set',
    'Symbol',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  // With a cold cache, an entry test first compiles the whole app, beside the browser tests.
  testTimeout: 360_000,
  // Each further worker would compile the app again, and start another server.
  maxWorkers: 1,
  // A run in one process would otherwise wait for work that an unmounted app has left.
  forceExit: true,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/app/support/setUpNativeModules.ts',
    '<rootDir>/test/app/support/setUpTestingLibrary.ts',
  ],
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/test/app/support/transformer.cjs',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
