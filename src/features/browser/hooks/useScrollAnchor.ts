import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useBrowserStore } from '../browserStore';
import type { BrowserRow } from '../rows';

export interface ScrollAnchor {
  /** Undefined while the list is at its top. */
  getItemId: () => string | undefined;
  setTopRow: (itemIds: string[]) => void;
}

/** The item that stays in view when the view changes. A new `orderKey` returns the list to its top. */
export function useScrollAnchor(
  listRef: RefObject<FlashListRef<BrowserRow> | null>,
  orderKey: string,
  groupBy: string | null,
): ScrollAnchor {
  const store = useBrowserStore();
  const itemIdRef = useRef<string>(undefined);

  useEffect(() => {
    const list = listRef.current;
    itemIdRef.current = undefined;
    if (list && list.getAbsoluteLastScrollOffset() > 0) {
      // scrollToOffset relies on a scroll event, which FlashList can ignore after a data change.
      list.scrollToIndex({
        index: 0,
        viewOffset: -list.getFirstItemOffset(),
        animated: false,
      });
    }
  }, [listRef, orderKey]);

  // Grouping keeps the row heights, so the tiles are recycled and the anchor is scrolled back into view.
  useEffect(() => {
    if (itemIdRef.current) {
      store.setState({ revealId: itemIdRef.current });
    }
  }, [groupBy, store]);

  return {
    getItemId: () => itemIdRef.current,
    // The anchor changes only once it leaves the top row, so changing size and back doesn't drift.
    setTopRow: itemIds => {
      itemIdRef.current =
        itemIds.find(id => id === itemIdRef.current) ?? itemIds[0];
    },
  };
}
