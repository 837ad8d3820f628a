import { clamp } from 'es-toolkit';
import { SPACE } from '../../shared/theme/metrics';
import type { TileMetrics } from './tileMetrics';

type Columns = Pick<TileMetrics, 'thumbSize' | 'columnGap' | 'columnCounts'>;

/** The width, from the list's left margin, that a row's pictures span. */
export function getSkimWidth({
  thumbSize,
  columnGap,
  columnCounts,
}: Columns): number {
  return columnCounts.asset * (thumbSize.width + columnGap) - columnGap;
}

/** How far `x` is across the picture at `originX`, from 0 to 1. Null if no picture is at `originX`. */
export function getSkimFraction(
  columns: Columns,
  originX: number,
  x: number,
): number | null {
  const { thumbSize, columnGap } = columns;
  const originOffset = originX - SPACE.md;
  if (originOffset < 0 || originOffset > getSkimWidth(columns)) {
    return null;
  }
  const offsetInPicture = originOffset % (thumbSize.width + columnGap);
  return offsetInPicture > thumbSize.width
    ? null
    : clamp((offsetInPicture + x - originX) / thumbSize.width, 0, 1);
}
