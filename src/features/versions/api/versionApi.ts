import { MAX_BULK_ITEMS } from '../../../../domain/limits';
import { emptySchema } from '../../../../domain/schemas/common';
import {
  notesLinkSchema,
  selectionNotesLinkSchema,
  type NoteOptions,
  type NotesLink,
  type SelectionNotesRequest,
} from '../../../../domain/schemas/notes';
import type { ApiClient } from '../../../shared/api/apiClient';

export async function requestVersionRemoval(
  api: ApiClient,
  versionId: string,
): Promise<void> {
  await api.request('DELETE', `/versions/${versionId}`, emptySchema);
}

export async function requestVersionRestore(
  api: ApiClient,
  versionId: string,
): Promise<void> {
  await api.request('POST', `/versions/${versionId}/restore`, emptySchema);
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
export async function requestSelectionNotesLink(
  api: ApiClient,
  projectId: string,
  { items, scope, baseExportId }: SelectionNotesRequest,
): Promise<NotesLink> {
  const link = await api.request(
    'POST',
    `/projects/${projectId}/notes-link`,
    selectionNotesLinkSchema,
    { body: { items: items.slice(0, MAX_BULK_ITEMS), scope, baseExportId } },
  );
  return items.length > MAX_BULK_ITEMS
    ? requestSelectionNotesLink(api, projectId, {
        items: items.slice(MAX_BULK_ITEMS),
        scope,
        baseExportId: link.id,
      })
    : link;
}
