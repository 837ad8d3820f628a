import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { createRequiredContext } from '../../../../shared/createRequiredContext';
import { SPACE } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import { useBrowserState, useBrowserStore } from '../../browserStore';
import type { FolderRefresh } from '../../hooks/useFolderRefresh';
import { OverscanContext, useOverscan } from '../../hooks/useOverscan';
import type { ScrollAnchor } from '../../hooks/useScrollAnchor';
import { usePointerState } from '../../pointerStore';
import {
  findRowIndex,
  listRowIds,
  type BrowserRow,
  type RowModel,
} from '../../rows';
import { useTileSettings } from '../../tileContext';
import { GROUP_HEADER_HEIGHT } from '../../tileMetrics';
import { ADD_BUTTON_CLEARANCE } from '../AddButton';
import { GroupHeader } from './GroupHeader';
import { TileRow } from './TileRow';

/** FlashList's default on phones. In a browser it would render twice as far ahead. */
const DRAW_DISTANCE = 250;

/** A context, so that new rows don't render `ListViewport`. */
const [RowsContext, useRows] = createRequiredContext<{
  model: RowModel;
  groupBy: string | null;
}>('RowsContext');
export { RowsContext };

interface Props {
  listRef: RefObject<FlashListRef<BrowserRow> | null>;
  header: ReactElement | null;
  refresh: FolderRefresh;
  /** The list mounts at its item, and updates it while scrolling. */
  anchor: ScrollAnchor;
}

const getRowType = (row: BrowserRow): string => row.type;

// With positional keys, FlashList corrects the offset as it measures the rows above the viewport,
// but doesn't follow an asset that an edit moves.
const getRowKey = (_row: BrowserRow, index: number): string => String(index);

function isRowInView(
  list: FlashListRef<BrowserRow>,
  index: number,
  topInset: number,
): boolean {
  const layout = list.getLayout(index);
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return (
    layout !== undefined &&
    layout.y >= top + topInset &&
    layout.y + layout.height <= top + list.getWindowSize().height
  );
}

export function RowList({
  listRef,
  header,
  refresh,
  anchor,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { model, groupBy } = useRows();
  const { rows, headerIndices } = model;
  const { variant } = useTileSettings().metrics;
  const store = useBrowserStore();
  const revealId = useBrowserState(state => state.revealId);
  const targetedId = usePointerState(
    state => state.dropFolderId ?? state.skim?.assetId,
  );
  const { overscan, handleLayout, handleScroll } = useOverscan(listRef, rows);
  const [hasPainted, setHasPainted] = useState(false);
  const stickyHeight = headerIndices.length > 0 ? GROUP_HEADER_HEIGHT : 0;
  const [initialIndex] = useState(() => {
    const anchorId = anchor.getItemId();
    return anchorId ? findRowIndex(rows, anchorId) : -1;
  });

  useEffect(() => {
    const list = listRef.current;
    if (list && revealId) {
      store.setState({ revealId: null });
      const index = findRowIndex(rows, revealId);
      if (index >= 0 && !isRowInView(list, index, stickyHeight)) {
        list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      }
    }
  }, [listRef, revealId, rows, stickyHeight, store]);

  const reportTopRow = (): void => {
    const list = listRef.current;
    if (!list || list.getAbsoluteLastScrollOffset() <= 0) {
      anchor.setTopRow([]);
      return;
    }
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const visibleRows = rows.slice(startIndex, endIndex + 1);
    // Offsets are rounded, so a row aligned with the top may overhang it by a point.
    const topRow =
      visibleRows.find(
        (row, offset) =>
          row.type !== 'group' &&
          isRowInView(list, startIndex + offset, stickyHeight - 1),
      ) ?? visibleRows[0];
    anchor.setTopRow(topRow ? listRowIds(topRow) : []);
  };

  const toggleGroup = (groupKey: string, isSticky: boolean): void => {
    const list = listRef.current;
    store.getState().toggleGroup(groupKey);
    if (list && isSticky) {
      // The rows in view are about to go, so the list returns to their header.
      const index = list.props.data?.findIndex(
        row => row.type === 'group' && row.group.key === groupKey,
      );
      list.scrollToIndex({ index: index ?? 0, animated: false });
    }
  };

  const isBelowViewport = (index: number): boolean =>
    index > (listRef.current?.computeVisibleIndices().endIndex ?? index);

  const renderRow: ListRenderItem<BrowserRow> = ({
    item: row,
    index,
    target,
  }) =>
    row.type === 'group' ? (
      <GroupHeader
        group={row.group}
        groupBy={groupBy}
        isCollapsed={row.isCollapsed}
        onToggle={() => toggleGroup(row.group.key, target === 'StickyHeader')}
      />
    ) : (
      <TileRow
        row={row}
        index={index}
        isBelowViewport={isBelowViewport(index)}
        layoutHeight={listRef.current?.getLayout(index)?.height}
        targetedId={targetedId}
      />
    );

  return (
    <OverscanContext value={overscan}>
      <VirtualList
        ref={listRef}
        testID="browser-list"
        data={rows}
        ListHeaderComponent={header}
        // The first paint doesn't wait for rows outside the viewport.
        drawDistance={hasPainted ? DRAW_DISTANCE : 0}
        onLoad={() => setHasPainted(true)}
        onCommitLayoutEffect={handleLayout}
        renderItem={renderRow}
        getItemType={getRowType}
        keyExtractor={getRowKey}
        stickyHeaderIndices={headerIndices}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        initialScrollIndexParams={{ viewOffset: -stickyHeight }}
        onScroll={() => {
          handleScroll();
          reportTopRow();
        }}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.refreshFolder}
            tintColor={colors.inkSoft}
            colors={[colors.tint]}
            progressBackgroundColor={colors.panel}
          />
        }
        contentContainerStyle={
          variant === 'grid' ? styles.gridContent : styles.listContent
        }
      />
    </OverscanContext>
  );
}

const styles = StyleSheet.create({
  gridContent: {
    paddingTop: SPACE.sm / 2,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  listContent: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
