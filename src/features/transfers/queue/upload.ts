import type { LocalFile } from '../../../shared/device/files';
import { defineStoredFormat } from '../../../shared/device/storedFormat';

export interface UploadRequest {
  file: LocalFile;
  projectId: string;
  folderId: string;
  /** Makes the file a new version of this asset. */
  assetId?: string;
  /** Adds the file to this version of a video, as captions. */
  captionedVersionId?: string;
  /** Sends nothing if the folder holds a file of the same name, size and checksum. */
  skipsDuplicate?: boolean;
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
  /** The message of a failure that is retried without limit. */
  waitReason?: string;
  /** The server's id, while the server holds chunks of this upload. */
  uploadId?: string;
  /** `file` was picked after the server received chunks, so its bytes may differ from theirs. */
  isFileReplaced?: boolean;
  /** `complete` may have been sent, and the server has not said whether it created the asset. */
  isOutcomeUnknown?: boolean;
  /** The file is being read, to compare its checksum with those in the folder. */
  isComparing?: boolean;
  /** The folder already held the file, which is the result. */
  isSkipped?: boolean;
  /** The asset was created before Cancel reached the server. */
  isCancelledTooLate?: boolean;
  /** The asset that the file has become, or is now a version of. */
  resultAssetId?: string;
  resultVersionId?: string;
  /** Why the server, which has the file, could not make its preview. */
  previewError?: string;
  error?: { code: string; message: string };
}

export const UPLOAD_FORMAT = defineStoredFormat<Upload>([
  stored => ({ ...stored, isOutcomeUnknown: stored.uploadId !== undefined }),
]);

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

/** It keeps its file and its chunks, so that it can resume. */
export function isStopped({ state }: Upload): boolean {
  return state === 'failed' || state === 'cancelled';
}

/** The server has the whole file, and the device's copy is released. */
export function isAccepted({ state }: Upload): boolean {
  return state === 'processing' || state === 'done';
}

export function holdsOnlyCopy(upload: Upload): boolean {
  return Boolean(upload.file.isOnlyCopy) && !isAccepted(upload);
}

/** The uploads that signing out would lose. */
export function countUnsentUploads(uploads: Iterable<Upload>): number {
  return [...uploads].filter(
    upload => isUnfinished(upload) || holdsOnlyCopy(upload),
  ).length;
}

export function isCancelling({
  state,
  isOutcomeUnknown = false,
}: Upload): boolean {
  return state === 'cancelled' && isOutcomeUnknown;
}

export function isClearable(upload: Upload): boolean {
  return !isUnfinished(upload) && !isCancelling(upload);
}

export function isMissingFile(upload: Upload): boolean {
  return upload.error?.code === FILE_MISSING_CODE;
}

export function isRetryable(upload: Upload): boolean {
  return (
    isStopped(upload) &&
    !isCancelling(upload) &&
    !isMissingFile(upload) &&
    upload.file.sizeBytes > 0
  );
}

export function listLocalIds(uploads: Upload[]): string[] {
  return uploads.map(({ localId }) => localId);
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
