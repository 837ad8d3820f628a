import { useEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  chooseDraggedSize,
  getDragProgress,
  PANEL_PROGRESS,
  type PanelSize,
  type PanelTravel,
} from '../panelSizes';

const TRANSITION = { duration: 200, easing: Easing.out(Easing.cubic) };
const MIN_DRAG_DISTANCE = 10;
/** A released drag counts as its distance plus this much of its velocity. */
const PROJECTION_SECONDS = 0.1;

export interface PanelResize {
  /** Moves between the values of `PANEL_PROGRESS`. */
  progress: SharedValue<number>;
  gesture: PanGesture;
  /** A mouse drag ends in a click on whatever it started from, which must then be ignored. */
  isDragging: boolean;
  size: PanelSize;
  setSize: (size: PanelSize) => void;
  /** Expands a collapsed panel, and leaves an enlarged one as it is. */
  showContent: () => void;
}

/** A side panel cannot be dragged or collapsed. A new `defaultSize` replaces the user's choice. */
export function usePanelResize(
  travel: PanelTravel,
  isStacked: boolean,
  defaultSize: PanelSize,
  forcesNormalSize: boolean,
): PanelResize {
  const [requestedSize, setSize] = useState(defaultSize);
  const [appliedDefault, setAppliedDefault] = useState(defaultSize);
  if (defaultSize !== appliedDefault) {
    setAppliedDefault(defaultSize);
    setSize(defaultSize);
  }
  const size =
    forcesNormalSize || (requestedSize === 'collapsed' && !isStacked)
      ? 'normal'
      : requestedSize;
  const [isDragging, setIsDragging] = useState(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(PANEL_PROGRESS[size], TRANSITION));
  }, [size, progress]);

  const finishDrag = (nextSize: PanelSize): void => {
    setSize(nextSize);
    setTimeout(() => setIsDragging(false), 0);
  };

  const gesture = usePanGesture({
    enabled: isStacked,
    activeOffsetY: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      progress.set(getDragProgress(size, translationY, travel));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const distance = translationY + velocityY * PROJECTION_SECONDS;
      const nextSize = chooseDraggedSize(size, distance, travel);
      progress.set(withTiming(PANEL_PROGRESS[nextSize], TRANSITION));
      scheduleOnRN(finishDrag, nextSize);
    },
  });

  return {
    progress,
    gesture,
    isDragging,
    size,
    setSize,
    showContent: () =>
      setSize(current => (current === 'collapsed' ? 'normal' : current)),
  };
}
