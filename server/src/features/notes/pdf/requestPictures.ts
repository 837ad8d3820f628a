import { setTimeout } from 'node:timers/promises';
import { chunk, uniq } from 'es-toolkit';
import { getFrameAt } from '../../../../../domain/frames';
import type { Version } from '../../../../../domain/schemas/assets';
import type { Comment } from '../../../../../domain/schemas/comments';
import type { Rendition } from '../../../../../domain/schemas/media';
import { PICTURES_PENDING_CODE } from '../../../../../domain/schemas/notes';
import { HttpError } from '../../../platform/http/errors';
import { enqueueJobOnce, findJob } from '../../../platform/jobs';
import type { Services } from '../../../platform/services';
import { filterUnstoredIndexes } from '../../../platform/storage/filterUnstoredIndexes';
import { PRIORITIES } from '../../media/jobOrder';
import { loadTimeline } from '../../media/stages/storeTimeline';
import {
  findPictureSource,
  getPictureKey,
  renderNotePicturesJob,
} from './pictureJob';

/** Small, so that the previews of new uploads get their turn between two jobs. */
const PICTURES_PER_JOB = 10;
/** Well inside the app's request timeout. */
const MAX_WAIT_MS = 7000;
const POLL_INTERVAL_MS = 50;

export interface NotePicture {
  /** As it is stored, with its drawing. */
  note: Comment;
  /** The storage key of the still, page or exact frame that the note is on. */
  key: string;
}

/** Resolves once workers have stored the pictures, or have failed to. */
async function awaitPictures(
  { db, storage, clock }: Services,
  source: Rendition,
  indexes: number[],
  startedAt: Date,
): Promise<void> {
  const [mediaId = ''] = source.key.split('/');
  const jobKeys: string[] = [];
  for (const batch of chunk(indexes, PICTURES_PER_JOB)) {
    const missingIndexes = await filterUnstoredIndexes(storage, batch, index =>
      getPictureKey(source, index),
    );
    if (missingIndexes.length > 0) {
      const key = `${mediaId}:notes/${batch.join(',')}`;
      jobKeys.push(key);
      await enqueueJobOnce(
        db,
        renderNotePicturesJob,
        { mediaId, indexes: missingIndexes },
        { key, priority: PRIORITIES.backlog },
      );
    }
  }
  for (const key of jobKeys) {
    while (await findJob(db, key)) {
      if (clock.now().getTime() - startedAt.getTime() > MAX_WAIT_MS) {
        throw new HttpError(
          409,
          PICTURES_PENDING_CODE,
          'The pictures are still being made. Try again in a moment.',
        );
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

/** Omits the notes that are on no picture. */
export async function requestPictures(
  services: Services,
  version: Version,
  notes: Comment[],
  startedAt: Date,
): Promise<NotePicture[]> {
  const { frameTiming, pageCount, thumbnails } = version;
  const source = findPictureSource(version);
  if (!source) {
    if (notes.length > 0 && version.processing && version.kind !== 'audio') {
      throw new HttpError(
        409,
        'still_processing',
        'This file is still processing. Try again in a moment.',
      );
    }
    return [];
  }
  if (!frameTiming && !pageCount) {
    const key = thumbnails.at(-1)?.key;
    return key ? notes.map(note => ({ note, key })) : [];
  }
  const timeline =
    frameTiming && (await loadTimeline(services.storage, frameTiming));
  const positions = notes.flatMap(note => {
    const { page, frame, timecodeMs } = note;
    const index =
      timeline && timecodeMs !== null
        ? (frame ?? getFrameAt(timeline, timecodeMs))
        : page;
    return index === null ? [] : { note, index };
  });
  // Sorted, so that near frames share a job.
  const indexes = uniq(positions.map(({ index }) => index)).sort(
    (left, right) => left - right,
  );
  await awaitPictures(services, source, indexes, startedAt);
  return positions.map(({ note, index }) => ({
    note,
    key: getPictureKey(source, index),
  }));
}
