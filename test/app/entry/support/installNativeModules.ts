/* eslint-disable @react-native/no-deep-imports -- React Native's start-up has no public export. */
import { randomBytes } from 'node:crypto';
import { AppState, NativeModules } from 'react-native';
import { createBlobUtilModule } from '../../support/blobUtilModule';
import {
  createAsyncStorageModule,
  createFastImageModule,
  createKeychainModule,
  createNetInfoModule,
  createNotifeeModule,
} from '../../support/nativeModules';
import { MemoryRealm } from './MemoryRealm';
import {
  createFileTransfer,
  networkingModule,
  webSocketModule,
} from './networkModules';

/** Realm binds to native code directly, and the other packages publish their own mock. */
function mockNativePackages() {
  jest.doMock('realm', () => MemoryRealm);
  for (const [name, mockPath] of Object.entries({
    '@react-native-clipboard/clipboard': 'jest/clipboard-mock',
    'react-native-device-info': 'jest/react-native-device-info-mock',
  })) {
    jest.doMock(name, () => require(`${name}/${mockPath}`));
  }
  require('@shopify/flash-list/jestSetup');
}

/** The part of React Native's start-up that Jest's preset leaves out. */
function installReactNativeGlobals() {
  global.self = global;
  global.nativeCallSyncHook = jest.fn();
  require('react-native/src/private/setup/setUpDOM').default();
  require('react-native/Libraries/Core/setUpXHR');
  require('react-native/Libraries/Core/setUpNavigator');
}

export function installNativeModules() {
  mockNativePackages();
  installReactNativeGlobals();
  AppState.currentState = 'active';
  Object.assign(NativeModules.Networking, networkingModule);
  Object.assign(NativeModules.WebSocketModule, webSocketModule);
  Object.assign(NativeModules.BlobModule, {
    addWebSocketHandler: jest.fn(),
    removeWebSocketHandler: jest.fn(),
  });
  const blobUtil = createBlobUtilModule();
  blobUtil.fetchBlob.mockImplementation(createFileTransfer(blobUtil.disk));
  Object.assign(NativeModules, {
    FastImageViewModule: createFastImageModule(),
    HardwareKeys: { addListener: jest.fn(), removeListeners: jest.fn() },
    ImagePicker: { launchImageLibrary: jest.fn() },
    NotifeeApiModule: createNotifeeModule(),
    ReactNativeBlobUtil: blobUtil,
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNAsyncStorage: createAsyncStorageModule(),
    RNCDatePicker: { open: jest.fn(), dismiss: async () => true },
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: createNetInfoModule(),
    RNCTimePicker: {},
    RNCWebViewModule: {},
    RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
    RNGetRandomValues: {
      getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
    },
    RNKeychainManager: createKeychainModule(),
    RNPermissions: { request: jest.fn(async () => 'granted') },
    RNShare: {
      getConstants: () => ({}),
      open: jest.fn(async () => ({ success: true, message: '' })),
    },
    UploadWakeLock: { acquireLock: jest.fn(), releaseLock: jest.fn() },
    VideoManager: {
      seekCmd: jest.fn(),
      setPlayerPauseStateCmd: jest.fn(),
      getCurrentPosition: async () => 0,
    },
  });
}
