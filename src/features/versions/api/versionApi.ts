import { assetSchema, type Asset } from '../../../../domain/schemas/assets';
import {
  versionRestoreResultSchema,
  versionResultSchema,
  type ShareImpact,
  type VersionRestoreResult,
} from '../../../../domain/schemas/items';
import {
  generatedFileLinkSchema,
  type GeneratedFileLink,
} from '../../../../domain/schemas/downloads';
import {
  PICTURES_PENDING_CODE,
  selectionNotesLinkSchema,
  type NoteOptions,
  type SelectionNotesRequest,
} from '../../../../domain/schemas/notes';
import type { ApiClient } from '../../../shared/api/apiClient';
import { toRequestError } from '../../../shared/api/requestError';
import { requestSelectionLink } from '../../../shared/api/requestSelectionLink';

export async function requestVersionRemoval(
  api: ApiClient,
  versionId: string,
): Promise<ShareImpact> {
  const path = `/versions/${versionId}`;
  return (await api.request('DELETE', path, versionResultSchema)).shareImpact;
}

export async function requestVersionRestore(
  api: ApiClient,
  versionId: string,
): Promise<VersionRestoreResult> {
  const path = `/versions/${versionId}/restore`;
  return api.request('POST', path, versionRestoreResultSchema);
}

export function requestStack(
  api: ApiClient,
  projectId: string,
  assetIds: string[],
): Promise<Asset> {
  return api.request('POST', `/projects/${projectId}/stacks`, assetSchema, {
    body: { assetIds },
  });
}

export function requestUnstack(
  api: ApiClient,
  versionId: string,
): Promise<Asset> {
  return api.request('POST', `/versions/${versionId}/unstack`, assetSchema);
}

/** Asks again while a PDF's pictures are being made. The server holds each request for some seconds. */
export async function requestNotesLink(
  api: ApiClient,
  assetId: string,
  options: NoteOptions,
  signal: AbortSignal,
): Promise<GeneratedFileLink> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  try {
    return await api.request(
      'POST',
      `/assets/${assetId}/notes-link`,
      generatedFileLinkSchema,
      {
        body:
          options.format === 'pdf'
            ? { ...options, timeZone }
            : { ...options, pins: 'numbered' },
      },
    );
  } catch (error) {
    if (
      toRequestError(error).code !== PICTURES_PENDING_CODE ||
      signal.aborted
    ) {
      throw error;
    }
    return requestNotesLink(api, assetId, options, signal);
  }
}

/** Sends a selection of any size, in batches that each extend the previous one. */
export function requestSelectionNotesLink(
  api: ApiClient,
  projectId: string,
  request: SelectionNotesRequest,
): Promise<GeneratedFileLink> {
  const body: SelectionNotesRequest = { ...request, pins: 'numbered' };
  return requestSelectionLink(
    api,
    `/projects/${projectId}/notes-link`,
    selectionNotesLinkSchema,
    body,
  );
}
