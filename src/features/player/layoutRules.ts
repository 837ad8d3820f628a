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
  return clamp(Math.round(windowWidth * 0.34), 360, 400);
}

/**
 * The height of stage and transport above an expanded panel. With `isFixed` it is the same for all
 * media, so that the review bar stays under the thumb from one asset to the next.
 */
export function getStackedMediaHeight(
  windowSize: Size,
  media: Media | undefined,
  isFixed: boolean,
): number {
  const maxHeight = windowSize.height * MAX_MEDIA_HEIGHT_FRACTION;
  const aspectRatio = Math.min(
    16 / 9,
    media?.width && media.height ? media.width / media.height : Infinity,
  );
  const fittedHeight =
    windowSize.width / aspectRatio +
    (isPlayable(media) ? TRANSPORT_HEIGHT : CONTROL_ROW_HEIGHT);
  return Math.ceil(isFixed ? maxHeight : Math.min(fittedHeight, maxHeight));
}
