import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { Point } from '../../shared/geometry';

/** A folder outside the list that dragged items can be dropped on. */
export interface DropArea {
  folderId: string;
  /** `position` is in window coordinates. */
  containsPosition(position: Point): boolean;
}

/** What a finger or pointer is doing over the tiles. It changes with each move, so no tile subscribes to it. */
interface PointerState {
  /** `fraction` is of the video's duration. */
  skim: { assetId: string; fraction: number } | null;
  drag: { label: string; position: Point } | null;
  /** The folder that would take the dragged items if they were dropped now. */
  dropFolderId: string | null;
  dropAreas: Set<DropArea>;
}

export function createPointerStore(): StoreApi<PointerState> {
  return createStore<PointerState>(() => ({
    skim: null,
    drag: null,
    dropFolderId: null,
    dropAreas: new Set(),
  }));
}

export const [PointerStoreContext, usePointerStore] = createRequiredContext<
  StoreApi<PointerState>
>('PointerStoreContext');

export function usePointerState<Value>(
  selector: (state: PointerState) => Value,
): Value {
  return useStore(usePointerStore(), selector);
}
