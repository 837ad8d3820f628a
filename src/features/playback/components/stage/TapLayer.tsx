import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { SkipDirection } from '../../hooks/useSkip';
import type { Zoom } from '../../hooks/useZoom';
import { MIN_SCALE } from '../../zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DELAY_MS = 280;
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 48;

interface Props {
  stageWidth: number;
  zoom: Zoom;
  canZoom: boolean;
  canSkip: boolean;
  onTap: () => void;
  onSkip: (direction: SkipDirection) => void;
}

/** Lies under the pages, so that a tap on a pin or a button never reaches it. */
export function TapLayer({
  stageWidth,
  zoom: { scale, zoomTo },
  canZoom,
  canSkip,
  onTap,
  onSkip,
}: Props): ReactNode {
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const isInMiddleThird = Math.abs(x / stageWidth - 0.5) <= 1 / 6;
      if (canSkip && !isInMiddleThird) {
        scheduleOnRN(onSkip, x < stageWidth / 2 ? -1 : 1);
      } else if (canZoom) {
        const isZoomed = scale.get() > MIN_SCALE;
        zoomTo(isZoomed ? MIN_SCALE : DOUBLE_TAP_SCALE, { x, y }, true);
      }
    },
  });
  const singleTapGesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });
  const gesture = useExclusiveGestures(doubleTapGesture, singleTapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
