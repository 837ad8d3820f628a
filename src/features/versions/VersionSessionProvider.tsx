import { useState, type ReactNode } from 'react';
import { usePermissions } from '../../sync/overviewHooks';
import { NewVersionSheet } from './components/NewVersionSheet';
import { ExportNotesSheet } from './components/notes/ExportNotesSheet';
import { UnstackSheet } from './components/UnstackSheet';
import { VersionListSheet } from './components/VersionListSheet';
import {
  VersionSessionContext,
  type VersionSession,
  type VersionSheetName,
  type VersionTarget,
} from './sessionContext';

/** The version tools of one open Player. It owns their sheets, which outlive auto-hiding controls. */
export function VersionSessionProvider({
  children,
  ...target
}: VersionTarget & { children: ReactNode }): ReactNode {
  const { asset, version } = target;
  // A visitor's `upload` permission adds no versions.
  const canUpload = usePermissions(asset?.projectId ?? '').includes('organize');
  const [sheet, setSheet] = useState<VersionSheetName | null>(null);
  if (sheet && !asset) {
    setSheet(null);
  }
  const closeSheet = (): void => setSheet(null);

  const session: VersionSession = {
    ...target,
    canUpload,
    openSheet: setSheet,
  };
  return (
    <VersionSessionContext value={session}>
      {children}
      {asset && version && (
        <>
          <VersionListSheet
            visible={sheet === 'list'}
            asset={asset}
            onClose={closeSheet}
          />
          <UnstackSheet
            visible={sheet === 'unstack'}
            asset={asset}
            onClose={closeSheet}
          />
          <ExportNotesSheet
            visible={sheet === 'exportNotes'}
            asset={asset}
            version={version}
            onClose={closeSheet}
          />
          {canUpload && (
            <NewVersionSheet
              visible={sheet === 'upload'}
              asset={asset}
              onClose={closeSheet}
            />
          )}
        </>
      )}
    </VersionSessionContext>
  );
}
