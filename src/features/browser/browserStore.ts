import { xor } from 'es-toolkit';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRequiredContext } from '../../shared/createRequiredContext';

export type SheetName =
  | 'view'
  | 'sort'
  | 'group'
  | 'filter'
  | 'newCollection'
  | 'renameCollection'
  | 'add'
  | 'folderMenu'
  | 'itemMenu'
  | 'selectionMenu'
  | 'newVersion'
  | 'stack'
  | 'unstack'
  | 'notes'
  | 'status'
  | 'rating'
  | 'fields'
  | 'tags';

/** The transient state of one open folder. Tiles subscribe to their own part of it. */
export interface BrowserState {
  /** Null outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
  /** Multi-select freezes the order of the tiles until this changes. */
  arrangementVersion: number;
  /** The selection at the last renewal. It stays on screen even if it no longer matches the filter. */
  retainedIds: ReadonlySet<string> | null;
  collapsedKeys: string[];
  sheet: SheetName | null;
  /** The items that the open sheet acts on. */
  sheetItemIds: string[];
  /** An item that the list has yet to scroll into view. */
  revealId: string | null;

  setSelection(selectedIds: Iterable<string>): void;
  endSelection(): void;
  toggleItem(id: string): void;
  /** Shows the result of the user's own action or Undo. */
  renewArrangement(): void;
  /** Deselects those of `ids` that succeeded, and leaves multi-select when none remain. */
  finishBulkAction(ids: string[], failedIds: string[]): void;
  toggleGroup(groupKey: string): void;
  openSheet(sheet: SheetName, itemIds?: string[]): void;
  closeSheet(): void;
}

export function changeSelection(
  selectedIds: Iterable<string> | null,
  ids: string[],
  isSelected: boolean,
): Set<string> {
  const result = new Set(selectedIds);
  ids.forEach(id => (isSelected ? result.add(id) : result.delete(id)));
  return result;
}

export function createBrowserStore(): StoreApi<BrowserState> {
  return createStore<BrowserState>((set, get) => ({
    selectedIds: null,
    arrangementVersion: 0,
    retainedIds: null,
    collapsedKeys: [],
    sheet: null,
    sheetItemIds: [],
    revealId: null,

    setSelection: selectedIds => set({ selectedIds: new Set(selectedIds) }),
    endSelection: () => set({ selectedIds: null, retainedIds: null }),
    toggleItem: id => {
      const { selectedIds } = get();
      set({
        selectedIds: changeSelection(selectedIds, [id], !selectedIds?.has(id)),
      });
    },
    renewArrangement: () =>
      set(({ arrangementVersion, selectedIds }) => ({
        arrangementVersion: arrangementVersion + 1,
        retainedIds: selectedIds,
      })),
    finishBulkAction: (ids, failedIds) => {
      const doneIds = [...changeSelection(ids, failedIds, false)];
      const remainingIds = changeSelection(get().selectedIds, doneIds, false);
      set({ selectedIds: remainingIds.size > 0 ? remainingIds : null });
      get().renewArrangement();
    },
    toggleGroup: groupKey =>
      set({ collapsedKeys: xor(get().collapsedKeys, [groupKey]) }),
    openSheet: (sheet, sheetItemIds = []) => set({ sheet, sheetItemIds }),
    closeSheet: () => set({ sheet: null }),
  }));
}

export const [BrowserStoreContext, useBrowserStore] = createRequiredContext<
  StoreApi<BrowserState>
>('BrowserStoreContext');

export function useBrowserState<Value>(
  selector: (state: BrowserState) => Value,
): Value {
  return useStore(useBrowserStore(), selector);
}

export function useIsSelecting(): boolean {
  return useBrowserState(state => state.selectedIds !== null);
}

/** The `visible` and `onClose` props of the sheet `name`. */
export function useSheetProps(name: SheetName): {
  visible: boolean;
  onClose: () => void;
} {
  const visible = useBrowserState(state => state.sheet === name);
  const onClose = useBrowserState(state => state.closeSheet);
  return { visible, onClose };
}
