import type { FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useDevice } from '../../../shared/device/device';
import { useBrowserStore } from '../browserStore';
import { startDragSelection, type DragSelection } from '../dragSelection';
import { FilterMatchesContext } from '../filterMatches';
import type { BrowserRow, ColumnCounts, RowModel } from '../rows';

const LONG_PRESS_MS = 350;

interface DragSelect {
  gesture: PanGesture;
  /** Whether the press now being reported is only the release of a long press. */
  isLongPressRelease: () => boolean;
}

/** Long press and drag. The gesture belongs on the view of `viewportRef`, which wraps the list. */
export function useDragSelect(
  viewportRef: RefObject<View | null>,
  listRef: RefObject<FlashListRef<BrowserRow> | null>,
  model: RowModel,
  columnCounts: ColumnCounts,
): DragSelect {
  const store = useBrowserStore();
  const matches = useContext(FilterMatchesContext);
  const device = useDevice();
  const dragRef = useRef<DragSelection | null>(null);
  const wasActivatedRef = useRef(false);

  useEffect(() => {
    if (viewportRef.current) {
      return device.blockTouchScroll?.(
        viewportRef.current,
        () => dragRef.current !== null,
      );
    }
  }, [device, viewportRef]);
  useEffect(() => () => dragRef.current?.stop(), []);

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: () => {
      wasActivatedRef.current = false;
    },
    onActivate: ({ x, y }) => {
      const list = listRef.current;
      wasActivatedRef.current = true;
      dragRef.current =
        list &&
        startDragSelection(
          { list, model, columnCounts, store, matches },
          { x, y },
        );
    },
    onUpdate: event => dragRef.current?.moveTo(event),
    onFinalize: () => {
      dragRef.current?.stop();
      dragRef.current = null;
    },
  });

  return {
    gesture,
    // On a phone the gesture cancels the press. A browser still sends its click.
    isLongPressRelease: () => Platform.OS === 'web' && wasActivatedRef.current,
  };
}
