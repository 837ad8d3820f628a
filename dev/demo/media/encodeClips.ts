// Rewrites dev/demo/clips: `npx tsx dev/demo/media/encodeClips.ts [NAME…]`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { toArguments } from '../../../server/src/media/ffmpeg';
import {
  CLIP_FRAME_RATE,
  CLIPS,
  getClipPath,
  type ClipName,
  type Shot,
} from './clips';
import { drawLandscape } from './landscape';
import { encodeWav, synthesizeMelody } from './renderSound';

const OUTPUT_OPTIONS = {
  vf: 'scale=out_color_matrix=bt709,format=yuv420p',
  'c:v': 'libx264',
  preset: 'medium',
  crf: 27,
  'aq-mode': 3,
  g: CLIP_FRAME_RATE * 4,
  colorspace: 'bt709',
  color_primaries: 'bt709',
  color_trc: 'bt709',
  'c:a': 'aac',
  'b:a': '24k',
  movflags: '+faststart',
};

async function* renderFrames(shots: Shot[]): AsyncGenerator<Buffer> {
  for (const { scene, durationSeconds } of shots) {
    for (let frame = 0; frame < durationSeconds * CLIP_FRAME_RATE; frame += 1) {
      const svg = drawLandscape(scene, frame / CLIP_FRAME_RATE);
      yield await sharp(Buffer.from(svg)).raw().toBuffer();
    }
  }
}

function renderSoundtrack(shots: Shot[]): Buffer {
  const samples = shots.flatMap(shot => [
    ...synthesizeMelody(shot.soundSeed, shot.durationSeconds),
  ]);
  return encodeWav(Float32Array.from(samples));
}

async function encodeClip(name: ClipName, soundPath: string): Promise<void> {
  const shots = CLIPS[name];
  const { width, height } = shots[0].scene;
  await writeFile(soundPath, renderSoundtrack(shots));
  const ffmpeg = spawn(
    'ffmpeg',
    [
      ...['-y', '-v', 'error'],
      ...toArguments({
        f: 'rawvideo',
        pixel_format: 'rgba',
        video_size: `${width}x${height}`,
        framerate: CLIP_FRAME_RATE,
        i: 'pipe:0',
      }),
      ...['-i', soundPath, ...toArguments(OUTPUT_OPTIONS), getClipPath(name)],
    ],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'exit'),
    pipeline(renderFrames(shots), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode} for clip "${name}"`);
  }
}

const requestedNames = process.argv.slice(2);
const scratchDirectory = await mkdtemp(join(tmpdir(), 'circletake-clips-'));
for (const name of Object.keys(CLIPS) as ClipName[]) {
  if (requestedNames.length === 0 || requestedNames.includes(name)) {
    await encodeClip(name, join(scratchDirectory, 'sound.wav'));
    console.log(getClipPath(name));
  }
}
await rm(scratchDirectory, { recursive: true });
