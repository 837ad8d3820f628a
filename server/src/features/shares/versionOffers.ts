import { and, count, desc, eq, exists, not, sql, type SQL } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import {
  MAX_OFFERED_SHARES,
  MAX_OFFERED_VERSIONS,
  type VersionOffer,
} from '../../../../domain/schemas/versionOffers';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import {
  matchCoveredAsset,
  matchCoveredVersion,
} from '../access/shareCoverage';
import { matchLiveShares } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import {
  assets,
  versions,
  VERSION_THUMB_KEY,
  VERSION_TITLE,
} from '../assets/tables';
import { media } from '../media/tables';
import { listMailRecipients } from './mailRecipients';
import { listManagedProjectIds } from './managedShares';
import { shares, versionOffers, type ShareRow } from './tables';

// Ask again updates such a share. An offer would put the version there with no request on it.
const IS_ASSET_REQUESTED = sql`exists (
  select from approval_requests as request
  join approval_versions as named on named.request_id = request.id
  join versions as requested on requested.id = named.version_id
  where request.share_id = ${shares.id} and requested.asset_id = ${assets.id}
    and request.cancelled_at is null and request.next_request_id is null)`;

/** Joins `shares` and `assets` where a live share has the asset, but not its newest version. */
export function matchOutdatedShares(now: Date): SQL | undefined {
  return and(
    eq(shares.projectId, assets.projectId),
    not(assets.deleted),
    matchLiveShares(now),
    matchCoveredAsset(shares.id, assets.id),
    not(matchCoveredVersion(shares.id, assets.versionId)),
    not(IS_ASSET_REQUESTED),
  );
}

/** Joins `assets` and `versions`. */
export const IS_NEWEST_VERSION = and(
  eq(assets.id, versions.assetId),
  eq(assets.versionId, versions.id),
);

/** The shares of `projectIds` that lack any of `versionIds`, newest first. */
export function listOutdatedShares(
  executor: Executor,
  projectIds: string[],
  versionIds: string[],
  now: Date,
): Promise<{ share: ShareRow; versionCount: number }[]> {
  return executor
    .select({ share: shares, versionCount: count() })
    .from(versions)
    .innerJoin(assets, IS_NEWEST_VERSION)
    .innerJoin(shares, matchOutdatedShares(now))
    .where(
      and(
        matchAnyId(versions.id, versionIds),
        matchAnyId(shares.projectId, projectIds),
      ),
    )
    .groupBy(shares.id)
    .orderBy(desc(shares.createdAt))
    .limit(MAX_OFFERED_SHARES);
}

export async function readVersionOffer(
  { db, clock }: Services,
  viewer: UserViewer,
): Promise<VersionOffer> {
  const now = clock.now();
  const projectIds = await listManagedProjectIds(db, viewer);
  const offeredVersions = await db
    .select({
      assetId: assets.id,
      name: VERSION_TITLE,
      versionId: versions.id,
      versionNumber: versions.number,
      kind: media.kind,
      thumbKey: VERSION_THUMB_KEY,
    })
    .from(versionOffers)
    .innerJoin(versions, eq(versions.id, versionOffers.versionId))
    .innerJoin(assets, IS_NEWEST_VERSION)
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        eq(versionOffers.userId, viewer.userId),
        matchAnyId(assets.projectId, projectIds),
        exists(
          db
            .select({ id: shares.id })
            .from(shares)
            .where(matchOutdatedShares(now)),
        ),
      ),
    )
    .orderBy(versions.createdAt)
    .limit(MAX_OFFERED_VERSIONS);
  if (offeredVersions.length === 0) {
    return { versions: [], shares: [] };
  }

  const rows = await listOutdatedShares(
    db,
    projectIds,
    offeredVersions.map(row => row.versionId),
    now,
  );
  const addressCounts = countBy(
    await listMailRecipients(
      db,
      rows.map(row => row.share),
      now,
    ),
    recipient => recipient.shareId,
  );
  return {
    versions: offeredVersions,
    shares: rows.map(({ share: { id, title }, versionCount }) => ({
      id,
      title,
      versionCount,
      addressCount: addressCounts[id] ?? 0,
    })),
  };
}
