import type { ReactNode } from 'react';
import { uniq } from 'es-toolkit';
import { sanitizeUploadName } from '../../../../domain/names';
import type { Folder } from '../../../../domain/schemas/folders';
import { toNameKey } from '../../../../domain/text';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile } from '../../../shared/device/files';
import { useDialog } from '../../../shared/hooks/useDialog';
import { selectFolderAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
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
  const device = useDevice();
  const sync = useSync();
  const enqueueUploads = useEnqueueUploads();
  const conflictDialog = useDialog(NameConflictSheet);

  const uploadFiles = async (files: LocalFile[]): Promise<void> => {
    const assetsByNameKey = new Map(
      selectFolderAssets(sync.store.getState(), projectId, folderId).map(
        asset => [toNameKey(asset.name), asset],
      ),
    );
    const matches = files.map(file => ({
      file,
      asset: assetsByNameKey.get(toNameKey(sanitizeUploadName(file.name))),
    }));
    const matchedAssets = uniq(matches.flatMap(({ asset }) => asset ?? []));
    const answer =
      matchedAssets.length > 0
        ? await conflictDialog.open(matchedAssets)
        : 'keepBoth';
    if (answer === null) {
      files.forEach(file => device.releaseFile(file));
      return;
    }
    await enqueueUploads(
      matches.map(({ file, asset }) => ({
        file,
        projectId,
        folderId,
        assetId: answer === 'newVersion' ? asset?.id : undefined,
      })),
    );
  };

  return { uploadFiles, conflictSheet: conflictDialog.element };
}
