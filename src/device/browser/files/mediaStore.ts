import type { MediaStore, StoredMedia } from '../../../shared/device/files';
import { openBlobDatabase } from './blobDatabase';
import { getBlob } from './fileRegistry';

/** A blob read from IndexedDB is backed by the disk, so its URL holds no memory. */
async function readMedia(range: IDBKeyRange): Promise<StoredMedia[]> {
  const entries = await (await openBlobDatabase()).getAll('media', range);
  return entries.map(({ key, blob }) => ({
    key,
    uri: URL.createObjectURL(blob),
    sizeBytes: blob.size,
  }));
}

export const mediaStore: MediaStore = {
  listMedia: scope =>
    readMedia(IDBKeyRange.bound([scope, ''], [scope, '\uffff'])),

  storeMedia: async (scope, key, file) => {
    const blob = await getBlob(file);
    await (await openBlobDatabase()).put('media', { key, blob }, [scope, key]);
    const [media] = await readMedia(IDBKeyRange.only([scope, key]));
    if (!media) {
      throw new Error(`Media ${key} is missing after it was stored`);
    }
    return media;
  },

  deleteMedia: async (scope, { key, uri }) => {
    await (await openBlobDatabase()).delete('media', [scope, key]);
    URL.revokeObjectURL(uri);
  },
};
