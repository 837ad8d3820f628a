import type { FlashListRef } from '@shopify/flash-list';
import { omit } from 'es-toolkit';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import type { ItemType } from '../../../../../domain/names';
import { useLatestCallback } from '../../../../shared/hooks/useLatestCallback';
import { useStructuralSharing } from '../../../../shared/hooks/useStructuralSharing';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import type { Arrangement } from '../../arrangement';
import { useBrowserState } from '../../browserStore';
import { FilterMatchesContext } from '../../filterMatches';
import type { FolderRefresh } from '../../hooks/useFolderRefresh';
import { useOpenPlayer } from '../../hooks/useOpenPlayer';
import { useScrollAnchor } from '../../hooks/useScrollAnchor';
import { useTileMetrics } from '../../hooks/useTileMetrics';
import type { ViewControls } from '../../hooks/useViewPrefs';
import { buildRows, type BrowserRow } from '../../rows';
import { ListViewport } from './ListViewport';
import { RowList, RowsContext } from './RowList';
import { TableHeader } from './TableHeader';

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

  const matches = useContext(FilterMatchesContext);
  const getContents = useLatestCallback(() => ({
    arrangement,
    model,
    matches,
  }));
  const openItem = useLatestCallback((type: ItemType, id: string) =>
    type === 'folder' ? onOpenFolder(id) : openPlayer(id),
  );
  const tileView = useStructuralSharing(
    omit(view, ['sortField', 'sortDir', 'groupBy']),
  );

  const listRef = useRef<FlashListRef<BrowserRow>>(null);
  const anchor = useScrollAnchor(listRef, orderKey, view.groupBy);
  // FlashList caches row heights, so it is remounted at the anchor whenever they change.
  const layoutKey = `${metrics.variant} ${metrics.columnCounts.asset} ${metrics.thumbSize.height} ${view.visibleFields}`;

  return (
    <RowsContext value={{ model, groupBy: view.groupBy }}>
      <ListViewport
        listRef={listRef}
        projectId={projectId}
        showsPaths={showsPaths}
        view={tileView}
        metrics={metrics}
        tableHeader={
          metrics.variant === 'table' && (
            <TableHeader order={view} onSort={updateView} />
          )
        }
        getContents={getContents}
        updateView={updateView}
        moveItems={moveItems}
        onOpenItem={openItem}
      >
        <RowList
          key={layoutKey}
          listRef={listRef}
          header={header}
          refresh={refresh}
          anchor={anchor}
        />
      </ListViewport>
    </RowsContext>
  );
}
