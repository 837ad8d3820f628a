import { once } from 'es-toolkit';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface BlobDatabase extends DBSchema {
  /** By `LocalFile.id`. */
  files: { key: string; value: Blob };
  media: {
    key: [scope: string, key: string];
    value: { key: string; blob: Blob };
  };
}

export const openBlobDatabase = once((): Promise<IDBPDatabase<BlobDatabase>> =>
  openDB<BlobDatabase>('circletake-files', 1, {
    upgrade: database => {
      database.createObjectStore('files');
      database.createObjectStore('media');
    },
  }),
);
