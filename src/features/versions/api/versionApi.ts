import { assetSchema, type Asset } from '../../../../domain/schemas/assets';
import {
  versionRestoreResultSchema,
  versionResultSchema,
  type ShareImpact,
  type VersionRestoreResult,
} from '../../../../domain/schemas/items';
import {
  notesLinkSchema,
  selectionNotesLinkSchema,
  type NoteOptions,
  type NotesLink,
  type SelectionNotesRequest,
} from '../../../../domain/schemas/notes';
import type { ApiClient } from '../../../shared/api/apiClient';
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

export function requestNotesLink(
  api: ApiClient,
  assetId: string,
  options: NoteOptions,
): Promise<NotesLink> {
  return api.request('POST', `/assets/${assetId}/notes-link`, notesLinkSchema, {
    body: options,
  });
}

/** Sends a selection of any size, in batches that each extend the previous one. */
export function requestSelectionNotesLink(
  api: ApiClient,
  projectId: string,
  request: SelectionNotesRequest,
): Promise<NotesLink> {
  return requestSelectionLink(
    api,
    `/projects/${projectId}/notes-link`,
    selectionNotesLinkSchema,
    request,
  );
}
