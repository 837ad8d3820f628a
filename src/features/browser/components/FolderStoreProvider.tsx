import { useState, type ReactNode } from 'react';
import { BrowserStoreContext, createBrowserStore } from '../browserStore';
import { createPointerStore, PointerStoreContext } from '../pointerStore';

interface Props {
  /** The id of the open folder or collection. */
  locationId: string;
  children: ReactNode;
}

/** Provides a new Browser store for each `locationId`. A `key` would also remount the folder tree. */
export function FolderStoreProvider({
  locationId,
  children,
}: Props): ReactNode {
  const [pointerStore] = useState(createPointerStore);
  const [current, setCurrent] = useState(() => ({
    locationId,
    store: createBrowserStore(),
  }));
  if (current.locationId !== locationId) {
    setCurrent({ locationId, store: createBrowserStore() });
  }
  return (
    <BrowserStoreContext value={current.store}>
      <PointerStoreContext value={pointerStore}>{children}</PointerStoreContext>
    </BrowserStoreContext>
  );
}
