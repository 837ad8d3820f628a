import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { CHUNK_BYTES } from '../../../../domain/limits';
import { idSchema } from '../../../../domain/schemas/common';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { Storage } from '../../platform/storage/storage';
import { media, type MediaRow } from './tables';

/** A file's checksum, from the hex SHA-256 digests of its chunks. */
export function combineChunkDigests(digests: string[]): string {
  return createHash('sha256').update(digests.join('')).digest('hex');
}

async function computeChecksum(
  storage: Storage,
  { storageKey, sizeBytes }: MediaRow,
  signal: AbortSignal,
): Promise<string> {
  const digests: string[] = [];
  for (let start = 0; start < sizeBytes; start += CHUNK_BYTES) {
    signal.throwIfAborted();
    const end = Math.min(start + CHUNK_BYTES, sizeBytes) - 1;
    const hash = createHash('sha256');
    for await (const bytes of await storage.readObject(storageKey, {
      start,
      end,
    })) {
      hash.update(bytes);
    }
    digests.push(hash.digest('hex'));
  }
  return combineChunkDigests(digests);
}

/** Reads the whole original if its row has no checksum. */
async function storeMissingChecksum(
  { db, storage }: Services,
  mediaId: string,
  signal: AbortSignal,
): Promise<void> {
  const [row] = await db.select().from(media).where(eq(media.id, mediaId));
  if (row?.checksum === null) {
    const isIntact =
      (await storage.findObjectSize(row.storageKey)) === row.sizeBytes;
    const checksum = isIntact
      ? await computeChecksum(storage, row, signal)
      : '';
    await db.update(media).set({ checksum }).where(eq(media.id, mediaId));
  }
}

export const storeChecksumJob = defineJob({
  name: 'store_checksum',
  pool: 'transcode',
  payloadSchema: z.object({ mediaId: idSchema }),
  run: (services, { mediaId }, { signal }) =>
    storeMissingChecksum(services, mediaId, signal),
});
