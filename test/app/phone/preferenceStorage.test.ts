import { NativeModules } from 'react-native';
import { createAsyncStorageModule } from '../support/nativeModules';

const asyncStorage = createAsyncStorageModule();
NativeModules.RNAsyncStorage = asyncStorage;
const {
  createPreferenceStorage,
} = require('../../../src/device/phone/preferenceStorage');

beforeEach(() => asyncStorage.databases.clear());

test('a first launch has no values', async () => {
  expect(await createPreferenceStorage().readAll()).toEqual({});
});

test('written values are there after a restart, and null removes one', async () => {
  const storage = createPreferenceStorage();
  await storage.writeValue('layout', '"grid"');
  await storage.writeValue('scheme', '"dark"');
  await storage.writeValue('scheme', null);
  expect(await createPreferenceStorage().readAll()).toEqual({
    layout: '"grid"',
  });
});

test('a failed write rejects', async () => {
  asyncStorage.setValues.mockRejectedValueOnce(new Error('disk is full'));
  await expect(
    createPreferenceStorage().writeValue('layout', '"grid"'),
  ).rejects.toThrow('disk is full');
});
