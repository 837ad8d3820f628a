import { and, eq, isNull, max, sql } from 'drizzle-orm';
import { differenceBy, pick, sortBy } from 'es-toolkit';
import type { VersionEngagement } from '../../../../domain/schemas/engagement';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import {
  assets,
  versions,
  VERSION_THUMB_KEY,
  VERSION_TITLE,
} from '../assets/tables';
import { media } from '../media/tables';
import { VISIT_AUTHOR_ID } from '../shares/engagementTotals';
import { listSharedAssets } from '../shares/sharedAssets';
import { getShareRow } from '../shares/shareRows';
import { shareVisits } from '../shares/tables';
import { engagements } from './tables';

function parseMultirange(text: string): VersionEngagement['playedRanges'] {
  return [...text.matchAll(/(\d+),(\d+)/g)].map(([, start, end]) => ({
    startMs: Number(start),
    endMs: Number(end),
  }));
}

/** Unites the visits of one person, on all their devices. */
async function listEngagedVersions(
  executor: Executor,
  shareId: string,
  authorId: string | undefined,
): Promise<VersionEngagement[]> {
  const rows = await executor
    .select({
      name: VERSION_TITLE,
      kind: media.kind,
      thumbKey: VERSION_THUMB_KEY,
      durationMs: media.durationMs,
      versionId: versions.id,
      versionNumber: versions.number,
      isLatest: sql<boolean>`${versions.id} = ${assets.versionId}`,
      playedRanges: sql`range_agg(${engagements.playedRanges})`.mapWith(
        parseMultirange,
      ),
      downloadedAt: max(engagements.downloadedAt),
    })
    .from(engagements)
    .innerJoin(shareVisits, eq(shareVisits.id, engagements.visitId))
    .innerJoin(versions, eq(versions.id, engagements.versionId))
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        eq(shareVisits.shareId, shareId),
        authorId
          ? eq(VISIT_AUTHOR_ID, authorId)
          : and(isNull(shareVisits.userId), isNull(shareVisits.guestName)),
      ),
    )
    .groupBy(versions.id, assets.id, media.id);
  return rows.map(row => ({
    ...row,
    downloadedAt: row.downloadedAt?.toISOString() ?? null,
  }));
}

/** The share's present assets in display order, then whatever else the recipient played or downloaded on it. */
export async function readEngagement(
  { db }: Services,
  viewer: UserViewer,
  shareId: string,
  authorId: string | undefined,
): Promise<VersionEngagement[]> {
  const { projectId } = await getShareRow(db, shareId);
  await requireProjectAccess(db, viewer, projectId, 'manageShares');
  const engaged = await listEngagedVersions(db, shareId, authorId);
  const engagedByVersionId = new Map(engaged.map(row => [row.versionId, row]));
  const present = (await listSharedAssets(db, [shareId])).map(
    asset =>
      engagedByVersionId.get(asset.versionId) ?? {
        ...pick(asset, [
          'name',
          'kind',
          'thumbKey',
          'durationMs',
          'versionId',
          'versionNumber',
          'isLatest',
        ]),
        playedRanges: [],
        downloadedAt: null,
      },
  );
  const earlier = differenceBy(engaged, present, row => row.versionId);
  return [...present, ...sortBy(earlier, ['name', row => -row.versionNumber])];
}
