import { runFfmpeg } from '../../../media/ffmpeg';
import { correctMime } from '../../../media/fileType';
import { measureDurationMs, scanPackets } from '../../../media/packets';
import { planStill, STILL_FILE_NAME } from '../../../media/plans/picturePlans';
import { extractPoster } from '../../../media/poster';
import { ignorePreviewError, PreviewError } from '../../../media/previewErrors';
import { probeFile } from '../../../media/probe';
import { hasVideo, type Source } from '../../../media/source';
import { publishMedia, type MediaChange } from '../publishMedia';
import type { StageName } from '../stageQueue';
import { prepareImage } from './prepareImage';
import { prepareVideo } from './prepareVideo';
import { storeThumbnails, type StageContext } from './stageContext';

// Decoding cost, in milliseconds of 1080p video, from which a file counts as long.
const LONG_FILE_COST = 3 * 60_000;
const MIN_RELATIVE_COST = 0.1;

function selectEncodeStage({ video }: Source, durationMs: number): StageName {
  const relativeCost = video ? (video.width * video.height) / (1920 * 1080) : 0;
  return durationMs * Math.max(relativeCost, MIN_RELATIVE_COST) > LONG_FILE_COST
    ? 'encode_long_playable'
    : 'encode_playable';
}

async function prepareAudio(
  context: StageContext,
  source: Source,
): Promise<MediaChange> {
  const { services, row, inputPath } = context;
  // Broken cover art must not cost the sound its preview.
  const coverFiles =
    source.coverArt &&
    (await extractPoster(context, {
      ...source,
      video: source.coverArt,
      durationMs: null,
    }).catch(ignorePreviewError));
  await publishMedia(services, row.id, {
    kind: 'audio',
    mime: correctMime(row.mime, 'audio'),
    processing: true,
    previewError: null,
    previews: {
      codec: source.audioTracks[0]?.codec ?? null,
      hasAudio: true,
      thumbnails: await storeThumbnails(context, coverFiles ?? []),
    },
  });
  const scan = await scanPackets(context, inputPath, 'audio');
  return {
    durationMs: measureDurationMs(source, scan),
    packetSpanMs: scan.spanMs,
  };
}

/** Finds out what a file holds, and makes the previews that need no transcode. */
export async function probeMedia(context: StageContext): Promise<MediaChange> {
  const { row, inputPath } = context;
  // The scan starts at once, because a playable original waits for both it and the probe.
  const videoScan = scanPackets(context, inputPath, 'video');
  videoScan.catch(() => {});
  const source = await probeFile(context, inputPath).catch(error =>
    // A file with no known signature is not expected to be media.
    row.kind === 'file' ? ignorePreviewError(error) : Promise.reject(error),
  );
  if (!source || (row.kind === 'file' && !source.isFormatCertain)) {
    return {};
  }

  if (source.isStill && hasVideo(source)) {
    await runFfmpeg(context, planStill(source));
    const change = await prepareImage(context, STILL_FILE_NAME);
    return {
      ...change,
      previews: { ...change.previews, codec: source.video.codec },
    };
  }
  if (source.hasUndecodableVideo) {
    throw new PreviewError(
      'unsupported',
      'FFmpeg cannot identify the video stream',
    );
  }
  if (!source.video && source.audioTracks.length === 0) {
    return { kind: 'file', previewError: null };
  }
  const change = hasVideo(source)
    ? await prepareVideo(context, source, videoScan)
    : await prepareAudio(context, source);
  return {
    ...change,
    nextStage: selectEncodeStage(source, change.durationMs ?? 0),
  };
}
