import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { difference } from 'es-toolkit';
import type { Folder } from '../../../../domain/schemas/folders';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile } from '../../../shared/device/files';
import { useDialog } from '../../../shared/hooks/useDialog';
import { isSettled } from '../../../sync/loadProgress';
import { selectFolderAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import { useLoadGuard } from '../../../sync/useLoadGuard';
import { useEnqueueUploads } from '../../transfers/hooks/useEnqueueUploads';
import { NameConflictSheet } from '../components/NameConflictSheet';
import {
  matchFilesToAssets,
  sortByVersionName,
  type VersionMatch,
} from '../versionNames';

interface VersionedUpload {
  /** Asks once for the whole batch if any file is named like a version of an asset in the folder. */
  uploadFiles: (files: LocalFile[]) => Promise<void>;
  /** Render this once, in the screen that calls `uploadFiles`. */
  conflictSheet: ReactNode;
}

export function useVersionedUpload({
  id: folderId,
  projectId,
}: Folder): VersionedUpload {
  const { t } = useTranslation('versions');
  const device = useDevice();
  const sync = useSync();
  const enqueueUploads = useEnqueueUploads();
  const loadGuard = useLoadGuard();
  const conflictDialog = useDialog(NameConflictSheet);

  /** The files that become versions. Null if the user cancels. */
  const chooseMatches = async (
    files: LocalFile[],
  ): Promise<VersionMatch[] | null> => {
    const loadOutcome = await loadGuard.waitForLoad({
      projectId,
      isMet: project => isSettled(project, folderId),
      message: t('conflict.waitMessage'),
      skipLabel: t('conflict.skipCheck'),
    });
    if (loadOutcome !== 'loaded') {
      return loadOutcome && [];
    }
    const matches = matchFilesToAssets(
      files,
      selectFolderAssets(sync.store.getState(), projectId, folderId),
    );
    return matches.length > 0 ? conflictDialog.open(matches) : [];
  };

  const uploadFiles = async (files: LocalFile[]): Promise<void> => {
    if (files.length === 0) {
      return;
    }
    const matches = await chooseMatches(files);
    if (matches === null) {
      files.forEach(file => device.releaseFile(file));
      return;
    }
    const newFiles = difference(
      files,
      matches.map(match => match.file),
    );
    await enqueueUploads([
      ...sortByVersionName(matches, match => match.file.name).map(
        ({ file, asset }) => ({ file, projectId, folderId, assetId: asset.id }),
      ),
      ...newFiles.map(file => ({ file, projectId, folderId })),
    ]);
  };

  return {
    uploadFiles,
    conflictSheet: (
      <>
        {loadGuard.sheet}
        {conflictDialog.element}
      </>
    ),
  };
}
