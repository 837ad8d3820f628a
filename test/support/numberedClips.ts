import type { Locator } from '@playwright/test';
import { range, sum } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { generateMedia } from './mediaFixtures';
import { getBox } from './touch';

export const BIT_COUNT = 20;

/** Options of `createNumberedClip`: about 29.97 frames a second, with jitter and gaps. */
export const VARIABLE_RATE = {
  timingFilter: "settb=1/90000,setpts='3003*N+1100*mod(N,3)+9000*floor(N/51)'",
  outputArguments: '-enc_time_base 1/90000',
};

/**
 * A clip whose every frame shows its own index as a bar code, least significant bit first. The dark
 * bars differ in level, or the search for a poster would take each frame for a slate.
 */
export function createNumberedClip({
  name = 'Numbered.mp4',
  rate = '25',
  frameCount = 50,
  size = '160x90',
  /** Applied after numbering, to change the frames' timestamps. */
  timingFilter = 'null',
  outputArguments = '-movflags +faststart',
  audioSeconds = 0,
} = {}) {
  return generateMedia(
    name,
    `-f lavfi -i color=s=${BIT_COUNT}x2:r=${rate}
     ${audioSeconds ? `-f lavfi -i sine=r=48000:d=${audioSeconds} -c:a aac -b:a 32k` : ''}
     -filter_threads 1
     -vf trim=end_frame=${frameCount},format=gray,geq=lum='if(mod(floor(N/pow(2,X)),2),255,3*X)',scale=s=${size}:flags=neighbor,setsar=1,format=yuv420p,${timingFilter}
     -c:v libx264 -preset veryfast -threads 1 -fps_mode passthrough ${outputArguments}`,
  );
}

/** Reads the bar code from a screenshot, so that a poster or cover counts as what the user sees. */
export async function readFrameNumber(picture: Locator): Promise<number> {
  const { x, y, width, height } = await getBox(picture);
  const screenshot = await picture.page().screenshot({
    clip: { x, y: y + 0.35 * height, width, height: 1 },
  });
  return decodeFrameNumber(sharp(screenshot));
}

/** `pixelRow` spans the picture's width. */
export async function decodeFrameNumber(pixelRow: Sharp): Promise<number> {
  const { data, info } = await pixelRow
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sum(
    range(BIT_COUNT).map(bit =>
      data.readUInt8(Math.floor(((bit + 0.5) * info.width) / BIT_COUNT)) > 127
        ? 2 ** bit
        : 0,
    ),
  );
}
