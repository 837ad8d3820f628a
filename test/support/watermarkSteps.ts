import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { ApiActor } from '../../dev/apiActor';
import { EMPTY_PREVIEWS } from '../../domain/schemas/media';
import type { Visit } from '../../domain/schemas/visits';
import { getMediaPath } from './mediaPaths';
import { createShare, openVisit } from './shareSteps';
import { seedAsset, type Studio } from './studio';

export const FLAT_SIZE = { width: 320, height: 180 };
// Encoding leaves a flat picture within a few levels.
const MIN_MARK_CONTRAST = 25;

export function createFlatImage(background = '#808080', size = FLAT_SIZE) {
  return sharp({ create: { ...size, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Stores a flat thumbnail, and `bytes` as the only rendition. Returns the media's columns. */
export async function storeFlatPreviews(
  studio: Studio,
  id: string,
  bytes = Buffer.from('rendition'),
) {
  const { storage } = studio.server.services;
  const [thumbKey, key] = [`${id}/thumb-320.jpg`, `${id}/360p.mp4`];
  await storage.writeObject(thumbKey, Readable.from(await createFlatImage()));
  await storage.writeObject(key, Readable.from(bytes));
  const previews = {
    ...EMPTY_PREVIEWS,
    thumbnails: [{ ...FLAT_SIZE, key: thumbKey }],
    renditions: [
      {
        ...FLAT_SIZE,
        key,
        label: '360p' as const,
        sizeBytes: bytes.length,
        frameExact: true,
      },
    ],
  };
  return { id, thumbKey, previews };
}

/** A video with `storeFlatPreviews`. It costs no FFmpeg run. */
export async function seedStoredAsset(
  studio: Studio,
  name = 'Clip.mp4',
  bytes?: Buffer<ArrayBuffer>,
) {
  const media = await storeFlatPreviews(studio, randomUUID(), bytes);
  return seedAsset(studio, { name, media });
}

/** A named guest of a new watermarked share of `assets`. */
export async function openMarkedVisit(
  studio: Studio,
  assets: { id: string }[],
  guestName = 'Rae Silva',
) {
  const share = await createShare(studio, assets, { watermark: true });
  const guest = await openVisit(new ApiActor(studio.server.url), share);
  const visit = await guest.patch<Visit>('/visit', { guestName });
  return Object.assign(guest, visit, { share });
}

export function requestMedia(
  visitor: ApiActor & { mediaGrant: string },
  key: string,
  headers?: Record<string, string>,
) {
  return visitor.send('GET', getMediaPath(visitor, key), undefined, headers);
}

/** For each frame of a flat source, the indexes of the grey pixels that a mark has changed. */
export function listMarkedPixels(pixels: Buffer, frameLength: number) {
  return range(0, pixels.length, frameLength).map(offset => {
    const frame = pixels.subarray(offset, offset + frameLength);
    const background = frame.toSorted()[Math.floor(frameLength / 2)] ?? 0;
    return range(frameLength).filter(
      index => Math.abs((frame[index] ?? 0) - background) > MIN_MARK_CONTRAST,
    );
  });
}

/** The count of marked pixels in each frame of an image whose source is flat. */
export async function countMarkedPixels(image: Buffer) {
  const { data, info } = await sharp(image, { animated: true })
    .resize({ width: 2 * FLAT_SIZE.width, withoutEnlargement: true })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return listMarkedPixels(
    data,
    info.width * (info.pageHeight ?? info.height),
  ).map(indexes => indexes.length);
}
