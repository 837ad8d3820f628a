import { and, eq, isNull } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { ShareImpact } from '../../../../domain/schemas/items';
import { matchAnyId, type Executor } from '../../platform/database';
import {
  listShareEntries,
  type ShareEntryState,
} from '../access/shareCoverage';
import { matchLiveOrPausedShares } from '../access/shareState';
import { assets, versions } from '../assets/tables';
import { shares } from '../shares/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { deletions } from './tables';

/** The versions that restoring `deletionIds` would bring back. */
async function listTrashedVersionIds(
  executor: Executor,
  deletionIds: string[],
): Promise<string[]> {
  const removedVersions = executor
    .select({ id: deletions.itemId })
    .from(deletions)
    .where(
      and(
        matchAnyId(deletions.id, deletionIds),
        eq(deletions.itemType, 'version'),
      ),
    );
  const rows = await executor
    .select({ id: versions.id })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(
      and(
        eq(assets.deleted, true),
        matchAnyId(assets.deletionId, deletionIds),
        isNull(versions.deletedAt),
      ),
    )
    .unionAll(removedVersions);
  return rows.map(row => row.id);
}

/** The live or paused shares that hold anything of `deletionIds`, which must still be in the Trash. */
export async function measureShareImpact(
  { tx, now }: ProjectWrite,
  deletionIds: string[],
  state: ShareEntryState = 'covered',
): Promise<ShareImpact> {
  // Separate lookups by id: as one join, stale statistics make this quadratic.
  const versionIds = await listTrashedVersionIds(tx, deletionIds);
  const entries = await listShareEntries(tx, versionIds, state);
  const shareIds = uniq(entries.map(entry => entry.shareId));
  const liveShares = await tx
    .select({ id: shares.id, title: shares.title })
    .from(shares)
    .where(and(matchAnyId(shares.id, shareIds), matchLiveOrPausedShares(now)))
    .orderBy(shares.createdAt);
  const liveIds = new Set(liveShares.map(share => share.id));
  const assetIds = entries
    .filter(entry => liveIds.has(entry.shareId))
    .map(entry => entry.assetId);
  return { shares: liveShares, assetCount: uniq(assetIds).length };
}
