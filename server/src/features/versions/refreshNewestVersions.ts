import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import type { FieldTimes } from '../../../../domain/fieldPatch';
import { matchAnyId } from '../../platform/database';
import { assets, versions } from '../assets/tables';
import { reconcileCaptions } from '../captions/reconcileCaptions';
import type { ProjectWrite } from '../writing/writeProject';
import { refreshTitleSearchKeys } from './refreshTitleSearchKeys';

/**
 * Points each asset at its newest live version, and stamps it. Status describes the newest version,
 * so it is saved with the outgoing one and read from the incoming one.
 */
export async function refreshNewestVersions(
  write: ProjectWrite,
  assetIds: string[],
): Promise<void> {
  const { tx, revision, now } = write;
  const newest = tx
    .selectDistinctOn([versions.assetId])
    .from(versions)
    .where(
      and(matchAnyId(versions.assetId, assetIds), isNull(versions.deletedAt)),
    )
    .orderBy(versions.assetId, desc(versions.number))
    .as('newest');
  const isOutdated = and(
    eq(assets.id, newest.assetId),
    ne(assets.versionId, newest.id),
  );

  await tx
    .update(versions)
    .set({ savedStatus: sql`${assets.status}` })
    .from(assets)
    .innerJoin(newest, isOutdated)
    .where(eq(versions.id, assets.versionId));

  const statusTime: FieldTimes = { status: now.getTime() };
  await tx
    .update(assets)
    .set({
      versionId: sql`${newest.id}`,
      status: sql`${newest.savedStatus}`,
      statusFollowsVerdict: false,
      fieldTimes: sql`${assets.fieldTimes} || ${JSON.stringify(statusTime)}::jsonb`,
      updatedAt: now,
    })
    .from(newest)
    .where(isOutdated);
  await tx
    .update(assets)
    .set({ revision })
    .where(matchAnyId(assets.id, assetIds));
  await refreshTitleSearchKeys(tx, assetIds);
  await reconcileCaptions(write);
}
