import { join } from 'node:path';
import { measureDurationMs, scanSound } from '../../../media/packets';
import {
  AUDIO_FILE_NAME,
  planAudio,
  SAMPLES_FILE_NAME,
} from '../../../media/plans/audioPlans';
import { isVideoPlan } from '../../../media/plans/encodePlan';
import { planRenditions } from '../../../media/plans/videoPlans';
import { scanOutput } from '../../../media/scanOutput';
import { runMeteredEncode } from '../../../media/sound/soundFacts';
import { preparePictureFilters } from '../../../media/toneMapLut';
import { readPeaks } from '../../../media/waveform';
import { finishVideo } from './finishVideo';
import { getPlan, type Stage } from './stageContext';
import { storeJson, storeRendition } from './storeOutputs';
import { storeAudioProgrammes, storeAudioRendition } from './storeProgrammes';

const encodeAudio: Stage = async (context, { onProgress }) => {
  const plan = getPlan(context);
  const { source } = plan;
  // Inspection took the header's word for the length, so that the stream did not wait for this scan.
  const scan = await scanSound(context, source);
  const durationMs = measureDurationMs(source, scan);
  const sound = await runMeteredEncode(
    context,
    source,
    mixes => planAudio(plan, mixes),
    ({ timeMs }) => onProgress(timeMs / durationMs),
  );
  await scanOutput(context, AUDIO_FILE_NAME, 'audio', scan.spanMs);
  const peaks = await readPeaks(
    join(context.scratchDirectory, SAMPLES_FILE_NAME),
  );
  return {
    durationMs,
    addedRenditions: [await storeAudioRendition(context, AUDIO_FILE_NAME)],
    previews: {
      ...(await storeAudioProgrammes(context, sound)),
      waveformKey: await storeJson(context, 'waveform.json', peaks),
    },
  };
};

/** Encodes a sound, a short video, or one that cannot be cut into pieces, in one run. */
export const encodeRenditions: Stage = async (context, run) => {
  const plan = getPlan(context);
  if (!isVideoPlan(plan)) {
    return encodeAudio(context, run);
  }
  const features = await preparePictureFilters(context, plan.source);
  const sound = await runMeteredEncode(
    context,
    plan.source,
    mixes => planRenditions(plan, mixes, features),
    ({ frameCount }) => run.onProgress(frameCount / plan.frameCount),
  );
  return finishVideo(context, plan, sound, ({ fileName }) =>
    storeRendition(context, fileName),
  );
};
