// Each image's child process loads this file. Importing es-toolkit would add half to its start.

const THUMBNAIL_LONG_SIDES = [320, 640, 1280];

export interface Size {
  width: number;
  height: number;
}

export interface PictureFile extends Size {
  fileName: string;
}

export function isHighDefinition({ width, height }: Size): boolean {
  return Math.max(width, height) >= 1280 || Math.min(width, height) > 576;
}

/** Never enlarges. Both sides are rounded to a multiple of `step`. */
export function shrinkSize(
  { width, height }: Size,
  scale: number,
  step = 1,
): Size {
  const shrinkSide = (length: number): number => {
    const stepCount = Math.min(
      Math.round((length * scale) / step),
      Math.floor(length / step),
    );
    return Math.max(1, stepCount) * step;
  };
  return { width: shrinkSide(width), height: shrinkSide(height) };
}

export function fitLongSide(size: Size, longSide: number, step = 1): Size {
  return shrinkSize(size, longSide / Math.max(size.width, size.height), step);
}

/** Ascending. A small picture gets fewer sizes. */
export function listThumbnailFiles(size: Size, step = 1): PictureFile[] {
  const files = THUMBNAIL_LONG_SIDES.map(longSide => ({
    ...fitLongSide(size, longSide, step),
    fileName: `thumb-${longSide}.jpg`,
  }));
  const areas = files.map(({ width, height }) => width * height);
  return files.filter((_file, index) => areas[index] !== areas[index - 1]);
}
