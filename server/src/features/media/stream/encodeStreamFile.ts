import { compact } from 'es-toolkit';
import { encodeFragment } from '../../../media/encodeFragment';
import {
  formatStreamIndexes,
  formatTrackPlaylist,
  getHeaderFileName,
  getPlaylistFileName,
  getSegment,
  getSegmentFileName,
  listStreamTracks,
  parseStreamFileName,
  type SegmentAddress,
  type StreamSegment,
  type StreamTrack,
} from '../../../media/plans/streamPlans';
import { isDecodingError } from '../../../media/previewErrors';
import type { Services } from '../../../platform/services';
import { findLiveBuild, matchBuild } from '../buildRows';
import { promoteNextJobs } from '../jobOrder';
import { getStreamKey, type StreamFile } from '../keys';
import { publishUnseekable } from '../publishMedia';
import { runWhileQueued } from '../runWhileWanted';
import {
  getPlan,
  runInStageContext,
  type StageContext,
} from '../stages/stageContext';
import { mediaBuilds } from '../tables';
import { isObjectStored, storeOnce } from './onDemandFiles';
import { ENCODE_STREAM_FILE_JOB, getJobKey } from './requestStreamFile';

const SEGMENT_LIMITS = { timeoutMs: 2 * 60_000, niceness: 0 };
// How much longer a segment takes at 720p than at 360p. Tone mapping costs by output pixel.
const RELATIVE_720P_COST = { sdr: 1.5, hdr: 2.5 };

function storeStreamFile(
  { services, build }: StageContext,
  fileName: string,
  content: Buffer | string,
): Promise<void> {
  return storeOnce(services, getStreamKey({ ...build, fileName }), content);
}

async function encodeAndStoreHeader(
  context: StageContext,
  track: StreamTrack,
  segment: StreamSegment,
): ReturnType<typeof encodeFragment> {
  const { source } = getPlan(context);
  const fragment = await encodeFragment(context, source, track, segment);
  await storeStreamFile(context, getHeaderFileName(track), fragment.header);
  return fragment;
}

/** Resolves to the `load` of `encodeFragment`. */
async function encodeSegment(
  context: StageContext,
  address: SegmentAddress,
): Promise<number> {
  const { body, load } = await encodeAndStoreHeader(
    context,
    address.track,
    getSegment(address),
  );
  await storeStreamFile(context, getSegmentFileName(address), body);
  return load;
}

/** Encodes what every viewer starts with, and judges from its speed whether to offer 720p. */
async function openStream(
  context: StageContext,
  tracks: StreamTrack[],
): Promise<void> {
  const baseTracks = compact([
    tracks.find(({ size }) => size),
    tracks.find(({ size }) => !size),
  ]);
  const [[load = 0]] = await Promise.all([
    Promise.all(
      baseTracks.map(track => encodeSegment(context, { track, index: 0 })),
    ),
    ...tracks.map(track =>
      storeStreamFile(
        context,
        getPlaylistFileName(track),
        formatTrackPlaylist(track),
      ),
    ),
  ]);
  const canKeepUp =
    load * RELATIVE_720P_COST[context.row.previews.hdr ? 'hdr' : 'sdr'] < 1;
  const indexes = formatStreamIndexes(
    tracks.filter(
      track => canKeepUp || !track.size || baseTracks.includes(track),
    ),
  );
  // The first index marks the stream as opened, so it is stored last.
  for (const { fileName, playlist } of indexes.toReversed()) {
    await storeStreamFile(context, fileName, playlist);
  }
}

/** Makes the renditions of the media more urgent. */
async function recordViewer({ services, build }: StageContext): Promise<void> {
  if (!build.hasViewer) {
    await services.db
      .update(mediaBuilds)
      .set({ hasViewer: true })
      .where(matchBuild(build));
  }
}

async function createStreamFile(
  context: StageContext,
  fileName: string,
): Promise<void> {
  const tracks = listStreamTracks(getPlan(context));
  const target = parseStreamFileName(tracks, fileName);
  if (target?.type === 'playlists') {
    await openStream(context, tracks);
  } else if (target?.type === 'header') {
    const { track } = target;
    const segment = track.headerSegment ?? getSegment({ track, index: 0 });
    await encodeAndStoreHeader(context, track, segment);
  } else if (target) {
    await Promise.all([encodeSegment(context, target), recordViewer(context)]);
  }
}

/** A failure is logged and not retried: the next request for the file queues it again. */
export async function encodeStreamFile(
  services: Services,
  file: StreamFile,
  { signal: workerSignal }: { signal: AbortSignal },
): Promise<void> {
  const target = await findLiveBuild(services.db, matchBuild(file));
  if (
    !target?.build.plan?.isSeekable ||
    (await isObjectStored(services, getStreamKey(file)))
  ) {
    return;
  }
  try {
    await runWhileQueued(services, getJobKey(file), workerSignal, signal =>
      runInStageContext(
        { ...target, ...SEGMENT_LIMITS, services, signal },
        context => createStreamFile(context, file.fileName),
      ),
    );
  } catch (err) {
    // A worker that is stopping leaves the file to the next request.
    if (workerSignal.aborted) {
      return;
    }
    services.logger.warn({ err, ...file }, 'stream file was not encoded');
    if (isDecodingError(err)) {
      await publishUnseekable(services, file);
    }
  }
  await promoteNextJobs(
    services,
    [ENCODE_STREAM_FILE_JOB.name],
    target.build.workspaceId,
  );
}
