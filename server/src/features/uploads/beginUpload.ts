import { randomUUID } from 'node:crypto';
import { GIGABYTE } from '../../../../domain/limits';
import { sanitizeUploadName } from '../../../../domain/names';
import type { CreateUploadRequest } from '../../../../domain/schemas/uploads';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { getOriginalKey } from '../media/keys';
import type { UploadRow } from './tables';

type NewUpload = CreateUploadRequest &
  Pick<UploadRow, 'id' | 'mediaId' | 'multipartId' | 'createdAt'>;

function assertAcceptableSize(sizeBytes: number, maxFileGb: number): void {
  if (sizeBytes === 0) {
    throw new HttpError(400, 'empty_file', 'This file is empty.');
  }
  if (sizeBytes > maxFileGb * GIGABYTE) {
    throw new HttpError(
      413,
      'too_large',
      `A file can be up to ${maxFileGb} GB.`,
    );
  }
}

/** Opens the file in storage, and returns the row to insert, without its owner. */
export async function beginUpload(
  { storage, settings, clock }: Services,
  request: CreateUploadRequest,
): Promise<NewUpload> {
  assertAcceptableSize(request.sizeBytes, settings.MAX_FILE_GB);
  const mediaId = randomUUID();
  return {
    ...request,
    id: randomUUID(),
    mediaId,
    multipartId: await storage.beginMultipart(
      getOriginalKey(mediaId),
      request.sizeBytes,
    ),
    name: sanitizeUploadName(request.name),
    createdAt: clock.now(),
  };
}
