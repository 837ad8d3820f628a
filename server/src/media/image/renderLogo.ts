import sharp from 'sharp';
import type { PictureFile } from '../sizes';
import { INPUT_OPTIONS, openImage } from './renderImage';

const WORKING_SIDE = 1600;
// With its margins, three times the size at which screens and mail show it.
const ARTWORK_BOX = { width: 520, height: 104 };
const MARGIN = 20;
const MIN_LIGHT_LUMA = 190;

/** Light artwork gets a dark background, and any other a white one. */
function chooseBackground(rgbaPixels: Buffer): string {
  let [lumaSum, alphaSum] = [0, 0];
  for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = rgbaPixels.subarray(
      offset,
      offset + 4,
    );
    lumaSum += (0.299 * red + 0.587 * green + 0.114 * blue) * alpha;
    alphaSum += alpha;
  }
  return lumaSum > MIN_LIGHT_LUMA * alphaSum ? '#12151a' : '#ffffff';
}

/** Writes a small opaque PNG to the working directory, so that a logo is legible on light and dark pages alike. */
export async function renderLogo(path: string): Promise<PictureFile> {
  const { input } = await openImage(path);
  const decoded = await sharp(input, INPUT_OPTIONS)
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { isOpaque } = await sharp(decoded).stats();
  const margin = isOpaque ? 0 : MARGIN;
  const artwork = isOpaque
    ? sharp(decoded)
    : sharp(decoded).trim({ background: '#00000000' });
  const { data, info } = await artwork
    .resize(
      ARTWORK_BOX.width + 2 * (MARGIN - margin),
      ARTWORK_BOX.height + 2 * (MARGIN - margin),
      { fit: 'inside' },
    )
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const background = chooseBackground(data);
  const fileName = 'logo.png';
  const { width, height } = await sharp(data, {
    raw: { width: info.width, height: info.height, channels: 4 },
  })
    .flatten({ background })
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background,
    })
    .png({ palette: true })
    .toFile(fileName);
  return { fileName, width, height };
}
