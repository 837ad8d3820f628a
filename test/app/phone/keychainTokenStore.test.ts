import { NativeModules } from 'react-native';
import {
  createAsyncStorageModule,
  createKeychainModule,
} from '../support/nativeModules';

const keychain = createKeychainModule();
const asyncStorage = createAsyncStorageModule();
NativeModules.RNKeychainManager = keychain;
NativeModules.RNAsyncStorage = asyncStorage;
const {
  createKeychainTokenStore,
} = require('../../../src/device/phone/keychainTokenStore');

beforeEach(() => {
  keychain.entries.clear();
  asyncStorage.databases.clear();
});

test('tokens are there after a restart', async () => {
  await createKeychainTokenStore().writeTokens('tokens');
  expect(await createKeychainTokenStore().readTokens()).toBe('tokens');
});

test('tokens stay on this device, and need no prompt', async () => {
  await createKeychainTokenStore().writeTokens('tokens');
  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(options.accessControl).toBeUndefined();
});

test('cleared tokens read as null', async () => {
  const store = createKeychainTokenStore();
  await store.writeTokens('tokens');
  await store.clearTokens();
  expect(await store.readTokens()).toBeNull();
});

test('a reinstall discards the tokens that iOS kept', async () => {
  await createKeychainTokenStore().writeTokens('tokens');
  asyncStorage.databases.clear();
  expect(await createKeychainTokenStore().readTokens()).toBeNull();
  expect(keychain.entries.size).toBe(0);
});

test('a read during a write waits for the new tokens', async () => {
  const store = createKeychainTokenStore();
  await store.writeTokens('old');
  store.writeTokens('new');
  expect(await store.readTokens()).toBe('new');
});

test('a locked keychain is an error, and signs nobody out', async () => {
  const store = createKeychainTokenStore();
  await store.writeTokens('tokens');
  const code = 'E_AUTH_INTERACTION_NOT_ALLOWED';
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    Object.assign(new Error('User interaction is not allowed.'), { code }),
  );
  await expect(store.readTokens()).rejects.toMatchObject({ code });
  expect(await store.readTokens()).toBe('tokens');
});
