import { and, count, eq, or, sql } from 'drizzle-orm';
import { matchAnyId } from '../../platform/database';
import { approvalRequests, approvalVersions } from '../approvals/tables';
import { assets, versions } from '../assets/tables';
import type { ProjectWrite } from '../writing/writeProject';

/**
 * Call before the purge. It amends each request that loses a file, so that its record cannot hide
 * an objection to that file. Returns their ids.
 */
export async function logPurgedFiles(
  { tx, now }: ProjectWrite,
  deletionIds: string[],
  versionIds: string[],
): Promise<string[]> {
  const purged = tx
    .select({
      requestId: approvalVersions.requestId,
      fileCount: count().as('file_count'),
    })
    .from(approvalVersions)
    .innerJoin(versions, eq(versions.id, approvalVersions.versionId))
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(
      or(
        matchAnyId(versions.id, versionIds),
        and(
          eq(assets.deleted, true),
          matchAnyId(assets.deletionId, deletionIds),
        ),
      ),
    )
    .groupBy(approvalVersions.requestId)
    .as('purged');
  const rows = await tx
    .update(approvalRequests)
    .set({
      amendments: sql`${approvalRequests.amendments} || jsonb_build_object(
        'purgedFileCount', ${purged.fileCount}, 'createdAt', ${now.toISOString()}::text)`,
    })
    .from(purged)
    .where(eq(approvalRequests.id, purged.requestId))
    .returning({ id: approvalRequests.id });
  return rows.map(row => row.id);
}
