import type { z } from 'zod';
import {
  AVATAR_TOO_LARGE_MESSAGE,
  MAX_AVATAR_BYTES,
} from '../../../domain/schemas/account';
import type { FileServices, LocalFile } from '../device/files';
import type { ApiClient } from './apiClient';
import { putFile } from './putFile';
import { RequestError } from './requestError';

/** Uploads a picked photo or logo, and releases the file. */
export async function putPicture<Schema extends z.ZodType>(
  api: ApiClient,
  files: Pick<FileServices, 'sendFile' | 'releaseFile'>,
  file: LocalFile,
  path: string,
  replySchema: Schema,
): Promise<z.infer<Schema>> {
  try {
    if (file.sizeBytes > MAX_AVATAR_BYTES) {
      throw new RequestError(413, 'too_large', AVATAR_TOO_LARGE_MESSAGE);
    }
    return await putFile({ api, files }, file, path, replySchema);
  } finally {
    await files.releaseFile(file);
  }
}
