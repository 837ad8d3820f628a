import { compact } from 'es-toolkit';
import type { Rendition } from '../../../../../domain/schemas/media';
import { isHdr } from '../../../media/colorTags';
import { correctMime } from '../../../media/fileType';
import { readFrameTimes } from '../../../media/frameIndex';
import { buildTimeline } from '../../../media/frameTimeline';
import {
  createVideoPlan,
  isEncodedInPieces,
} from '../../../media/plans/encodePlan';
import {
  getDeclaredDurationMs,
  measureDurationMs,
  scanSound,
} from '../../../media/packets';
import { selectOriginalPlayback } from '../../../media/plans/originalPlayback';
import { extractPoster } from '../../../media/poster';
import { PREVIEW_ERRORS } from '../../../media/previewErrors';
import { hasSoundGaps } from '../../../media/sound/soundGaps';
import type { VideoSource } from '../../../media/source';
import { getOriginalAlias } from '../keys';
import {
  hasEncodedRendition,
  publishMedia,
  type MediaChange,
} from '../publishMedia';
import {
  describeStream,
  describeStreamedSound,
} from '../stream/describeStream';
import { openStreamEarly } from '../stream/requestStreamFile';
import type { StageContext } from './stageContext';
import { storeThumbnails } from './storeOutputs';
import { storeTimeline } from './storeTimeline';

/** What plays with nothing encoded: the stream, and an original that every device decodes. */
async function preparePlayback(
  context: StageContext,
  source: VideoSource,
): Promise<MediaChange> {
  const { row, build, readInput } = context;
  const isDirect = selectOriginalPlayback(source) === 'direct';
  const [scan, soundScan, needsRemux] = await Promise.all([
    readFrameTimes(context, source, readInput),
    getDeclaredDurationMs(source) || source.audioTracks.length === 0
      ? undefined
      : scanSound(context, source),
    isDirect && hasSoundGaps(context, source, readInput),
  ]);
  const durationMs = measureDurationMs(source, scan, soundScan);
  const plan = createVideoPlan(source, scan, durationMs);
  const timeline = buildTimeline(
    source,
    scan.timesMs.map(timeMs => timeMs - plan.originMs),
  );
  const original: Rendition = {
    label: 'original',
    key: getOriginalAlias(row.id, 'mp4'),
    width: source.video.width,
    height: source.video.height,
    sizeBytes: row.sizeBytes,
    frameExact:
      !timeline.frameTimesMs &&
      source.video.startMs === 0 &&
      !scan.hasHiddenPackets,
  };
  return {
    plan,
    durationMs,
    previews: {
      frameTiming: await storeTimeline(context, timeline),
      ...describeStreamedSound(build, plan),
    },
    addedRenditions: compact([
      isDirect && !needsRemux && original,
      describeStream(build, plan),
    ]),
  };
}

async function preparePoster(
  context: StageContext,
  source: VideoSource,
): Promise<MediaChange> {
  const files = await extractPoster(context, source);
  return { previews: { thumbnails: await storeThumbnails(context, files) } };
}

/** Publishes the stream and the poster, each as soon as it is ready. */
export async function prepareVideo(
  context: StageContext,
  source: VideoSource,
): Promise<MediaChange> {
  const { services, row, build } = context;
  const { video } = source;
  const facts: MediaChange = {
    kind: 'video',
    mime: correctMime(row.mime, 'video'),
    width: video.width,
    height: video.height,
    previews: {
      codec: video.codec,
      hasAudio: source.audioTracks.length > 0,
      hdr: isHdr(video.color),
    },
  };
  if (video.needsDolbyVision) {
    // Unlike a failure, this replaces earlier previews. Their comments still need the timing.
    const { frameTiming } = row.previews;
    return {
      ...facts,
      previews: { ...facts.previews, hdr: true, frameTiming },
      previewError: PREVIEW_ERRORS.dolbyVision,
    };
  }
  const tasks = [preparePlayback, preparePoster].map(async prepare => {
    const change = await prepare(context, source);
    await publishMedia(services, build, {
      ...facts,
      ...change,
      previews: { ...facts.previews, ...change.previews },
    });
    // A short clip's renditions are ready almost as soon.
    if (
      change.plan &&
      isEncodedInPieces(change.plan) &&
      !hasEncodedRendition(row)
    ) {
      await openStreamEarly(services.db, build);
    }
  });
  // Neither may still publish after the other's failure has ended the stage.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
  return { ...facts, state: 'encoding' };
}
