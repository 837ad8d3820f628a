import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { getPageKey } from '../../../../../domain/documentPages';
import { idSchema } from '../../../../../domain/schemas/common';
import type { Media, Rendition } from '../../../../../domain/schemas/media';
import { extractFrames, getFrameFileName } from '../../../media/exactFrames';
import { defineJob } from '../../../platform/jobs';
import type { Services } from '../../../platform/services';
import { filterUnstoredIndexes } from '../../../platform/storage/filterUnstoredIndexes';
import { parsePageKey } from '../../media/pages/pageKeys';
import { renderAndStorePages } from '../../media/pages/storePages';
import { runInStageContext } from '../../media/stages/stageContext';
import { loadTimeline } from '../../media/stages/storeTimeline';
import { media, type MediaRow } from '../../media/tables';

// An index is a video's frame or a document's page.

const RENDER_LIMITS = { timeoutMs: 2 * 60_000, niceness: 5 };
const PICTURE_LONG_SIDE = 800;

type PictureRenderer = (
  input: { services: Services; row: MediaRow; signal: AbortSignal },
  source: Rendition,
  indexes: number[],
) => Promise<void>;

/** The smallest rendition that is sharp in print, of those in which FFmpeg's seeks are exact. */
export function findPictureSource({
  renditions,
}: Pick<Media, 'renditions'>): Rendition | undefined {
  const candidates = renditions.filter(
    ({ label }) => !['original', 'stream', 'audio'].includes(label),
  );
  return (
    candidates.find(
      ({ width, height }) =>
        Math.max(width ?? 0, height ?? 0) >= PICTURE_LONG_SIDE,
    ) ?? candidates.at(-1)
  );
}

/** Named after its source's directory, so that rebuilt previews get new pictures. No media address opens it. */
export function getPictureKey(source: Rendition, index: number): string {
  const [mediaId, directory] = source.key.split('/');
  return `${mediaId}/notes-${directory}/${index}.jpg`;
}

const renderFrames: PictureRenderer = async (input, source, frames) => {
  const { storage } = input.services;
  const { frameTiming } = input.row.previews;
  const timeline = frameTiming && (await loadTimeline(storage, frameTiming));
  if (!timeline) {
    throw new Error(`Media ${input.row.id} has no frame timeline`);
  }
  const { key: storageKey, sizeBytes } = source;
  const row = { ...input.row, storageKey, sizeBytes };
  await runInStageContext(
    { ...RENDER_LIMITS, ...input, row },
    async context => {
      const { inputLocation, scratchDirectory } = context;
      await extractFrames(context, {
        renditionLocation: inputLocation,
        timeline,
        frames,
        longSide: PICTURE_LONG_SIDE,
      });
      for (const frame of frames) {
        const jpeg = await readFile(
          join(scratchDirectory, getFrameFileName(frame)),
        );
        await storage.writeObject(
          getPictureKey(source, frame),
          Readable.from(jpeg),
        );
      }
    },
  );
};

const renderPages: PictureRenderer = async (input, source, pages) => {
  const { storage } = input.services;
  const { previews } = input.row;
  const build = parsePageKey(source.key);
  const unrenderedPages = await filterUnstoredIndexes(storage, pages, page =>
    getPageKey(previews, page, 'size'),
  );
  if (build && unrenderedPages.length > 0) {
    await runInStageContext({ ...RENDER_LIMITS, ...input }, context =>
      renderAndStorePages(context, build, unrenderedPages),
    );
  }
  // An API process never loads the decoder.
  const { default: sharp } = await import('sharp');
  for (const page of pages) {
    const body = await storage.readObject(getPageKey(previews, page, 'screen'));
    const jpeg = await sharp(await buffer(body))
      .resize(PICTURE_LONG_SIDE, PICTURE_LONG_SIDE, { fit: 'inside' })
      .toBuffer();
    await storage.writeObject(getPictureKey(source, page), Readable.from(jpeg));
  }
};

/** A failure is logged and not retried: the next export queues it again. */
export const renderNotePicturesJob = defineJob({
  name: 'render_note_pictures',
  pool: 'preview',
  payloadSchema: z.object({ mediaId: idSchema, indexes: z.array(z.int()) }),
  run: async (services, { mediaId, indexes }, { signal }) => {
    const { db, logger } = services;
    const [row] = await db.select().from(media).where(eq(media.id, mediaId));
    const source = row && findPictureSource(row.previews);
    if (source) {
      const renderPictures = row.previews.pageCount
        ? renderPages
        : renderFrames;
      await renderPictures({ services, row, signal }, source, indexes).catch(
        err => logger.warn({ err, mediaId }, 'note pictures were not rendered'),
      );
    }
  },
});
