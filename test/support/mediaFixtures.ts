import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runCommand } from './runCommand';

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../node_modules/.cache/media-fixtures', import.meta.url),
);

/** Calls `writeMedia` once per distinct `key`, and returns the cached file's path. */
export async function cacheMedia(
  fileName: string,
  key: string,
  writeMedia: (path: string) => Promise<unknown>,
): Promise<string> {
  const hash = createHash('sha256').update(key).digest('hex');
  const directory = join(CACHE_DIRECTORY, hash.slice(0, 16));
  const path = join(directory, fileName);
  if (!existsSync(path)) {
    await mkdir(directory, { recursive: true });
    // Test files run in parallel, and must never read a partial fixture.
    const temporaryPath = join(directory, `${randomUUID()}-${fileName}`);
    await writeMedia(temporaryPath);
    await rename(temporaryPath, path);
  }
  return path;
}

/**
 * Runs `ffmpeg ARGS fileName` once per distinct call, and returns the cached file's path.
 * A string is split at white space.
 */
export function generateMedia(
  fileName: string,
  args: string | string[],
): Promise<string> {
  const argumentList =
    typeof args === 'string' ? args.trim().split(/\s+/) : args;
  return cacheMedia(fileName, argumentList.join('\0'), path =>
    runCommand('ffmpeg', ['-nostdin', '-v', 'error', ...argumentList, path]),
  );
}

/** An H.264/AAC MP4 of a moving test pattern. */
export function createClip({
  name = 'Clip.mp4',
  seconds = 1,
  width = 160,
  height = 90,
  rate = '25',
  hasAudio = true,
} = {}) {
  return generateMedia(
    name,
    `-f lavfi -i testsrc2=s=${width}x${height}:r=${rate}:d=${seconds}
     ${hasAudio ? `-f lavfi -i sine=r=48000:d=${seconds} -c:a aac -b:a 32k` : ''}
     -c:v libx264 -preset veryfast -pix_fmt yuv420p -movflags +faststart -f mp4`,
  );
}

/** A test pattern, in the format that the extension of `name` selects. */
export function createStill({
  name = 'Still.jpg',
  width = 480,
  height = 320,
} = {}) {
  return generateMedia(
    name,
    `-f lavfi -i testsrc2=s=${width}x${height} -frames:v 1 -update 1`,
  );
}

/** A tone that swells and fades, in the format that the extension of `name` selects. */
export function createSound({ name = 'Sound.wav', seconds = 1 } = {}) {
  return generateMedia(
    name,
    `-f lavfi -i aevalsrc=0.8*sin(2*PI*440*t)*sin(PI*t):s=16000:d=${seconds}`,
  );
}

/** Runs `ffmpeg -i path OUTPUT_OPTIONS -` and returns the output. */
export function decodeMedia(path: string, outputOptions: string) {
  return runCommand('ffmpeg', [
    '-v',
    'error',
    '-i',
    path,
    ...outputOptions.split(' '),
    '-',
  ]);
}
