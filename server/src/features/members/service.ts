import { and, eq } from 'drizzle-orm';
import type {
  LiveShareSummary,
  Member,
  RemovalOptions,
  UpdateMemberRequest,
} from '../../../../domain/schemas/members';
import { getOnlyRow, type Executor } from '../../platform/database';
import { createInvalidInputError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { projectReviewers } from '../projects/tables';
import { announceToAddresses } from '../writing/announcements';
import { members } from '../workspaces/tables';
import { revokeMemberShares, summarizeMemberShares } from './memberShares';
import { getMemberRow, listMemberRecords, type MemberRow } from './records';
import { addReviewersToProjects } from './reviewerProjects';
import { writeMembers } from './writeMembers';

export async function listMembers(
  services: Services,
  viewer: UserViewer,
  workspaceId: string,
): Promise<Member[]> {
  await requireWorkspaceAdmin(services.db, viewer, workspaceId);
  return listMemberRecords(services, eq(members.workspaceId, workspaceId));
}

export async function getMemberShareSummary(
  services: Services,
  viewer: UserViewer,
  memberId: string,
): Promise<LiveShareSummary> {
  const isMember = eq(members.id, memberId);
  const { workspaceId } = await getMemberRow(services.db, isMember);
  await requireWorkspaceAdmin(services.db, viewer, workspaceId);
  return summarizeMemberShares(services, isMember);
}

export function getOwnShareSummary(
  services: Services,
  { userId }: UserViewer,
  workspaceId: string | undefined,
): Promise<LiveShareSummary> {
  return summarizeMemberShares(
    services,
    and(
      eq(members.userId, userId),
      workspaceId ? eq(members.workspaceId, workspaceId) : undefined,
    ),
  );
}

async function writeMemberAsAdmin(
  { db }: Services,
  viewer: UserViewer,
  memberId: string,
  write: (tx: Executor, member: MemberRow) => Promise<unknown>,
): Promise<void> {
  const { workspaceId } = await getMemberRow(db, eq(members.id, memberId));
  await writeMembers(db, workspaceId, async tx => {
    await requireWorkspaceAdmin(tx, viewer, workspaceId);
    // Read again, since the row may have changed before the lock was granted.
    await write(tx, await getMemberRow(tx, eq(members.id, memberId)));
  });
}

export async function changeMemberRole(
  services: Services,
  viewer: UserViewer,
  memberId: string,
  { role, revokeShares }: UpdateMemberRequest,
): Promise<Member> {
  await writeMemberAsAdmin(services, viewer, memberId, async (tx, member) => {
    await tx.update(members).set({ role }).where(eq(members.id, memberId));
    if (revokeShares) {
      await revokeMemberShares(
        tx,
        eq(members.id, memberId),
        services.clock.now(),
      );
    }
    if (!member.userId) {
      await announceToAddresses(tx, [member.email]);
    }
    if (role !== 'reviewer') {
      await tx
        .delete(projectReviewers)
        .where(eq(projectReviewers.memberId, memberId));
    }
  });
  return getOnlyRow(
    await listMemberRecords(services, eq(members.id, memberId)),
  );
}

export function addProjectReviewer(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  memberId: string,
): Promise<void> {
  return writeMemberAsAdmin(services, viewer, memberId, async (tx, member) => {
    if (member.role !== 'reviewer') {
      throw createInvalidInputError(
        'Admins and members already see every project.',
      );
    }
    await addReviewersToProjects(
      tx,
      member.workspaceId,
      eq(members.id, memberId),
      [projectId],
    );
  });
}

export function removeProjectReviewer(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  memberId: string,
): Promise<void> {
  return writeMemberAsAdmin(services, viewer, memberId, tx =>
    tx
      .delete(projectReviewers)
      .where(
        and(
          eq(projectReviewers.projectId, projectId),
          eq(projectReviewers.memberId, memberId),
        ),
      ),
  );
}

async function deleteMember(
  tx: Executor,
  member: MemberRow,
  { revokeShares }: RemovalOptions,
  now: Date,
): Promise<void> {
  const isMember = eq(members.id, member.id);
  if (revokeShares) {
    await revokeMemberShares(tx, isMember, now);
  }
  await tx.delete(members).where(isMember);
  // The workspace's own announcement reaches only its active members.
  await announceToAddresses(tx, [member.email]);
}

export function removeMember(
  services: Services,
  viewer: UserViewer,
  memberId: string,
  options: RemovalOptions,
): Promise<void> {
  return writeMemberAsAdmin(services, viewer, memberId, (tx, member) =>
    deleteMember(tx, member, options, services.clock.now()),
  );
}

export function leaveWorkspace(
  { db, clock }: Services,
  { userId }: UserViewer,
  workspaceId: string,
  options: RemovalOptions,
): Promise<void> {
  return writeMembers(db, workspaceId, async tx => {
    const member = await getMemberRow(
      tx,
      and(eq(members.workspaceId, workspaceId), eq(members.userId, userId)),
    );
    await deleteMember(tx, member, options, clock.now());
  });
}
