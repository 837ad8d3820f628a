// Jest resolves modules as iOS. A second Jest project for Android would compile every file again,
// so this file points each module that has an Android variant at that variant.
import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';

const DIRECTORIES = [
  'react-native/Libraries',
  'react-native/src',
  'react-native-gesture-handler/src',
  'react-native-modal-datetime-picker/src',
  'react-native-screens/src',
  'react-native-webview/lib',
  '@react-native-community/datetimepicker/src',
  '@shopify/flash-list/dist',
];

jest.resetModules();

for (const directory of DIRECTORIES) {
  const root = resolve('node_modules', directory);
  for (const file of readdirSync(root, { recursive: true, encoding: 'utf8' })) {
    if (/\.android\.(js|tsx?)$/.test(file)) {
      const androidPath = resolve(root, file);
      const iosPath = ['.ios.', '.native.', '.']
        .map(infix => androidPath.replace('.android.', infix))
        .find(path => existsSync(path));
      jest.doMock(
        iosPath ?? androidPath.replace(/\.android\.\w+$/, ''),
        () => jest.requireActual(androidPath),
        { virtual: !iosPath },
      );
    }
  }
}

const { NativeModules } = require('react-native');
const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants,
  Version: 36,
});
