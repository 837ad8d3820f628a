import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../../../shared/device/files';
import {
  isStopped,
  requeueUpload,
  type Upload,
  type UploadRequest,
} from './upload';

interface UploadPlan {
  uploads: Upload[];
  /** The earlier copies of the files that were picked again. */
  replacedFiles: LocalFile[];
}

export function getMatchKey({
  file,
  assetId,
  captionedVersionId,
  folderId,
}: UploadRequest): string {
  return `${assetId ?? captionedVersionId ?? folderId}/${file.sizeBytes}/${file.name}`;
}

function canReplaceFile(upload: Upload): boolean {
  return (
    isStopped(upload) && !upload.isOutcomeUnknown && !upload.file.isOnlyCopy
  );
}

/** A request resumes the stopped upload that has its destination, size and name, if there is one. */
export function planUploads(
  requests: UploadRequest[],
  existingUploads: Upload[],
  takeSequence: () => number,
): UploadPlan {
  const stoppedByKey = new Map(
    existingUploads
      .filter(canReplaceFile)
      .map(upload => [getMatchKey(upload), upload]),
  );
  const replacedFiles: LocalFile[] = [];
  const uploads = requests.map((request): Upload => {
    const key = getMatchKey(request);
    const stopped = stoppedByKey.get(key);
    if (stopped) {
      stoppedByKey.delete(key);
      replacedFiles.push(stopped.file);
      return requeueUpload({ ...stopped, ...request, isFileReplaced: true });
    }
    return {
      ...request,
      localId: createUuid(),
      sequence: takeSequence(),
      state: 'queued',
      bytesSent: 0,
      attempts: 0,
    };
  });
  return { uploads, replacedFiles };
}
