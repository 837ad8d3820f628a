import { z } from 'zod';
import {
  getSegmentFileName,
  listStreamTracks,
  parseStreamFileName,
  STREAM_INDEX_FILE_NAME,
  type SegmentAddress,
  type StreamTarget,
  type StreamTrack,
} from '../../../media/plans/streamPlans';
import type { Executor } from '../../../platform/database';
import { createBusyError } from '../../../platform/http/errors';
import { enqueueJobOnce, type JobSignature } from '../../../platform/jobs';
import type { Services } from '../../../platform/services';
import type { LoadCached } from '../../access/accessCache';
import { matchBuild } from '../buildRows';
import { PRIORITIES } from '../jobOrder';
import { getStreamKey, parseStreamKey, type StreamFile } from '../keys';
import { findCachedSize } from '../sendSignedMedia';
import { buildRefSchema, hasWaitingStage } from '../stageQueue';
import { mediaBuilds, type BuildRef } from '../tables';
import { awaitJob, type Waiter } from './awaitedJobs';
import { cancelUnusedLookahead, recordLookahead } from './lookaheadJobs';

// A job may fail, or be cancelled by another process whose own viewers have left.
const MAX_ENCODE_ATTEMPTS = 2;

export const ENCODE_STREAM_FILE_JOB: JobSignature<StreamFile> = {
  name: 'encode_stream_file',
  payloadSchema: buildRefSchema.extend({ fileName: z.string() }),
};

export function getJobKey({
  mediaId,
  generation,
  fileName,
}: StreamFile): string {
  return `${mediaId}:${generation}/${fileName}`;
}

function enqueueEncode(
  db: Executor,
  file: StreamFile,
  priority: number,
): Promise<void> {
  const key = getJobKey(file);
  return enqueueJobOnce(db, ENCODE_STREAM_FILE_JOB, file, { key, priority });
}

/** Has the start of the stream encoded before a viewer asks, unless other uploads wait for thumbnails. */
export async function openStreamEarly(
  db: Executor,
  { mediaId, generation }: BuildRef,
): Promise<void> {
  if (!(await hasWaitingStage(db, 'inspect_media'))) {
    const file = { mediaId, generation, fileName: STREAM_INDEX_FILE_NAME };
    await enqueueEncode(db, file, PRIORITIES.lookahead);
  }
}

/** Null if the build has no stream. */
async function findStreamTracks(
  db: Executor,
  buildRef: BuildRef,
): Promise<StreamTrack[] | null> {
  const [build] = await db
    .select({ plan: mediaBuilds.plan })
    .from(mediaBuilds)
    .where(matchBuild(buildRef));
  return build?.plan?.isSeekable ? listStreamTracks(build.plan) : null;
}

export async function isStreamFileStored(
  { storage }: Services,
  file: StreamFile,
): Promise<boolean> {
  return (await storage.findObjectSize(getStreamKey(file))) !== null;
}

async function waitUntilStored(
  services: Services,
  file: StreamFile,
  target: StreamTarget,
  waiter: Waiter,
): Promise<void> {
  const { db } = services;
  const payload =
    target.type === 'playlists'
      ? { ...file, fileName: STREAM_INDEX_FILE_NAME }
      : file;
  for (
    let attempt = 1;
    !(await isStreamFileStored(services, file));
    attempt++
  ) {
    if (attempt > MAX_ENCODE_ATTEMPTS) {
      throw createBusyError();
    }
    await awaitJob(db, { ...file, key: getJobKey(payload) }, waiter, () =>
      enqueueEncode(db, payload, PRIORITIES.backlog),
    );
  }
}

/** Queues the segment after `address`. Resolves to its job's key, or to null if it needs none. */
async function enqueueLookahead(
  services: Services,
  buildRef: BuildRef,
  { track, index }: SegmentAddress,
): Promise<string | null> {
  const fileName = getSegmentFileName({ track, index: index + 1 });
  const file = { ...buildRef, fileName };
  if (
    !track.segments[index + 1] ||
    (await isStreamFileStored(services, file))
  ) {
    return null;
  }
  await enqueueEncode(services.db, file, PRIORITIES.lookahead);
  return getJobKey(file);
}

/** A video's sound is ready long before its picture, whose encode a lookahead would slow. */
function hasLookahead(tracks: StreamTrack[], { size }: StreamTrack): boolean {
  return size !== null || tracks.every(track => !track.size);
}

/**
 * If `mediaKey` is a file of a stream, has a worker encode it unless it is stored, and waits for that.
 * It then queues the segment that follows.
 */
export async function requestStreamFile(
  services: Services,
  loadCached: LoadCached,
  mediaKey: string,
  waiter: Waiter,
): Promise<void> {
  const file = parseStreamKey(mediaKey);
  const tracks =
    file &&
    (await loadCached(`streamTracks ${file.mediaId} ${file.generation}`, () =>
      findStreamTracks(services.db, file),
    ));
  const target = tracks && parseStreamFileName(tracks, file.fileName);
  if (!target) {
    return;
  }
  const address =
    target.type === 'segment' && hasLookahead(tracks, target.track) && target;
  const playbackId = `${waiter.viewerId} ${file.mediaId}`;
  if (address) {
    await cancelUnusedLookahead(services.db, playbackId, getJobKey(file));
  }
  if ((await findCachedSize(services, loadCached, mediaKey)) === null) {
    await waitUntilStored(services, file, target, waiter);
  }
  const lookaheadKey =
    address &&
    (await loadCached(`lookahead ${mediaKey}`, () =>
      enqueueLookahead(services, file, address),
    ));
  if (lookaheadKey) {
    recordLookahead(playbackId, lookaheadKey);
  }
}
