import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Invitation } from '../../../../domain/schemas/members';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { getUserRow } from '../users/records';
import type { UserRow } from '../users/tables';
import {
  announceToUsers,
  announceToWorkspaces,
} from '../writing/announcements';
import { members, workspaces } from '../workspaces/tables';

// The rest appear as these are answered.
const MAX_LISTED_INVITATIONS = 100;

function matchPendingInvitations(email: string): SQL | undefined {
  return and(eq(members.email, email), isNull(members.userId));
}

function createClosedInvitationError(): HttpError {
  return new HttpError(404, 'not_found', 'This invitation is no longer open.');
}

export function listInvitations(
  executor: Executor,
  email: string,
): Promise<Invitation[]> {
  return executor
    .select({
      id: members.id,
      workspaceId: members.workspaceId,
      workspaceName: workspaces.name,
      role: members.role,
    })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(matchPendingInvitations(email))
    .orderBy(members.invitedAt, members.id)
    .limit(MAX_LISTED_INVITATIONS);
}

/** For sign-up only: joining an existing account unasked would reveal it to any inviter. */
export async function acceptAllInvitations(
  tx: Executor,
  newUser: UserRow,
): Promise<void> {
  const accepted = await tx
    .update(members)
    .set({ userId: newUser.id })
    .where(matchPendingInvitations(newUser.email))
    .returning();
  await announceToWorkspaces(
    tx,
    accepted.map(member => member.workspaceId),
  );
}

/** Idempotent, so that a retry after a lost reply succeeds. */
export function acceptInvitation(
  { db }: Services,
  { userId }: UserViewer,
  invitationId: string,
): Promise<void> {
  return db.transaction(async tx => {
    const { email } = await getUserRow(tx, userId);
    const [member] = await tx
      .update(members)
      .set({ userId })
      .where(and(eq(members.id, invitationId), eq(members.email, email)))
      .returning();
    if (!member) {
      throw createClosedInvitationError();
    }
    await announceToWorkspaces(tx, [member.workspaceId]);
  });
}

export function declineInvitation(
  { db }: Services,
  { userId }: UserViewer,
  invitationId: string,
): Promise<void> {
  return db.transaction(async tx => {
    const { email } = await getUserRow(tx, userId);
    const [member] = await tx
      .delete(members)
      .where(and(eq(members.id, invitationId), matchPendingInvitations(email)))
      .returning();
    if (!member) {
      throw createClosedInvitationError();
    }
    await announceToWorkspaces(tx, [member.workspaceId]);
    await announceToUsers(tx, [userId], 'overview.changed');
  });
}
