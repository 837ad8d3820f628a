import { compact } from 'es-toolkit';
import type {
  FrameTiming,
  Rendition,
} from '../../../../../domain/schemas/media';
import { runFfmpeg } from '../../../media/ffmpeg';
import type { VideoPlan } from '../../../media/plans/encodePlan';
import {
  planRemux,
  REMUX_FILE_NAME,
  selectOriginalPlayback,
} from '../../../media/plans/originalPlayback';
import { planScrubSheet } from '../../../media/plans/scrubSheets';
import {
  listVideoFormats,
  type VideoFormat,
} from '../../../media/plans/videoFormats';
import { ignorePreviewError } from '../../../media/previewErrors';
import { scanOutput } from '../../../media/scanOutput';
import type { SoundFacts } from '../../../media/sound/soundFacts';
import { hasSoundGaps } from '../../../media/sound/soundGaps';
import type { MediaChange } from '../publishMedia';
import type { StageContext } from './stageContext';
import {
  storeOutput,
  storeScrubSheet,
  type StoredRendition,
} from './storeOutputs';
import { storeVideoProgrammes } from './storeProgrammes';
import { storeTextTracks } from './storeTextTracks';
import { settleTimeline } from './storeTimeline';

async function remuxOriginal(
  context: StageContext,
  { source, spanMs }: VideoPlan,
): Promise<Rendition> {
  const hasGaps = await hasSoundGaps(context, source, context.readInput);
  await runFfmpeg(context, planRemux(source, hasGaps));
  await scanOutput(context, REMUX_FILE_NAME, 'video', spanMs);
  return {
    ...(await storeOutput(context, REMUX_FILE_NAME)),
    label: 'original',
    width: source.video.width,
    height: source.video.height,
    frameExact: false,
  };
}

/** The `original` rendition, if it differs from what inspection published. */
async function reviseOriginal(
  context: StageContext,
  plan: VideoPlan,
  frameTiming: FrameTiming,
): Promise<Rendition | null> {
  const original = context.build.draft?.previews.renditions.find(
    ({ label }) => label === 'original',
  );
  if (!original && selectOriginalPlayback(plan.source)) {
    return remuxOriginal(context, plan).catch(ignorePreviewError);
  }
  return original && frameTiming.frameCount !== plan.frameCount
    ? { ...original, frameExact: false }
    : null;
}

/** Stores a video's previews. The scratch directory holds the sheets, the pictures and the programmes. */
export async function finishVideo(
  context: StageContext,
  plan: VideoPlan,
  sound: SoundFacts,
  storeFormat: (format: VideoFormat) => Promise<StoredRendition>,
): Promise<MediaChange> {
  const formats = listVideoFormats(plan.source.video);
  // The formats come from one decode, so any of them tells the frames of all.
  const { timesMs } = await scanOutput(
    context,
    formats[0].fileName,
    'video',
    plan.spanMs,
  );
  const frameTiming = await settleTimeline(context, plan.source, timesMs);
  const renditions = await Promise.all(
    formats.map(async format => {
      const { label, width, height } = format;
      const stored = await storeFormat(format);
      return { ...stored, label, width, height, frameExact: true };
    }),
  );
  const original = await reviseOriginal(context, plan, frameTiming);
  return {
    addedRenditions: compact([...renditions, original]),
    previews: {
      ...(await storeVideoProgrammes(context, plan, sound)),
      frameTiming,
      textTracks: await storeTextTracks(context, plan),
      scrubSheet: await storeScrubSheet(context, planScrubSheet(plan)),
    },
  };
}
