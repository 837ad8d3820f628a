import { uniqBy } from 'es-toolkit';
import { isCaptionFileName } from '../../../../domain/captionFiles';
import { getMatchKey } from './planUploads';
import { isActive, type Upload, type UploadState } from './upload';

/** The active uploads that need not wait for another one, in order. */
export function listUnblockedUploads(uploads: Upload[]): Upload[] {
  // The server numbers versions as they complete, so those of one asset go one at a time.
  // So do a file and its repetition, which can then be skipped.
  const candidates = uniqBy(
    uploads.filter(isActive),
    upload =>
      upload.assetId ??
      (upload.skipsDuplicate ? getMatchKey(upload) : upload.localId),
  );
  // A caption file joins the version that is newest when it completes, so it must not overtake one.
  const versionFolderIds = new Set(
    candidates
      .filter(({ assetId, file }) => assetId && !isCaptionFileName(file.name))
      .map(({ folderId }) => folderId),
  );
  return candidates.filter(
    ({ folderId, file, captionedVersionId }) =>
      !versionFolderIds.has(folderId) ||
      !isCaptionFileName(file.name) ||
      captionedVersionId,
  );
}

// Failures come before the queued rows, which can number thousands.
const STATE_ORDER: UploadState[] = [
  'uploading',
  'failed',
  'queued',
  'processing',
  'done',
  'cancelled',
];

export function sortByState(
  uploadsById: ReadonlyMap<string, Upload>,
): Upload[] {
  const uploads = [...uploadsById.values()];
  return STATE_ORDER.flatMap(state =>
    uploads.filter(upload => upload.state === state),
  );
}
