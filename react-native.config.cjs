const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without its file, so such a platform does not link it.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, path]) => !existsSync(join(__dirname, path)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
