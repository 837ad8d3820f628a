import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_SCALE, panViewport, zoomViewport } from '../zoomGeometry';
import type { Pager } from './usePager';
import type { Zoom } from './useZoom';

/** Drags that start this close to the left edge belong to the system's back swipe. */
const BACK_SWIPE_EDGE_WIDTH = 20;
const MIN_DRAG_DISTANCE = 8;
/** A pinch that ends below this scale returns to 100%, so that paging works again. */
const SNAP_TO_FIT_SCALE = 1.05;
const MOMENTUM_MS = 600;
// A cubic ease-out starts at three times its mean speed, which then equals the finger's.
const MOMENTUM_SECONDS = MOMENTUM_MS / 1000 / 3;

interface Options {
  zoom: Zoom;
  pager: Pager;
  canZoom: boolean;
  /** False while the overlay takes one-finger gestures. */
  handlesOneFinger: boolean;
}

/** Pinch, pan and paging. All of it runs on the UI thread. */
export function useStageGestures({
  zoom,
  pager,
  canZoom,
  handlesOneFinger,
}: Options): ComposedGesture {
  const {
    store,
    scale,
    geometry,
    getViewport,
    setCenter,
    setViewport,
    zoomTo,
  } = zoom;
  const { dragPages, releasePages } = pager;
  // Decided when a drag starts, so that reaching the picture's edge never turns it into a swipe.
  const isPaging = useSharedValue(false);

  const reportPinchStart = (): void => store.setState({ isPinching: true });

  const cancelPaging = (): void => {
    'worklet';
    if (isPaging.get()) {
      isPaging.set(false);
      releasePages(0, 0);
    }
  };

  // Never disabled: that resets the view's `touch-action`, and a browser then takes the swipes.
  const pinchGesture = usePinchGesture({
    onActivate: () => {
      'worklet';
      cancelPaging();
      if (canZoom) {
        scheduleOnRN(reportPinchStart);
      }
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const viewport = zoomViewport(
        getViewport(),
        canZoom ? scale.get() * scaleChange : MIN_SCALE,
        { x: focalX, y: focalY },
        geometry.get(),
      );
      setViewport(viewport, 0);
    },
    onDeactivate: () => {
      'worklet';
      const snapsToFit = scale.get() < SNAP_TO_FIT_SCALE;
      zoomTo(snapsToFit ? MIN_SCALE : scale.get(), null, snapsToFit);
    },
  });

  const panGesture = usePanGesture({
    minPointers: handlesOneFinger ? 1 : 2,
    minDistance: MIN_DRAG_DISTANCE,
    averageTouches: true,
    hitSlop: { left: -BACK_SWIPE_EDGE_WIDTH },
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      isPaging.set(scale.get() === MIN_SCALE && numberOfPointers === 1);
    },
    onUpdate: ({ translationX, changeX, changeY }) => {
      'worklet';
      if (isPaging.get()) {
        dragPages(translationX);
      } else {
        const offset = { x: changeX, y: changeY };
        setCenter(panViewport(getViewport(), offset, geometry.get()), 0);
      }
    },
    onDeactivate: ({ translationX, velocityX, velocityY, canceled }) => {
      'worklet';
      if (canceled) {
        cancelPaging();
      } else if (isPaging.get()) {
        isPaging.set(false);
        releasePages(translationX, velocityX);
      } else if (scale.get() >= SNAP_TO_FIT_SCALE) {
        const offset = {
          x: velocityX * MOMENTUM_SECONDS,
          y: velocityY * MOMENTUM_SECONDS,
        };
        setCenter(
          panViewport(getViewport(), offset, geometry.get()),
          MOMENTUM_MS,
        );
      }
    },
  });

  return useSimultaneousGestures(pinchGesture, panGesture);
}
