import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { ShareCounts } from '../../../../domain/schemas/storage';
import type { Services } from '../../platform/services';
import { matchLiveOrPausedShares } from '../access/shareState';
import type { Viewer } from '../access/viewer';
import { recordActivity } from '../activity/recordActivity';
import { shares, type ShareRow } from '../shares/tables';
import { announceToAddresses } from '../writing/announcements';
import type { ProjectWrite } from '../writing/writeProject';
import type { ProjectRow } from './tables';

type Revocation = Pick<ShareRow, 'revokedAt' | 'revokedWith'>;

async function setRevocation(
  write: ProjectWrite,
  actor: Viewer,
  condition: SQL,
  revocation: Revocation,
): Promise<void> {
  const { tx, projectId, revision } = write;
  const rows = await tx
    .update(shares)
    .set({ ...revocation, revision })
    .where(and(eq(shares.projectId, projectId), condition))
    .returning({ id: shares.id, invitees: shares.invitees });
  if (rows.length > 0) {
    await announceToAddresses(tx, uniq(rows.flatMap(row => row.invitees)));
    await recordActivity(write, actor, {
      type: 'share_state',
      change: revocation.revokedAt ? 'revoked' : 'restored',
      shareIds: rows.map(row => row.id),
    });
  }
}

/** Includes the expired shares, whose date could be extended. A null `revokedWith` is permanent. */
export function revokeProjectShares(
  write: ProjectWrite,
  actor: Viewer,
  revokedWith: ShareRow['revokedWith'],
): Promise<void> {
  return setRevocation(write, actor, isNull(shares.revokedAt), {
    revokedAt: write.now,
    revokedWith,
  });
}

/** Call when reopening the project. The shares that closing it revoked are restored now, or never. */
export async function resolveRevokedShares(
  write: ProjectWrite,
  actor: Viewer,
  revokedWith: NonNullable<ShareRow['revokedWith']>,
  { restoreShares }: { restoreShares?: boolean },
): Promise<void> {
  const condition = eq(shares.revokedWith, revokedWith);
  if (restoreShares) {
    await setRevocation(write, actor, condition, {
      revokedAt: null,
      revokedWith: null,
    });
  } else {
    await write.tx
      .update(shares)
      .set({ revokedWith: null })
      .where(and(eq(shares.projectId, write.projectId), condition));
  }
}

export async function countProjectShares(
  { db, clock }: Services,
  project: ProjectRow,
): Promise<ShareCounts> {
  const now = clock.now();
  const isInProject = eq(shares.projectId, project.id);
  return {
    liveCount: await db.$count(
      shares,
      and(isInProject, matchLiveOrPausedShares(now)),
    ),
    restorableCount: await db.$count(
      shares,
      and(
        isInProject,
        eq(shares.revokedWith, project.deletedAt ? 'deletion' : 'archive'),
        or(isNull(shares.expiresAt), gt(shares.expiresAt, now)),
      ),
    ),
  };
}
