import { formatChain } from './filters';

/** The label, as a PNG in the scratch directory. So no text of a viewer enters a filter graph. */
export const WATERMARK_FILE_NAME = 'watermark.png';

const STEP_SECONDS = 3;
// The R2 sequence, whose consecutive points lie far apart and cover a rectangle evenly.
const STEP_FRACTIONS = { x: 0.7549, y: 0.5698 };

function formatOverlay(start: { x: number; y: number }): string {
  const formatFraction = (axis: 'x' | 'y'): string =>
    `mod(${start[axis]}+floor(t/${STEP_SECONDS})*${STEP_FRACTIONS[axis]},1)`;
  return `overlay=x='(W-w)*${formatFraction('x')}':y='(H-h)*${formatFraction('y')}'`;
}

/** Draws the label twice, half a picture apart, and moves both every few seconds. */
export function buildWatermarkChains(
  inputPad: string,
  outputPad: string,
): string[] {
  return [
    // `overlay` passes on unchanged any frame that is earlier than the label, and times may be negative.
    formatChain(
      [],
      [`movie=${WATERMARK_FILE_NAME}`, 'setpts=-1000000/TB', 'split'],
      ['firstLabel', 'secondLabel'],
    ),
    formatChain(
      [inputPad, 'firstLabel'],
      [formatOverlay({ x: 0.2, y: 0.25 })],
      ['markedOnce'],
    ),
    formatChain(
      ['markedOnce', 'secondLabel'],
      [formatOverlay({ x: 0.7, y: 0.75 })],
      [outputPad],
    ),
  ];
}
