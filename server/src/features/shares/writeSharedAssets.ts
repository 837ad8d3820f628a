import { and, eq, not, sql, type Column } from 'drizzle-orm';
import { difference, intersection, union } from 'es-toolkit';
import { MAX_SHARE_ASSETS } from '../../../../domain/limits';
import type { UpdateShareRequest } from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { assertCountLimit, HttpError } from '../../platform/http/errors';
import { assets } from '../assets/tables';
import type { ProjectWrite } from '../writing/writeProject';
import {
  groupLiveVersions,
  listSharedAssets,
  listSharedVersions,
  selectNewestVersions,
} from './sharedAssets';
import { shareAssets, versionOffers } from './tables';

interface ShareEntry {
  assetId: string;
  versionId: string;
  position: number;
}

async function deleteEntries(
  tx: Executor,
  shareId: string,
  column: Column,
  ids: string[],
): Promise<void> {
  await tx
    .delete(shareAssets)
    .where(and(eq(shareAssets.shareId, shareId), matchAnyId(column, ids)));
}

/** Inserts each entry, or unhides the existing one. */
export async function upsertEntries(
  tx: Executor,
  shareId: string,
  entries: ShareEntry[],
): Promise<void> {
  await tx.execute(sql`
    insert into share_assets (share_id, asset_id, version_id, position)
    select ${shareId}, entry.*
    from json_to_recordset(${JSON.stringify(entries)}::json) as entry("assetId" uuid, "versionId" uuid, position int)
    on conflict (share_id, version_id) do update set hidden = false where share_assets.hidden`);
}

export function createMissingAssetError(): HttpError {
  return new HttpError(
    404,
    'asset_not_found',
    "One of the assets was deleted, or isn't in this project.",
  );
}

export async function mapNewestVersionIds(
  { tx, projectId }: ProjectWrite,
  assetIds: string[],
): Promise<Map<string, string>> {
  const rows = await tx
    .select({ id: assets.id, versionId: assets.versionId })
    .from(assets)
    .where(
      and(
        matchAnyId(assets.id, assetIds),
        eq(assets.projectId, projectId),
        not(assets.deleted),
      ),
    );
  return new Map(rows.map(row => [row.id, row.versionId]));
}

/** An asset that the share already holds keeps its versions, and an added one gets its newest. */
async function replaceSharedAssets(
  write: ProjectWrite,
  shareId: string,
  assetIds: string[],
): Promise<void> {
  const { tx } = write;
  const newestVersionIds = await mapNewestVersionIds(write, assetIds);
  const heldRows = await listSharedVersions(tx, [shareId]);
  const liveRowsByAssetId = groupLiveVersions(heldRows);
  const listVersionIds = (assetId: string): string[] => {
    const newestId = newestVersionIds.get(assetId);
    if (!newestId) {
      throw createMissingAssetError();
    }
    const liveRows = liveRowsByAssetId[assetId];
    if (!liveRows) {
      return [newestId];
    }
    const visibleRows = liveRows.filter(row => row.state === 'visible');
    return (visibleRows.length > 0 ? visibleRows : liveRows).map(
      row => row.versionId,
    );
  };
  const entries = assetIds.flatMap((assetId, position) =>
    listVersionIds(assetId).map(versionId => ({
      assetId,
      versionId,
      position,
    })),
  );
  // A hidden asset keeps its rows, so that Undo returns it to the share.
  const visibleIds = selectNewestVersions(heldRows, 'visible').map(
    row => row.id,
  );
  await deleteEntries(
    tx,
    shareId,
    shareAssets.assetId,
    difference(visibleIds, assetIds),
  );
  await upsertEntries(tx, shareId, entries);
  await tx.execute(sql`
    update share_assets set position = listed.ordinal - 1
    from unnest(${sql.param(assetIds)}::uuid[]) with ordinality as listed(id, ordinal)
    where share_id = ${shareId} and asset_id = listed.id and position <> listed.ordinal - 1`);
}

/** Adds the newest version of each asset that the share covers, and keeps those that it has shown. */
export async function addNewestVersions(
  { tx }: ProjectWrite,
  shareId: string,
  assetIds: string[],
): Promise<void> {
  const entries = await tx
    .selectDistinctOn([assets.id], {
      assetId: assets.id,
      versionId: assets.versionId,
      position: shareAssets.position,
    })
    .from(shareAssets)
    .innerJoin(assets, eq(assets.id, shareAssets.assetId))
    .where(
      and(
        eq(shareAssets.shareId, shareId),
        matchAnyId(assets.id, assetIds),
        not(shareAssets.hidden),
        not(assets.deleted),
      ),
    );
  await upsertEntries(tx, shareId, entries);
}

async function applyVersionChanges(
  write: ProjectWrite,
  shareId: string,
  {
    updateToLatest = [],
    unhiddenVersionIds = [],
    withdrawnVersionIds = [],
  }: UpdateShareRequest,
): Promise<void> {
  const { tx } = write;
  await addNewestVersions(write, shareId, updateToLatest);
  await tx
    .update(shareAssets)
    .set({ hidden: false })
    .where(
      and(
        eq(shareAssets.shareId, shareId),
        matchAnyId(shareAssets.versionId, unhiddenVersionIds),
      ),
    );
  await deleteEntries(tx, shareId, shareAssets.versionId, withdrawnVersionIds);
  await tx
    .delete(versionOffers)
    .where(matchAnyId(versionOffers.versionId, withdrawnVersionIds));
}

export async function applyAssetChanges(
  write: ProjectWrite,
  shareId: string,
  request: UpdateShareRequest,
): Promise<void> {
  const {
    assetIds,
    addedAssetIds = [],
    removedAssetIds = [],
    assetOrder = [],
  } = request;
  await deleteEntries(write.tx, shareId, shareAssets.assetId, removedAssetIds);
  if (assetIds || addedAssetIds.length > 0 || assetOrder.length > 0) {
    const keptIds =
      assetIds ??
      (await listSharedAssets(write.tx, [shareId])).map(asset => asset.id);
    const nextIds = union(keptIds, addedAssetIds);
    assertCountLimit(nextIds.length, MAX_SHARE_ASSETS, 'A share', 'assets');
    const orderedIds = union(intersection(assetOrder, nextIds), nextIds);
    await replaceSharedAssets(write, shareId, orderedIds);
  }
  await applyVersionChanges(write, shareId, request);
}
