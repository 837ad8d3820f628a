import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  Platform,
  type PointerEvent,
  type View,
  type ViewProps,
} from 'react-native';
import {
  useCompetingGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { ItemType } from '../../../../domain/names';
import { useDevice } from '../../../shared/device/device';
import { measureView, type Point } from '../../../shared/geometry';
import { useLatestCallback } from '../../../shared/hooks/useLatestCallback';
import { useSecondaryClick } from '../../../shared/ui/useSecondaryClick';
import { usePermissions } from '../../../sync/overviewHooks';
import type { ItemActions } from '../../folders/hooks/useItemActions';
import type { ViewControls } from '../hooks/useViewPrefs';
import type { BrowserRow } from '../rows';
import { findTile } from '../tileHitTest';
import type { TileMetrics } from '../tileMetrics';
import type { TileView } from '../viewPrefs';
import type { GestureTarget } from './gestureTarget';
import { useDragMove } from './useDragMove';
import { useDragSelect } from './useDragSelect';
import { usePinchResize } from './usePinchResize';
import { useSkim } from './useSkim';
import { useTileClicks } from './useTileClicks';

export interface ListGestureOptions {
  projectId: string;
  view: TileView;
  metrics: TileMetrics;
  getContents: GestureTarget['getContents'];
  updateView: ViewControls['updateView'];
  moveItems: ItemActions['moveItems'];
  onOpenItem: (type: ItemType, id: string) => void;
}

interface ListGestures {
  gesture: ComposedGesture;
  /** Follows a pinch. */
  previewScale: SharedValue<number>;
  viewportProps: ViewProps;
  onPressItem: (type: ItemType, id: string) => void;
}

/** All gestures are on the view of `viewportRef` and find their tile by position, so tiles carry none. */
export function useListGestures(
  viewportRef: RefObject<View | null>,
  listRef: RefObject<FlashListRef<BrowserRow> | null>,
  {
    projectId,
    view,
    metrics,
    getContents,
    updateView,
    moveItems,
    onOpenItem,
  }: ListGestureOptions,
): ListGestures {
  const device = useDevice();
  const canOrganize = usePermissions(projectId).includes('organize');
  // A gesture cannot be limited to one pointer type, so the last one used decides which are enabled.
  const [isMouse, setIsMouse] = useState(false);
  const hasActivatedRef = useRef(false);
  useEffect(() => {
    if (viewportRef.current) {
      return device.blockTouchScroll?.(
        viewportRef.current,
        () => hasActivatedRef.current,
      );
    }
  }, [device, viewportRef]);

  const getLayout = useLatestCallback(
    () =>
      listRef.current && {
        list: listRef.current,
        model: getContents().model,
        columnCounts: metrics.columnCounts,
      },
  );
  const target: GestureTarget = {
    projectId,
    getContents,
    getLayout,
    markActivation: () => {
      hasActivatedRef.current = true;
    },
  };

  const clicks = useTileClicks(getContents, onOpenItem);
  const pinch = usePinchResize(view, updateView);
  const selectGesture = useDragSelect(target, () => {
    hasActivatedRef.current = false;
  });
  // A sideways finger scrolls a table that is wider than the screen.
  const skim = useSkim(target, metrics, !isMouse && metrics.maxScrollX === 0);
  const dragMove = useDragMove(target, {
    isEnabled: isMouse && canOrganize,
    moveItems,
  });
  const gesture = useCompetingGestures(
    pinch.gesture,
    selectGesture,
    skim.gesture,
    dragMove.gesture,
  );

  const toViewportPoint = (x: number, y: number): Point => {
    const origin = viewportRef.current
      ? measureView(viewportRef.current)
      : { x: 0, y: 0 };
    return { x: x - origin.x, y: y - origin.y };
  };
  const secondaryClickProps = useSecondaryClick(({ x, y }) =>
    clicks.openContextMenu(findTile(getLayout(), toViewportPoint(x, y))),
  );
  const onPointerDown = (event: PointerEvent): void => {
    const { pointerType, clientX, clientY } = event.nativeEvent;
    setIsMouse(pointerType === 'mouse');
    skim.endSkim();
    clicks.recordPointerDown(
      findTile(getLayout(), toViewportPoint(clientX, clientY)),
      event.nativeEvent,
    );
    secondaryClickProps.onPointerDown?.(event);
  };
  const onPointerMove = ({ nativeEvent }: PointerEvent): void => {
    const { pointerType, buttons, clientX, clientY } = nativeEvent;
    if (pointerType === 'touch') {
      return;
    }
    const point = toViewportPoint(clientX, clientY);
    if (buttons === 0) {
      setIsMouse(pointerType === 'mouse');
      skim.skimAt(point);
    } else {
      // In a browser, a gesture omits the move that leaves its view, which may be the last before the drop.
      dragMove.updateDrag({ ...point, absoluteX: clientX, absoluteY: clientY });
    }
  };
  const onPressItem = useLatestCallback((type: ItemType, id: string) => {
    // On a phone an active gesture cancels the press. A browser still sends its click.
    if (Platform.OS !== 'web' || !hasActivatedRef.current) {
      clicks.pressItem(type, id);
    }
  });

  return {
    gesture,
    previewScale: pinch.previewScale,
    viewportProps: {
      ...secondaryClickProps,
      onPointerDown,
      onPointerMove,
      onPointerLeave: skim.endSkim,
    },
    onPressItem,
  };
}
