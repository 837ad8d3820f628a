import { uniq } from 'es-toolkit';
import { assignAvailableNames } from '../../../../domain/names';
import type { BulkResult } from '../../../../domain/schemas/common';
import type {
  ItemRef,
  PlaceItemsRequest,
} from '../../../../domain/schemas/items';
import {
  matchAnyId,
  READ_SNAPSHOT,
  type Executor,
} from '../../platform/database';
import { createInvalidInputError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { recordActivities } from '../activity/recordActivity';
import { getLiveFolderRow } from '../folders/records';
import { listTakenNameKeys } from '../folders/siblingNames';
import { media } from '../media/tables';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import {
  insertCopies,
  listSourceAssets,
  type SourceAsset,
} from './insertCopies';
import { loadItems, type Item } from './loadItems';
import {
  assertExpandedLimit,
  createNestingRule,
  createUniqueNameRule,
  refuseRoot,
  reviewItems,
} from './reviewItems';

interface CopySource {
  projectId: string;
  workspaceId: string;
  items: Item[];
  assets: SourceAsset[];
}

async function readSource(
  tx: Executor,
  viewer: UserViewer,
  projectId: string,
  refs: ItemRef[],
): Promise<CopySource> {
  const access = await requireProjectAccess(tx, viewer, projectId, 'organize');
  const items = await loadItems(tx, access, refs);
  assertExpandedLimit(items, 'A copy');
  return {
    projectId,
    workspaceId: access.project.workspaceId,
    items,
    assets: await listSourceAssets(tx, items),
  };
}

/** The source may have been purged since it was read. The lock stops `deleteUnusedMedia` from following. */
async function lockSourceMedia(
  tx: Executor,
  source: CopySource,
): Promise<void> {
  const mediaIds = uniq(source.assets.map(asset => asset.mediaId));
  const lockedRows = await tx
    .select({ id: media.id })
    .from(media)
    .where(matchAnyId(media.id, mediaIds))
    .for('key share');
  if (lockedRows.length < mediaIds.length) {
    throw new HttpError(
      409,
      'source_purged',
      'Some of these files were just deleted for good, so nothing was copied.',
    );
  }
}

async function recordCopy(
  write: AuthorizedWrite,
  sourceProjectId: string,
  items: Item[],
): Promise<void> {
  const activity = {
    type: 'copy' as const,
    sourceProjectId,
    destinationProjectId: write.projectId,
    items: items.map(({ type, id, name }) => ({ type, id, name })),
  };
  await recordActivities(
    write,
    write.access.viewer,
    uniq([sourceProjectId, write.projectId]).map(projectId => ({
      projectId,
      activity,
    })),
  );
}

async function applyCopy(
  write: AuthorizedWrite,
  source: CopySource,
  { items: refs, folderId, keepBoth }: PlaceItemsRequest,
): Promise<BulkResult> {
  if (write.access.project.workspaceId !== source.workspaceId) {
    throw createInvalidInputError(
      'Items can only be copied within their workspace.',
    );
  }
  const destination = await getLiveFolderRow(write.tx, folderId);
  const takenKeys = await listTakenNameKeys(write.tx, folderId);
  const { acceptedItems, results } = reviewItems(refs, source.items, [
    refuseRoot,
    createNestingRule(destination),
    ...(keepBoth ? [] : [createUniqueNameRule(takenKeys)]),
  ]);
  await lockSourceMedia(write.tx, source);
  await insertCopies(
    write,
    destination,
    assignAvailableNames(acceptedItems, takenKeys),
    source.assets,
  );
  if (acceptedItems.length > 0) {
    await recordCopy(write, source.projectId, acceptedItems);
  }
  return { results };
}

/** Reads the source from a snapshot and locks only the destination, so opposite copies cannot deadlock. */
export async function copyItems(
  services: Services,
  viewer: UserViewer,
  sourceProjectId: string,
  request: PlaceItemsRequest,
): Promise<BulkResult> {
  const { db } = services;
  const source = await db.transaction(
    tx => readSource(tx, viewer, sourceProjectId, request.items),
    READ_SNAPSHOT,
  );
  const { projectId } = await getLiveFolderRow(db, request.folderId);
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'asset.created' },
    write => applyCopy(write, source, request),
  );
}
