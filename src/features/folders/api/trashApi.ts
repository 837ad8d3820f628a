import { sumBy, uniqBy } from 'es-toolkit';
import {
  deleteResultSchema,
  MAX_TRASH_PAGE_SIZE,
  restoreResultSchema,
  trashPageSchema,
  type DeleteResult,
  type Deletion,
  type ItemRef,
  type RestoreResult,
  type ShareImpact,
  type TrashPage,
} from '../../../../domain/schemas/items';
import {
  purgeImpactSchema,
  purgeResultSchema,
  type PurgeImpact,
  type PurgeRequest,
  type PurgeResult,
} from '../../../../domain/schemas/storage';
import type { ApiClient } from '../../../shared/api/apiClient';
import { toRefs } from './itemApi';
import { sendInBatches } from './sendInBatches';

function mergeShareImpacts(impacts: ShareImpact[]): ShareImpact {
  return {
    shares: uniqBy(
      impacts.flatMap(impact => impact.shares),
      share => share.id,
    ),
    assetCount: sumBy(impacts, impact => impact.assetCount),
  };
}

export async function requestDeletion(
  api: ApiClient,
  projectId: string,
  refs: readonly ItemRef[],
): Promise<DeleteResult> {
  const { results, replies } = await sendInBatches(api, toRefs(refs), items =>
    api.request(
      'POST',
      `/projects/${projectId}/items/delete`,
      deleteResultSchema,
      { body: { items } },
    ),
  );
  return {
    results,
    deletionIds: replies.flatMap(reply => reply.deletionIds),
    shareImpact: mergeShareImpacts(replies.map(reply => reply.shareImpact)),
  };
}

export async function requestRestore(
  api: ApiClient,
  projectId: string,
  deletionIds: string[],
): Promise<RestoreResult> {
  const entries = deletionIds.map(id => ({ id }));
  const { results, replies } = await sendInBatches(api, entries, batch =>
    api.request(
      'POST',
      `/projects/${projectId}/trash/restore`,
      restoreResultSchema,
      { body: { deletionIds: batch.map(({ id }) => id) } },
    ),
  );
  return {
    results,
    adjustments: replies.flatMap(reply => reply.adjustments),
    shareImpact: mergeShareImpacts(replies.map(reply => reply.shareImpact)),
    hiddenInShares: mergeShareImpacts(
      replies.map(reply => reply.hiddenInShares),
    ),
  };
}

export function fetchTrashPage(
  api: ApiClient,
  projectId: string,
  cursor: number | null,
  limit?: number,
): Promise<TrashPage> {
  return api.request('GET', `/projects/${projectId}/trash`, trashPageSchema, {
    params: { cursor: cursor ?? undefined, limit },
  });
}

/** Newest first, so a folder is restored no later than what was deleted from it. */
export async function fetchRestorableDeletions(
  api: ApiClient,
  projectId: string,
): Promise<Deletion[]> {
  const pages: TrashPage[] = [];
  let cursor: number | null = null;
  do {
    const page = await fetchTrashPage(
      api,
      projectId,
      cursor,
      MAX_TRASH_PAGE_SIZE,
    );
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages.flatMap(page => page.items).filter(item => item.canRestore);
}

export function fetchPurgeImpact(
  api: ApiClient,
  projectId: string,
  body: PurgeRequest,
): Promise<PurgeImpact> {
  return api.request(
    'POST',
    `/projects/${projectId}/trash/purge-preview`,
    purgeImpactSchema,
    { body },
  );
}

export function requestPurge(
  api: ApiClient,
  projectId: string,
  body: PurgeRequest,
): Promise<PurgeResult> {
  return api.request(
    'POST',
    `/projects/${projectId}/trash/purge`,
    purgeResultSchema,
    { body },
  );
}
