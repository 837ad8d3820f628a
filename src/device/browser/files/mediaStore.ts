import type { MediaStore, StoredMedia } from '../../../shared/device/files';
import { blobDatabase, restoreBlob, writeBlob } from './blobDatabase';
import { getBlob } from './fileRegistry';

async function readMedia(range: IDBKeyRange): Promise<StoredMedia[]> {
  const entries = await blobDatabase.runRead('media', store =>
    store.getAll(range),
  );
  return entries.map(entry => {
    const blob = restoreBlob(entry.blob);
    return {
      key: entry.key,
      uri: URL.createObjectURL(blob),
      sizeBytes: blob.size,
    };
  });
}

export const mediaStore: MediaStore = {
  listMedia: scope =>
    readMedia(IDBKeyRange.bound([scope, ''], [scope, '\uffff'])),

  storeMedia: async (scope, key, file) => {
    await writeBlob(await getBlob(file), blob =>
      blobDatabase.runWrite('media', store =>
        store.put({ key, blob }, [scope, key]),
      ),
    );
    const [media] = await readMedia(IDBKeyRange.only([scope, key]));
    if (!media) {
      throw new Error(`Media ${key} is missing after it was stored`);
    }
    return media;
  },

  deleteMedia: async (scope, { key, uri }) => {
    await blobDatabase.runWrite('media', store => store.delete([scope, key]));
    URL.revokeObjectURL(uri);
  },
};
