import type { ScrubSheet, TileGrid } from '../../../domain/schemas/media';

export const FINEST_SCRUB_LEVEL = 3;
const LEVEL_DISTANCE = 48;
const FINEST_POINTS_PER_FRAME = 6;
// Even a short clip slows to this fraction of its full speed.
const MAX_FINEST_SPEED = 1 / 8;

/** 0 on the bar, rising as the finger moves `distanceY` points above or below it. */
export function getScrubLevel(distanceY: number): number {
  'worklet';
  return Math.min(
    Math.floor(Math.abs(distanceY) / LEVEL_DISTANCE),
    FINEST_SCRUB_LEVEL,
  );
}

/** The levels are evenly spaced in ratio, from the whole clip across the bar down to single frames. */
export function getScrubMsPerPoint(
  level: number,
  fullSpeedMsPerPoint: number,
  frameDurationMs: number,
): number {
  'worklet';
  const finestSpeed = Math.min(
    MAX_FINEST_SPEED,
    frameDurationMs / FINEST_POINTS_PER_FRAME / fullSpeedMsPerPoint,
  );
  return fullSpeedMsPerPoint * finestSpeed ** (level / FINEST_SCRUB_LEVEL);
}

export function locateTile(
  sheet: ScrubSheet,
  timeMs: number,
): { column: number; row: number } {
  'worklet';
  const tileIndex = Math.min(
    Math.floor(timeMs / sheet.intervalMs),
    sheet.tileCount - 1,
  );
  return {
    column: tileIndex % sheet.columnCount,
    row: Math.floor(tileIndex / sheet.columnCount),
  };
}

function getPageDurationMs({
  columnCount,
  rowCount,
  intervalMs,
}: TileGrid): number {
  return columnCount * rowCount * intervalMs;
}

/** Which image of the sheet's `detail` holds `timeMs`; null if it has no `detail`. */
export function getDetailPageIndex(
  { detail }: ScrubSheet,
  timeMs: number,
): number | null {
  return detail
    ? Math.min(
        Math.floor(timeMs / getPageDurationMs(detail)),
        detail.keys.length - 1,
      )
    : null;
}

/** One image of the sheet's `detail`, as a sheet whose first tile shows `startMs`. */
export function getDetailPage(
  { detail, tileWidth, tileHeight }: ScrubSheet,
  pageIndex: number,
): { sheet: ScrubSheet; startMs: number } | undefined {
  const key = detail?.keys[pageIndex];
  if (!detail || !key) {
    return undefined;
  }
  const tileCount =
    detail.tileCount - pageIndex * detail.columnCount * detail.rowCount;
  return {
    sheet: { ...detail, key, tileCount, tileWidth, tileHeight },
    startMs: pageIndex * getPageDurationMs(detail),
  };
}
