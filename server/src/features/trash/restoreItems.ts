import { and, eq, ne } from 'drizzle-orm';
import { partition, uniq } from 'es-toolkit';
import type { ErrorBody } from '../../../../domain/schemas/common';
import type { RestoreResult } from '../../../../domain/schemas/items';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { ProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
import { folders } from '../folders/tables';
import { placeItems } from '../items/placeItems';
import { resumeRestoredBuilds } from '../media/builds';
import { refreshNewestVersions } from '../versions/refreshNewestVersions';
import { stampDiscussions } from '../writing/stampDiscussions';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { hideTrashedShareAssets } from './hideTrashedShareAssets';
import { listAdjustments, planPlacements } from './planPlacements';
import { canRestore, listTrashRows, type TrashRow } from './records';
import { recordTrashChange } from './recordTrashChange';
import { measureShareImpact } from './shareImpact';
import { deletions } from './tables';

const NOT_IN_TRASH: ErrorBody = {
  code: 'not_found',
  message: 'This item is no longer in the Trash.',
};
const NOT_OWNER: ErrorBody = {
  code: 'forbidden',
  message: 'Only admins and the uploader can restore this.',
};
const ASSET_DELETED: ErrorBody = {
  code: 'asset_deleted',
  message: "This version's file was deleted too. Restore the file first.",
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

async function restoreVersions(
  write: AuthorizedWrite,
  rows: TrashRow[],
): Promise<void> {
  const versionIds = rows.map(row => row.deletion.itemId);
  await write.tx
    .update(versions)
    .set({ deletedAt: null })
    .where(matchAnyId(versions.id, versionIds));
  await refreshNewestVersions(
    write,
    rows.flatMap(row => row.asset?.id ?? []),
  );
}

/** Takes `rows` out of the Trash. It does not check access. */
export async function restoreRows(
  write: AuthorizedWrite,
  rows: TrashRow[],
): Promise<Omit<RestoreResult, 'results'>> {
  const deletionIds = rows.map(row => row.deletion.id);
  const [itemRows, versionRows] = partition(rows, row => row.version === null);
  await hideTrashedShareAssets(write);
  const shareImpact = await measureShareImpact(write, deletionIds);
  const hiddenInShares = await measureShareImpact(write, deletionIds, 'hidden');

  await restoreDescendants(write, deletionIds);
  const placements = await planPlacements(write, itemRows);
  await placeItems(write, placements);
  await restoreVersions(write, versionRows);
  await stampDiscussions(write);
  await resumeRestoredBuilds(write);
  await write.tx.delete(deletions).where(matchAnyId(deletions.id, deletionIds));
  await recordTrashChange(write, 'restored', rows);

  const adjustments = await listAdjustments(write, itemRows, placements);
  return { adjustments, shareImpact, hiddenInShares };
}

/** The reason to refuse each of `rows`, or null, by deletion id. */
function reviewRows(
  access: ProjectAccess,
  rows: TrashRow[],
): Map<string, ErrorBody | null> {
  const permittedIds = new Set(
    rows.filter(row => canRestore(access, row)).map(row => row.deletion.id),
  );
  const findRefusal = ({ deletion, asset }: TrashRow): ErrorBody | null => {
    if (!permittedIds.has(deletion.id)) {
      return NOT_OWNER;
    }
    return asset?.deletionId && !permittedIds.has(asset.deletionId)
      ? ASSET_DELETED
      : null;
  };
  return new Map(rows.map(row => [row.deletion.id, findRefusal(row)]));
}

async function applyRestore(
  write: AuthorizedWrite,
  deletionIds: string[],
): Promise<RestoreResult> {
  const { tx, projectId, access } = write;
  const rows = await listTrashRows(
    tx,
    projectId,
    matchAnyId(deletions.id, deletionIds),
    deletionIds.length,
  );
  const refusalsById = reviewRows(access, rows);
  const acceptedRows = rows.filter(row => !refusalsById.get(row.deletion.id));
  const results = deletionIds.map(id => {
    const refusal = refusalsById.get(id);
    return { id, error: refusal === undefined ? NOT_IN_TRASH : refusal };
  });
  return { results, ...(await restoreRows(write, acceptedRows)) };
}

export function restoreItems(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  deletionIds: string[],
): Promise<RestoreResult> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'organize', event: 'item.restored' },
    write => applyRestore(write, uniq(deletionIds)),
  );
}
