import { useRef } from 'react';
import type { ItemType } from '../../../../domain/names';
import { useBrowserStore } from '../browserStore';
import { extendSelection, type SelectionAnchor } from '../clickSelection';
import type { TileHit } from '../tileHitTest';
import type { ListContents } from './gestureTarget';

interface Modifiers {
  shiftKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
}

interface TileClicks {
  /** A phone's press event has no modifier keys, so they are taken from the pointer event before it. */
  recordPointerDown: (tile: TileHit | null, modifiers: Modifiers) => void;
  pressItem: (type: ItemType, id: string) => void;
  openContextMenu: (tile: TileHit | null) => void;
}

/** What a tap, a click with Shift, Cmd or Ctrl, and a right click do. */
export function useTileClicks(
  getContents: () => ListContents,
  onOpenItem: (type: ItemType, id: string) => void,
): TileClicks {
  const store = useBrowserStore();
  const pointerDownRef = useRef<
    TileHit & { isRange: boolean; isToggle: boolean }
  >(null);
  const anchorRef = useRef<SelectionAnchor>(null);

  const pressItem = (type: ItemType, id: string): void => {
    const { sheet, selectedIds, setSelection, toggleItem } = store.getState();
    const click =
      pointerDownRef.current?.id === id ? pointerDownRef.current : null;
    pointerDownRef.current = null;
    // A tablet reports the release of a right click as a press.
    if (sheet !== null) {
      return;
    }
    if (click?.isRange) {
      const { model, matches } = getContents();
      const extended = extendSelection(
        { tiles: model.tiles, matches, selectedIds, anchor: anchorRef.current },
        click,
      );
      anchorRef.current = extended.anchor;
      setSelection(extended.selectedIds);
    } else if (selectedIds || click?.isToggle) {
      anchorRef.current = click && { id, index: click.index, rangeIds: [] };
      toggleItem(id);
    } else {
      onOpenItem(type, id);
    }
  };

  const openContextMenu = (tile: TileHit | null): void => {
    const { selectedIds, openSheet } = store.getState();
    if (tile && selectedIds?.has(tile.id) && selectedIds.size > 1) {
      openSheet('selectionMenu');
    } else if (tile) {
      openSheet('itemMenu', [tile.id]);
    } else if (!selectedIds) {
      openSheet('folderMenu');
    }
  };

  return {
    recordPointerDown: (tile, { shiftKey, ctrlKey, metaKey }) => {
      pointerDownRef.current = tile && {
        ...tile,
        isRange: shiftKey,
        isToggle: ctrlKey || metaKey,
      };
    },
    pressItem,
    openContextMenu,
  };
}
