import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Point } from '../../../../domain/schemas/annotations';
import type { PictureSize } from '../../../../domain/strokePath';

// In screen pixels. Closer samples add jitter and size, but no shape.
const MIN_SAMPLE_DISTANCE = 2;
// In screen pixels. A shorter drag in `endpoints` mode is a tap.
const MIN_DRAG_DISTANCE = 10;
// Finished points stay this long, so that a stroke does not blink before React has drawn it.
const CLEAR_DELAY_MS = 100;
const COORDINATE_STEPS = 10_000;
// Native touches arrive in the view's own coordinates; browser ones include the ancestors' scale.
const TOUCHES_INCLUDE_ZOOM = Platform.OS === 'web';

/** The picture's size at 100%, and the zoom that an ancestor applies to it. */
export interface PictureGeometry extends PictureSize {
  scale: SharedValue<number>;
}

interface Props extends PictureGeometry {
  label: string;
  /** `path` records every sample. `endpoints` records one point for a tap and two for a drag. */
  mode: 'path' | 'endpoints';
  /** Receives the points of the current touch. */
  livePoints: SharedValue<Point[]>;
  onComplete: (points: Point[]) => void;
}

function toCoordinate(offset: number, length: number): number {
  'worklet';
  const fraction = clamp(offset / length, 0, 1);
  return Math.round(fraction * COORDINATE_STEPS) / COORDINATE_STEPS;
}

/** Covers the picture and tracks one finger in 0–1 coordinates, on the UI thread. */
export function TouchSurface({
  width,
  height,
  scale,
  label,
  mode,
  livePoints,
  onComplete,
}: Props): ReactNode {
  const isTracking = useSharedValue(false);

  const toPoint = (touch: { x: number; y: number }): Point => {
    'worklet';
    const zoom = TOUCHES_INCLUDE_ZOOM ? scale.get() : 1;
    return [
      toCoordinate(touch.x, width * zoom),
      toCoordinate(touch.y, height * zoom),
    ];
  };
  const getScreenDistance = (from: Point, to: Point): number => {
    'worklet';
    return (
      Math.hypot((to[0] - from[0]) * width, (to[1] - from[1]) * height) *
      scale.get()
    );
  };

  const clearUnlessTracking = (): void => {
    'worklet';
    if (!isTracking.get()) {
      livePoints.set([]);
    }
  };
  const completeTouch = (points: Point[]): void => {
    onComplete(points);
    setTimeout(() => scheduleOnUI(clearUnlessTracking), CLEAR_DELAY_MS);
  };

  // The gesture never activates, so a second finger can still start the stage's pinch.
  const gesture = usePanGesture({
    manualActivation: true,
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      const touch = allTouches.length === 1 ? allTouches[0] : undefined;
      isTracking.set(touch !== undefined);
      livePoints.set(touch ? [toPoint(touch)] : []);
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      const touch = changedTouches[0];
      const points = livePoints.get();
      const first = points[0];
      const last = points[points.length - 1];
      if (!isTracking.get() || !touch || !first || !last) {
        return;
      }
      const point = toPoint(touch);
      if (mode === 'endpoints') {
        const isDrag = getScreenDistance(first, point) >= MIN_DRAG_DISTANCE;
        livePoints.set(isDrag ? [first, point] : [first]);
      } else if (getScreenDistance(last, point) >= MIN_SAMPLE_DISTANCE) {
        livePoints.set(points.concat([point]));
      }
    },
    onTouchesUp: () => {
      'worklet';
      if (isTracking.get()) {
        isTracking.set(false);
        scheduleOnRN(completeTouch, livePoints.get());
      }
    },
    onFinalize: () => {
      'worklet';
      // Still tracking here means that another gesture cancelled the touch.
      if (isTracking.get()) {
        isTracking.set(false);
        livePoints.set([]);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
