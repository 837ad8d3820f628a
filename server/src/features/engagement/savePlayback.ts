import { and, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { PlayedRange } from '../../../../domain/schemas/engagement';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import { matchCoveredVersion } from '../access/shareCoverage';
import type { VisitorViewer } from '../access/viewer';
import { versions } from '../assets/tables';
import { media } from '../media/tables';
import { engagements } from './tables';

/** Ranges are rounded to a thousandth of the duration, which bounds the size of a row. */
const STEP_COUNT = 1000;

function formatMultirange(ranges: PlayedRange[], durationMs: number): string {
  const stepMs = durationMs / STEP_COUNT;
  const roundTime = (timeMs: number): number =>
    Math.round(Math.min(Math.round(timeMs / stepMs), STEP_COUNT) * stepMs);
  const parts = ranges.map(
    ({ startMs, endMs }) => `[${roundTime(startMs)},${roundTime(endMs)})`,
  );
  return `{${parts.join(',')}}`;
}

/** Idempotent. A report may come late, so ranges of a version that has left the share are ignored. */
export async function savePlayback(
  { db }: Services,
  { visitId, share }: VisitorViewer,
  ranges: PlayedRange[],
): Promise<void> {
  const rangesByVersionId = groupBy(ranges, range => range.versionId);
  const coveredVersions = await db
    .select({ versionId: versions.id, durationMs: media.durationMs })
    .from(versions)
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        matchAnyId(versions.id, Object.keys(rangesByVersionId)),
        matchCoveredVersion(share.id, versions.id),
      ),
    )
    // Concurrent reports lock their rows in the same order.
    .orderBy(versions.id);
  const rows = coveredVersions.flatMap(({ versionId, durationMs }) =>
    durationMs
      ? {
          visitId,
          versionId,
          playedRanges: formatMultirange(
            rangesByVersionId[versionId] ?? [],
            durationMs,
          ),
        }
      : [],
  );
  if (rows.length > 0) {
    await db
      .insert(engagements)
      .values(rows)
      .onConflictDoUpdate({
        target: [engagements.visitId, engagements.versionId],
        set: {
          playedRanges: sql`${engagements.playedRanges} + excluded.played_ranges`,
        },
      });
  }
}
