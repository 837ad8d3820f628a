import { xor } from 'es-toolkit';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRequiredContext } from '../../shared/createRequiredContext';

type SheetName =
  | 'view'
  | 'sort'
  | 'group'
  | 'filter'
  | 'add'
  | 'folderMenu'
  | 'itemMenu'
  | 'newVersion'
  | 'notes'
  | 'status'
  | 'rating'
  | 'tags';

/** The transient state of one open folder. Tiles subscribe to their own part of it. */
export interface BrowserState {
  /** Null outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
  /** The number of finished bulk actions; each one renews the frozen order of the tiles. */
  bulkActionCount: number;
  collapsedKeys: string[];
  sheet: SheetName | null;
  /** The items that the open sheet acts on. */
  sheetItemIds: string[];
  /** An item that the list has yet to scroll into view. */
  revealId: string | null;

  setSelection(selectedIds: Iterable<string>): void;
  endSelection(): void;
  /** Selects all of `ids`, or deselects them if all are selected. */
  toggleItems(ids: string[]): void;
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
    bulkActionCount: 0,
    collapsedKeys: [],
    sheet: null,
    sheetItemIds: [],
    revealId: null,

    setSelection: selectedIds => set({ selectedIds: new Set(selectedIds) }),
    endSelection: () => set({ selectedIds: null }),
    toggleItems: ids => {
      const { selectedIds } = get();
      const isSelected = ids.every(id => selectedIds?.has(id));
      set({ selectedIds: changeSelection(selectedIds, ids, !isSelected) });
    },
    finishBulkAction: (ids, failedIds) => {
      const { selectedIds, bulkActionCount } = get();
      const doneIds = [...changeSelection(ids, failedIds, false)];
      const remainingIds = changeSelection(selectedIds, doneIds, false);
      set({
        selectedIds: remainingIds.size > 0 ? remainingIds : null,
        bulkActionCount: bulkActionCount + 1,
      });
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
