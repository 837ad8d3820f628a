import Realm from 'realm';
import {
  buildPrimaryKey,
  type RecordStore,
  type StoredRecord,
} from '../../shared/device/recordStore';

const OBJECT_TYPE = 'StoredRecord';

interface RealmRecord extends StoredRecord {
  id: string;
  scope: string;
}

export const REALM_SCHEMA: Realm.ObjectSchema[] = [
  {
    name: OBJECT_TYPE,
    primaryKey: 'id',
    properties: {
      id: 'string',
      scope: { type: 'string', indexed: true },
      key: 'string',
      value: 'string',
    },
  },
];

export function createRealmRecordStore(realm: Realm): RecordStore {
  const queryRecords = (
    query: string,
    scope: string,
  ): Realm.Results<RealmRecord & Realm.Object<RealmRecord>> =>
    realm.objects<RealmRecord>(OBJECT_TYPE).filtered(query, scope);
  const findRecord = (scope: string, key: string): RealmRecord | null =>
    realm.objectForPrimaryKey<RealmRecord>(
      OBJECT_TYPE,
      buildPrimaryKey(scope, key),
    );

  return {
    readScope: async scope =>
      queryRecords('scope == $0', scope).map(({ key, value }) => ({
        key,
        value,
      })),

    readValues: async (scope, keys) =>
      keys.map(key => findRecord(scope, key)?.value),

    writeBatch: async (
      scope,
      { precondition, clear, put = [], remove = [] },
    ) => {
      if (
        precondition &&
        findRecord(scope, precondition.key)?.value !== precondition.value
      ) {
        return;
      }
      realm.write(() => {
        if (clear) {
          realm.delete(queryRecords('scope == $0', scope));
        }
        realm.delete(remove.flatMap(key => findRecord(scope, key) ?? []));
        for (const { key, value } of put) {
          const id = buildPrimaryKey(scope, key);
          realm.create(
            OBJECT_TYPE,
            { id, scope, key, value },
            Realm.UpdateMode.Modified,
          );
        }
      });
    },

    clearScopes: async prefix =>
      realm.write(() =>
        realm.delete(queryRecords('scope BEGINSWITH $0', prefix)),
      ),
  };
}
