import { noop } from 'es-toolkit';
import { unwrap, type DBSchema, type IDBPObjectStore } from 'idb';
import {
  buildPrimaryKey,
  type RecordBatch,
  type RecordStore,
  type StoredRecord,
} from '../../shared/device/recordStore';
import { ReconnectingDatabase } from './reconnectingDatabase';

interface RecordDatabase extends DBSchema {
  records: { key: string; value: StoredRecord };
}

function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

async function applyBatch(
  store: IDBPObjectStore<RecordDatabase, ['records'], 'records', 'readwrite'>,
  scope: string,
  { precondition, clear, put = [], remove = [] }: RecordBatch,
): Promise<void> {
  const current =
    precondition && (await store.get(buildPrimaryKey(scope, precondition.key)));
  if (current?.value !== precondition?.value) {
    return;
  }
  // The native store avoids one promise per record; the transaction reports any failure.
  const nativeStore = unwrap(store);
  if (clear) {
    nativeStore.delete(createPrefixRange(buildPrimaryKey(scope, '')));
  }
  remove.forEach(key => nativeStore.delete(buildPrimaryKey(scope, key)));
  put.forEach(record =>
    nativeStore.put(record, buildPrimaryKey(scope, record.key)),
  );
}

export function createIndexedDbRecordStore(
  databaseName = 'circletake',
): RecordStore {
  const database = new ReconnectingDatabase<RecordDatabase>(databaseName, [
    'records',
  ]);
  // Opens during the first render. The first operation reports any failure.
  database.openConnection().catch(noop);

  return {
    readScope: scope =>
      database.runRead('records', store =>
        store.getAll(createPrefixRange(buildPrimaryKey(scope, ''))),
      ),

    readValues: async (scope, keys) => {
      const records = await database.runRead('records', store =>
        Promise.all(keys.map(key => store.get(buildPrimaryKey(scope, key)))),
      );
      return records.map(record => record?.value);
    },

    writeBatch: (scope, batch) =>
      database.runWrite('records', store => applyBatch(store, scope, batch)),

    clearScopes: prefix =>
      database.runWrite('records', store =>
        store.delete(createPrefixRange(prefix)),
      ),
  };
}
