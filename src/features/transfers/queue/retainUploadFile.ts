import type { LocalFileServices } from '../../../shared/device/files';
import type { Upload } from './upload';

/**
 * Call it only for a stored upload, so that a killed app leaves no retained file without a row.
 * A file that cannot be retained is still sent, if the app stays open.
 */
export async function retainUploadFile(
  upload: Upload,
  files: LocalFileServices,
): Promise<Upload> {
  const file = await files.retainFile(upload.file).catch(() => upload.file);
  return { ...upload, file };
}
