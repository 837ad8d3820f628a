import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import PQueue from 'p-queue';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../../shared/device/keyValueStores';

const SERVICE = 'com.circletake.app.session';
const INSTALL_MARKER_KEY = 'hasWrittenTokens';

export function createKeychainTokenStore(): TokenStore {
  const installStorage = createAsyncStorage('install');
  // An iOS write deletes and then inserts, so operations must not overlap.
  const operations = new PQueue({ concurrency: 1 });
  const resetEntry = async (): Promise<void> => {
    await resetGenericPassword({ service: SERVICE });
  };

  return {
    readTokens: () =>
      operations.add(async () => {
        // Keychain entries outlive an uninstall on iOS; the marker does not.
        if (!(await installStorage.getItem(INSTALL_MARKER_KEY))) {
          await resetEntry();
          return null;
        }
        const entry = await getGenericPassword({ service: SERVICE });
        return entry ? entry.password : null;
      }),

    writeTokens: value =>
      operations.add(async () => {
        await installStorage.setItem(INSTALL_MARKER_KEY, 'true');
        await setGenericPassword('session', value, {
          service: SERVICE,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
      }),

    clearTokens: () => operations.add(resetEntry),
  };
}
