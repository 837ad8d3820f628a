import type {
  PreferenceStorage,
  TokenStore,
} from '../../shared/device/keyValueStores';

const SESSION_KEY = 'circletake.session';
const PREFERENCE_PREFIX = 'circletake.preference.';

export const siteTokenStore: TokenStore = {
  readTokens: async () => localStorage.getItem(SESSION_KEY),
  writeTokens: async value => localStorage.setItem(SESSION_KEY, value),
  clearTokens: async () => localStorage.removeItem(SESSION_KEY),
};

export const sitePreferenceStorage: PreferenceStorage = {
  readAll: async () =>
    Object.fromEntries(
      Object.keys(localStorage)
        .filter(key => key.startsWith(PREFERENCE_PREFIX))
        .map(key => [
          key.slice(PREFERENCE_PREFIX.length),
          localStorage.getItem(key),
        ]),
    ),
  writeValue: async (key, value) =>
    value === null
      ? localStorage.removeItem(PREFERENCE_PREFIX + key)
      : localStorage.setItem(PREFERENCE_PREFIX + key, value),
};
