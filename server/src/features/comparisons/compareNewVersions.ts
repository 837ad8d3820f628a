import { and, desc, eq, inArray, isNull, lt, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ActivityConsumer } from '../activity/dispatchActivities';
import type { Activity } from '../activity/events';
import { versions } from '../assets/tables';
import { enqueueComparisons } from './comparisonQueue';

/** Of several stacked versions, only the newest. */
function matchAddedVersion(activity: Activity): SQL | undefined {
  if (activity.type === 'version_move') {
    return inArray(versions.id, activity.versionIds.slice(-1));
  }
  return activity.type === 'upload' && activity.versionNumber > 1
    ? and(
        eq(versions.assetId, activity.assetId),
        eq(versions.number, activity.versionNumber),
      )
    : undefined;
}

/** Queues the match of each new version with the one before it. */
export const compareNewVersions: ActivityConsumer = async (
  tx,
  _projectId,
  rows,
) => {
  const conditions = rows.flatMap(row => matchAddedVersion(row.activity) ?? []);
  if (conditions.length === 0) {
    return;
  }
  const earlier = alias(versions, 'earlier');
  const pairs = await tx
    .selectDistinctOn([versions.id], {
      fromMediaId: earlier.mediaId,
      toMediaId: versions.mediaId,
    })
    .from(versions)
    .innerJoin(
      earlier,
      and(
        eq(earlier.assetId, versions.assetId),
        lt(earlier.number, versions.number),
        isNull(earlier.deletedAt),
      ),
    )
    .where(or(...conditions))
    .orderBy(versions.id, desc(earlier.number));
  await enqueueComparisons(tx, pairs);
};
