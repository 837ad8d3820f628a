import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createIndexedDbRecordStore } from '../../src/device/browser/indexedDbRecordStore';
import { createMemoryRecordStore } from '../support/memoryStores';

const STORE_FACTORIES = {
  memory: createMemoryRecordStore,
  IndexedDB: () => createIndexedDbRecordStore(randomUUID()),
};

// Realm loads in Node only where its binary was downloaded: `npm rebuild realm --ignore-scripts=false`.
const realmModule = await import('realm').catch(() => null);
if (realmModule) {
  const { createRealmRecordStore, REALM_SCHEMA } =
    await import('../../src/device/phone/realmRecordStore');
  STORE_FACTORIES.Realm = () => {
    const realm = new realmModule.default({
      schema: REALM_SCHEMA,
      inMemory: true,
      path: join(tmpdir(), randomUUID()),
    });
    onTestFinished(() => realm.close());
    return createRealmRecordStore(realm);
  };
}

const toRecords = values =>
  Object.entries(values).map(([key, value]) => ({ key, value }));

describe.each(Object.keys(STORE_FACTORIES))('%s record store', storeName => {
  let store;
  const readValues = async scope =>
    Object.fromEntries(
      (await store.readScope(scope)).map(({ key, value }) => [key, value]),
    );

  beforeEach(async () => {
    store = STORE_FACTORIES[storeName]();
    await store.writeBatch('jo/project', {
      put: toRecords({ first: '1', second: '2' }),
    });
    await store.writeBatch('jo/project2', {
      put: toRecords({ first: 'other' }),
    });
  });

  test('values are read by key, in order', async () => {
    expect(
      await store.readValues('jo/project', ['second', 'missing', 'first']),
    ).toEqual(['2', undefined, '1']);
  });

  test('a batch replaces, adds and removes records', async () => {
    await store.writeBatch('jo/project', {
      put: toRecords({ first: 'é🎬', third: '3' }),
      remove: ['second', 'missing'],
    });
    expect(await readValues('jo/project')).toEqual({
      first: 'é🎬',
      third: '3',
    });
  });

  test('clear empties only its own scope', async () => {
    await store.writeBatch('jo/project', {
      clear: true,
      put: toRecords({ third: '3' }),
    });
    expect(await readValues('jo/project')).toEqual({ third: '3' });
    expect(await readValues('jo/project2')).toEqual({ first: 'other' });
  });

  test('a batch applies only when its precondition holds', async () => {
    await store.writeBatch('jo/project', {
      precondition: { key: 'first', value: '0' },
      remove: ['first'],
    });
    await store.writeBatch('jo/project', {
      precondition: { key: 'first', value: '1' },
      remove: ['second'],
    });
    expect(await readValues('jo/project')).toEqual({ first: '1' });
  });

  test('batches that are not awaited apply in call order', async () => {
    const advanceValue = (from, to) =>
      store.writeBatch('jo/project', {
        precondition: { key: 'first', value: from },
        put: toRecords({ first: to }),
      });
    await Promise.all([advanceValue('1', '2'), advanceValue('2', '3')]);
    expect((await readValues('jo/project')).first).toBe('3');
  });

  test('clearScopes empties every scope under a prefix, and no other', async () => {
    await store.writeBatch('mika/project', {
      put: toRecords({ first: 'kept' }),
    });
    await store.clearScopes('jo/');
    expect(
      await Promise.all(
        ['jo/project', 'jo/project2', 'mika/project'].map(readValues),
      ),
    ).toEqual([{}, {}, { first: 'kept' }]);
  });
});
