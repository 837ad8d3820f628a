import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { RemovalOptions } from '../../../../domain/schemas/members';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { approvers } from '../approvals/tables';
import { deleteUserChallenges } from '../auth/challenges';
import { lockUserRow } from '../users/records';
import { decisions } from '../decisions/tables';
import { revokeMemberShares } from '../members/memberShares';
import { ensureAdminsRemain } from '../members/writeMembers';
import { ENDED_GATE_VERSION, shareVisits } from '../shares/tables';
import { users } from '../users/tables';
import { announceToWorkspaces } from '../writing/announcements';
import { deleteWorkspaces } from '../workspaces/deleteWorkspaces';
import { lockWorkspaces } from '../workspaces/lockWorkspaces';
import { listWorkspaces } from '../workspaces/service';
import { members } from '../workspaces/tables';
import { enqueueAuthorRestamps } from './authoredRecords';
import { enqueueAvatarDeletion } from './avatarJobs';

async function lockUserWorkspaces(
  tx: Executor,
  userId: string,
): Promise<string[]> {
  const workspaceIds = (await listWorkspaces(tx, userId)).map(({ id }) => id);
  await lockWorkspaces(tx, workspaceIds);
  return workspaceIds;
}

/** Keeps the verdicts and view counts that the user contributed to as they are. */
async function anonymizeReviews(tx: Executor, userId: string): Promise<void> {
  const formerAuthorId = randomUUID();
  await tx
    .update(decisions)
    .set({ formerAuthorId })
    .where(eq(decisions.authorUserId, userId));
  await tx
    .update(approvers)
    .set({
      formerAuthorIds: sql`${approvers.formerAuthorIds} || ${formerAuthorId}::uuid`,
    })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.email, approvers.email)));
  await tx
    .update(shareVisits)
    .set({ userId: null, gateVersion: ENDED_GATE_VERSION })
    .where(eq(shareVisits.userId, userId));
}

async function leaveOrDeleteWorkspaces(
  tx: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const workspaceIds = await lockUserWorkspaces(tx, userId);
  await tx.delete(members).where(eq(members.userId, userId));
  const workspacesInUse = await tx
    .selectDistinct({ id: members.workspaceId })
    .from(members)
    .where(
      and(
        matchAnyId(members.workspaceId, workspaceIds),
        isNotNull(members.userId),
      ),
    );
  const remainingIds = workspacesInUse.map(({ id }) => id);
  await ensureAdminsRemain(tx, remainingIds);
  await announceToWorkspaces(tx, remainingIds);
  await deleteWorkspaces(tx, difference(workspaceIds, remainingIds), now);
}

/**
 * Comments and decisions stay, without the name. A workspace with no other active member is
 * deleted too. Nothing changes if the user is the last admin of one that others use.
 */
export function deleteAccount(
  { db, clock }: Services,
  viewer: UserViewer,
  { revokeShares }: RemovalOptions,
): Promise<void> {
  const { userId } = viewer;
  return db.transaction(async tx => {
    await deleteUserChallenges(tx, userId);
    // Workspaces are locked first: a transaction that holds one may need the user's row to make them its owner.
    await lockUserWorkspaces(tx, userId);
    const user = await lockUserRow(tx, userId);
    if (revokeShares) {
      await revokeMemberShares(
        tx,
        viewer,
        eq(members.userId, userId),
        clock.now(),
      );
    }
    await leaveOrDeleteWorkspaces(tx, userId, clock.now());
    await anonymizeReviews(tx, userId);
    await enqueueAuthorRestamps(tx, userId, 'deleted');
    await enqueueAvatarDeletion(tx, user?.avatarId);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
