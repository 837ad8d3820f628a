import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useLatestCallback } from '../../../../shared/hooks/useLatestCallback';
import type { Arrangement } from '../../arrangement';
import { useBrowserState, useBrowserStore } from '../../browserStore';
import { useDragSelect } from '../../hooks/useDragSelect';
import type { FolderRefresh } from '../../hooks/useFolderRefresh';
import { useOpenPlayer } from '../../hooks/useOpenPlayer';
import { usePinchResize } from '../../hooks/usePinchResize';
import { useScrollAnchor } from '../../hooks/useScrollAnchor';
import { useTileMetrics } from '../../hooks/useTileMetrics';
import type { ViewControls } from '../../hooks/useViewPrefs';
import { buildRows, type BrowserRow } from '../../rows';
import { RowList } from './RowList';
import { TableHeader } from './TableHeader';
import { TileProvider } from './TileProvider';

interface Props {
  projectId: string;
  /** Scrolls with the tiles, above them. */
  header: ReactElement | null;
  showsPaths: boolean;
  arrangement: Arrangement;
  /** Identifies the sort and filter. The list returns to its top when this changes. */
  orderKey: string;
  viewControls: ViewControls;
  refresh: FolderRefresh;
  onOpenFolder: (folderId: string) => void;
}

/** The tiles of a folder or collection, with their gestures. */
export function ItemList({
  projectId,
  header,
  showsPaths,
  arrangement,
  orderKey,
  viewControls,
  refresh,
  onOpenFolder,
}: Props): ReactNode {
  const { view, updateView } = viewControls;
  const store = useBrowserStore();
  const metrics = useTileMetrics(view);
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
    const { selectedIds, toggleItem } = store.getState();
    if (drag.isLongPressRelease()) {
      return;
    }
    if (selectedIds) {
      toggleItem(id);
    } else if (type === 'folder') {
      onOpenFolder(id);
    } else {
      openPlayer(id);
    }
  });

  const anchor = useScrollAnchor(listRef, orderKey, view.groupBy);
  // FlashList caches row heights, so it is remounted at the anchor whenever they change.
  const layoutKey = `${metrics.variant} ${metrics.columnCounts.asset} ${metrics.thumbSize.height} ${view.visibleFields}`;

  const isTable = metrics.variant === 'table';

  return (
    <TileProvider
      projectId={projectId}
      showsPaths={showsPaths}
      view={view}
      metrics={metrics}
      scrollX={scrollX}
      onPressItem={onPressItem}
    >
      <Animated.ScrollView
        horizontal
        scrollsToTop={false}
        scrollEnabled={isTable}
        bounces={false}
        onScroll={trackScrollX}
      >
        <View style={{ width: metrics.contentWidth }}>
          {isTable && <TableHeader order={view} onSort={updateView} />}
          <GestureDetector
            gesture={gesture}
            touchAction={isTable ? 'manipulation' : 'pan-y'}
          >
            <View ref={viewportRef} style={styles.viewport}>
              <Animated.View style={[styles.list, previewStyle]}>
                <RowList
                  key={layoutKey}
                  listRef={listRef}
                  header={header}
                  model={model}
                  groupBy={view.groupBy}
                  refresh={refresh}
                  anchor={anchor}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </View>
      </Animated.ScrollView>
    </TileProvider>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  list: { flex: 1 },
});
