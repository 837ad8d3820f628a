import { useEffect, useRef } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useBrowserStore } from '../browserStore';
import { startDragSelection, type DragSelection } from '../dragSelection';
import type { GestureTarget } from './gestureTarget';

const LONG_PRESS_MS = 350;

/** Long press and drag. It is always enabled, so `onPressStart` reports every press in the list. */
export function useDragSelect(
  { getContents, getLayout, markActivation }: GestureTarget,
  onPressStart: () => void,
): PanGesture {
  const store = useBrowserStore();
  const dragRef = useRef<DragSelection | null>(null);

  useEffect(() => () => dragRef.current?.stop(), []);

  return usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: onPressStart,
    onActivate: ({ x, y }) => {
      const layout = getLayout();
      const { matches } = getContents();
      markActivation();
      dragRef.current =
        layout && startDragSelection({ ...layout, store, matches }, { x, y });
    },
    onUpdate: event => dragRef.current?.moveTo(event),
    onFinalize: () => {
      dragRef.current?.stop();
      dragRef.current = null;
    },
  });
}
