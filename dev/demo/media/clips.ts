import { fileURLToPath } from 'node:url';
import { createScene, type Scene } from './landscape';

export const CLIP_FRAME_RATE = 24;

const WIDE = { width: 960, height: 540 };
const PORTRAIT = { width: 540, height: 960 };

export interface Shot {
  scene: Scene;
  soundSeed: number;
  durationSeconds: number;
}

function defineShot(
  seed: number,
  durationSeconds: number,
  overrides: Partial<Scene>,
): Shot {
  return {
    scene: createScene(seed, overrides),
    soundSeed: seed,
    durationSeconds,
  };
}

const LAKE_SHOT = defineShot(1, 4, { ...WIDE, palette: 'lagoon' });
const RIDGE_SHOT = defineShot(0, 4, { ...WIDE, palette: 'sunrise' });
const DUNE_SHOT = defineShot(3, 3, { ...WIDE, palette: 'desert' });
const FOREST_SHOT = defineShot(7, 3, { ...WIDE, palette: 'moss' });
const EVENING_SHOT = defineShot(11, 3, { ...WIDE, palette: 'lilac' });

/** Committed as `dev/demo/clips/NAME.mp4`, so that the demo has video without FFmpeg. */
export const CLIPS = {
  'ridge-sunrise': [defineShot(0, 48, { palette: 'sunrise' })],
  'lake-wide': [defineShot(1, 9, { ...WIDE, palette: 'lagoon' })],
  'dusk-pan': [defineShot(4, 7, { ...WIDE, palette: 'dusk' })],
  'glacier-drone': [defineShot(9, 8, { ...WIDE, palette: 'glacier' })],
  'golden-hour': [defineShot(14, 6, { ...WIDE, palette: 'gold' })],
  'golden-hour-ungraded': [defineShot(14, 6, { ...WIDE, palette: 'mist' })],
  'forest-edge': [defineShot(7, 5, { ...WIDE, palette: 'moss' })],
  'night-sky': [defineShot(6, 6, { ...WIDE, palette: 'midnight' })],
  'dunes-portrait': [defineShot(3, 8, { ...PORTRAIT, palette: 'desert' })],
  'lake-portrait': [defineShot(11, 6, { ...PORTRAIT, palette: 'lilac' })],
  'alpine-spot-v1': [
    defineShot(4, 4, { ...WIDE, palette: 'dusk' }),
    LAKE_SHOT,
    defineShot(14, 4, { ...WIDE, palette: 'mist' }),
    RIDGE_SHOT,
    DUNE_SHOT,
    FOREST_SHOT,
    EVENING_SHOT,
    defineShot(6, 3, { ...WIDE, palette: 'midnight', logoSize: 0.12 }),
  ],
  'alpine-spot-v2': [
    LAKE_SHOT,
    defineShot(14, 4, { ...WIDE, palette: 'gold' }),
    RIDGE_SHOT,
    defineShot(9, 3, { ...WIDE, palette: 'glacier' }),
    DUNE_SHOT,
    { ...FOREST_SHOT, soundSeed: 20 },
    EVENING_SHOT,
    defineShot(6, 3, { ...WIDE, palette: 'midnight', logoSize: 0.28 }),
  ],
} satisfies Record<string, [Shot, ...Shot[]]>;

export type ClipName = keyof typeof CLIPS;

export function getClipPath(name: ClipName): string {
  return fileURLToPath(new URL(`../clips/${name}.mp4`, import.meta.url));
}
