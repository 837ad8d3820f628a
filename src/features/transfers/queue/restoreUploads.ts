import { i18n } from '../../../i18n';
import type { LocalFileServices } from '../../../shared/device/files';
import { retainUploadFile } from './retainUploadFile';
import {
  FILE_MISSING_CODE,
  isAccepted,
  isActive,
  requeueUpload,
  type Upload,
} from './upload';
import type { UploadStore } from './uploadStore';

const MAX_RESTORED_FINISHED_UPLOADS = 100;

async function restoreUpload(
  stored: Upload,
  files: LocalFileServices,
): Promise<Upload> {
  if (isAccepted(stored)) {
    // The app may have been killed between storing the state and deleting the file.
    await files.releaseFile(stored.file);
    return stored;
  }
  // A row that was stored only once still names the file as it was picked.
  const upload = await retainUploadFile(stored, files);
  if (!(await files.hasFile(upload.file))) {
    const error = {
      code: FILE_MISSING_CODE,
      message: i18n.t('transfers:errors.fileMissing'),
    };
    return {
      ...upload,
      state: isActive(upload) ? 'failed' : upload.state,
      error,
    };
  }
  return isActive(upload) ? requeueUpload(upload) : upload;
}

/** Loads the queue that an earlier launch stored. */
export async function restoreUploads(
  store: UploadStore,
  files: LocalFileServices,
): Promise<void> {
  const stored = await store.readStoredUploads();
  // Not saved: another browser tab may still hold the missing files and be sending them.
  store.setUploads(
    await Promise.all(stored.map(upload => restoreUpload(upload, files))),
  );
  const outdated = stored
    .filter(isAccepted)
    .slice(0, -MAX_RESTORED_FINISHED_UPLOADS);
  await store.removeUploads(outdated);
  store.state.setState({ isLoaded: true });
}
