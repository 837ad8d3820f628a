import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { range, sum } from 'es-toolkit';
import { generateMedia } from './mediaFixtures';
import { BIT_COUNT, createNumberedClip } from './numberedClips';
import { readStreamFile } from './streamSteps';

const SAMPLE_RATE = 48_000;
// A decoder needs the packet before the first, and the sound stops abruptly.
const EDGE_SAMPLE_COUNT = 2048;

/** The sound of a timed clip. Its pitch rises, so it matches itself at no other time. */
const getExpectedSample = (seconds: number) =>
  0.5 * Math.sin(1500 * seconds + 10 * seconds ** 2);

export function createChirp(seconds: number) {
  return generateMedia(
    'chirp.wav',
    `-f lavfi -i aevalsrc=0.5*sin(1500*t+10*t*t):s=${SAMPLE_RATE}:d=${seconds}`,
  );
}

/** A numbered clip with sound whose every sample is known. */
export async function createTimedClip({
  name = 'Timed.mov',
  seconds = 1,
  audioArguments = '-c:a pcm_s16le',
  pictureDelaySeconds = 0,
  ...pictureOptions
}) {
  return generateMedia(name, [
    ...['-itsoffset', String(pictureDelaySeconds)],
    ...['-i', await createNumberedClip({ size: '80x36', ...pictureOptions })],
    ...[
      '-i',
      await createChirp(seconds),
      '-c:v',
      'copy',
      ...audioArguments.split(' '),
    ],
  ]);
}

/** Decodes a track whose last filter logs each frame's pts in microseconds. */
async function decodeWithTimes(path: string, outputOptions: string) {
  const { stdout, stderr } = await promisify(execFile)(
    'ffmpeg',
    ['-nostats', '-copyts', '-i', path, ...outputOptions.split(' '), '-'],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  const timesMs = [...String(stderr).matchAll(/ pts: *(-?\d+) /g)].map(
    ([, timeUs]) => Number(timeUs) / 1000,
  );
  return { bytes: stdout, timesMs };
}

/** The number that each frame shows, and its time in whole milliseconds. */
export async function readFrames(path: string) {
  const { bytes: pixels, timesMs } = await decodeWithTimes(
    path,
    `-an -fps_mode passthrough -vf scale=${BIT_COUNT}:1:flags=area,format=gray,settb=AVTB,showinfo=checksum=0 -f rawvideo`,
  );
  return timesMs.map((timeMs, frame) => ({
    // No frame of the tested rates starts near this boundary.
    timeMs: Math.floor(timeMs + 0.008),
    number: sum(
      range(BIT_COUNT).map(bit =>
        pixels.readUInt8(frame * BIT_COUNT + bit) > 127 ? 2 ** bit : 0,
      ),
    ),
  }));
}

/** The largest difference between a sample and the one expected at its time. A shift of 0.1 ms makes it 0.075. */
export async function measureSoundError(path: string) {
  const {
    bytes,
    timesMs: [startMs = 0],
  } = await decodeWithTimes(
    path,
    '-vn -af pan=mono|c0=c0,asettb=AVTB,ashowinfo -f f32le',
  );
  const endIndex = bytes.length / 4 - EDGE_SAMPLE_COUNT;
  let maxError = endIndex > EDGE_SAMPLE_COUNT ? 0 : Infinity;
  for (let index = EDGE_SAMPLE_COUNT; index < endIndex; index++) {
    const expected = getExpectedSample(startMs / 1000 + index / SAMPLE_RATE);
    maxError = Math.max(
      maxError,
      Math.abs(bytes.readFloatLE(4 * index) - expected),
    );
  }
  return maxError;
}

/** Saves a track's header and `segments` as one MP4 in `directory`, and returns its path. */
export async function saveSegments(
  directory: string,
  streamUrl: string,
  trackName: string,
  segments: { fileName: string }[],
) {
  const bodies = await Promise.all(
    segments.map(({ fileName }) => readStreamFile(streamUrl, fileName)),
  );
  // By now the header needs no encode of its own.
  const header = await readStreamFile(streamUrl, `${trackName}-init.mp4`);
  const path = join(directory, `${randomUUID()}.mp4`);
  await writeFile(path, [header, ...bodies]);
  return path;
}
