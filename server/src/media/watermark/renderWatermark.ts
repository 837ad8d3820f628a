import { range } from 'es-toolkit';
import sharp from 'sharp';
import { layOutText } from '../../platform/text/layOutText';
import { outlineText } from '../../platform/text/outlineText';
import type { Size } from '../sizes';
import type { Watermark } from './watermark';

const MIN_FONT_SIZE = 10;
/** Of the square root of the picture's area, so that portrait and landscape match. */
const FONT_SIZE_FRACTION = 1 / 38;
const MAX_WIDTH_FRACTION = 0.8;
const OPACITY = 0.45;
// In ems.
const LINE_HEIGHT = 1.3;
const PADDING = 0.3;
const COLUMN_GAP = 11;
const ROW_GAP = 7;
const RENDER_TIMEOUT_SECONDS = 120;

interface Label extends Size {
  svg: string;
  fontSize: number;
}

/** The last line is never the viewer's text, so a typed name cannot pass for a proven address. */
async function drawLabel(
  { label, isVerified, date }: Watermark,
  picture: Size,
): Promise<Label> {
  const size = Math.max(
    MIN_FONT_SIZE,
    Math.sqrt(picture.width * picture.height) * FONT_SIZE_FRACTION,
  );
  const style = { size, weight: 600 } as const;
  const labelLines = await layOutText(
    label,
    style,
    picture.width * MAX_WIDTH_FRACTION,
  );
  const lines = await Promise.all(
    [
      ...labelLines.map(line => line.text),
      `${isVerified ? 'Verified' : 'Guest'} · ${date}`,
    ].map(text => outlineText(text, style)),
  );
  const width = Math.max(...lines.map(line => line.width)) + 2 * PADDING * size;
  const height = (lines.length * LINE_HEIGHT + 2 * PADDING) * size;
  const scale = Math.min(1, picture.width / width, picture.height / height);
  const glyphs = lines
    .map(
      (line, index) =>
        `<g transform="translate(${(width - line.width) / 2} ${(index + 1) * LINE_HEIGHT * size})">${line.svg}</g>`,
    )
    .join('');
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
    fontSize: size * scale,
    // White with a black outline shows on any picture.
    svg: `<g opacity="${OPACITY}" transform="scale(${scale})">
      <g stroke="#000" stroke-width="150" stroke-linejoin="round">${glyphs}</g>
      <g fill="#fff">${glyphs}</g>
    </g>`,
  };
}

function createSvg({ width, height }: Size, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

/** Writes the label for a video of `size`, as a PNG. */
export async function writeWatermarkLabel(
  watermark: Watermark,
  size: Size,
  path: string,
): Promise<void> {
  const label = await drawLabel(watermark, size);
  await sharp(createSvg(label, label.svg)).png().toFile(path);
}

/** A column of staggered labels, as high as the picture, that tiles across it and down its frames. */
async function drawColumn(watermark: Watermark, size: Size): Promise<Buffer> {
  const label = await drawLabel(watermark, size);
  const countCells = (length: number, cellLength: number): number =>
    Math.max(1, Math.round(length / cellLength));
  const width = Math.max(
    label.width,
    Math.ceil(
      size.width /
        countCells(size.width, label.width + COLUMN_GAP * label.fontSize),
    ),
  );
  const rowCount = countCells(
    size.height,
    label.height + ROW_GAP * label.fontSize,
  );
  const copies = range(rowCount).flatMap(row => {
    const y = ((row + 0.5) * size.height) / rowCount - label.height / 2;
    return (row % 2 === 0 ? [width / 2] : [0, width]).map(
      centerX =>
        `<use href="#label" x="${centerX - label.width / 2}" y="${y}"/>`,
    );
  });
  return createSvg(
    { width, height: size.height },
    `<defs><g id="label">${label.svg}</g></defs>${copies.join('')}`,
  );
}

/** Marks a preview that the pipeline encoded, in its own format and on every frame. */
export async function renderMarkedPicture(
  watermark: Watermark,
  preview: Buffer,
): Promise<Buffer> {
  const image = sharp(preview, { animated: true, limitInputPixels: false });
  const { format, width, height, pageHeight, chromaSubsampling } =
    await image.metadata();
  const input = await drawColumn(watermark, {
    width,
    height: pageHeight ?? height,
  });
  return image
    .composite([{ input, tile: true, gravity: 'northwest' }])
    .toFormat(format, { effort: 1, quality: 90, chromaSubsampling })
    .timeout({ seconds: RENDER_TIMEOUT_SECONDS })
    .toBuffer();
}
