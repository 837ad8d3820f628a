import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PreferenceStorage } from '../../shared/device/keyValueStores';

export function createPreferenceStorage(): PreferenceStorage {
  const storage = createAsyncStorage('preferences');
  return {
    readAll: async () => storage.getMany(await storage.getAllKeys()),
    writeValue: (key, value) =>
      value === null ? storage.removeItem(key) : storage.setItem(key, value),
  };
}
