import { eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { ShareRecipient } from '../../../../domain/schemas/shares';
import { matchAnyId, type Executor } from '../../platform/database';
import { engagements } from '../engagement/tables';
import type { SharedVersionRow } from './sharedAssets';
import { shareVisits } from './tables';

/** The `authorId` of a row of `shareVisits`. */
export const VISIT_AUTHOR_ID = sql<string>`coalesce(${shareVisits.userId}, ${shareVisits.primaryVisitId}, ${shareVisits.id})`;

type EngagementTotals = Pick<
  ShareRecipient,
  'playedFraction' | 'downloadCount'
>;

/** Resolves to a function from an author id to what they played of `sharedAssets`, and downloaded of anything. */
export async function loadEngagementTotals(
  executor: Executor,
  shareId: string,
  sharedAssets: SharedVersionRow[],
): Promise<(authorId: string | null) => EngagementTotals> {
  const perVersion = executor
    .select({
      authorId: VISIT_AUTHOR_ID.as('author_id'),
      versionId: engagements.versionId,
      ranges: sql`range_agg(${engagements.playedRanges})`.as('ranges'),
      downloadedAt: sql`max(${engagements.downloadedAt})`.as('downloaded_at'),
    })
    .from(engagements)
    .innerJoin(shareVisits, eq(shareVisits.id, engagements.visitId))
    .where(eq(shareVisits.shareId, shareId))
    .groupBy(VISIT_AUTHOR_ID, engagements.versionId)
    .as('per_version');
  const isShown = matchAnyId(
    perVersion.versionId,
    sharedAssets.map(asset => asset.versionId),
  );
  const rows = await executor
    .select({
      authorId: perVersion.authorId,
      playedMs: sql`sum((
        select sum(upper(part) - lower(part)) from unnest(${perVersion.ranges}) as part
      )) filter (where ${isShown})`.mapWith(Number),
      downloadCount: sql`count(${perVersion.downloadedAt})`.mapWith(Number),
    })
    .from(perVersion)
    .groupBy(sql`${perVersion.authorId}`);
  const rowsByAuthorId = new Map(rows.map(row => [row.authorId, row]));
  const durationMs = sumBy(sharedAssets, asset => asset.durationMs ?? 0);
  return authorId => {
    const row = rowsByAuthorId.get(authorId ?? '');
    return {
      playedFraction: durationMs > 0 ? (row?.playedMs ?? 0) / durationMs : null,
      downloadCount: row?.downloadCount ?? 0,
    };
  };
}
