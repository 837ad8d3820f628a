import { clamp } from 'es-toolkit';
import {
  usePinchGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { THUMB_SIZES } from '../../../../domain/schemas/collections';
import type { ViewControls } from '../hooks/useViewPrefs';
import type { TileView } from '../viewPrefs';

/** The pinch scales at which the size changes by one step, and by two. */
const STEP_SCALES = [1.2, 2.6];
const PREVIEW_DAMPING = 0.25;
const SETTLE_MS = 150;

/** A pinch of the grid, which changes its size on release. `previewScale` follows the fingers. */
export function usePinchResize(
  view: TileView,
  updateView: ViewControls['updateView'],
): {
  gesture: PinchGesture;
  previewScale: SharedValue<number>;
} {
  const previewScale = useSharedValue(1);

  const resizeTiles = (scale: number): void => {
    const stepCount =
      STEP_SCALES.filter(threshold => scale >= threshold).length -
      STEP_SCALES.filter(threshold => scale <= 1 / threshold).length;
    const index = THUMB_SIZES.indexOf(view.thumbSize) + stepCount;
    const thumbSize = THUMB_SIZES[clamp(index, 0, THUMB_SIZES.length - 1)];
    if (thumbSize !== view.thumbSize) {
      updateView({ thumbSize });
    }
  };

  const gesture = usePinchGesture({
    enabled: view.layout === 'grid',
    onUpdate: event => previewScale.set(event.scale ** PREVIEW_DAMPING),
    onDeactivate: event => {
      previewScale.set(withTiming(1, { duration: SETTLE_MS }));
      scheduleOnRN(resizeTiles, event.scale);
    },
  });
  return { gesture, previewScale };
}
