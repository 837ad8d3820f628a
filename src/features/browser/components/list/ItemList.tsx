import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import type { Arrangement } from '../../arrangement';
import { useBrowserState } from '../../browserStore';
import { useListGestures } from '../../gestures/useListGestures';
import type { FolderRefresh } from '../../hooks/useFolderRefresh';
import { useOpenPlayer } from '../../hooks/useOpenPlayer';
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
  moveItems: ItemActions['moveItems'];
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
  moveItems,
  onOpenFolder,
}: Props): ReactNode {
  const { view, updateView } = viewControls;
  const metrics = useTileMetrics(view);
  const openPlayer = useOpenPlayer(projectId, arrangement);
  const collapsedKeys = useBrowserState(state => state.collapsedKeys);
  const model = buildRows(arrangement, metrics.columnCounts, collapsedKeys);

  const viewportRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<BrowserRow>>(null);
  const { gesture, previewScale, viewportProps, onPressItem } = useListGestures(
    viewportRef,
    listRef,
    {
      projectId,
      arrangement,
      model,
      metrics,
      viewControls,
      moveItems,
      onOpenItem: (type, id) =>
        type === 'folder' ? onOpenFolder(id) : openPlayer(id),
    },
  );
  const previewStyle = useAnimatedStyle(() => ({
    transform: [{ scale: previewScale.get() }],
  }));

  const scrollX = useSharedValue(0);
  const trackScrollX = useAnimatedScrollHandler(event => {
    scrollX.set(event.contentOffset.x);
  });

  const anchor = useScrollAnchor(listRef, orderKey, view.groupBy);
  // FlashList caches row heights, so it is remounted at the anchor whenever they change.
  const layoutKey = `${metrics.variant} ${metrics.columnCounts.asset} ${metrics.thumbSize.height} ${view.visibleFields}`;

  const isTable = metrics.variant === 'table';
  const touchAction = metrics.maxScrollX > 0 ? 'manipulation' : 'pan-y';
  // In a browser, each disabled gesture clears the styles that the detector has set on its view.
  const gestureStyle = Platform.select<object>({
    web: { touchAction, userSelect: 'none' },
  });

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
          <GestureDetector gesture={gesture} touchAction={touchAction}>
            <View {...viewportProps} ref={viewportRef} style={styles.viewport}>
              <Animated.View style={[styles.list, gestureStyle, previewStyle]}>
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
