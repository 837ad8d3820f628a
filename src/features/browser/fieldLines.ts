export const FIELD_LINE_HEIGHT = 19;

/** Typical widths in points, with the gap that follows, at the default text size. */
const STATUS_WIDTH = 102;
const STATUS_ICON_WIDTH = 18;
const RATING_WIDTH = 55;
const TEXT_WIDTH = 82;
const PATH_WIDTH = 102;

const MIN_WIDTH_FOR_MEDIUM_STARS = 165;
const MIN_WIDTH_FOR_LARGE_STARS = 200;

/** The key of an asset's folder, which is laid out like a field. */
export const PATH_FIELD = 'folder';

export function listLineFields(
  visibleFields: string[],
  showsPath: boolean,
): string[] {
  return showsPath ? [PATH_FIELD, ...visibleFields] : visibleFields;
}

/** Status and Rating are drawn as controls; every other field is plain text. */
export function isControlField(
  fieldKey: string,
): fieldKey is 'status' | 'rating' {
  return fieldKey === 'status' || fieldKey === 'rating';
}

/** Whether a line of `width` is too narrow for the word of a Status. */
export function isCompactWidth(width: number): boolean {
  return width < STATUS_WIDTH + RATING_WIDTH;
}

/** The size of one star on a line of `width`. */
export function getStarSize(width: number): number {
  if (width >= MIN_WIDTH_FOR_LARGE_STARS) {
    return 14;
  }
  return width >= MIN_WIDTH_FOR_MEDIUM_STARS ? 12 : 11;
}

function estimateFieldWidth(fieldKey: string, isCompact: boolean): number {
  switch (fieldKey) {
    case 'status':
      return isCompact ? STATUS_ICON_WIDTH : STATUS_WIDTH;
    case 'rating':
      return RATING_WIDTH;
    case PATH_FIELD:
      return PATH_WIDTH;
    default:
      return TEXT_WIDTH;
  }
}

function canShareLine([firstKey = '']: string[], fieldKey: string): boolean {
  return firstKey === PATH_FIELD
    ? fieldKey === 'rating'
    : isControlField(firstKey) === isControlField(fieldKey);
}

/**
 * Breaks `fieldKeys` into lines, each of controls, of text, or of the path and Rating. The breaks
 * ignore the values, so an edit never changes the height of a tile.
 */
export function breakFieldLines(
  fieldKeys: readonly string[],
  width: number,
): string[][] {
  const lines: string[][] = [];
  let remainingWidth = 0;
  for (const fieldKey of fieldKeys) {
    const fieldWidth = estimateFieldWidth(fieldKey, isCompactWidth(width));
    const line = lines.at(-1);
    if (line && canShareLine(line, fieldKey) && fieldWidth <= remainingWidth) {
      line.push(fieldKey);
      remainingWidth -= fieldWidth;
    } else {
      lines.push([fieldKey]);
      remainingWidth = width - fieldWidth;
    }
  }
  return lines;
}
