import { basename } from 'node:path';
import { uploadMedia } from './seedFolder';
import { createStudio, seedAsset, type Studio } from './studio';

const mediaIdsByUpload = new Map<string, string>();

/** Like `uploadMedia`, but each server processes `path` only once. Tests must not change the media. */
export async function getProcessedMediaId({ server }: Studio, path: string) {
  const key = `${server.services.settings.DATABASE_URL} ${path}`;
  if (!mediaIdsByUpload.has(key)) {
    const uploadStudio = await createStudio(server);
    mediaIdsByUpload.set(key, await uploadMedia(uploadStudio, path));
  }
  return mediaIdsByUpload.get(key);
}

/** A playable asset that costs no FFmpeg run after the first. It records no upload activity. */
export async function seedProcessedAsset(
  studio: Studio,
  path: string,
  name = basename(path),
) {
  return seedAsset(studio, {
    name,
    mediaId: await getProcessedMediaId(studio, path),
  });
}
