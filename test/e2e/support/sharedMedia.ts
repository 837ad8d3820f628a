// Each distinct file costs seconds of FFmpeg time, so most tests play one of these.
import { createStill } from '../../support/mediaFixtures';
import { createNumberedClip } from '../../support/numberedClips';
import { seedProcessedAsset } from '../../support/processedMedia';
import type { Studio } from '../../support/studio';

/** 500 numbered frames at 23.976 fps, which last about 20 seconds. */
export async function seedShortClip(studio: Studio, name?: string) {
  const path = await createNumberedClip({
    rate: '24000/1001',
    frameCount: 500,
  });
  return seedProcessedAsset(studio, path, name);
}

/** Five minutes of numbered frames at 5 fps. Its single keyframe keeps the encode in one piece. */
export async function seedLongClip(studio: Studio, name?: string) {
  const path = await createNumberedClip({
    rate: '5',
    frameCount: 1500,
    outputArguments: '-g 1500 -sc_threshold 0 -movflags +faststart',
  });
  return seedProcessedAsset(studio, path, name);
}

/** A picture of 480 × 320 pixels. */
export async function seedStill(studio: Studio, name?: string) {
  return seedProcessedAsset(studio, await createStill(), name);
}
