import type { LocalFile } from '../../../shared/device/files';
import { defineStoredFormat } from '../../../shared/device/storedFormat';

export interface UploadRequest {
  file: LocalFile;
  projectId: string;
  folderId: string;
  /** Makes the file a new version of this asset. */
  assetId?: string;
}

export type UploadState =
  'queued' | 'uploading' | 'processing' | 'done' | 'failed' | 'cancelled';

export interface Upload extends UploadRequest {
  localId: string;
  /** Orders the queue. */
  sequence: number;
  state: UploadState;
  bytesSent: number;
  /** The failed attempts of the current request. */
  attempts: number;
  /** True between a failed request and its next attempt. */
  isRetrying?: boolean;
  /** The server's id, while the server holds chunks of this upload. */
  uploadId?: string;
  /** The asset that the file has become, or is now a version of. */
  resultAssetId?: string;
  resultVersionId?: string;
  /** Why the server, which has the file, could not make its preview. */
  previewError?: string;
  error?: { code: string; message: string };
}

export const UPLOAD_FORMAT = defineStoredFormat<Upload>([]);

export const FILE_MISSING_CODE = 'file_missing';
export const FILE_CORRUPTED_CODE = 'file_corrupted';
export const FOLDER_DELETED_CODE = 'folder_deleted';

export function isActive({ state }: Upload): boolean {
  return state === 'queued' || state === 'uploading';
}

/** The server does not have the file, and the user has not given up on it. */
export function isUnfinished(upload: Upload): boolean {
  return isActive(upload) || upload.state === 'failed';
}

export function isMissingFile(upload: Upload): boolean {
  return upload.error?.code === FILE_MISSING_CODE;
}

export function isRetryable(upload: Upload): boolean {
  return upload.state === 'failed' && !isMissingFile(upload);
}

export function requeueUpload(upload: Upload): Upload {
  return {
    ...upload,
    state: 'queued',
    attempts: 0,
    isRetrying: false,
    error: undefined,
  };
}
