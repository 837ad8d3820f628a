import { useEffect, useRef } from 'react';
import {
  PointerType,
  usePanGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import type { Folder } from '../../../../domain/schemas/folders';
import type { Point } from '../../../shared/geometry';
import { selectAssets, selectFolders } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import { formatSubject } from '../../folders/bulkReport';
import type { ItemActions } from '../../folders/hooks/useItemActions';
import {
  canMoveInto,
  selectItems,
  type LocatedItem,
} from '../../folders/itemRecords';
import { listIds, listShownIds } from '../arrangement';
import { useBrowserStore } from '../browserStore';
import { startEdgeScrolling } from '../edgeScrolling';
import { listItemRefs, resolveItemSet } from '../itemSets';
import { usePointerStore } from '../pointerStore';
import { useFolderPaths } from '../queryScope';
import { findTile, isInViewport } from '../tileHitTest';
import type { GestureTarget } from './gestureTarget';

const MIN_DRAG_DISTANCE = 6;

/** `x` and `y` are in the list's viewport, and the other two in the window. */
interface DragPoint extends Point {
  absoluteX: number;
  absoluteY: number;
}

interface Drag {
  items: LocatedItem[];
  point: DragPoint;
  stop: () => void;
}

interface Options {
  isEnabled: boolean;
  moveItems: ItemActions['moveItems'];
}

/** Dragging a tile, or the selection that holds it, onto a folder with a mouse. */
export function useDragMove(
  { projectId, getContents, getLayout, markActivation }: GestureTarget,
  { isEnabled, moveItems }: Options,
): { gesture: PanGesture; updateDrag: (point: DragPoint) => void } {
  const sync = useSync();
  const browserStore = useBrowserStore();
  const pointerStore = usePointerStore();
  const folderPaths = useFolderPaths();
  const originIdRef = useRef<string>(undefined);
  const dragRef = useRef<Drag>(null);
  useEffect(() => () => dragRef.current?.stop(), []);

  const listDraggedItems = (originId: string): LocatedItem[] => {
    const state = sync.store.getState();
    const { selectedIds } = browserStore.getState();
    const ids = selectedIds?.has(originId)
      ? listShownIds(getContents().arrangement).filter(id =>
          selectedIds.has(id),
        )
      : [originId];
    const tables = {
      folders: selectFolders(state, projectId),
      assets: selectAssets(state, projectId),
    };
    return selectItems(
      state,
      projectId,
      listItemRefs(resolveItemSet(tables, folderPaths, ids)),
    );
  };

  const findDestination = ({ items, point }: Drag): Folder | null => {
    const position = { x: point.absoluteX, y: point.absoluteY };
    const folderId =
      findTile(getLayout(), point)?.id ??
      [...pointerStore.getState().dropAreas].find(area =>
        area.containsPosition(position),
      )?.folderId;
    const folder =
      folderId && selectFolders(sync.store.getState(), projectId).get(folderId);
    return folder && canMoveInto(items, folder) ? folder : null;
  };

  const publishDrag = (drag: Drag): void =>
    pointerStore.setState({
      drag: {
        label: formatSubject(drag.items),
        position: { x: drag.point.absoluteX, y: drag.point.absoluteY },
      },
      dropFolderId: findDestination(drag)?.id ?? null,
    });

  const startDrag = (point: DragPoint): Drag | null => {
    const layout = getLayout();
    const items = originIdRef.current
      ? listDraggedItems(originIdRef.current)
      : [];
    if (!layout || items.length === 0) {
      return null;
    }
    const stopScrolling = startEdgeScrolling(
      layout,
      () =>
        dragRef.current && isInViewport(layout, dragRef.current.point)
          ? dragRef.current.point
          : null,
      () => dragRef.current && publishDrag(dragRef.current),
    );
    const stop = (): void => {
      stopScrolling();
      pointerStore.setState({ drag: null, dropFolderId: null });
    };
    return { items, point, stop };
  };

  const dropItems = async (drag: Drag): Promise<void> => {
    const destination = findDestination(drag);
    const result = destination && (await moveItems(drag.items, destination));
    if (result) {
      browserStore
        .getState()
        .finishBulkAction(listIds(drag.items), result.failedIds);
    }
  };

  const updateDrag = (point: DragPoint): void => {
    if (dragRef.current) {
      dragRef.current.point = point;
      publishDrag(dragRef.current);
    }
  };

  const gesture = usePanGesture({
    testID: 'drag-move',
    enabled: isEnabled,
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: event => {
      originIdRef.current =
        event.pointerType === PointerType.MOUSE
          ? findTile(getLayout(), event)?.id
          : undefined;
    },
    onActivate: event => {
      markActivation();
      dragRef.current = startDrag(event);
    },
    onUpdate: updateDrag,
    onDeactivate: ({ canceled }) => {
      const drag = dragRef.current;
      dragRef.current = null;
      drag?.stop();
      if (drag && !canceled) {
        dropItems(drag);
      }
    },
  });
  return { gesture, updateDrag };
}
