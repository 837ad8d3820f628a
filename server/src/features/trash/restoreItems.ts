import { and, eq, ne, not } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import { MAX_FOLDER_DEPTH } from '../../../../domain/limits';
import { assignAvailableNames } from '../../../../domain/names';
import type { BulkResult, ErrorBody } from '../../../../domain/schemas/common';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { assets } from '../assets/tables';
import { listChildNameKeys } from '../folders/siblingNames';
import { folders } from '../folders/tables';
import { placeItems, type Placement } from '../items/placeItems';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { canRestore, listTrashRows, type TrashRow } from './records';
import { stampDiscussions } from '../writing/stampDiscussions';
import { deletions } from './tables';

const NOT_IN_TRASH: ErrorBody = {
  code: 'not_found',
  message: 'This item is no longer in the Trash.',
};
const NOT_OWNER: ErrorBody = {
  code: 'forbidden',
  message: 'Only admins and the uploader can restore this.',
};

/** Restores what was inside the deleted folders, but not yet the deleted items themselves. */
async function restoreDescendants(
  { tx, revision }: AuthorizedWrite,
  deletionIds: string[],
): Promise<void> {
  for (const table of [folders, assets]) {
    await tx
      .update(table)
      .set({ deleted: false, deletionId: null, revision })
      .from(deletions)
      .where(
        and(
          matchAnyId(deletions.id, deletionIds),
          eq(deletions.itemType, 'folder'),
          eq(table.deleted, true),
          eq(table.deletionId, deletions.id),
          ne(table.id, deletions.itemId),
        ),
      );
  }
}

/** Each item returns to its nearest live ancestor that has room for its depth, under a free name. */
async function planPlacements(
  { tx, access }: AuthorizedWrite,
  rows: TrashRow[],
): Promise<Placement[]> {
  const listAncestorIds = ({ parent }: TrashRow): string[] => [
    ...parent.path,
    parent.id,
  ];
  const liveAncestors = await tx
    .select({ id: folders.id })
    .from(folders)
    .where(
      and(
        matchAnyId(folders.id, uniq(rows.flatMap(listAncestorIds))),
        not(folders.deleted),
      ),
    );
  // A folder that this same request restores counts as live.
  const liveIds = new Set([
    ...liveAncestors.map(folder => folder.id),
    ...rows.map(row => row.deletion.itemId),
  ]);

  const placements = rows.map(row => {
    const { itemType, itemId, folderLevelCount } = row.deletion;
    const parentId = listAncestorIds(row).findLast(
      (id, depth) =>
        liveIds.has(id) && depth + folderLevelCount <= MAX_FOLDER_DEPTH,
    );
    return {
      type: itemType,
      id: itemId,
      name: row.name,
      parentId: parentId ?? access.project.rootFolderId,
    };
  });

  const placementsByParentId = groupBy(placements, ({ parentId }) => parentId);
  const siblings = await listChildNameKeys(
    tx,
    Object.keys(placementsByParentId),
  );
  const siblingsByParentId = groupBy(
    siblings,
    ({ parentId }) => parentId ?? '',
  );
  return Object.entries(placementsByParentId).flatMap(([parentId, group]) =>
    assignAvailableNames(
      group,
      siblingsByParentId[parentId]?.map(sibling => sibling.nameKey) ?? [],
    ),
  );
}

async function applyRestore(
  write: AuthorizedWrite,
  deletionIds: string[],
): Promise<BulkResult> {
  const { tx, projectId, access } = write;
  const rows = await listTrashRows(
    tx,
    projectId,
    matchAnyId(deletions.id, deletionIds),
    deletionIds.length,
  );
  const acceptedRows = rows.filter(row => canRestore(access, row.deletion));
  const acceptedIds = acceptedRows.map(row => row.deletion.id);

  await restoreDescendants(write, acceptedIds);
  await placeItems(write, await planPlacements(write, acceptedRows));
  await stampDiscussions(write);
  await tx.delete(deletions).where(matchAnyId(deletions.id, acceptedIds));

  const deletionsById = new Map(
    rows.map(({ deletion }) => [deletion.id, deletion]),
  );
  const results = deletionIds.map(id => {
    const deletion = deletionsById.get(id);
    if (!deletion) {
      return { id, error: NOT_IN_TRASH };
    }
    return { id, error: canRestore(access, deletion) ? null : NOT_OWNER };
  });
  return { results };
}

export function restoreItems(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  deletionIds: string[],
): Promise<BulkResult> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'item.restored' },
    write => applyRestore(write, uniq(deletionIds)),
  );
}
