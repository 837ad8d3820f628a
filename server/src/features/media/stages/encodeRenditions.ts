import { join } from 'node:path';
import { isEqual } from 'es-toolkit';
import type { Rendition } from '../../../../../domain/schemas/media';
import { detectFfmpeg, runFfmpeg } from '../../../media/ffmpeg';
import { buildTimeline } from '../../../media/frameTimeline';
import { scanOutput } from '../../../media/packets';
import {
  AUDIO_FILE_NAME,
  planAudio,
  SAMPLES_FILE_NAME,
} from '../../../media/plans/audioPlans';
import {
  listRungs,
  planFirstRung,
  planHigherRungs,
  planScrubSheet,
  SCRUB_SHEET_FILE_NAME,
  type Rung,
} from '../../../media/plans/videoPlans';
import { probeFile } from '../../../media/probe';
import { hasVideo, type Source, type VideoSource } from '../../../media/source';
import { readPeaks } from '../../../media/waveform';
import type { MediaChange } from '../publishMedia';
import { storeTimeline } from './prepareVideo';
import { storeJson, storeOutput, type StageContext } from './stageContext';

/** Checks the length of an encoded rung, and stores it. */
async function storeRung(
  context: StageContext,
  { label, fileName, width, height }: Rung,
): Promise<{ rendition: Rendition; frameTimesMs: number[] }> {
  const scan = await scanOutput(
    context,
    fileName,
    'video',
    context.row.packetSpanMs,
  );
  const stored = await storeOutput(context, fileName);
  return {
    rendition: { ...stored, label, width, height, frameExact: true },
    frameTimesMs: scan.timesMs,
  };
}

async function encodeAudio(
  context: StageContext,
  source: Source,
): Promise<MediaChange> {
  await runFfmpeg(context, planAudio(source));
  await scanOutput(context, AUDIO_FILE_NAME, 'audio', context.row.packetSpanMs);
  const peaks = await readPeaks(
    join(context.scratchDirectory, SAMPLES_FILE_NAME),
  );
  const stored = await storeOutput(context, AUDIO_FILE_NAME);
  return {
    addedRenditions: [
      {
        ...stored,
        label: 'audio',
        width: null,
        height: null,
        frameExact: true,
      },
    ],
    previews: { waveformKey: await storeJson(context, 'waveform.json', peaks) },
  };
}

async function encodeFirstRung(
  context: StageContext,
  source: VideoSource,
): Promise<MediaChange> {
  const { durationMs, previews } = context.row;
  const [firstRung, ...higherRungs] = listRungs(source.video);
  const sheet = planScrubSheet(
    source.video,
    durationMs ?? 1,
    previews.frameTiming?.frameCount ?? 1,
  );
  await runFfmpeg(
    context,
    planFirstRung(source, firstRung, sheet, await detectFfmpeg()),
  );
  const { rendition, frameTimesMs } = await storeRung(context, firstRung);
  const { key: sheetKey } = await storeOutput(context, SCRUB_SHEET_FILE_NAME);

  // The source's packets only predict its frames. What was decoded is definitive.
  const frameTiming = await storeTimeline(
    context,
    buildTimeline(source, frameTimesMs),
  );
  const inexactOriginals = previews.renditions
    .filter(
      ({ label }) =>
        label === 'original' && !isEqual(frameTiming, previews.frameTiming),
    )
    .map(original => ({ ...original, frameExact: false }));
  return {
    addedRenditions: [rendition, ...inexactOriginals],
    previews: { frameTiming, scrubSheet: { ...sheet, key: sheetKey } },
    nextStage: higherRungs.length > 0 ? 'encode_higher_rungs' : undefined,
  };
}

/** The first rendition that every device plays, with its scrub sheet or waveform. */
export async function encodePlayable(
  context: StageContext,
): Promise<MediaChange> {
  const source = await probeFile(context, context.inputPath);
  return hasVideo(source)
    ? encodeFirstRung(context, source)
    : encodeAudio(context, source);
}

export async function encodeHigherRungs(
  context: StageContext,
): Promise<MediaChange> {
  const source = await probeFile(context, context.inputPath);
  if (!hasVideo(source)) {
    throw new Error(`Media ${context.row.id} has no video stream`);
  }
  const rungs = listRungs(source.video).slice(1);
  await runFfmpeg(
    context,
    planHigherRungs(source, rungs, await detectFfmpeg()),
  );
  const storedRungs = await Promise.all(
    rungs.map(rung => storeRung(context, rung)),
  );
  const frameCount = context.row.previews.frameTiming?.frameCount;
  return {
    addedRenditions: storedRungs.map(({ rendition, frameTimesMs }) => ({
      ...rendition,
      frameExact: frameTimesMs.length === frameCount,
    })),
  };
}
