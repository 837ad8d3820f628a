import { mean, median, range } from 'es-toolkit';

/** The size of the RGB picture that `classifyFrame` takes. */
export const SAMPLE_SIZE = { width: 96, height: 54 };

/** From the worst thumbnail to the best. A card is text or a logo on a plain ground, as a slate is. */
export const FRAME_CONTENTS = ['black', 'bars', 'card', 'picture'] as const;
export type FrameContent = (typeof FRAME_CONTENTS)[number];

// Of 255. A frame with nothing brighter is black, or early in a fade.
const MIN_PEAK_LEVEL = 48;
const GROUND_TOLERANCE = 6;
const MIN_GROUND_FRACTION = 0.75;
// An ident may cover one of these rows.
const BAR_ROWS = [8, 18, 28];
const MAX_BAR_OFF_LEVEL = 60;
const MIN_BAR_ON_LEVEL = 140;
// Yellow, cyan, green, magenta, red and blue, with up to two blended pixels between neighbours.
const BARS_PATTERN = new RegExp(
  ['110', '011', '010', '101', '100', '001']
    .map(color => `(${color} ){3,}`)
    .join('(... ){0,2}'),
);

/** Whether each of red, green and blue is on (1), off (0), or neither. */
function formatPrimaries(pixel: number[]): string {
  const digits = pixel.map(level =>
    level > MAX_BAR_OFF_LEVEL && level < MIN_BAR_ON_LEVEL
      ? '-'
      : Number(level >= MIN_BAR_ON_LEVEL),
  );
  return `${digits.join('')} `;
}

function hasColorBars(pixels: number[][]): boolean {
  const { width } = SAMPLE_SIZE;
  return BAR_ROWS.map(row => pixels.slice(row * width, (row + 1) * width)).some(
    row => BARS_PATTERN.test(row.map(formatPrimaries).join('')),
  );
}

export function classifyFrame(rgb: Buffer): FrameContent {
  const pixels = range(0, rgb.length, 3).map(offset => [
    ...rgb.subarray(offset, offset + 3),
  ]);
  const levels = pixels.map(mean);
  if (Math.max(...levels) < MIN_PEAK_LEVEL) {
    return 'black';
  }
  if (hasColorBars(pixels)) {
    return 'bars';
  }
  const groundLevel = median(levels);
  const groundFraction = mean(
    levels.map(level =>
      Number(Math.abs(level - groundLevel) <= GROUND_TOLERANCE),
    ),
  );
  return groundFraction >= MIN_GROUND_FRACTION && groundFraction < 1
    ? 'card'
    : 'picture';
}
