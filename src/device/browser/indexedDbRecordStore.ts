import { openDB, unwrap, type DBSchema } from 'idb';
import {
  buildPrimaryKey,
  type RecordStore,
  type StoredRecord,
} from '../../shared/device/recordStore';

interface RecordDatabase extends DBSchema {
  records: { key: string; value: StoredRecord };
}

function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export function createIndexedDbRecordStore(
  databaseName = 'circletake',
): RecordStore {
  const database = openDB<RecordDatabase>(databaseName, 1, {
    upgrade: upgrading => {
      upgrading.createObjectStore('records');
    },
  });

  return {
    readScope: async scope =>
      (await database).getAll(
        'records',
        createPrefixRange(buildPrimaryKey(scope, '')),
      ),

    readValues: async (scope, keys) => {
      const { store, done } = (await database).transaction('records');
      const [records] = await Promise.all([
        Promise.all(keys.map(key => store.get(buildPrimaryKey(scope, key)))),
        done,
      ]);
      return records.map(record => record?.value);
    },

    writeBatch: async (
      scope,
      { precondition, clear, put = [], remove = [] },
    ) => {
      const { store, done } = (await database).transaction(
        'records',
        'readwrite',
      );
      const current =
        precondition &&
        (await store.get(buildPrimaryKey(scope, precondition.key)));
      if (current?.value === precondition?.value) {
        // The native store avoids one promise per record; `done` reports any failure.
        const nativeStore = unwrap(store);
        if (clear) {
          nativeStore.delete(createPrefixRange(buildPrimaryKey(scope, '')));
        }
        remove.forEach(key => nativeStore.delete(buildPrimaryKey(scope, key)));
        put.forEach(record =>
          nativeStore.put(record, buildPrimaryKey(scope, record.key)),
        );
      }
      await done;
    },

    clearScopes: async prefix =>
      (await database).delete('records', createPrefixRange(prefix)),
  };
}
