import type { Folder } from '../../../../domain/schemas/folders';
import type { PickSource } from '../../../shared/device/files';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';
import {
  useVersionedUpload,
  type VersionedUpload,
} from '../../versions/hooks/useVersionedUpload';

interface FolderUploader extends VersionedUpload {
  pickAndUpload: (source: PickSource) => Promise<void>;
}

/** Every upload into a folder of the Browser goes through `uploadFiles`. */
export function useUploadToFolder(folder: Folder): FolderUploader {
  const pickFiles = usePickFiles();
  const { uploadFiles, conflictSheet } = useVersionedUpload(folder);
  return {
    uploadFiles,
    conflictSheet,
    pickAndUpload: async source => uploadFiles(await pickFiles(source)),
  };
}
