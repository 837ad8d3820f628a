import { clamp } from 'es-toolkit';
import type { Media } from '../../../domain/schemas/media';
import { TABLET_MIN_WIDTH } from '../../shared/theme/metrics';
import {
  CONTROL_ROW_HEIGHT,
  TRANSPORT_HEIGHT,
} from '../playback/components/transport/transportMetrics';
import { isPlayable } from '../playback/mediaKinds';
import type { Size } from '../playback/zoomGeometry';

const MAX_LANDSCAPE_PHONE_HEIGHT = 500;
const MAX_MEDIA_HEIGHT_FRACTION = 0.47;
const ENLARGED_PANEL_STAGE_FRACTION = 0.18;
/** On a short screen. The stage shrinks further only to keep the panel's content at its `min`. */
const STAGE_HEIGHTS = { compact: 108, min: 72 };
/** One whole comment, or its author and first two lines. */
const PANEL_CONTENT_HEIGHTS = { compact: 112, min: 90 };
/** The collapsed panel on a short screen, with its line of decisions. */
const TALLEST_COLLAPSED_PANEL_HEIGHT = 196;
const RESTING_COMPOSER_HEIGHT = 80;
/** In a lower window, a four-line input leaves no room for the panel's content. */
const MIN_FULL_INPUT_WINDOW_HEIGHT = 600;
/** The panel's parts are designed for the narrowest phone. */
const MIN_PANEL_WIDTH = 320;
const MIN_TALL_WINDOW_HEIGHT = 750;
export const FILMSTRIP_HEIGHT = 86;

/**
 * - `stacked`: the panel under the stage, on an upright screen.
 * - `split`: the panel beside the stage, on a tablet on its side.
 * - `immersive`: controls over a stage that fills the screen.
 */
export type LayoutKind = 'stacked' | 'split' | 'immersive';

export function chooseLayout(
  { width, height }: Size,
  isFullScreen: boolean,
): LayoutKind {
  if (isFullScreen || (width > height && height < MAX_LANDSCAPE_PHONE_HEIGHT)) {
    return 'immersive';
  }
  return width >= TABLET_MIN_WIDTH && width > height ? 'split' : 'stacked';
}

export function getSidePanelWidth(windowWidth: number): number {
  return windowWidth < TABLET_MIN_WIDTH
    ? MIN_PANEL_WIDTH
    : clamp(Math.round(windowWidth * 0.34), 360, 400);
}

/** Whether the panel, at its normal size, shows no more than a comment or two. */
export function isShortWindow({ height }: Size): boolean {
  return height < MIN_TALL_WINDOW_HEIGHT;
}

export function hasRoomForFullInput({ height }: Size): boolean {
  return height >= MIN_FULL_INPUT_WINDOW_HEIGHT;
}

function getControlsHeight(media: Media | undefined): number {
  return isPlayable(media) ? TRANSPORT_HEIGHT : CONTROL_ROW_HEIGHT;
}

/**
 * The preferred height of stage and transport above the panel. With `isFixed` it is the same for all
 * media, so that the review bar stays under the thumb from one asset to the next.
 */
export function getStackedMediaHeight(
  windowSize: Size,
  media: Media | undefined,
  isFixed: boolean,
): number {
  const maxHeight = windowSize.height * MAX_MEDIA_HEIGHT_FRACTION;
  // A document has no size of its own, so its first page decides.
  const size = media?.pageCount ? media.thumbnails.at(-1) : media;
  const aspectRatio = Math.min(
    16 / 9,
    size?.width && size.height ? size.width / size.height : Infinity,
  );
  const fittedHeight =
    windowSize.width / aspectRatio + getControlsHeight(media);
  return Math.ceil(isFixed ? maxHeight : Math.min(fittedHeight, maxHeight));
}

export interface PanelHeights {
  /** The parts that stay when the panel is collapsed, the review bar among them. */
  collapsed: number;
  reviewBar: number;
  notices: number;
  /** The composer while it holds a draft or a refused comment, and otherwise 0. */
  draft: number;
}

interface StackedSpace {
  windowSize: Size;
  /** The room for media and panel together; 0 until it is measured. */
  bodyHeight: number;
  media: Media | undefined;
  panelHeights: PanelHeights;
  isFixed: boolean;
  showsFilmstrip: boolean;
  hidesReviewBar: boolean;
}

/** Whether a draft leaves too little of `maxPanelHeight` for the panel's content and the review bar together. */
export function displacesReviewBar(
  { collapsed, notices, draft }: PanelHeights,
  maxPanelHeight: number,
): boolean {
  return (
    draft > 0 &&
    maxPanelHeight - collapsed - notices < PANEL_CONTENT_HEIGHTS.min
  );
}

/** The panel's height under the smallest stage. */
export function getMaxLowerPanelHeight(
  bodyHeight: number,
  media: Media | undefined,
): number {
  return bodyHeight - STAGE_HEIGHTS.min - getControlsHeight(media);
}

/** The media's height above a normal and an enlarged panel. On a short screen, the stage yields to the panel. */
export function divideStackedHeight({
  windowSize,
  bodyHeight,
  media,
  panelHeights,
  isFixed,
  showsFilmstrip,
  hidesReviewBar,
}: StackedSpace): { mediaHeight: number; enlargedMediaHeight: number } {
  const preferredHeight =
    getStackedMediaHeight(windowSize, media, isFixed) +
    (showsFilmstrip ? FILMSTRIP_HEIGHT : 0);
  const { collapsed, notices, draft, reviewBar } = panelHeights;
  const fullPanelHeight = isFixed
    ? TALLEST_COLLAPSED_PANEL_HEIGHT +
      Math.max(0, draft - RESTING_COMPOSER_HEIGHT)
    : collapsed + notices;
  const panelHeight = fullPanelHeight - (hidesReviewBar ? reviewBar : 0);
  const controlsHeight = getControlsHeight(media);
  const flexibleHeight = bodyHeight - panelHeight - controlsHeight;
  const maxStageHeight = Math.max(
    flexibleHeight - PANEL_CONTENT_HEIGHTS.compact,
    clamp(
      flexibleHeight - PANEL_CONTENT_HEIGHTS.min,
      STAGE_HEIGHTS.min,
      STAGE_HEIGHTS.compact,
    ),
  );
  const mediaHeight =
    bodyHeight > 0
      ? Math.min(preferredHeight, maxStageHeight + controlsHeight)
      : preferredHeight;
  return {
    mediaHeight,
    enlargedMediaHeight: clamp(
      Math.round(windowSize.height * ENLARGED_PANEL_STAGE_FRACTION),
      STAGE_HEIGHTS.compact,
      mediaHeight - controlsHeight,
    ),
  };
}
