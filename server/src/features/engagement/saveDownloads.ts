import { eq, sql } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ActivityRow } from '../activity/tables';
import { versions } from '../assets/tables';
import { shareVisits } from '../shares/tables';
import { engagements } from './tables';

/** The activity consumer that keeps the downloads of shares' visitors. */
export async function saveDownloads(
  tx: Executor,
  _projectId: string,
  rows: ActivityRow[],
): Promise<void> {
  for (const { activity, createdAt } of rows) {
    if (activity.type !== 'download' || !activity.visitId) {
      continue;
    }
    // The visit or a version may have been deleted since.
    const downloads = tx
      .select({
        visitId: shareVisits.id,
        versionId: versions.id,
        playedRanges: sql`int4multirange()`.as('played_ranges'),
        downloadedAt: sql`${createdAt.toISOString()}::timestamptz`.as(
          'downloaded_at',
        ),
      })
      .from(shareVisits)
      .innerJoin(versions, matchAnyId(versions.id, activity.versionIds))
      .where(eq(shareVisits.id, activity.visitId));
    await tx
      .insert(engagements)
      .select(downloads)
      .onConflictDoUpdate({
        target: [engagements.visitId, engagements.versionId],
        set: { downloadedAt: createdAt },
      });
  }
}
