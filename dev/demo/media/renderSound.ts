import { getFractalNoise, getRandom } from './noise';

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9, 12, 14, 16];
const NOTE_SECONDS = 1.6;

export function encodeWav(samples: Float32Array): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(
      Math.round(Math.tanh(sample) * 30_000),
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
    ),
  );
  return wav;
}

function addNote(samples: Float32Array, frequency: number, gain: number): void {
  samples.forEach((sample, index) => {
    const seconds = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * frequency * seconds;
    const envelope =
      Math.min(1, seconds * 100) * (1 - seconds / NOTE_SECONDS) ** 4;
    samples[index] =
      sample + gain * envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
  });
}

/** A plucked melody that swells and fades. */
export function synthesizeMelody(
  seed: number,
  durationSeconds: number,
): Float32Array {
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE);
  const beatSeconds = 0.22 + 0.25 * getRandom(seed, 0);
  const rootFrequency = 165 * 2 ** (Math.floor(getRandom(seed, 1) * 8) / 12);
  for (let beat = 0; beat * beatSeconds < durationSeconds - 1; beat += 1) {
    const degree = getRandom(seed + 1, beat) * PENTATONIC_SEMITONES.length;
    const semitones = PENTATONIC_SEMITONES[Math.floor(degree)] ?? 0;
    const startIndex = Math.round(beat * beatSeconds * SAMPLE_RATE);
    addNote(
      samples.subarray(startIndex, startIndex + NOTE_SECONDS * SAMPLE_RATE),
      rootFrequency * 2 ** (semitones / 12),
      0.4 + 0.45 * getFractalNoise(seed, beat / 6, 2),
    );
  }
  return samples;
}

/** A melody as WAV bytes. */
export function renderSound(seed: number, durationSeconds = 12): Buffer {
  return encodeWav(synthesizeMelody(seed, durationSeconds));
}
