import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../../domain/schemas/folders';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import type { LocalFolder } from '../../../shared/device/files';
import { useDialog } from '../../../shared/hooks/useDialog';
import { useShowToast } from '../../../shared/ui/Toast';
import { selectFolderAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import { requestFolderTree } from '../../folders/api/itemApi';
import { useAudienceCheck } from '../../folders/hooks/useAudienceCheck';
import { useFileActions } from '../../transfers/fileActionsContext';
import { useEnqueueUploads } from '../../transfers/hooks/useEnqueueUploads';
import { PROBLEM_TOAST_MS } from '../../transfers/hooks/usePickFiles';
import type { UploadRequest } from '../../transfers/queue/upload';
import { NameConflictSheet } from '../../versions/components/NameConflictSheet';
import { listChangedFiles } from '../listChangedFiles';

interface TreeUploader {
  uploadTree: (folders: LocalFolder[]) => Promise<void>;
  sheet: ReactNode;
  audienceSheet: ReactNode;
}

/** Recreates picked folders inside `parent`, and queues their files. */
export function useUploadTree({
  id: parentId,
  projectId,
}: Folder): TreeUploader {
  const { t } = useTranslation('browser');
  const api = useApi();
  const sync = useSync();
  const { releaseFile } = useDevice();
  const { trackPick } = useFileActions();
  const enqueueUploads = useEnqueueUploads();
  const showToast = useShowToast();
  const { open: askForVersions, element: sheet } = useDialog(NameConflictSheet);
  const { confirmAudience, sheet: audienceSheet } = useAudienceCheck(projectId);

  /** Null if the user cancels. */
  const planRequests = async (
    folders: LocalFolder[],
  ): Promise<UploadRequest[] | null> => {
    const folderIds = await trackPick(
      requestFolderTree(
        api,
        parentId,
        folders.map(({ path }) => path),
      ),
    );
    await trackPick(sync.pullProject(projectId));
    // A picked folder merges into an existing one of its name, which a share may follow.
    if (!(await confirmAudience(folderIds, [parentId]))) {
      return null;
    }
    const groups = folderIds.map((folderId, index) => ({
      folderId,
      files: folders[index]?.files ?? [],
      folderPath: folders[index]?.path.join(' / '),
    }));
    const matches = groups.flatMap(({ folderId, files, folderPath }) =>
      listChangedFiles(
        files,
        selectFolderAssets(sync.store.getState(), projectId, folderId),
      ).map(match => ({ ...match, folderPath })),
    );
    const chosenMatches =
      matches.length > 0 ? await askForVersions(matches) : [];
    const assetIds = new Map(
      chosenMatches?.map(({ file, asset }) => [file, asset.id]),
    );
    return (
      chosenMatches &&
      groups.flatMap(({ folderId, files }) =>
        files.map(file => ({
          file,
          projectId,
          folderId,
          assetId: assetIds.get(file),
          skipsDuplicate: true,
        })),
      )
    );
  };

  const uploadTree = async (folders: LocalFolder[]): Promise<void> => {
    const requests = await planRequests(folders).catch(error => {
      showToast({
        message: t('add.treeFailed'),
        details: [getErrorMessage(error)],
        durationMs: PROBLEM_TOAST_MS,
      });
      return null;
    });
    if (requests) {
      await enqueueUploads(requests);
    } else {
      folders.flatMap(({ files }) => files).forEach(file => releaseFile(file));
    }
  };

  return { uploadTree, sheet, audienceSheet };
}
