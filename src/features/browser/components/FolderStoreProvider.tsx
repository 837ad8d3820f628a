import { useState, type ReactNode } from 'react';
import { BrowserStoreContext, createBrowserStore } from '../browserStore';

interface Props {
  folderId: string;
  children: ReactNode;
}

/** Provides a new store for each `folderId`. A `key` would also remount the folder tree. */
export function FolderStoreProvider({ folderId, children }: Props): ReactNode {
  const [current, setCurrent] = useState(() => ({
    folderId,
    store: createBrowserStore(),
  }));
  if (current.folderId !== folderId) {
    setCurrent({ folderId, store: createBrowserStore() });
  }
  return (
    <BrowserStoreContext value={current.store}>{children}</BrowserStoreContext>
  );
}
