import { Readable } from 'node:stream';
import {
  getSegmentFileName,
  parseStreamFileName,
  type SegmentAddress,
  type StreamTarget,
  type StreamTrack,
} from '../../../media/plans/streamPlans';
import { createBusyError } from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import type { LoadCached } from '../../access/accessCache';
import { PRIORITIES } from '../jobOrder';
import { findCachedSize } from '../sendSignedMedia';
import { awaitJob, type Waiter } from './awaitedJobs';
import { cancelUnusedLookahead, recordLookahead } from './lookaheadJobs';

// A job may fail, or be cancelled by another process whose own viewers have left.
const MAX_ENCODE_ATTEMPTS = 2;

/** One viewer's request for a media file. */
export interface FileRequest {
  services: Services;
  loadCached: LoadCached;
  waiter: Waiter;
}

/** A file that a job stores when a viewer asks for it. */
export interface OnDemandFile {
  mediaId: string;
  storageKey: string;
  jobKey: string;
  enqueueJob(priority: number): Promise<void>;
}

export interface OnDemandStream {
  tracks: StreamTrack[];
  describeFile(fileName: string, target: StreamTarget): OnDemandFile;
}

export async function isObjectStored(
  { storage }: Services,
  storageKey: string,
): Promise<boolean> {
  return (await storage.findObjectSize(storageKey)) !== null;
}

/** A stored file is never replaced, since API processes cache its size. */
export async function storeOnce(
  services: Services,
  storageKey: string,
  content: Buffer | string,
): Promise<void> {
  if (!(await isObjectStored(services, storageKey))) {
    await services.storage.writeObject(
      storageKey,
      Readable.from(Buffer.from(content)),
    );
  }
}

/** Has a worker make `file` unless it is stored, and waits for that. */
export async function waitUntilStored(
  { services, loadCached, waiter }: FileRequest,
  { mediaId, storageKey, jobKey, enqueueJob }: OnDemandFile,
): Promise<void> {
  if ((await findCachedSize(services, loadCached, storageKey)) !== null) {
    return;
  }
  for (
    let attempt = 1;
    !(await isObjectStored(services, storageKey));
    attempt++
  ) {
    if (attempt > MAX_ENCODE_ATTEMPTS) {
      throw createBusyError();
    }
    await awaitJob(services.db, { mediaId, key: jobKey }, waiter, () =>
      enqueueJob(PRIORITIES.backlog),
    );
  }
}

function getPlaybackId({ viewerId }: Waiter, file: OnDemandFile): string {
  return `${viewerId} ${file.mediaId}`;
}

/** Undefined past the end of the track. */
function describeSegment(
  stream: OnDemandStream,
  address: SegmentAddress,
): OnDemandFile | undefined {
  return (
    address.track.segments[address.index] &&
    stream.describeFile(getSegmentFileName(address), {
      ...address,
      type: 'segment',
    })
  );
}

/** Queues the segment at `address`, which the viewer will probably ask for next. */
export async function enqueueLookahead(
  { services, loadCached, waiter }: FileRequest,
  stream: OnDemandStream,
  address: SegmentAddress,
): Promise<void> {
  const file = describeSegment(stream, address);
  if (!file) {
    return;
  }
  const isQueued = await loadCached(
    `lookahead ${file.storageKey}`,
    async () => {
      if (await isObjectStored(services, file.storageKey)) {
        return false;
      }
      await file.enqueueJob(PRIORITIES.lookahead);
      return true;
    },
  );
  if (isQueued) {
    recordLookahead(getPlaybackId(waiter, file), file.jobKey);
  }
}

/** A video's sound is ready long before its picture, whose encode a lookahead would slow. */
function hasLookahead(tracks: StreamTrack[], { size }: StreamTrack): boolean {
  return size !== null || tracks.every(track => !track.size);
}

/**
 * Waits until a file of `stream` is stored, and then queues the segment that follows. Resolves to the
 * file's storage key, or to null if the stream has no such file.
 */
export async function requestOnDemandFile(
  request: FileRequest,
  stream: OnDemandStream,
  fileName: string,
): Promise<string | null> {
  const { tracks } = stream;
  const target = parseStreamFileName(tracks, fileName);
  if (!target) {
    return null;
  }
  const file = stream.describeFile(fileName, target);
  const next = target.type === 'segment' &&
    hasLookahead(tracks, target.track) && {
      ...target,
      index: target.index + 1,
    };
  if (next) {
    await cancelUnusedLookahead(
      request.services.db,
      getPlaybackId(request.waiter, file),
      [file.jobKey, describeSegment(stream, next)?.jobKey],
    );
  }
  await waitUntilStored(request, file);
  if (next) {
    await enqueueLookahead(request, stream, next);
  }
  return file.storageKey;
}
