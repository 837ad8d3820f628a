import type { ReactNode } from 'react';
import type { Folder } from '../../../../domain/schemas/folders';
import type {
  LocalFile,
  LocalFolder,
  PickSource,
} from '../../../shared/device/files';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';
import { usePickFolder } from '../../transfers/hooks/usePickFolder';
import { useVersionedUpload } from '../../versions/hooks/useVersionedUpload';
import { useUploadTree } from './useUploadTree';

interface FolderUploader {
  uploadFiles: (files: LocalFile[], folders?: LocalFolder[]) => Promise<void>;
  pickAndUpload: (source: PickSource) => Promise<void>;
  /** Undefined on a device that cannot read a folder. */
  pickAndUploadFolder: (() => Promise<void>) | undefined;
  /** Render this once. */
  conflictSheet: ReactNode;
}

/** Every upload into a folder of the Browser goes through `uploadFiles`. */
export function useUploadToFolder(folder: Folder): FolderUploader {
  const pickFiles = usePickFiles();
  const pickFolder = usePickFolder();
  const fileUploader = useVersionedUpload(folder);
  const treeUploader = useUploadTree(folder);

  const uploadFiles: FolderUploader['uploadFiles'] = (files, folders = []) =>
    folders.length > 0
      ? treeUploader.uploadTree([{ path: [], files }, ...folders])
      : fileUploader.uploadFiles(files);

  return {
    uploadFiles,
    pickAndUpload: async source => uploadFiles(await pickFiles(source)),
    pickAndUploadFolder:
      pickFolder && (async () => uploadFiles([], (await pickFolder()).folders)),
    conflictSheet: (
      <>
        {fileUploader.conflictSheet}
        {treeUploader.audienceSheet}
        {treeUploader.sheet}
      </>
    ),
  };
}
