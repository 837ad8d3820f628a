import { join } from 'node:path';
import { detectFfmpeg, runFfmpeg } from '../../../media/ffmpeg';
import {
  measureDurationMs,
  scanOutput,
  scanSound,
} from '../../../media/packets';
import {
  AUDIO_FILE_NAME,
  planAudio,
  SAMPLES_FILE_NAME,
} from '../../../media/plans/audioPlans';
import { isVideoPlan } from '../../../media/plans/encodePlan';
import { planRenditions } from '../../../media/plans/videoPlans';
import { readPeaks } from '../../../media/waveform';
import { finishVideo } from './finishVideo';
import { getPlan, type Stage } from './stageContext';
import { storeJson, storeRendition } from './storeOutputs';

const encodeAudio: Stage = async (context, { onProgress }) => {
  const { source } = getPlan(context);
  // Inspection took the header's word for the length, so that the stream did not wait for this scan.
  const scan = await scanSound(context, source);
  const durationMs = measureDurationMs(source, scan);
  await runFfmpeg(context, planAudio(source), ({ timeMs }) =>
    onProgress(timeMs / durationMs),
  );
  await scanOutput(context, AUDIO_FILE_NAME, 'audio', scan.spanMs);
  const peaks = await readPeaks(
    join(context.scratchDirectory, SAMPLES_FILE_NAME),
  );
  return {
    addedRenditions: [
      {
        ...(await storeRendition(context, AUDIO_FILE_NAME)),
        label: 'audio',
        width: null,
        height: null,
        frameExact: true,
      },
    ],
    previews: { waveformKey: await storeJson(context, 'waveform.json', peaks) },
  };
};

/** Encodes a sound, a short video, or one that cannot be cut into pieces, in one run. */
export const encodeRenditions: Stage = async (context, run) => {
  const plan = getPlan(context);
  if (!isVideoPlan(plan)) {
    return encodeAudio(context, run);
  }
  await runFfmpeg(
    context,
    planRenditions(plan, await detectFfmpeg()),
    ({ frameCount }) => run.onProgress(frameCount / plan.frameCount),
  );
  return finishVideo(context, plan, ({ fileName }) =>
    storeRendition(context, fileName),
  );
};
