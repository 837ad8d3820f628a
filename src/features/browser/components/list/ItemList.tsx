import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { ItemType } from '../../../../../domain/names';
import type { Folder } from '../../../../../domain/schemas/folders';
import { useLatestCallback } from '../../../../shared/hooks/useLatestCallback';
import { MAX_FONT_SCALE } from '../../../../shared/ui/Text';
import {
  usePermissions,
  useProjectFields,
  useProjectPeople,
} from '../../../../sync/overviewHooks';
import { useKeepOffline } from '../../../transfers/hooks/useKeepOffline';
import type { Arrangement } from '../../arrangement';
import { useBrowserState, useBrowserStore } from '../../browserStore';
import { useDragSelect } from '../../hooks/useDragSelect';
import type { FolderRefresh } from '../../hooks/useFolderRefresh';
import { useOpenPlayer } from '../../hooks/useOpenPlayer';
import { usePinchResize } from '../../hooks/usePinchResize';
import { useTileMetrics } from '../../hooks/useTileMetrics';
import type { ViewControls } from '../../hooks/useViewPrefs';
import { buildRows, type BrowserRow } from '../../rows';
import { TileContext, type TileSettings } from '../../tileContext';
import { RowList } from './RowList';
import { TableHeader } from './TableHeader';

interface Props {
  folder: Folder;
  arrangement: Arrangement;
  /** Identifies the sort and filter. The list returns to its top when this changes. */
  orderKey: string;
  viewControls: ViewControls;
  refresh: FolderRefresh;
  onOpenFolder: (folderId: string) => void;
}

/** The tiles of a folder, with their gestures. */
export function ItemList({
  folder: { id: folderId, projectId },
  arrangement,
  orderKey,
  viewControls,
  refresh,
  onOpenFolder,
}: Props): ReactNode {
  const { view, updateView } = viewControls;
  const store = useBrowserStore();
  const metrics = useTileMetrics(view);
  const { fontScale } = useWindowDimensions();
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const permissions = usePermissions(projectId);
  const canKeepOffline = useKeepOffline().isAvailable;
  const openPlayer = useOpenPlayer(projectId, arrangement);
  const collapsedKeys = useBrowserState(state => state.collapsedKeys);
  const model = buildRows(arrangement, metrics.columnCounts, collapsedKeys);

  const viewportRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<BrowserRow>>(null);
  const drag = useDragSelect(viewportRef, listRef, model, metrics.columnCounts);
  const { gesture: pinchGesture, previewScale } = usePinchResize(viewControls);
  const gesture = useCompetingGestures(pinchGesture, drag.gesture);
  const previewStyle = useAnimatedStyle(() => ({
    transform: [{ scale: previewScale.get() }],
  }));

  const scrollX = useSharedValue(0);
  const trackScrollX = useAnimatedScrollHandler(event => {
    scrollX.set(event.contentOffset.x);
  });

  const onPressItem = useLatestCallback((type: ItemType, id: string) => {
    const { selectedIds, toggleItems } = store.getState();
    if (drag.isLongPressRelease()) {
      return;
    }
    if (selectedIds) {
      toggleItems([id]);
    } else if (type === 'folder') {
      onOpenFolder(id);
    } else {
      openPlayer(id);
    }
  });

  // The anchor changes only once it leaves the top row, so changing size and back doesn't drift.
  const anchorIdRef = useRef<string>(undefined);
  const updateAnchor = (topRowIds: string[]): void => {
    anchorIdRef.current =
      topRowIds.find(id => id === anchorIdRef.current) ?? topRowIds[0];
  };
  useEffect(() => {
    const list = listRef.current;
    anchorIdRef.current = undefined;
    if (list && list.getAbsoluteLastScrollOffset() > 0) {
      // scrollToOffset relies on a scroll event, which FlashList can ignore after a data change.
      list.scrollToIndex({
        index: 0,
        viewOffset: -list.getFirstItemOffset(),
        animated: false,
      });
    }
  }, [orderKey]);
  // FlashList caches row heights, so it is remounted at the anchor whenever they change.
  const layoutKey = `${metrics.variant} ${metrics.columnCounts.asset} ${metrics.thumbSize.height} ${view.visibleFields}`;

  // Grouping keeps the row heights, so the tiles are recycled and the anchor is scrolled back into view.
  useEffect(() => {
    if (anchorIdRef.current) {
      store.setState({ revealId: anchorIdRef.current });
    }
  }, [view.groupBy, store]);

  const hasFolderMenu =
    canKeepOffline || permissions.includes('downloadOriginal');
  const settings: TileSettings = {
    projectId,
    folderId,
    view,
    metrics,
    scrollX,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    fields,
    people,
    permissions,
    hasMenu: {
      folder: hasFolderMenu,
      asset: hasFolderMenu || permissions.includes('decide'),
    },
    onPressItem,
  };
  const isTable = metrics.variant === 'table';

  return (
    <TileContext value={settings}>
      <Animated.ScrollView
        horizontal
        scrollsToTop={false}
        scrollEnabled={isTable}
        bounces={false}
        onScroll={trackScrollX}
      >
        <View style={{ width: metrics.contentWidth }}>
          {isTable && <TableHeader onSort={updateView} />}
          <GestureDetector
            gesture={gesture}
            touchAction={isTable ? 'manipulation' : 'pan-y'}
          >
            <View ref={viewportRef} style={styles.viewport}>
              <Animated.View style={[styles.list, previewStyle]}>
                <RowList
                  key={layoutKey}
                  listRef={listRef}
                  model={model}
                  refresh={refresh}
                  getAnchorId={() => anchorIdRef.current}
                  onTopRowChange={updateAnchor}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </View>
      </Animated.ScrollView>
    </TileContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  list: { flex: 1 },
});
