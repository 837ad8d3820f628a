import { useState, type ReactNode } from 'react';
import { useBrowserState } from '../../browserStore';

/** Mounts the folder's sheets when the first one opens, so that they don't delay its tiles. */
export function LazySheets({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useBrowserState(state => state.sheet !== null);
  const [isMounted, setIsMounted] = useState(false);
  if (isSheetOpen && !isMounted) {
    setIsMounted(true);
  }
  return isMounted && children;
}
