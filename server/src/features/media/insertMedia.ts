import { buffer } from 'node:stream/consumers';
import { splitExtension } from '../../../../domain/names';
import { EMPTY_PREVIEWS } from '../../../../domain/schemas/media';
import { detectFileType, SIGNATURE_BYTES } from '../../media/fileType';
import type { Storage } from '../../platform/storage/storage';
import type { ProjectWrite } from '../writing/writeProject';
import { getOriginalKey } from './keys';
import { enqueueStage } from './stageQueue';
import { media, type MediaRow } from './tables';

export type NewMedia = Pick<
  MediaRow,
  'id' | 'storageKey' | 'sizeBytes' | 'kind' | 'mime' | 'fileExtension'
>;

/** Reads the file's signature for a provisional kind, which the first stage corrects. */
export async function describeOriginal(
  storage: Storage,
  {
    mediaId,
    name,
    sizeBytes,
  }: { mediaId: string; name: string; sizeBytes: number },
): Promise<NewMedia> {
  const storageKey = getOriginalKey(mediaId);
  const header = await storage.readObject(storageKey, {
    start: 0,
    end: Math.min(sizeBytes, SIGNATURE_BYTES) - 1,
  });
  return {
    ...(await detectFileType(await buffer(header))),
    id: mediaId,
    storageKey,
    sizeBytes,
    fileExtension: splitExtension(name).extension,
  };
}

/** Creates the media row and queues its first stage. */
export async function insertMedia(
  { tx, now }: ProjectWrite,
  newMedia: NewMedia,
): Promise<void> {
  await tx.insert(media).values({
    ...newMedia,
    previews: EMPTY_PREVIEWS,
    processing: true,
    createdAt: now,
  });
  await enqueueStage(tx, 'inspect_media', newMedia.id);
}
