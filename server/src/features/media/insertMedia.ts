import { buffer } from 'node:stream/consumers';
import { splitExtension } from '../../../../domain/names';
import { EMPTY_PREVIEWS } from '../../../../domain/schemas/media';
import { detectFileType, SIGNATURE_BYTES } from '../../media/fileType';
import type { Storage } from '../../platform/storage/storage';
import type { AuthorizedWrite } from '../writing/writeProject';
import { startBuilds } from './builds';
import { getOriginalKey } from './keys';
import { media, type MediaRow } from './tables';

export type NewMedia = Pick<
  MediaRow,
  | 'id'
  | 'storageKey'
  | 'sizeBytes'
  | 'kind'
  | 'mime'
  | 'fileExtension'
  | 'uploadedName'
  | 'checksum'
>;

/** Reads the file's signature for a provisional kind, which the first stage corrects. */
export async function describeOriginal(
  storage: Storage,
  {
    mediaId,
    name,
    sizeBytes,
    checksum,
  }: { mediaId: string; name: string; sizeBytes: number; checksum: string },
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
    checksum,
    uploadedName: name,
    fileExtension: splitExtension(name).extension,
  };
}

/** Creates the media row and starts to build its previews. */
export async function insertMedia(
  write: AuthorizedWrite,
  newMedia: NewMedia,
): Promise<void> {
  await write.tx.insert(media).values({
    ...newMedia,
    previews: EMPTY_PREVIEWS,
    processing: true,
    createdAt: write.now,
  });
  await startBuilds(write, [newMedia.id]);
}
