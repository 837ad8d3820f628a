import { and, not } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { MAX_FOLDER_DEPTH } from '../../../../domain/limits';
import { assignAvailableNames } from '../../../../domain/names';
import type { Adjustment } from '../../../../domain/schemas/items';
import { matchAnyId } from '../../platform/database';
import { listChildNameKeys } from '../folders/siblingNames';
import { folders } from '../folders/tables';
import type { Placement } from '../items/placeItems';
import type { AuthorizedWrite } from '../writing/writeProject';
import type { TrashRow } from './records';

/** Each item returns to its nearest live ancestor that has room for its depth, under a free name. */
export async function planPlacements(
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

  const placements = rows.map((row): Placement => {
    const { itemId, folderLevelCount } = row.deletion;
    const parentId = listAncestorIds(row).findLast(
      (id, depth) =>
        liveIds.has(id) && depth + folderLevelCount <= MAX_FOLDER_DEPTH,
    );
    return {
      type: row.asset ? 'asset' : 'folder',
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

/** The items of `rows` whose applied `placements` differ from where and how they were deleted. */
export async function listAdjustments(
  { tx }: AuthorizedWrite,
  rows: TrashRow[],
  placements: Placement[],
): Promise<Adjustment[]> {
  const parentIds = uniq(placements.map(({ parentId }) => parentId));
  const parents = await tx
    .select({ id: folders.id, name: folders.name })
    .from(folders)
    .where(matchAnyId(folders.id, parentIds));
  const parentsById = keyBy(parents, ({ id }) => id);
  const placementsById = keyBy(placements, ({ id }) => id);

  return rows.flatMap(({ deletion, name, parent }) => {
    const placed = placementsById[deletion.itemId];
    const newParent = placed && parentsById[placed.parentId];
    if (!newParent || (placed.name === name && newParent.id === parent.id)) {
      return [];
    }
    return {
      deletionId: deletion.id,
      name,
      newName: placed.name === name ? null : placed.name,
      newParentName: newParent.id === parent.id ? null : newParent.name,
    };
  });
}
