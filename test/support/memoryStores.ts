import type {
  PreferenceStorage,
  TokenStore,
} from '../../src/shared/device/keyValueStores';
import type { RecordStore } from '../../src/shared/device/recordStore';

export function createMemoryRecordStore(): RecordStore {
  const scopes = new Map<string, Map<string, string>>();
  return {
    readScope: async scope =>
      [...(scopes.get(scope) ?? [])].map(([key, value]) => ({ key, value })),
    readValues: async (scope, keys) =>
      keys.map(key => scopes.get(scope)?.get(key)),
    writeBatch: async (
      scope,
      { precondition, clear, put = [], remove = [] },
    ) => {
      if (
        precondition &&
        scopes.get(scope)?.get(precondition.key) !== precondition.value
      ) {
        return;
      }
      const values = (!clear && scopes.get(scope)) || new Map<string, string>();
      remove.forEach(key => values.delete(key));
      put.forEach(({ key, value }) => values.set(key, value));
      scopes.set(scope, values);
    },
    clearScopes: async prefix => {
      [...scopes.keys()]
        .filter(scope => scope.startsWith(prefix))
        .forEach(scope => scopes.delete(scope));
    },
  };
}

export function createMemoryTokenStore(
  initialValue: string | null = null,
): TokenStore {
  let stored = initialValue;
  return {
    readTokens: async () => stored,
    writeTokens: async value => {
      stored = value;
    },
    clearTokens: async () => {
      stored = null;
    },
  };
}

export function createMemoryPreferenceStorage(): PreferenceStorage {
  const values: Record<string, string | null> = {};
  return {
    readAll: async () => ({ ...values }),
    writeValue: async (key, value) => {
      values[key] = value;
    },
  };
}
