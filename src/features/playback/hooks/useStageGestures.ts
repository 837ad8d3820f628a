import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  MIN_SCALE,
  panViewport,
  zoomViewport,
  type Point,
} from '../zoomGeometry';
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
  /** Takes vertical swipes. Null for anything but a document. */
  documentPager: Pager | null;
  canZoom: boolean;
  /** False while the overlay takes one-finger gestures. */
  handlesOneFinger: boolean;
}

/** Pinch, pan and paging. All of it runs on the UI thread. */
export function useStageGestures({
  zoom,
  pager,
  documentPager,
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
  const pagers = { x: pager, y: documentPager };
  // Decided when a drag starts, so that reaching the picture's edge never turns it into a swipe.
  const pagingAxis = useSharedValue<'x' | 'y' | null>(null);
  const touchOrigin = useSharedValue({ x: 0, y: 0 });

  const reportPinchStart = (): void => store.setState({ isPinching: true });

  const endPaging = (translation: Point, velocity: Point): void => {
    'worklet';
    const axis = pagingAxis.get();
    if (axis) {
      pagingAxis.set(null);
      pagers[axis]?.releasePages(translation[axis], velocity[axis]);
    }
  };

  const cancelPaging = (): void => {
    'worklet';
    endPaging({ x: 0, y: 0 }, { x: 0, y: 0 });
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
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      // The translation restarts from 0 at activation, so it cannot tell the direction.
      touchOrigin.set({ x: absoluteX, y: absoluteY });
    },
    onActivate: ({ numberOfPointers, absoluteX, absoluteY }) => {
      'worklet';
      const { x, y } = touchOrigin.get();
      const axis =
        documentPager && Math.abs(absoluteY - y) > Math.abs(absoluteX - x)
          ? 'y'
          : 'x';
      pagingAxis.set(
        scale.get() === MIN_SCALE && numberOfPointers === 1 ? axis : null,
      );
    },
    onUpdate: ({ translationX, translationY, changeX, changeY }) => {
      'worklet';
      const axis = pagingAxis.get();
      if (axis) {
        pagers[axis]?.dragPages(axis === 'x' ? translationX : translationY);
      } else {
        const offset = { x: changeX, y: changeY };
        setCenter(panViewport(getViewport(), offset, geometry.get()), 0);
      }
    },
    onDeactivate: ({
      translationX,
      translationY,
      velocityX,
      velocityY,
      canceled,
    }) => {
      'worklet';
      if (canceled) {
        cancelPaging();
      } else if (pagingAxis.get()) {
        endPaging(
          { x: translationX, y: translationY },
          { x: velocityX, y: velocityY },
        );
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
