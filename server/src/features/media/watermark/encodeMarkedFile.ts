import { basename, dirname, join } from 'node:path/posix';
import { eq } from 'drizzle-orm';
import type { Rendition } from '../../../../../domain/schemas/media';
import { encodeFragment } from '../../../media/encodeFragment';
import { AUDIO_KILOBIT_RATE } from '../../../media/plans/audioPlans';
import type { EncodePlan } from '../../../media/plans/encodePlan';
import {
  formatStreamIndexes,
  formatTrackPlaylist,
  getHeaderFileName,
  getIndexFileName,
  getPlaylistFileName,
  getSegment,
  getSegmentFileName,
  listPictureVariants,
  listStreamTracks,
  parseStreamFileName,
  STREAM_INDEX_FILE_NAME,
} from '../../../media/plans/streamPlans';
import { WATERMARK_FILE_NAME } from '../../../media/plans/watermarkFilters';
import { formatMultivariantPlaylist } from '../../../media/playlists';
import {
  countSegmentFrames,
  listRenditionTracks,
  planRendition,
} from '../../../media/watermark/renditionPlan';
import { importWatermarkRenderer } from '../../../media/watermark/watermark';
import type { Services } from '../../../platform/services';
import { findLiveBuild, matchBuild } from '../buildRows';
import { parseStreamKey } from '../keys';
import { runWhileQueued } from '../runWhileWanted';
import {
  getPlan,
  runInStageContext,
  type InputContext,
} from '../stages/stageContext';
import { media } from '../tables';
import { storeSweptFile } from './markedCopies';
import { findStreamSource } from './markedPreviews';
import {
  getPlanKey,
  getStorageKey,
  loadRenditionPlan,
  type MarkedStreamFile,
} from './markedStreams';
import { listProgrammeSounds } from './programmeSounds';

// The team's streams, at niceness 0, come first.
const SEGMENT_LIMITS = { timeoutMs: 2 * 60_000, niceness: 1 };

async function encodeMarkedSegment(
  context: InputContext,
  plan: EncodePlan,
  file: MarkedStreamFile,
): Promise<void> {
  const { mediaKey, watermark } = file;
  const target = parseStreamFileName(
    listStreamTracks({ ...plan, hasWatermark: true }),
    basename(mediaKey),
  );
  if (!watermark || target?.type !== 'segment' || !target.track.size) {
    throw new Error(`${mediaKey} is not a picture segment with a watermark`);
  }
  const { writeWatermarkLabel } = await importWatermarkRenderer();
  await writeWatermarkLabel(
    watermark,
    target.track.size,
    join(context.scratchDirectory, WATERMARK_FILE_NAME),
  );
  const { body } = await encodeFragment(
    context,
    plan.source,
    target.track,
    getSegment(target),
  );
  await storeSweptFile(context.services, getStorageKey(file), body);
}

async function storePlanAndPlaylists(
  context: InputContext,
  rendition: Rendition,
  directory: string,
): Promise<void> {
  const { services, row } = context;
  const plan = await planRendition(context, rendition, row.durationMs ?? 0);
  const tracks = listRenditionTracks(plan);
  const playlists = [
    ...tracks.map(track => ({
      fileName: getPlaylistFileName(track),
      playlist: formatTrackPlaylist(track),
    })),
    ...formatStreamIndexes(tracks),
    ...listProgrammeSounds(row.previews).map(sound => ({
      fileName: getIndexFileName(sound.programmeIndex),
      playlist: formatMultivariantPlaylist(listPictureVariants(tracks), {
        uri: sound.playlistName,
        kilobitRate: AUDIO_KILOBIT_RATE,
      }),
    })),
  ];
  await Promise.all([
    storeSweptFile(services, getPlanKey(directory), JSON.stringify(plan)),
    ...playlists.map(({ fileName, playlist }) =>
      storeSweptFile(services, `${directory}/${fileName}`, playlist),
    ),
  ]);
}

async function encodeFromRendition(
  context: InputContext,
  file: MarkedStreamFile,
): Promise<void> {
  const { services, inputLocation, readInput } = context;
  const directory = dirname(file.mediaKey);
  const storedPlan = await loadRenditionPlan(services, directory);
  const source = { ...storedPlan.source, location: inputLocation };
  const plan = { ...storedPlan, source };
  const target = parseStreamFileName(
    listRenditionTracks(plan),
    basename(file.mediaKey),
  );
  if (!target || target.type === 'playlists') {
    throw new Error(`${file.mediaKey} is not a header or a segment`);
  }
  const { track } = target;
  if (target.type === 'segment' && track.size) {
    const countedPlan = await countSegmentFrames(plan, target.index, readInput);
    return encodeMarkedSegment(context, countedPlan, file);
  }
  const address = { index: 0, ...target };
  const { header, body } = await encodeFragment(
    context,
    source,
    track,
    (target.type === 'header' && track.size && track.headerSegment) ||
      getSegment(address),
  );
  await storeSweptFile(
    services,
    `${directory}/${getHeaderFileName(track)}`,
    header,
  );
  if (!track.size) {
    await storeSweptFile(
      services,
      `${directory}/${getSegmentFileName(address)}`,
      body,
    );
  }
}

async function createFile(
  services: Services,
  file: MarkedStreamFile,
  signal: AbortSignal,
): Promise<void> {
  const { mediaKey } = file;
  const input = { ...SEGMENT_LIMITS, services, signal };
  const buildRef = parseStreamKey(mediaKey);
  if (buildRef) {
    const target = await findLiveBuild(services.db, matchBuild(buildRef));
    return (
      target &&
      runInStageContext({ ...input, ...target }, context =>
        encodeMarkedSegment(context, getPlan(context), file),
      )
    );
  }
  const directory = dirname(mediaKey);
  const [row] = await services.db
    .select()
    .from(media)
    .where(eq(media.id, dirname(directory)));
  const rendition = row && findStreamSource(row.previews, directory);
  if (rendition) {
    const { key: storageKey, sizeBytes } = rendition;
    await runInStageContext(
      { ...input, row: { ...row, storageKey, sizeBytes } },
      context =>
        basename(mediaKey) === STREAM_INDEX_FILE_NAME
          ? storePlanAndPlaylists(context, rendition, directory)
          : encodeFromRendition(context, file),
    );
  }
}

/** A failure is logged and not retried: the next request for the file queues it again. */
export async function encodeMarkedFile(
  services: Services,
  file: MarkedStreamFile,
  { signal: workerSignal }: { signal: AbortSignal },
): Promise<void> {
  try {
    await runWhileQueued(services, getStorageKey(file), workerSignal, signal =>
      createFile(services, file, signal),
    );
  } catch (err) {
    if (!workerSignal.aborted) {
      const { mediaKey } = file;
      services.logger.warn({ err, mediaKey }, 'marked file was not encoded');
    }
  }
}
