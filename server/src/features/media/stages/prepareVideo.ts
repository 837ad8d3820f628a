import { compact } from 'es-toolkit';
import type { Rendition } from '../../../../../domain/schemas/media';
import { correctMime } from '../../../media/fileType';
import { readFrameTimes } from '../../../media/frameIndex';
import { buildTimeline } from '../../../media/frameTimeline';
import { measureDurationMs } from '../../../media/packets';
import {
  createVideoPlan,
  isEncodedInPieces,
} from '../../../media/plans/encodePlan';
import { selectOriginalPlayback } from '../../../media/plans/originalPlayback';
import { extractPoster } from '../../../media/poster';
import type { VideoSource } from '../../../media/source';
import { getOriginalAlias } from '../keys';
import {
  hasEncodedRendition,
  publishMedia,
  type MediaChange,
} from '../publishMedia';
import { describeStream } from '../stream/describeStream';
import { openStreamEarly } from '../stream/requestStreamFile';
import type { StageContext } from './stageContext';
import { storeThumbnails } from './storeOutputs';
import { storeTimeline } from './storeTimeline';

/** What plays with nothing encoded: the stream, and an original that every device decodes. */
async function preparePlayback(
  context: StageContext,
  source: VideoSource,
): Promise<MediaChange> {
  const { row, build } = context;
  const scan = await readFrameTimes(context, source, context.readInput);
  const plan = createVideoPlan(source, scan, measureDurationMs(source, scan));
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
    durationMs: plan.durationMs,
    previews: { frameTiming: await storeTimeline(context, timeline) },
    addedRenditions: compact([
      selectOriginalPlayback(source) === 'direct' && original,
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
      hdr: video.isHdr,
    },
  };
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
