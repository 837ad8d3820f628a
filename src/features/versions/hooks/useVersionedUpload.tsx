import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compact, uniq } from 'es-toolkit';
import { sanitizeUploadName } from '../../../../domain/names';
import type { Folder } from '../../../../domain/schemas/folders';
import { toNameKey } from '../../../../domain/text';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile } from '../../../shared/device/files';
import { useDialog } from '../../../shared/hooks/useDialog';
import { isSettled } from '../../../sync/loadProgress';
import { selectFolderAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import { useLoadGuard } from '../../../sync/useLoadGuard';
import { useEnqueueUploads } from '../../transfers/hooks/useEnqueueUploads';
import { NameConflictSheet } from '../components/NameConflictSheet';

export interface VersionedUpload {
  /** Asks once for the whole batch if any name belongs to an asset of the folder. */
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

  /** The id of the asset that each file becomes a version of, if any. Null if the user cancels. */
  const chooseTargetAssetIds = async (
    files: LocalFile[],
  ): Promise<(string | undefined)[] | null> => {
    const loadOutcome = await loadGuard.waitForLoad({
      projectId,
      isMet: project => isSettled(project, folderId),
      message: t('conflict.waitMessage'),
      skipLabel: t('conflict.skipCheck'),
    });
    if (loadOutcome !== 'loaded') {
      return loadOutcome && [];
    }
    const assetsByNameKey = new Map(
      selectFolderAssets(sync.store.getState(), projectId, folderId).map(
        asset => [toNameKey(asset.name), asset],
      ),
    );
    const matches = files.map(file =>
      assetsByNameKey.get(toNameKey(sanitizeUploadName(file.name))),
    );
    const matchedAssets = uniq(compact(matches));
    const answer =
      matchedAssets.length > 0
        ? await conflictDialog.open(matchedAssets)
        : 'keepBoth';
    return (
      answer && (answer === 'newVersion' ? matches.map(asset => asset?.id) : [])
    );
  };

  const uploadFiles = async (files: LocalFile[]): Promise<void> => {
    if (files.length === 0) {
      return;
    }
    const assetIds = await chooseTargetAssetIds(files);
    if (assetIds === null) {
      files.forEach(file => device.releaseFile(file));
      return;
    }
    await enqueueUploads(
      files.map((file, index) => ({
        file,
        projectId,
        folderId,
        assetId: assetIds[index],
      })),
    );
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
