import { and, eq } from 'drizzle-orm';
import type { Member } from '../../../../domain/schemas/members';
import type { WorkspaceRole } from '../../../../domain/schemas/projects';
import { getOnlyRow, type Executor } from '../../platform/database';
import { createInvalidInputError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { projectReviewers } from '../projects/tables';
import { announceToAddresses } from '../writing/announcements';
import { members } from '../workspaces/tables';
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
  role: WorkspaceRole,
): Promise<Member> {
  await writeMemberAsAdmin(services, viewer, memberId, async (tx, member) => {
    await tx.update(members).set({ role }).where(eq(members.id, memberId));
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

async function deleteMember(tx: Executor, member: MemberRow): Promise<void> {
  await tx.delete(members).where(eq(members.id, member.id));
  // The workspace's own announcement reaches only its active members.
  await announceToAddresses(tx, [member.email]);
}

export function removeMember(
  services: Services,
  viewer: UserViewer,
  memberId: string,
): Promise<void> {
  return writeMemberAsAdmin(services, viewer, memberId, deleteMember);
}

export function leaveWorkspace(
  executor: Executor,
  userId: string,
  workspaceId: string,
): Promise<void> {
  return writeMembers(executor, workspaceId, async tx => {
    const member = await getMemberRow(
      tx,
      and(eq(members.workspaceId, workspaceId), eq(members.userId, userId)),
    );
    await deleteMember(tx, member);
  });
}
