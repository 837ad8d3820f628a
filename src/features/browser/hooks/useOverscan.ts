import type { FlashListRef } from '@shopify/flash-list';
import {
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
  type RefObject,
} from 'react';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import {
  useBrowserState,
  useBrowserStore,
  type BrowserState,
} from '../browserStore';
import type { BrowserRow } from '../rows';

/** What the rows below the viewport draw. */
interface Overscan {
  /** They follow a change in a later, interruptible render, so that the rows in view are painted sooner. */
  deferredRows: BrowserRow[];
  /** The rows after it are left empty. */
  lastDrawnIndex: number;
}

export const [OverscanContext, useOverscanContext] =
  createRequiredContext<Overscan>('OverscanContext');

function selectIsFiltering({ sheet }: BrowserState): boolean {
  return sheet === 'filter';
}

/**
 * The list cannot scroll under the Filter sheet, where each tap or key replaces its tiles. Those
 * below the viewport, and their thumbnails, therefore wait until it closes.
 */
export function useOverscan(
  listRef: RefObject<FlashListRef<BrowserRow> | null>,
  rows: BrowserRow[],
): { overscan: Overscan; handleLayout: () => void; handleScroll: () => void } {
  const store = useBrowserStore();
  const isFiltering = useBrowserState(selectIsFiltering);
  const deferredRows = useDeferredValue(rows);
  const [scrolledRows, setScrolledRows] = useState(rows);
  const [lastDrawnIndex, setLastDrawnIndex] = useState(Infinity);

  useEffect(() => {
    if (!isFiltering) {
      startTransition(() => setLastDrawnIndex(Infinity));
    }
  }, [isFiltering]);

  const handleLayout = (): void => {
    const list = listRef.current;
    if (list && selectIsFiltering(store.getState())) {
      setLastDrawnIndex(list.computeVisibleIndices().endIndex);
    }
  };

  return {
    overscan: {
      // Scrolling would postpone the deferred render while it reveals those rows.
      deferredRows: rows === scrolledRows ? rows : deferredRows,
      lastDrawnIndex,
    },
    handleLayout,
    handleScroll: () => {
      setScrolledRows(rows);
      setLastDrawnIndex(Infinity);
    },
  };
}
