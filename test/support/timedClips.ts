import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { range, sum } from 'es-toolkit';
import { decodeMedia, generateMedia } from './mediaFixtures';
import { BIT_COUNT, createNumberedClip } from './numberedClips';
import { runCommand } from './runCommand';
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

async function readPacketTimesMs(path: string, stream: 'v' | 'a') {
  const csv = await runCommand('ffprobe', [
    ...`-v error -select_streams ${stream} -show_entries packet=pts_time -of csv=p=0`.split(
      ' ',
    ),
    path,
  ]);
  return (String(csv).match(/^[\d.-]+/gm) ?? [])
    .map(seconds => 1000 * Number(seconds))
    .sort((first, second) => first - second);
}

/** The number that each frame shows, and its time in whole milliseconds. */
export async function readFrames(path: string) {
  const pixels = await decodeMedia(
    path,
    `-an -fps_mode passthrough -vf scale=${BIT_COUNT}:1:flags=area,format=gray -f rawvideo`,
  );
  return (await readPacketTimesMs(path, 'v')).map((timeMs, frame) => ({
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
  const [firstMs = 0] = await readPacketTimesMs(path, 'a');
  const bytes = await decodeMedia(path, '-vn -af pan=mono|c0=c0 -f f32le');
  const startSeconds = Math.max(0, firstMs) / 1000;
  return range(EDGE_SAMPLE_COUNT, bytes.length / 4 - EDGE_SAMPLE_COUNT)
    .map(index =>
      Math.abs(
        bytes.readFloatLE(4 * index) -
          getExpectedSample(startSeconds + index / SAMPLE_RATE),
      ),
    )
    .reduce((first, second) => Math.max(first, second));
}

/** Saves a track's header and `segments` as one MP4 in `directory`, and returns its path. */
export async function saveSegments(
  directory: string,
  streamUrl: string,
  trackName: string,
  segments: { fileName: string }[],
) {
  const fileNames = segments.map(({ fileName }) => fileName);
  const files = await Promise.all(
    [`${trackName}-init.mp4`, ...fileNames].map(fileName =>
      readStreamFile(streamUrl, fileName),
    ),
  );
  const path = join(directory, `${randomUUID()}.mp4`);
  await writeFile(path, files);
  return path;
}
