import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { getTimebase, type FrameRate } from '../../domain/frames';
import type { FrameReader } from '../../server/src/media/matching/picture/planes';
import { SAMPLE_RATE } from '../../server/src/media/matching/sound/spectrogram';

interface RawClip {
  frames: FrameReader;
  rate: FrameRate;
  /** Mono, at SAMPLE_RATE. */
  samples: Int16Array;
}

/** The encoder settings of the 360p rendition, after `filter`. */
export function buildRenditionArguments(
  rate: FrameRate,
  filter: string,
): string[] {
  const options = `-preset superfast -crf 26 -maxrate 600k -bufsize 600k -bf 0
    -g ${Math.round(getTimebase(rate) / 2)} -ar 48000 -ac 2 -aac_coder fast -b:a 128k`;
  return ['-vf', filter, ...options.split(/\s+/)];
}

export async function encodeRawClip(
  { frames, rate, samples }: RawClip,
  outputArguments: string[],
  path: string,
): Promise<void> {
  const soundPath = `${path}.pcm`;
  await writeFile(soundPath, samples);
  const inputOptions = `-v error -y -f rawvideo -s ${frames.size.width}x${frames.size.height}
    -r ${rate.rateNumerator}/${rate.rateDenominator} -i - -f s16le -ar ${SAMPLE_RATE} -i`;
  const encoder = spawn(
    'ffmpeg',
    [...inputOptions.split(/\s+/), soundPath, ...outputArguments, path],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  const exited = once(encoder, 'exit');
  await pipeline(function* () {
    for (let frame = 0; frame < frames.frameCount; frame += 1) {
      yield Buffer.from(frames.readFrame(frame));
    }
  }, encoder.stdin);
  const [exitCode] = await exited;
  await rm(soundPath);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode} for "${path}"`);
  }
}
