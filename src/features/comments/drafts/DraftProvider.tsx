import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { DraftStoreContext } from './draftContext';
import { DraftStore } from './draftStore';

/** Holds a viewer's drafts, also while no Player is open. */
export function DraftProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { records } = useDevice();
  const { storageScope } = useViewer();
  const { showBoundary } = useErrorBoundary();
  const [drafts] = useState(() => new DraftStore(records, storageScope));

  useEffect(() => {
    drafts.loadDrafts().catch(showBoundary);
  }, [drafts, showBoundary]);

  return <DraftStoreContext value={drafts}>{children}</DraftStoreContext>;
}
