import { fileURLToPath } from 'node:url';
import { createScene, type Scene } from './landscape';

export const CLIP_FRAME_RATE = 24;

const WIDE = { width: 960, height: 540 };
const PORTRAIT = { width: 540, height: 960 };

export interface Clip {
  scene: Scene;
  durationSeconds: number;
}

function defineClip(
  seed: number,
  durationSeconds: number,
  overrides: Partial<Scene>,
): Clip {
  return { scene: createScene(seed, overrides), durationSeconds };
}

/** Committed as `dev/demo/clips/NAME.mp4`, so that the demo has video without FFmpeg. */
export const CLIPS = {
  'ridge-sunrise': defineClip(0, 48, { palette: 'sunrise' }),
  'lake-wide': defineClip(1, 9, { ...WIDE, palette: 'lagoon' }),
  'dusk-pan': defineClip(4, 7, { ...WIDE, palette: 'dusk' }),
  'glacier-drone': defineClip(9, 8, { ...WIDE, palette: 'glacier' }),
  'golden-hour': defineClip(14, 6, { ...WIDE, palette: 'gold' }),
  'golden-hour-ungraded': defineClip(14, 6, { ...WIDE, palette: 'mist' }),
  'forest-edge': defineClip(7, 5, { ...WIDE, palette: 'moss' }),
  'night-sky': defineClip(6, 6, { ...WIDE, palette: 'midnight' }),
  'dunes-portrait': defineClip(3, 8, { ...PORTRAIT, palette: 'desert' }),
  'lake-portrait': defineClip(11, 6, { ...PORTRAIT, palette: 'lilac' }),
};

export type ClipName = keyof typeof CLIPS;

export function getClipPath(name: ClipName): string {
  return fileURLToPath(new URL(`../clips/${name}.mp4`, import.meta.url));
}
