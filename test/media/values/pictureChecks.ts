import { maxBy, mean } from 'es-toolkit';
import {
  decodeRaw,
  measurePreviews,
  type CheckContext,
  type Preview,
} from './measurement';

/** The test chart has four vertical patches of equal width. */
const PATCH_COLORS = [
  [32, 32, 32],
  [128, 128, 128],
  [192, 64, 64],
  [64, 192, 96],
];
export const PATCH_CENTERS = [1 / 8, 3 / 8, 5 / 8, 7 / 8];
const MIN_RED_EXCESS = 40;
const MIN_COMB_DIFFERENCE = 64;
const PAL_LINE_COUNT = 576;
const TOP_ROW_LEVEL = 64;
const TOP_ROW_TOLERANCE = 8;

export function comparePatches(colors: number[][], slack: number) {
  const expected = PATCH_COLORS.flat();
  const error = Math.max(
    ...colors.flat().map((level, index) => Math.abs(level - expected[index])),
  );
  return {
    passed: error <= slack,
    text: `patches ${colors.join(' ')} are off by ${error}, expected at most ${slack}`,
  };
}

function listPictures({ asset }: CheckContext): Preview[] {
  const thumbnail = asset.thumbnails.find(({ key }) => key === asset.thumbKey);
  return [
    { ...thumbnail, label: 'thumbnail', url: asset.thumbUrl },
    ...asset.renditions,
  ];
}

async function decodePatches({ url, width, height }: Preview) {
  const pixels = await decodeRaw(
    url,
    '-frames:v 1 -vf scale=flags=accurate_rnd+full_chroma_int,format=rgb24 -f rawvideo',
  );
  return PATCH_CENTERS.map(x => {
    const offset = 3 * (Math.floor(height / 2) * width + Math.floor(x * width));
    return [...pixels.subarray(offset, offset + 3)];
  });
}

export function checkColor(
  context: CheckContext,
  { slack }: { slack: number },
) {
  return measurePreviews(listPictures(context), async picture =>
    comparePatches(await decodePatches(picture), slack),
  );
}

/** The chart has alpha 0, so only a premultiplied reading shows it. */
export function checkGlow(context: CheckContext) {
  return measurePreviews(listPictures(context), async picture => {
    const [, , redPatch] = await decodePatches(picture);
    return {
      passed: redPatch[0] - redPatch[1] >= MIN_RED_EXCESS,
      text: `red patch ${redPatch}, expected R - G of at least ${MIN_RED_EXCESS}`,
    };
  });
}

async function decodeGrayRow(url: string, frame: number, y: number) {
  const row = await decodeRaw(
    url,
    `-frames:v 1 -vf trim=start_frame=${frame},format=gray,crop=iw:1:0:${y} -f rawvideo`,
  );
  if (row.length === 0) {
    throw new Error(`The rendition has no frame ${frame}`);
  }
  return [...row];
}

/** The clip shows a moving vertical bar. Scaling hides combing, so only the largest rendition counts. */
export function checkCombing({ asset }: CheckContext) {
  const largestHeight = maxBy(asset.renditions, ({ height }) => height).height;
  const frame = Math.floor(asset.frameTiming.frameCount / 2);
  return measurePreviews(
    asset.renditions.filter(({ height }) => height === largestHeight),
    async ({ url, height }) => {
      const upperRow = await decodeGrayRow(url, frame, height / 2);
      const lowerRow = await decodeGrayRow(url, frame, height / 2 + 1);
      const combedCount = upperRow.filter(
        (level, x) => Math.abs(level - lowerRow[x]) >= MIN_COMB_DIFFERENCE,
      ).length;
      return {
        passed: combedCount === 0,
        text: `${combedCount} combed pixels, expected 0`,
      };
    },
  );
}

/** The clip is grey, below white lines of the vertical blanking interval. */
export async function checkBlanking(context: CheckContext) {
  const { height } = context.asset;
  const topRows = await measurePreviews(
    listPictures(context),
    async ({ url }) => {
      const level = Math.round(mean(await decodeGrayRow(url, 0, 0)));
      return {
        passed: Math.abs(level - TOP_ROW_LEVEL) <= TOP_ROW_TOLERANCE,
        text: `top row ${level}, expected ${TOP_ROW_LEVEL}`,
      };
    },
  );
  return [
    {
      passed: height === PAL_LINE_COUNT,
      text: `${height} lines, expected ${PAL_LINE_COUNT}`,
    },
    ...topRows,
  ];
}
