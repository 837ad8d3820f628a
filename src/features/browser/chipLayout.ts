import { sumBy } from 'es-toolkit';
import { SPACE } from '../../shared/theme/metrics';

/** Typical widths in points, at the default text size. */
const ICON_CHIP_WIDTH = 38;
const LABEL_GAP = 4;
const CHARACTER_WIDTH = 6.8;

/**
 * How many chips must show only their icon for all to fit `width`. `labels` are in the order in
 * which chips give up their label.
 */
export function countIconOnlyChips(labels: string[], width: number): number {
  const labelsWidth =
    width + SPACE.xs - labels.length * (ICON_CHIP_WIDTH + SPACE.xs);
  const estimateWidthFrom = (index: number): number =>
    sumBy(
      labels.slice(index),
      label => LABEL_GAP + label.length * CHARACTER_WIDTH,
    );
  return labels.filter((_, index) => estimateWidthFrom(index) > labelsWidth)
    .length;
}
