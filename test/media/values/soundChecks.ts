import { maxBy, range, sumBy, uniq } from 'es-toolkit';
import { runCommand } from '../../support/runCommand';
import { decodeRaw, measurePreviews, type CheckContext } from './measurement';

const SAMPLE_RATE = 48_000;
const MIN_TONE_DB = -20;
const MIN_SIGNAL_TO_ERROR_DB = 40;
const MAX_LEVEL_ERROR_DB = 0.5;
// FFmpeg's AAC rate control takes 0.2 s to settle.
const MARGIN_SAMPLES = 12_000;
// The longest AAC encoder delay.
const MAX_LAG_SAMPLES = 2112;

/** Frequencies in hertz that must be heard on each side. */
type ToneSet = Partial<Record<'left' | 'right' | 'either', number[]>>;

/** The channels of each audio stream, unmixed. */
async function decodeStreams(input: string) {
  const report = await runCommand('ffprobe', [
    ...'-v error -select_streams a -show_streams -of json'.split(' '),
    input,
  ]);
  const streams: Float32Array[][] = [];
  for (const { index, channels } of JSON.parse(String(report)).streams) {
    const bytes = await decodeRaw(
      input,
      `-map 0:${index} -ar ${SAMPLE_RATE} -f f32le`,
    );
    streams.push(
      range(channels).map(channel =>
        Float32Array.from(
          { length: bytes.length / 4 / channels },
          (_value, sample) =>
            bytes.readFloatLE(4 * (sample * channels + channel)),
        ),
      ),
    );
  }
  return streams;
}

/** What a player plays by default: the first stream, with mono on both sides. */
async function decodeStereo(input: string) {
  const [channels = []] = await decodeStreams(input);
  if (channels.length !== 1 && channels.length !== 2) {
    throw new Error(`Audio has ${channels.length} channels, expected 1 or 2`);
  }
  return [channels[0], channels[1] ?? channels[0]];
}

/** One bin of a Fourier transform with a Hann window. */
export function measureAmplitude(samples: Float32Array, frequency: number) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const weight = Math.sin((Math.PI * index) / samples.length) ** 2;
    const phase = (2 * Math.PI * frequency * index) / SAMPLE_RATE;
    real += weight * sample * Math.cos(phase);
    imaginary += weight * sample * Math.sin(phase);
  });
  return (4 * Math.hypot(real, imaginary)) / samples.length;
}

/** A tone is heard if it is within 20 dB of its level on the original's loudest channel. */
export async function checkTones(
  { asset, originalPath }: CheckContext,
  { anyOf }: { anyOf: ToneSet[] },
) {
  const originalChannels = (await decodeStreams(originalPath)).flat();
  const tones = uniq(anyOf.flatMap(set => Object.values(set).flat())).map(
    frequency => ({
      frequency,
      minAmplitude:
        10 ** (MIN_TONE_DB / 20) *
        Math.max(
          ...originalChannels.map(channel =>
            measureAmplitude(channel, frequency),
          ),
        ),
    }),
  );
  return measurePreviews(asset.renditions, async ({ url }) => {
    const [left, right] = (await decodeStereo(url)).map(channel =>
      tones
        .filter(
          tone => measureAmplitude(channel, tone.frequency) > tone.minAmplitude,
        )
        .map(tone => tone.frequency),
    );
    const heard = { left, right, either: [...left, ...right] };
    return {
      passed: anyOf.some(set =>
        Object.entries(set).every(([side, frequencies]) =>
          frequencies.every(frequency => heard[side].includes(frequency)),
        ),
      ),
      text: `left [${left}] Hz, right [${right}] Hz, expected any of ${JSON.stringify(anyOf)}`,
    };
  });
}

function sumProducts(first: Float32Array, second: Float32Array) {
  let total = 0;
  for (let index = 0; index < first.length; index++) {
    total += first[index] * (second[index] ?? 0);
  }
  return total;
}

function measureEnergy(channels: Float32Array[]) {
  return sumBy(channels, channel => sumProducts(channel, channel));
}

/** The part of `encoded` that correlates best with `reference`. */
function alignSamples(encoded: Float32Array, reference: Float32Array) {
  const excerpt = reference.subarray(0, 2 * MAX_LAG_SAMPLES);
  const start = maxBy(
    range(
      MARGIN_SAMPLES - MAX_LAG_SAMPLES,
      MARGIN_SAMPLES + MAX_LAG_SAMPLES + 1,
    ),
    offset => sumProducts(excerpt, encoded.subarray(offset)),
  );
  return reference.map((_sample, index) => encoded[start + index] ?? 0);
}

export async function checkFidelity({ asset, originalPath }: CheckContext) {
  const reference = (await decodeStereo(originalPath)).map(channel =>
    channel.subarray(MARGIN_SAMPLES, -MARGIN_SAMPLES),
  );
  const measureRelativeDb = (channels: Float32Array[]) =>
    10 * Math.log10(measureEnergy(channels) / measureEnergy(reference));
  return measurePreviews(asset.renditions, async ({ url }) => {
    const encoded = (await decodeStereo(url)).map((channel, side) =>
      alignSamples(channel, reference[side]),
    );
    const errors = encoded.map((channel, side) =>
      channel.map((sample, index) => sample - reference[side][index]),
    );
    const signalToErrorDb = -measureRelativeDb(errors);
    const levelDb = measureRelativeDb(encoded);
    return {
      passed:
        signalToErrorDb >= MIN_SIGNAL_TO_ERROR_DB &&
        Math.abs(levelDb) <= MAX_LEVEL_ERROR_DB,
      text: `signal-to-error ${signalToErrorDb.toFixed(1)} dB and level ${levelDb.toFixed(1)} dB, expected at least ${MIN_SIGNAL_TO_ERROR_DB} and 0 ± ${MAX_LEVEL_ERROR_DB}`,
    };
  });
}
