import type { DBSchema } from 'idb';
import { ReconnectingDatabase } from '../reconnectingDatabase';

type StoredBlob = Blob | { bytes: ArrayBuffer; type: string };

interface BlobDatabase extends DBSchema {
  /** By `LocalFile.id`. */
  files: { key: string; value: StoredBlob };
  media: {
    key: [scope: string, key: string];
    value: { key: string; blob: StoredBlob };
  };
}

export const blobDatabase = new ReconnectingDatabase<BlobDatabase>(
  'circletake-files',
  ['files', 'media'],
);

/** A stored Blob is backed by the disk. WebKit's private sessions have none, and accept only its bytes. */
export async function writeBlob(
  blob: Blob,
  putValue: (value: StoredBlob) => Promise<void>,
): Promise<void> {
  try {
    await putValue(blob);
  } catch (error) {
    if (error instanceof DOMException && error.name === 'QuotaExceededError') {
      throw error;
    }
    await putValue({ bytes: await blob.arrayBuffer(), type: blob.type });
  }
}

export function restoreBlob(value: StoredBlob): Blob {
  return value instanceof Blob
    ? value
    : new Blob([value.bytes], { type: value.type });
}
