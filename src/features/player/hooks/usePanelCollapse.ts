import { useEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TRANSITION = { duration: 200, easing: Easing.out(Easing.cubic) };
const MIN_DRAG_DISTANCE = 10;
/** A drag toggles the panel once its distance, plus this much of its velocity, passes the threshold. */
const PROJECTION_SECONDS = 0.1;
const TOGGLE_THRESHOLD = 56;

export interface PanelCollapse {
  /** From 0, expanded, to 1, collapsed. */
  progress: SharedValue<number>;
  gesture: PanGesture;
  /** A mouse drag ends in a click on whatever it started from, which must then be ignored. */
  isDragging: boolean;
  isCollapsed: boolean;
  setIsCollapsed: (isCollapsed: boolean) => void;
}

/** `travel` is the distance between the panel's expanded and collapsed positions. */
export function usePanelCollapse(
  travel: number,
  isEnabled: boolean,
): PanelCollapse {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isCollapsed ? 1 : 0, TRANSITION));
  }, [isCollapsed, progress]);

  const finishDrag = (shouldCollapse: boolean): void => {
    setIsCollapsed(shouldCollapse);
    setTimeout(() => setIsDragging(false), 0);
  };

  const gesture = usePanGesture({
    enabled: isEnabled && travel > 0,
    activeOffsetY: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: ({ changeY }) => {
      'worklet';
      progress.set(clamp(progress.get() + changeY / travel, 0, 1));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const distance = translationY + velocityY * PROJECTION_SECONDS;
      const shouldCollapse =
        Math.abs(distance) > TOGGLE_THRESHOLD ? distance > 0 : isCollapsed;
      progress.set(withTiming(shouldCollapse ? 1 : 0, TRANSITION));
      scheduleOnRN(finishDrag, shouldCollapse);
    },
  });

  return { progress, gesture, isDragging, isCollapsed, setIsCollapsed };
}
