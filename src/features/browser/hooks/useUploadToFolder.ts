import type { Folder } from '../../../../domain/schemas/folders';
import type { LocalFile, PickSource } from '../../../shared/device/files';
import { useEnqueueUploads } from '../../transfers/hooks/useEnqueueUploads';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';

export interface FolderUploader {
  uploadFiles: (files: LocalFile[]) => Promise<void>;
  pickAndUpload: (source: PickSource) => Promise<void>;
}

/** Every upload that starts in the Browser goes through `uploadFiles`. */
export function useUploadToFolder({
  id: folderId,
  projectId,
}: Folder): FolderUploader {
  const pickFiles = usePickFiles();
  const enqueueUploads = useEnqueueUploads();

  const uploadFiles = (files: LocalFile[]): Promise<void> =>
    enqueueUploads(files.map(file => ({ file, projectId, folderId })));

  return {
    uploadFiles,
    pickAndUpload: async source => uploadFiles(await pickFiles(source)),
  };
}
