import type { FrameTimeline } from '../../../../../domain/frames';
import type {
  FrameTiming,
  Rendition,
} from '../../../../../domain/schemas/media';
import { runFfmpeg } from '../../../media/ffmpeg';
import { correctMime } from '../../../media/fileType';
import { buildTimeline } from '../../../media/frameTimeline';
import {
  measureDurationMs,
  scanOutput,
  type PacketScan,
} from '../../../media/packets';
import {
  planRemux,
  REMUX_FILE_NAME,
  selectOriginalPlayback,
} from '../../../media/plans/originalPlayback';
import { extractPoster } from '../../../media/poster';
import { ignorePreviewError } from '../../../media/previewErrors';
import type { VideoSource } from '../../../media/source';
import { hashToken } from '../../../platform/signing';
import { getOriginalAlias } from '../keys';
import { publishMedia, type MediaChange } from '../publishMedia';
import {
  storeJson,
  storeOutput,
  storeThumbnails,
  type StageContext,
} from './stageContext';

export async function storeTimeline(
  context: StageContext,
  { frameTimesMs, ...timing }: FrameTimeline,
): Promise<FrameTiming> {
  if (!frameTimesMs) {
    return timing;
  }
  // Clients cache by key, and a later stage may correct the table.
  const fileName = `frames-${hashToken(frameTimesMs.join()).slice(0, 12)}.json`;
  return {
    ...timing,
    frameTimesKey: await storeJson(context, fileName, frameTimesMs),
  };
}

async function prepareOriginal(
  context: StageContext,
  source: VideoSource,
  scan: PacketScan,
  timeline: FrameTimeline,
): Promise<Rendition | null> {
  const { row } = context;
  const { width, height } = source.video;
  const rendition = { label: 'original', width, height } as const;
  switch (selectOriginalPlayback(source)) {
    case 'direct':
      return {
        ...rendition,
        key: getOriginalAlias(row.id, 'mp4'),
        sizeBytes: row.sizeBytes,
        frameExact:
          !timeline.frameTimesMs &&
          timeline.firstFrameMs === 0 &&
          !scan.hasHiddenPackets,
      };
    case 'remux':
      await runFfmpeg(context, planRemux(source));
      await scanOutput(context, REMUX_FILE_NAME, 'video', scan.spanMs);
      return {
        ...rendition,
        ...(await storeOutput(context, REMUX_FILE_NAME)),
        frameExact: false,
      };
    case null:
      return null;
  }
}

/** Publishes the poster and the playable original, each as soon as it is ready. */
export async function prepareVideo(
  context: StageContext,
  source: VideoSource,
  pendingScan: Promise<PacketScan>,
): Promise<MediaChange> {
  const { services, row } = context;
  const { video } = source;
  const publishWithFacts = (change: MediaChange): Promise<void> =>
    publishMedia(services, row.id, {
      kind: 'video',
      mime: correctMime(row.mime, 'video'),
      width: video.width,
      height: video.height,
      processing: true,
      previewError: null,
      ...change,
      previews: {
        codec: video.codec,
        hasAudio: source.audioTracks.length > 0,
        hdr: video.isHdr,
        ...change.previews,
      },
    });

  const publishPoster = async (): Promise<void> => {
    const thumbnails = await storeThumbnails(
      context,
      await extractPoster(context, source),
    );
    await publishWithFacts({ previews: { thumbnails } });
  };
  const publishOriginal = async (): Promise<void> => {
    const scan = await pendingScan;
    const durationMs = measureDurationMs(source, scan);
    const timeline = buildTimeline(
      source,
      scan.timesMs.map(timeMs => timeMs - source.startMs),
    );
    const original = await prepareOriginal(
      context,
      source,
      scan,
      timeline,
    ).catch(ignorePreviewError);
    await publishWithFacts({
      durationMs,
      addedRenditions: original ? [original] : [],
      previews: { frameTiming: await storeTimeline(context, timeline) },
    });
  };

  const tasks = [publishOriginal(), publishPoster()];
  // Neither may still publish after the other's failure has ended the stage.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
  const scan = await pendingScan;
  return {
    durationMs: measureDurationMs(source, scan),
    packetSpanMs: scan.spanMs,
  };
}
