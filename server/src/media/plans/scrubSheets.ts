import { clamp, compact, range } from 'es-toolkit';
import type { ScrubSheet, TileGrid } from '../../../../domain/schemas/media';
import { formatSeconds, toArguments } from '../ffmpeg';
import { fitLongSide } from '../sizes';
import type { FrameRange, VideoPlan } from './encodePlan';
import {
  buildGraphArguments,
  buildJpegFilters,
  formatChain,
  type FilterGraph,
} from './filters';

/** One JPEG after another. The files of consecutive pieces can be concatenated. */
export const TILES_FILE_NAME = 'tiles.mjpeg';

const TILE_LONG_SIDE = 192;
const MIN_TILE_COUNT = 100;
const MAX_TILE_COUNT = 400;
const MIN_DETAIL_INTERVAL_MS = 2000;
const MAX_DETAIL_TILE_COUNT = 6000;
const DETAIL_GRID_SIDE = 10;
const DETAIL_FILE_PATTERN = 'scrub-%d.jpg';

function createSquareGrid(tileCount: number, intervalMs: number): TileGrid {
  const columnCount = Math.ceil(Math.sqrt(tileCount));
  const rowCount = Math.ceil(tileCount / columnCount);
  return { tileCount, intervalMs, columnCount, rowCount };
}

/** About a tile a second, and at most one a frame. The keys of the result are file names. */
export function planScrubSheet({
  source,
  durationMs,
  frameCount,
}: VideoPlan): ScrubSheet {
  const { width, height } = fitLongSide(source.video, TILE_LONG_SIDE, 2);
  const sheet = { key: 'scrub.jpg', tileWidth: width, tileHeight: height };
  if (durationMs <= MAX_TILE_COUNT * MIN_DETAIL_INTERVAL_MS) {
    const count = Math.min(
      frameCount,
      clamp(Math.round(durationMs / 1000), MIN_TILE_COUNT, MAX_TILE_COUNT),
    );
    return { ...sheet, ...createSquareGrid(count, durationMs / count) };
  }
  const intervalMs = Math.max(
    MIN_DETAIL_INTERVAL_MS,
    Math.ceil(durationMs / MAX_DETAIL_TILE_COUNT),
  );
  const tileCount = Math.ceil(durationMs / intervalMs);
  const stride = Math.ceil(tileCount / MAX_TILE_COUNT);
  return {
    ...sheet,
    ...createSquareGrid(Math.ceil(tileCount / stride), stride * intervalMs),
    detail: {
      keys: range(Math.ceil(tileCount / DETAIL_GRID_SIDE ** 2)).map(index =>
        DETAIL_FILE_PATTERN.replace('%d', String(index + 1)),
      ),
      columnCount: DETAIL_GRID_SIDE,
      rowCount: DETAIL_GRID_SIDE,
      tileCount,
      intervalMs,
    },
  };
}

/** The indexes, from `first` up to `end`, of the tiles whose times lie in the range. */
export function getTileRange(
  sheet: ScrubSheet,
  { startMs, endMs }: Pick<FrameRange, 'startMs' | 'endMs'>,
): { first: number; end: number } {
  const { intervalMs, tileCount } = sheet.detail ?? sheet;
  const countBefore = (timeMs: number): number =>
    Math.min(tileCount, Math.ceil(timeMs / intervalMs));
  return { first: countBefore(startMs), end: countBefore(endMs) };
}

/** Turns pictures into tiles. `originMs` is the pictures' timestamp for time 0. */
export function buildTileFilters(
  sheet: ScrubSheet,
  { first, end } = getTileRange(sheet, { startMs: 0, endMs: Infinity }),
  originMs = 0,
): string[] {
  const { intervalMs } = sheet.detail ?? sheet;
  const startTime = formatSeconds(originMs + first * intervalMs);
  return [
    // Rounding up selects the frame that is on screen at each tile's time.
    `fps=1000/${intervalMs}:start_time=${startTime}:round=up:eof_action=pass`,
    ...buildJpegFilters({ width: sheet.tileWidth, height: sheet.tileHeight }),
    // The sound may outlast the picture.
    `tpad=stop_mode=clone:stop=${end - first}`,
    `trim=end_frame=${end - first}`,
  ];
}

/**
 * FFmpeg 7.1 holds every frame of a graph in memory until its earliest output has a new one. So a
 * blank image, dated after any video, comes first. The real one replaces it.
 */
function buildGridFilters({ columnCount, rowCount }: TileGrid): string[] {
  return [
    `tile=${columnCount}x${rowCount}`,
    'tpad=start=1',
    'setpts=(N+1)*1000000/TB',
  ];
}

/** Lays the tiles that `tileFilters` make of `inputPad` out as the sheet and its detail images. */
export function buildSheetGraph(
  sheet: ScrubSheet,
  inputPad: string,
  tileFilters: string[] = [],
): FilterGraph {
  const outputs = compact([
    { pad: 'sheet', grid: sheet, fileArguments: ['-update', '1', sheet.key] },
    sheet.detail && {
      pad: 'detail',
      grid: sheet.detail,
      fileArguments: ['-start_number', '0', DETAIL_FILE_PATTERN],
    },
  ]);
  return {
    chains: [
      formatChain(
        [inputPad],
        [...tileFilters, `split=${outputs.length}`],
        outputs.map(({ pad }) => `${pad}Tiles`),
      ),
      ...outputs.map(({ pad, grid }) => {
        const stride = grid.intervalMs / (sheet.detail ?? sheet).intervalMs;
        const filters = [`framestep=${stride}`, ...buildGridFilters(grid)];
        return formatChain([`${pad}Tiles`], filters, [pad]);
      }),
    ],
    outputArguments: outputs.flatMap(({ pad, fileArguments }) => [
      ...toArguments({ map: `[${pad}]`, fps_mode: 'passthrough', 'q:v': 4 }),
      ...fileArguments,
    ]),
  };
}

/** The sheets, from the concatenated tiles of all pieces. */
export function planJoinedSheets(sheet: ScrubSheet): string[] {
  return [
    ...['-f', 'mjpeg', '-i', TILES_FILE_NAME],
    ...buildGraphArguments([buildSheetGraph(sheet, '0:0')]),
  ];
}
