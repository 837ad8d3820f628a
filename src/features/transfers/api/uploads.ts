import { emptySchema } from '../../../../domain/schemas/common';
import {
  createdUploadSchema,
  possibleCopiesSchema,
  uploadOutcomeSchema,
  uploadProgressSchema,
  type CreateUploadRequest,
  type FindCopiesRequest,
  type PossibleCopy,
  type UploadOutcome,
  type UploadProgress,
} from '../../../../domain/schemas/uploads';
import type { ApiClient } from '../../../shared/api/apiClient';

export async function createUpload(
  api: ApiClient,
  body: CreateUploadRequest,
): Promise<string> {
  return (await api.request('POST', '/uploads', createdUploadSchema, { body }))
    .id;
}

export function setUploadPaused(
  api: ApiClient,
  uploadId: string,
  paused: boolean,
): Promise<UploadProgress> {
  return api.request('PATCH', `/uploads/${uploadId}`, uploadProgressSchema, {
    body: { paused },
  });
}

export function completeUpload(
  api: ApiClient,
  uploadId: string,
  checksum: string,
): Promise<UploadOutcome> {
  return api.request(
    'POST',
    `/uploads/${uploadId}/complete`,
    uploadOutcomeSchema,
    { body: { checksum } },
  );
}

export async function deleteUpload(
  api: ApiClient,
  uploadId: string,
): Promise<void> {
  await api.request('DELETE', `/uploads/${uploadId}`, emptySchema);
}

export async function fetchPossibleCopies(
  api: ApiClient,
  body: FindCopiesRequest,
): Promise<PossibleCopy[]> {
  const path = '/uploads/possible-copies';
  return (await api.request('POST', path, possibleCopiesSchema, { body }))
    .items;
}
