import { memoize, range } from 'es-toolkit';
import {
  countSamples,
  listPlanes,
} from '../../../server/src/media/matching/picture/planes';
import { SAMPLE_RATE } from '../../../server/src/media/matching/sound/spectrogram';
import { hashNumbers, parseFrameId } from '../../support/generatedCuts';
import { FOOTAGE_SIZE, SAMPLES_PER_FRAME, type Footage } from './footage';

export const SHOTS = {
  fastPan: 0,
  slowPan: 1,
  lockedOff: 2,
  slowZoom: 3,
  swaying: 4,
  motionless: 5,
  handheld: 6,
};
/** From this frame on, the subject of the motionless shot stands 2 to 5 pixels further right. */
export const DISPLACED_TAKE_FRAME = 600;

const TEXTURE_SIDE = 2048;
const TEXTURE_LAYERS = [
  { cellSide: 97, contrast: 80 },
  { cellSide: 29, contrast: 45 },
  { cellSide: 7, contrast: 20 },
];
const GRAIN_LEVELS = 5;
const SUBJECT_RADIUS = { x: 50, y: 80 };
const SYLLABLES_PER_SECOND = 4.3;
const PAUSE_SHARE = 0.25;

/** In pixels, but for `zoom`. */
interface Pose {
  cameraX?: number;
  cameraY?: number;
  zoom?: number;
  subjectX?: number;
  subjectY?: number;
}

/** A smooth random curve between -1 and 1, with one turning point for each unit of `position`. */
function sampleCurve(seed: number, position: number): number {
  const index = Math.floor(position);
  const weight = Math.sin((Math.PI / 2) * (position - index)) ** 2;
  const [first, second] = [index, index + 1].map(point =>
    hashNumbers(seed, point),
  );
  return 2 * (first + weight * (second - first)) - 1;
}

function getPose(shot: number, shotSeed: number, frame: number): Pose {
  const scale = 1 + 1.5 * hashNumbers(shotSeed, -2);
  const curveX = scale * sampleCurve(shotSeed + 1, frame / 17);
  const curveY = scale * sampleCurve(shotSeed + 2, frame / 23);
  switch (shot) {
    case SHOTS.fastPan:
      return { cameraX: 3 * scale * frame, subjectY: 10 * curveY };
    case SHOTS.slowPan:
      return { cameraX: 0.15 * scale * frame };
    case SHOTS.lockedOff:
      return { subjectX: 25 * curveX, subjectY: 8 * curveY };
    case SHOTS.slowZoom:
      return { zoom: 1 + 0.0005 * scale * frame };
    case SHOTS.swaying:
      return { subjectX: curveX, subjectY: curveY };
    case SHOTS.motionless:
      return { subjectX: frame < DISPLACED_TAKE_FRAME ? 0 : 2 * scale };
    default:
      return { cameraX: 6 * curveX, cameraY: 6 * curveY, subjectX: frame };
  }
}

/** Overlaid grids of random levels around 0. */
function createTexture(seed: number): Float32Array {
  const texture = new Float32Array(TEXTURE_SIDE ** 2);
  for (const { cellSide, contrast } of TEXTURE_LAYERS) {
    for (let index = 0; index < texture.length; index += 1) {
      const column = Math.floor((index % TEXTURE_SIDE) / cellSide);
      const row = Math.floor(index / TEXTURE_SIDE / cellSide);
      texture[index] +=
        contrast * (hashNumbers(column + seed * TEXTURE_SIDE, row) - 0.5);
    }
  }
  return texture;
}

function sampleTexture(texture: Float32Array, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * TEXTURE_SIDE + column;
  const below = index + TEXTURE_SIDE;
  const top =
    texture[index] + (x - column) * (texture[index + 1] - texture[index]);
  const bottom =
    texture[below] + (x - column) * (texture[below + 1] - texture[below]);
  return top + (y - row) * (bottom - top);
}

/** An oval subject in front of a background, both cut from `texture`, with `grain` on top. */
function drawPicture(
  texture: Float32Array,
  grain: Float32Array,
  shotSeed: number,
  { cameraX = 0, cameraY = 0, zoom = 1, subjectX = 0, subjectY = 0 }: Pose,
): Uint8Array {
  const [originX, originY, subjectOriginX, subjectOriginY] = range(4).map(
    index => 400 + 750 * hashNumbers(shotSeed, -3 - index),
  );
  const contrast = 0.5 + 0.7 * hashNumbers(shotSeed, -7);
  const samples = new Uint8Array(countSamples(FOOTAGE_SIZE));
  listPlanes(FOOTAGE_SIZE).forEach((plane, planeIndex) => {
    const gain = contrast * [1, 0.25, -0.15][planeIndex];
    const grainGain = planeIndex === 0 ? 1 : 0;
    for (let row = 0; row < plane.height; row += 1) {
      for (let column = 0; column < plane.width; column += 1) {
        const x = (column * plane.subsampling - FOOTAGE_SIZE.width / 2) / zoom;
        const y = (row * plane.subsampling - FOOTAGE_SIZE.height / 2) / zoom;
        const radiusX = (x - subjectX) / SUBJECT_RADIUS.x;
        const radiusY = (y - subjectY) / SUBJECT_RADIUS.y;
        const level =
          radiusX * radiusX + radiusY * radiusY < 1
            ? sampleTexture(
                texture,
                subjectOriginX + x - subjectX,
                subjectOriginY + y - subjectY,
              )
            : sampleTexture(
                texture,
                originX + x + cameraX,
                originY + y + cameraY,
              );
        const index = plane.offset + row * plane.width + column;
        samples[index] = 126 + gain * level + grainGain * grain[index];
      }
    }
  });
  return samples;
}

/** Syllables of a sawtooth voice, with pauses, over room tone. */
function synthesizeSample(shotSeed: number, index: number): number {
  const seconds = index / SAMPLE_RATE;
  const position = seconds * SYLLABLES_PER_SECOND + hashNumbers(shotSeed, -8);
  const syllable = Math.floor(position);
  const loudness = Math.max(
    0,
    hashNumbers(shotSeed + 3, syllable) - PAUSE_SHARE,
  );
  const pitch = 110 + 300 * hashNumbers(shotSeed + 4, syllable);
  const voice =
    Math.sin(Math.PI * position) ** 2 * (((seconds * pitch) % 1) - 0.5);
  return 24_000 * loudness * voice + 400 * (hashNumbers(shotSeed, index) - 0.5);
}

/** The shots of SHOTS. Later frames of a shot are another take, with its own grain, motion and sound. */
export function generateFootage(seed: number): Footage {
  const texture = createTexture(seed);
  const frameLength = countSamples(FOOTAGE_SIZE);
  const grain = new Float32Array(2 * frameLength).map(
    (_, index) => GRAIN_LEVELS * hashNumbers(seed, index),
  );
  const getShotSeed = (shot: number): number => 100 * seed + 10 * shot;
  return {
    key: `generated ${seed}`,
    readPicture: memoize((frameId: number) => {
      const { shot, frame } = parseFrameId(frameId);
      const shotSeed = getShotSeed(shot);
      return drawPicture(
        texture,
        grain.subarray(Math.floor(frameLength * hashNumbers(frameId, seed))),
        shotSeed,
        getPose(shot, shotSeed, frame),
      );
    }),
    readSound: memoize((frameId: number) => {
      const { shot, frame } = parseFrameId(frameId);
      return new Int16Array(SAMPLES_PER_FRAME).map((_, offset) =>
        synthesizeSample(getShotSeed(shot), frame * SAMPLES_PER_FRAME + offset),
      );
    }),
  };
}
