import { z } from 'zod';
import {
  listStreamTracks,
  STREAM_INDEX_FILE_NAME,
  type StreamTrack,
} from '../../../media/plans/streamPlans';
import type { Executor } from '../../../platform/database';
import { enqueueJobOnce, type JobSignature } from '../../../platform/jobs';
import { matchBuild } from '../buildRows';
import { PRIORITIES } from '../jobOrder';
import { getStreamKey, parseStreamKey, type StreamFile } from '../keys';
import { buildRefSchema, hasWaitingStage } from '../stageQueue';
import { mediaBuilds, type BuildRef } from '../tables';
import {
  requestOnDemandFile,
  type FileRequest,
  type OnDemandStream,
} from './onDemandFiles';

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

/** Null if the build has no stream. */
export async function findBuildStream(
  { services: { db }, loadCached }: FileRequest,
  { mediaId, generation }: BuildRef,
): Promise<OnDemandStream | null> {
  const buildRef = { mediaId, generation };
  const tracks = await loadCached(`streamTracks ${mediaId} ${generation}`, () =>
    findStreamTracks(db, buildRef),
  );
  return (
    tracks && {
      tracks,
      describeFile: (fileName, { type }) => {
        const payload = {
          ...buildRef,
          fileName: type === 'playlists' ? STREAM_INDEX_FILE_NAME : fileName,
        };
        return {
          mediaId,
          storageKey: getStreamKey({ ...buildRef, fileName }),
          jobKey: getJobKey(payload),
          enqueueJob: priority => enqueueEncode(db, payload, priority),
        };
      },
    }
  );
}

/** If `mediaKey` is a file of a build's stream, waits until it is stored. */
export async function requestStreamFile(
  request: FileRequest,
  mediaKey: string,
): Promise<void> {
  const file = parseStreamKey(mediaKey);
  const stream = file && (await findBuildStream(request, file));
  if (stream) {
    await requestOnDemandFile(request, stream, file.fileName);
  }
}
