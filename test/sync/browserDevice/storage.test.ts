import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  getBlob,
  registerBlob,
  registerDurableFile,
} from '../../../src/device/browser/files/fileRegistry';
import { mediaStore } from '../../../src/device/browser/files/mediaStore';
import { createIndexedDbRecordStore } from '../../../src/device/browser/indexedDbRecordStore';

const { transaction } = IDBDatabase.prototype;
const { put } = IDBObjectStore.prototype;
const NOTES = new File(['Warmer'], 'Notes.txt', { type: 'text/plain' });

afterEach(() => vi.restoreAllMocks());

/** The next transaction finds its connection closed, with no `close` event. */
function dropIdleConnection() {
  vi.spyOn(IDBDatabase.prototype, 'transaction').mockImplementationOnce(
    function (...parameters) {
      this.close();
      return transaction.apply(this, parameters);
    },
  );
}

function dropConnectionDuringTransaction() {
  vi.spyOn(IDBDatabase.prototype, 'transaction').mockImplementationOnce(
    function (...parameters) {
      const started = transaction.apply(this, parameters);
      queueMicrotask(() => {
        started.abort();
        this.close();
      });
      return started;
    },
  );
}

function refuseBlobs(errorName) {
  vi.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(
    function (value, key) {
      if ((value.blob ?? value) instanceof Blob) {
        throw new DOMException('The Blob was refused', errorName);
      }
      return put.call(this, value, key);
    },
  );
}

const writeValue = (store, value) =>
  store.writeBatch('queue', { put: [{ key: 'edit', value }] });

const storeNotes = scope =>
  mediaStore.storeMedia(scope, 'notes', registerBlob(NOTES, NOTES.name));

describe.each([
  ['while idle', dropIdleConnection],
  ['during a transaction', dropConnectionDuringTransaction],
])('after a connection is dropped %s', (_name, dropConnection) => {
  test('stored records are read', async () => {
    const store = createIndexedDbRecordStore(randomUUID());
    await writeValue(store, 'first');
    dropConnection();
    expect(await store.readValues('queue', ['edit'])).toEqual(['first']);
  });

  test('batches apply in the order of the calls', async () => {
    const store = createIndexedDbRecordStore(randomUUID());
    dropConnection();
    await Promise.all([writeValue(store, 'first'), writeValue(store, 'last')]);
    expect(await store.readValues('queue', ['edit'])).toEqual(['last']);
  });

  test('an attachment is read', async () => {
    const file = await registerDurableFile(NOTES);
    dropConnection();
    expect(await (await getBlob(file)).text()).toBe('Warmer');
  });

  test('media is kept offline', async () => {
    dropConnection();
    expect(await storeNotes(randomUUID())).toMatchObject({ sizeBytes: 6 });
  });
});

describe('in a private session that refuses Blobs', () => {
  test('an attachment keeps its bytes and type', async () => {
    refuseBlobs('UnknownError');
    const blob = await getBlob(await registerDurableFile(NOTES));
    expect([await blob.text(), blob.type]).toEqual(['Warmer', 'text/plain']);
  });

  test('media is kept offline', async () => {
    refuseBlobs('UnknownError');
    const scope = randomUUID();
    await storeNotes(scope);
    const [{ uri }] = await mediaStore.listMedia(scope);
    expect(await (await fetch(uri)).text()).toBe('Warmer');
  });
});

test('a Blob over the quota is not stored as bytes', async () => {
  refuseBlobs('QuotaExceededError');
  await expect(storeNotes(randomUUID())).rejects.toMatchObject({
    name: 'QuotaExceededError',
  });
});
