import type { ComparisonSide } from '../../../domain/frameMapping';
import type { PictureScale } from '../../../domain/schemas/comparisons';
import type { Media } from '../../../domain/schemas/media';
import {
  fitPicture,
  type PictureGeometry,
  type Size,
  type StageGeometry,
} from '../playback/zoomGeometry';
import type { BySide } from './engine/alignment';

const PANE_GAP = 2;
/** A label lies beside its picture where there is this much room. */
const MIN_LABEL_WIDTH = 72;
/** A page's label holds no time. The size includes its margins. */
const PAGE_LABEL_SIZE = { width: 44, height: 32 };

export interface PaneBounds extends Size {
  left: number;
  top: number;
}

/** Side by side in a wide window, or where that makes the pictures larger. Waveforms are always stacked. */
export function splitStage(
  stage: Size,
  media: Pick<Media, 'width' | 'height'>,
  isWideWindow: boolean,
): BySide<PaneBounds> {
  const column = { ...stage, width: (stage.width - PANE_GAP) / 2 };
  const row = { ...stage, height: (stage.height - PANE_GAP) / 2 };
  const isSideBySide =
    Boolean(media.width) &&
    (isWideWindow ||
      fitPicture(media, column).width > fitPicture(media, row).width);
  const size = isSideBySide ? column : row;
  return {
    from: { ...size, left: 0, top: 0 },
    to: {
      ...size,
      left: stage.width - size.width,
      top: stage.height - size.height,
    },
  };
}

/** A version label's offset from the corner of its pane. A page has text in its corner, so its label also moves above it. */
export function placeLabel(
  pane: Size,
  picture: Size,
  isPage: boolean,
): { x: number; y: number } {
  const x = (pane.width - picture.width) / 2;
  const y = (pane.height - picture.height) / 2;
  if (x >= (isPage ? PAGE_LABEL_SIZE.width : MIN_LABEL_WIDTH)) {
    return { x: 0, y };
  }
  const isAbove = isPage && y >= PAGE_LABEL_SIZE.height;
  return { x, y: isAbove ? y - PAGE_LABEL_SIZE.height : y };
}

/** Sizes the picture of `side` so that its content lies on that of the other side, which is fitted. */
export function alignPicture(
  side: ComparisonSide,
  { stage, picture }: StageGeometry,
  { x, y }: PictureScale,
): PictureGeometry {
  const { width, height } = picture;
  return {
    stage,
    referencePicture: picture,
    picture:
      side === 'from'
        ? { width: width * x, height: height * y }
        : { width: width / x, height: height / y },
  };
}

/** The width on screen of the visible part of the picture, which the wipe crosses. */
export function getWipeTrackWidth(
  scale: number,
  { stage, picture }: StageGeometry,
): number {
  'worklet';
  return Math.min(stage.width, picture.width * scale);
}

/** The wipe's distance to the right of the stage's centre. */
export function getWipeOffset(
  wipePosition: number,
  scale: number,
  geometry: StageGeometry,
): number {
  'worklet';
  return (wipePosition - 0.5) * getWipeTrackWidth(scale, geometry);
}

/** The fraction of the stage's height that the picture fills, so that the wipe's line ends with it. */
export function getWipeLineScale(
  scale: number,
  { stage, picture }: StageGeometry,
): number {
  'worklet';
  return Math.min(1, (picture.height * scale) / Math.max(1, stage.height));
}
