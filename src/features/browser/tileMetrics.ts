import { sumBy } from 'es-toolkit';
import { THUMB_SIZES } from '../../../domain/schemas/collections';
import type { Thumbnail } from '../../../domain/schemas/media';
import { MIN_TOUCH_SIZE, SPACE } from '../../shared/theme/metrics';
import type { ColumnCounts } from './rows';
import { DEFAULT_VIEW, type ViewPrefs } from './viewPrefs';

type SizeTable = Record<
  ViewPrefs['aspect'],
  Record<ViewPrefs['thumbSize'], number>
>;

const ASPECT_RATIOS = { '16:9': 16 / 9, '1:1': 1, '9:16': 9 / 16 };

/** The columns of a grid at `PHONE_WIDTH`. */
const PHONE_COLUMN_COUNTS: SizeTable = {
  '16:9': { S: 3, M: 2, L: 1 },
  '1:1': { S: 4, M: 2, L: 1 },
  '9:16': { S: 4, M: 3, L: 2 },
};
const PHONE_WIDTH = 390;
const PHONE_FOLDER_COLUMN_COUNT = 2;
/** The narrowest tiles that show about ten characters of a name. */
const MIN_TILE_WIDTHS = { asset: 76, folder: 166 };
const MIN_WIDTH_FOR_ONE_LINE_NAME = 132;

const LIST_THUMB_HEIGHTS: SizeTable = {
  '16:9': { S: 36, M: 58, L: 82 },
  '1:1': { S: 40, M: 64, L: 104 },
  '9:16': { S: 52, M: 84, L: 144 },
};

export const GROUP_HEADER_HEIGHT = MIN_TOUCH_SIZE;
export const LIST_GAP = 12;
/** A list becomes a table once the default columns leave names this much. */
const PREFERRED_NAME_COLUMN_WIDTH = 240;
/** Added columns narrow the names to this before the table scrolls. */
const MIN_NAME_COLUMN_WIDTH = 200;
const TABLE_COLUMN_WIDTHS: Record<string, number> = {
  rating: 96,
  size: 96,
  duration: 96,
  date: 112,
  tags: 160,
};
const DEFAULT_TABLE_COLUMN_WIDTH = 128;

export interface TileMetrics {
  variant: 'grid' | 'list' | 'table';
  columnCounts: ColumnCounts;
  columnGap: number;
  thumbSize: { width: number; height: number };
  folderWidth: number;
  /** The width available to a tile's name and fields. */
  textWidth: number;
  /** A narrow grid tile gives its name a whole line, and its extension and menu the next. */
  hasExtensionLine: boolean;
  /** Exceeds the available width when a table has too many columns to fit. */
  contentWidth: number;
  /** How far the content scrolls horizontally. */
  maxScrollX: number;
}

export function getTableColumnWidth(fieldKey: string): number {
  return TABLE_COLUMN_WIDTHS[fieldKey] ?? DEFAULT_TABLE_COLUMN_WIDTH;
}

function measureGrid(view: ViewPrefs, width: number): TileMetrics {
  const columnGap = view.thumbSize === 'S' ? SPACE.xs : SPACE.sm;
  const scaleColumnCount = (phoneCount: number): number =>
    Math.max(phoneCount, Math.floor((phoneCount * width) / PHONE_WIDTH));
  const getColumnWidth = (columnCount: number): number =>
    (width - 2 * SPACE.md - (columnCount - 1) * columnGap) / columnCount;
  const countFittingColumns = (minWidth: number): number =>
    Math.floor((width - 2 * SPACE.md + columnGap) / (minWidth + columnGap));

  const assetColumnCount = Math.min(
    scaleColumnCount(PHONE_COLUMN_COUNTS[view.aspect][view.thumbSize]),
    // S, M and L differ on the smallest screens too.
    countFittingColumns(MIN_TILE_WIDTHS.asset) -
      THUMB_SIZES.indexOf(view.thumbSize),
  );
  const folderColumnCount = Math.min(
    scaleColumnCount(PHONE_FOLDER_COLUMN_COUNT),
    countFittingColumns(MIN_TILE_WIDTHS.folder),
  );
  const columnCounts = {
    asset: Math.max(1, assetColumnCount),
    folder: Math.max(1, folderColumnCount),
  };
  const tileWidth = getColumnWidth(columnCounts.asset);
  return {
    variant: 'grid',
    columnCounts,
    columnGap,
    thumbSize: {
      width: tileWidth,
      height: Math.round(tileWidth / ASPECT_RATIOS[view.aspect]),
    },
    folderWidth: getColumnWidth(columnCounts.folder),
    textWidth: tileWidth,
    hasExtensionLine: tileWidth < MIN_WIDTH_FOR_ONE_LINE_NAME,
    contentWidth: width,
    maxScrollX: 0,
  };
}

/** The total width of the columns from the first that doesn't fit whole in `availableWidth`. */
function measureHiddenColumns(
  fieldKeys: string[],
  availableWidth: number,
): number {
  const hiddenKeys = fieldKeys.filter(
    (_, index) =>
      sumBy(fieldKeys.slice(0, index + 1), getTableColumnWidth) >
      availableWidth,
  );
  return sumBy(hiddenKeys, getTableColumnWidth);
}

function measureList(
  view: ViewPrefs,
  width: number,
  isTablet: boolean,
): TileMetrics {
  const thumbHeight = LIST_THUMB_HEIGHTS[view.aspect][view.thumbSize];
  const thumbWidth = Math.round(thumbHeight * ASPECT_RATIOS[view.aspect]);
  const fixedWidth = SPACE.md + thumbWidth + LIST_GAP + MIN_TOUCH_SIZE;
  const defaultNameWidth =
    width - fixedWidth - sumBy(DEFAULT_VIEW.visibleFields, getTableColumnWidth);
  const isTable = isTablet && defaultNameWidth >= PREFERRED_NAME_COLUMN_WIDTH;
  const fieldsWidth = width - fixedWidth - MIN_NAME_COLUMN_WIDTH;
  // The name column takes the remainder, so that the screen's edge cuts no column.
  const contentWidth =
    width +
    (isTable ? measureHiddenColumns(view.visibleFields, fieldsWidth) : 0);
  return {
    variant: isTable ? 'table' : 'list',
    columnCounts: { asset: 1, folder: 1 },
    columnGap: 0,
    thumbSize: { width: thumbWidth, height: thumbHeight },
    folderWidth: contentWidth,
    textWidth: contentWidth - fixedWidth,
    hasExtensionLine: false,
    contentWidth,
    maxScrollX: contentWidth - width,
  };
}

export function measureTiles(
  view: ViewPrefs,
  width: number,
  isTablet: boolean,
): TileMetrics {
  return view.layout === 'grid'
    ? measureGrid(view, width)
    : measureList(view, width, isTablet);
}

// A slight enlargement is invisible, and the next size has four times the pixels.
const MAX_THUMBNAIL_ENLARGEMENT = 1.2;

/** The smallest of the ascending `thumbnails` that is sharp in a frame of `size` points. */
export function chooseThumbnail(
  thumbnails: readonly Thumbnail[],
  size: TileMetrics['thumbSize'],
  scaling: ViewPrefs['thumbScaling'],
  pixelRatio: number,
): Thumbnail | undefined {
  const pickScale = scaling === 'fill' ? Math.max : Math.min;
  const isSharp = ({ width, height }: Thumbnail): boolean =>
    pixelRatio * pickScale(size.width / width, size.height / height) <=
    MAX_THUMBNAIL_ENLARGEMENT;
  return thumbnails.find(isSharp) ?? thumbnails.at(-1);
}
