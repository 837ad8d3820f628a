import { median } from 'es-toolkit';
import { ignoreShortBox, readMovieBox, type ReadBytes } from '../containers';
import { listIndexedSoundTimesMs } from '../mp4Index';
import { scanSound } from '../packets';
import { AAC_FRAME_SAMPLES } from '../plans/audioPlans';
import type { ToolContext } from '../runTool';
import type { Source } from '../source';

// About a frame. Recorders' timestamps jitter by less.
const MAX_DRIFT_MS = 40;

/**
 * Whether the timestamps of a file's AAC track leave its sample count. Some players follow the
 * timestamps and others the samples, which then play out of sync.
 */
export async function hasSoundGaps(
  context: ToolContext,
  source: Source,
  readBytes: ReadBytes,
): Promise<boolean> {
  const [track] = source.audioTracks;
  if (!track) {
    return false;
  }
  const indexedTimesMs =
    source.format === 'mov'
      ? await readMovieBox(readBytes)
          .then(movie => movie && listIndexedSoundTimesMs(movie))
          .catch(ignoreShortBox)
      : null;
  const timesMs = indexedTimesMs ?? (await scanSound(context, source)).timesMs;
  const [firstMs = 0, ...laterMs] = timesMs;
  const typicalMs = median(
    laterMs.map((timeMs, index) => timeMs - (timesMs[index] ?? 0)),
  );
  // Matroska rounds times to milliseconds, and a packet of HE-AAC is two frames long.
  const frameMs = (1000 * AAC_FRAME_SAMPLES) / track.sampleRate;
  const packetMs = frameMs * Math.round(typicalMs / frameMs);
  return timesMs.some(
    (timeMs, index) =>
      Math.abs(timeMs - firstMs - index * packetMs) > MAX_DRIFT_MS,
  );
}
