import { and, eq, inArray, isNull, not } from 'drizzle-orm';
import { isTeamRole } from '../../../../domain/permissions';
import type { Comparison } from '../../../../domain/schemas/comparisons';
import { createUnavailableComparison } from '../../media/matching/outcomes';
import { mapPair, type Pair } from '../../media/matching/pair';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { listProjectAccess, type ProjectAccess } from '../access/projectAccess';
import { matchVisibleVersions } from '../access/rowFilters';
import type { Viewer } from '../access/viewer';
import { assets, versions } from '../assets/tables';
import { media, type MediaRow } from '../media/tables';
import { findUnavailableReason } from './comparableMedia';
import {
  enqueueComparisonOnce,
  getMediaPair,
  isComparisonQueued,
} from './comparisonQueue';
import { findStoredComparison } from './storedComparisons';

const PENDING_COMPARISON: Comparison = {
  state: 'pending',
  reason: null,
  matches: [],
  changes: [],
};

/** For each reviewer, and for all visitors of a share together, since anyone can open more visits. */
export const NEW_PAIR_LIMIT: RateLimit = {
  name: 'comparison',
  maxAttempts: 30,
  windowSeconds: 3600,
};

/** The team may compare any two versions in a project, and others only those of one asset. */
async function requireVisibleMedia(
  executor: Executor,
  viewer: Viewer,
  versionIds: Pair<string>,
): Promise<{ access: ProjectAccess; rows: Pair<MediaRow> }> {
  const found = await executor
    .select({
      id: versions.id,
      assetId: assets.id,
      projectId: assets.projectId,
      row: media,
    })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        inArray(versions.id, [versionIds.from, versionIds.to]),
        not(assets.deleted),
        isNull(versions.deletedAt),
        matchVisibleVersions({ viewer }),
      ),
    );
  const { from, to } = mapPair(versionIds, id =>
    found.find(version => version.id === id),
  );
  if (from && to && from.projectId === to.projectId) {
    const [access] = await listProjectAccess(executor, [viewer], to.projectId);
    if (access && (isTeamRole(access.role) || from.assetId === to.assetId)) {
      return { access, rows: { from: from.row, to: to.row } };
    }
  }
  throw createNotFoundError('version');
}

/** The comparison of two versions that `viewer` can see. It queues the pair if nothing has yet. */
export async function requestComparison(
  services: Services,
  viewer: Viewer,
  versionIds: Pair<string>,
): Promise<Comparison> {
  const { db } = services;
  const { access, rows } = await requireVisibleMedia(db, viewer, versionIds);
  const pair = getMediaPair(rows);
  // A job stores its outcome before it leaves the queue, so these reads cannot both miss it.
  const isQueued = await isComparisonQueued(db, pair);
  const stored = await findStoredComparison(services, pair);
  if (stored) {
    return stored;
  }
  const reason = findUnavailableReason(rows);
  if (reason) {
    return createUnavailableComparison(reason);
  }
  if (!isQueued) {
    if (!isTeamRole(access.role)) {
      await consumeAttempt(
        db,
        NEW_PAIR_LIMIT,
        viewer.share ? viewer.share.id : viewer.userId,
      );
    }
    await enqueueComparisonOnce(db, rows);
  }
  return PENDING_COMPARISON;
}
