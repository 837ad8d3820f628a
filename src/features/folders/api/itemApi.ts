import { MAX_BULK_ITEMS } from '../../../../domain/limits';
import {
  bulkResultSchema,
  type ItemResult,
} from '../../../../domain/schemas/common';
import {
  folderSchema,
  type CreateFolderRequest,
  type Folder,
} from '../../../../domain/schemas/folders';
import {
  exportLinkSchema,
  namedItemSchema,
  type ExportLink,
  type ItemRef,
  type NamedItem,
  type PlaceItemsRequest,
} from '../../../../domain/schemas/items';
import type { ApiClient } from '../../../shared/api/apiClient';
import { sendInBatches } from './sendInBatches';

export type PlaceAction = 'move' | 'copy';

export function toRefs(items: readonly ItemRef[]): ItemRef[] {
  return items.map(({ type, id }) => ({ type, id }));
}

export function requestNewFolder(
  api: ApiClient,
  body: CreateFolderRequest,
): Promise<Folder> {
  return api.request('POST', '/folders', folderSchema, { body });
}

export function requestRename(
  api: ApiClient,
  projectId: string,
  body: NamedItem,
): Promise<NamedItem> {
  return api.request(
    'POST',
    `/projects/${projectId}/items/rename`,
    namedItemSchema,
    { body },
  );
}

export async function requestPlacement(
  api: ApiClient,
  projectId: string,
  action: PlaceAction,
  request: PlaceItemsRequest,
): Promise<ItemResult[]> {
  const { results } = await sendInBatches(api, toRefs(request.items), items =>
    api.request(
      'POST',
      `/projects/${projectId}/items/${action}`,
      bulkResultSchema,
      { body: { ...request, items } },
    ),
  );
  return results;
}

/** A link to one ZIP of all `refs`, however many requests it takes to name them. */
export async function requestArchiveLink(
  api: ApiClient,
  projectId: string,
  refs: readonly ItemRef[],
  baseExportId?: string,
): Promise<ExportLink> {
  const link = await api.request(
    'POST',
    `/projects/${projectId}/exports`,
    exportLinkSchema,
    {
      body: { items: toRefs(refs.slice(0, MAX_BULK_ITEMS)), baseExportId },
    },
  );
  return refs.length > MAX_BULK_ITEMS
    ? requestArchiveLink(api, projectId, refs.slice(MAX_BULK_ITEMS), link.id)
    : link;
}
