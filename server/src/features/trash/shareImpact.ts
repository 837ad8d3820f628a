import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { ShareImpact } from '../../../../domain/schemas/items';
import { matchAnyId } from '../../platform/database';
import { matchCoveredVersion } from '../access/shareCoverage';
import { matchLiveShares } from '../access/shareState';
import { assets, versions } from '../assets/tables';
import { shares } from '../shares/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { deletions } from './tables';

/** The live shares in which `matchVersion` finds anything of `deletionIds`, which must be in the Trash. */
export async function measureShareImpact(
  { tx, projectId, now }: ProjectWrite,
  deletionIds: string[],
  matchVersion = matchCoveredVersion,
): Promise<ShareImpact> {
  const removedVersionIds = tx
    .select({ id: deletions.itemId })
    .from(deletions)
    .where(
      and(
        matchAnyId(deletions.id, deletionIds),
        eq(deletions.itemType, 'version'),
      ),
    );
  const trashedVersionIds = tx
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
    .unionAll(removedVersionIds);

  const rows = await tx
    .select({
      id: shares.id,
      title: shares.title,
      assetIds: sql<string[]>`json_agg(${versions.assetId})`,
    })
    .from(shares)
    .innerJoin(versions, matchVersion(shares.id, versions.id))
    .where(
      and(
        eq(shares.projectId, projectId),
        matchLiveShares(now),
        inArray(versions.id, trashedVersionIds),
      ),
    )
    .groupBy(shares.id)
    .orderBy(shares.createdAt);
  return {
    shares: rows.map(({ id, title }) => ({ id, title })),
    assetCount: new Set(rows.flatMap(row => row.assetIds)).size,
  };
}
