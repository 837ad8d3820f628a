import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { clamp, memoize, range } from 'es-toolkit';
import { isHdr, type ColorTags } from './colorTags';
import { detectFfmpeg } from './ffmpeg';
import { TONE_MAP_FILE_NAME, type FilterFeatures } from './plans/filters';
import type { Source } from './source';
import { createToneMapper, decodeHdrSignal } from './toneMapping';

const LUT_SIDE = 49;
// Of ITU-R BT.1886.
const DISPLAY_GAMMA = 2.4;

/** A 3D table from HDR R'G'B' to BT.709 R'G'B', in the Cube format. */
const formatToneMapLut = memoize(
  (color: ColorTags): string => {
    const mapTone = createToneMapper(color);
    const levels = range(LUT_SIDE).map(step =>
      decodeHdrSignal(step / (LUT_SIDE - 1), color),
    );
    const formatSignal = (light: number): string =>
      (clamp(light, 0, 1) ** (1 / DISPLAY_GAMMA)).toFixed(4);
    const rows = levels.flatMap(blue =>
      levels.flatMap(green =>
        levels.map(red =>
          mapTone([red, green, blue]).map(formatSignal).join(' '),
        ),
      ),
    );
    return `LUT_3D_SIZE ${LUT_SIDE}\n${rows.join('\n')}\n`;
  },
  { getCacheKey: ({ transfer, primaries }) => `${transfer} ${primaries}` },
);

/** Resolves to what `buildPictureFilters` may use, and writes the table that it needs without zscale. */
export async function preparePictureFilters(
  { scratchDirectory }: { scratchDirectory: string },
  { video }: Source,
): Promise<FilterFeatures> {
  const features = await detectFfmpeg();
  if (video && isHdr(video.color) && !features.hasZscale) {
    await writeFile(
      join(scratchDirectory, TONE_MAP_FILE_NAME),
      formatToneMapLut(video.color),
    );
  }
  return features;
}
