import { chunk } from 'es-toolkit';
import { MAX_BULK_ITEMS } from '../../../../domain/limits';
import {
  bulkResultSchema,
  type BulkResult,
  type ItemResult,
} from '../../../../domain/schemas/common';
import {
  folderSchema,
  type CreateFolderRequest,
  type Folder,
} from '../../../../domain/schemas/folders';
import {
  deleteResultSchema,
  exportLinkSchema,
  namedItemSchema,
  trashPageSchema,
  type DeleteResult,
  type ExportLink,
  type ItemRef,
  type NamedItem,
  type PlaceItemsRequest,
  type TrashPage,
} from '../../../../domain/schemas/items';
import { i18n } from '../../../i18n';
import type { ApiClient } from '../../../shared/api/apiClient';
import { toRequestError } from '../../../shared/api/requestError';
import { UNCONFIRMED_CODE } from '../bulkReport';

export type PlaceAction = 'move' | 'copy';

function toRefs(items: readonly ItemRef[]): ItemRef[] {
  return items.map(({ type, id }) => ({ type, id }));
}

/** Never rejects: a failed request becomes the error of its entries and of all later ones. */
async function sendInBatches<Entry extends { id: string }>(
  entries: readonly Entry[],
  sendBatch: (batch: Entry[]) => Promise<BulkResult>,
): Promise<ItemResult[]> {
  let results: ItemResult[] = [];
  for (const [index, batch] of chunk(entries, MAX_BULK_ITEMS).entries()) {
    try {
      results = results.concat((await sendBatch(batch)).results);
    } catch (cause) {
      const { code, message, isUnreachable } = toRequestError(cause);
      // Only the reply may have been lost.
      const error = isUnreachable
        ? {
            code: UNCONFIRMED_CODE,
            message: i18n.t('folders:report.unconfirmed'),
          }
        : { code, message };
      const unsentEntries = entries.slice(index * MAX_BULK_ITEMS);
      return results.concat(unsentEntries.map(({ id }) => ({ id, error })));
    }
  }
  return results;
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

export function requestPlacement(
  api: ApiClient,
  projectId: string,
  action: PlaceAction,
  request: PlaceItemsRequest,
): Promise<ItemResult[]> {
  return sendInBatches(toRefs(request.items), items =>
    api.request(
      'POST',
      `/projects/${projectId}/items/${action}`,
      bulkResultSchema,
      { body: { ...request, items } },
    ),
  );
}

export async function requestDeletion(
  api: ApiClient,
  projectId: string,
  refs: readonly ItemRef[],
): Promise<Omit<DeleteResult, 'shareImpact'>> {
  let deletionIds: string[] = [];
  const results = await sendInBatches(toRefs(refs), async items => {
    const reply = await api.request(
      'POST',
      `/projects/${projectId}/items/delete`,
      deleteResultSchema,
      { body: { items } },
    );
    deletionIds = deletionIds.concat(reply.deletionIds);
    return reply;
  });
  return { results, deletionIds };
}

export function requestRestore(
  api: ApiClient,
  projectId: string,
  deletionIds: string[],
): Promise<ItemResult[]> {
  return sendInBatches(
    deletionIds.map(id => ({ id })),
    batch =>
      api.request(
        'POST',
        `/projects/${projectId}/trash/restore`,
        bulkResultSchema,
        {
          body: { deletionIds: batch.map(({ id }) => id) },
        },
      ),
  );
}

export function fetchTrashPage(
  api: ApiClient,
  projectId: string,
  cursor: number | null,
): Promise<TrashPage> {
  return api.request('GET', `/projects/${projectId}/trash`, trashPageSchema, {
    params: { cursor: cursor ?? undefined },
  });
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
