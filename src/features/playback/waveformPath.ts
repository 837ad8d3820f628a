import { range } from 'es-toolkit';
import type { Size } from './zoomGeometry';

export const WAVEFORM_BAR_WIDTH = 2;
const BAR_PITCH = 4;
/** Quiet recordings are drawn larger, by at most the inverse of this. */
const MIN_REFERENCE_PEAK = 0.25;

/** An SVG path of vertical strokes. Each shows the highest of the peaks that it spans. */
export function buildWaveformPath(
  peaks: readonly number[],
  { width, height }: Size,
): string {
  const barCount = Math.max(1, Math.floor(width / BAR_PITCH));
  const referencePeak = Math.max(MIN_REFERENCE_PEAK, ...peaks);
  return range(barCount)
    .map(barIndex => {
      const start = Math.floor((barIndex * peaks.length) / barCount);
      const end = Math.ceil(((barIndex + 1) * peaks.length) / barCount);
      const peak = Math.max(0, ...peaks.slice(start, end)) / referencePeak;
      const length = Math.max(0.1, peak * (height - WAVEFORM_BAR_WIDTH));
      const x = ((barIndex + 0.5) * width) / barCount;
      const y = (height - length) / 2;
      return `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}
