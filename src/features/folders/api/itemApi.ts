import { chunk } from 'es-toolkit';
import {
  assetListLinkSchema,
  type AssetListLink,
  type AssetListRequest,
} from '../../../../domain/schemas/assetLists';
import {
  bulkResultSchema,
  type ItemResult,
} from '../../../../domain/schemas/common';
import {
  folderSchema,
  folderTreeSchema,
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
import { requestSelectionLink } from '../../../shared/api/requestSelectionLink';
import { sendInBatches } from './sendInBatches';

/** Keeps long paths within the limit on a request's body. */
const PATHS_PER_REQUEST = 500;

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

/** The id of each path's folder below `parentId`, which is created unless it exists. */
export async function requestFolderTree(
  api: ApiClient,
  parentId: string,
  allPaths: string[][],
): Promise<string[]> {
  const folderIds: string[] = [];
  for (const paths of chunk(allPaths, PATHS_PER_REQUEST)) {
    const reply = await api.request('POST', '/folders/tree', folderTreeSchema, {
      body: { parentId, paths },
    });
    folderIds.push(...reply.folderIds);
  }
  return folderIds;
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

export function requestArchiveLink(
  api: ApiClient,
  projectId: string,
  refs: readonly ItemRef[],
): Promise<ExportLink> {
  return requestSelectionLink(
    api,
    `/projects/${projectId}/exports`,
    exportLinkSchema,
    { items: toRefs(refs) },
  );
}

export function requestAssetListLink(
  api: ApiClient,
  projectId: string,
  request: AssetListRequest,
): Promise<AssetListLink> {
  return requestSelectionLink(
    api,
    `/projects/${projectId}/asset-lists`,
    assetListLinkSchema,
    request,
  );
}
