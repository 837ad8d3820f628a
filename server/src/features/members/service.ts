import { and, eq } from 'drizzle-orm';
import { hasAccessByRole } from '../../../../domain/permissions';
import type {
  LiveShareSummary,
  Member,
  RemovalOptions,
  UpdateMemberRequest,
} from '../../../../domain/schemas/members';
import { getOnlyRow, type Executor } from '../../platform/database';
import { createInvalidInputError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  matchMemberships,
  requireProjectAccess,
  requireWorkspaceAdmin,
} from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { projectMembers, projects } from '../projects/tables';
import { announceToAddresses } from '../writing/announcements';
import {
  addMembersToProjects,
  deleteRedundantProjectMembers,
} from '../workspaces/projectMembers';
import { members } from '../workspaces/tables';
import { revokeMemberShares, summarizeMemberShares } from './memberShares';
import { getMemberRow, listMemberRecords, type MemberRow } from './records';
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
  projectId: string | undefined,
): Promise<LiveShareSummary> {
  const isMember = eq(members.id, memberId);
  const { workspaceId } = await getMemberRow(services.db, isMember);
  await requireWorkspaceAdmin(services.db, viewer, workspaceId);
  return summarizeMemberShares(
    services,
    and(isMember, projectId ? eq(projects.id, projectId) : undefined),
  );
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
      matchMemberships(services.db),
      workspaceId ? eq(members.workspaceId, workspaceId) : undefined,
    ),
  );
}

async function writeMemberAsAdmin(
  services: Services,
  viewer: UserViewer,
  memberId: string,
  write: (tx: Executor, member: MemberRow) => Promise<unknown>,
): Promise<void> {
  const memberCondition = eq(members.id, memberId);
  const { workspaceId } = await getMemberRow(services.db, memberCondition);
  await writeMembers(
    services,
    viewer,
    { workspaceId, memberCondition },
    async tx => {
      await requireWorkspaceAdmin(tx, viewer, workspaceId);
      // Read again, since the row may have changed before the lock was granted.
      await write(tx, await getMemberRow(tx, memberCondition));
    },
  );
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
        viewer,
        eq(members.id, memberId),
        services.clock.now(),
      );
    }
    if (!member.userId) {
      await announceToAddresses(tx, [member.email]);
    }
    await deleteRedundantProjectMembers(
      tx,
      eq(projectMembers.memberId, memberId),
    );
  });
  return getOnlyRow(
    await listMemberRecords(services, eq(members.id, memberId)),
  );
}

export function addProjectMember(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  memberId: string,
): Promise<void> {
  return writeMemberAsAdmin(services, viewer, memberId, async (tx, member) => {
    const { project } = await requireProjectAccess(tx, viewer, projectId);
    if (hasAccessByRole(member.role, project)) {
      throw createInvalidInputError(
        'Their role already gives them this project.',
      );
    }
    await addMembersToProjects(
      tx,
      member.workspaceId,
      eq(members.id, memberId),
      [projectId],
    );
  });
}

export function removeProjectMember(
  services: Services,
  viewer: UserViewer,
  { projectId, memberId }: { projectId: string; memberId: string },
  { revokeShares }: RemovalOptions,
): Promise<void> {
  return writeMemberAsAdmin(services, viewer, memberId, async tx => {
    await requireProjectAccess(tx, viewer, projectId);
    if (revokeShares) {
      await revokeMemberShares(
        tx,
        viewer,
        and(eq(members.id, memberId), eq(projects.id, projectId)),
        services.clock.now(),
      );
    }
    await tx
      .delete(projectMembers)
      .where(
        and(
          eq(projectMembers.projectId, projectId),
          eq(projectMembers.memberId, memberId),
        ),
      );
  });
}

async function deleteMember(
  tx: Executor,
  viewer: UserViewer,
  member: MemberRow,
  { revokeShares }: RemovalOptions,
  now: Date,
): Promise<void> {
  const isMember = eq(members.id, member.id);
  if (revokeShares) {
    await revokeMemberShares(tx, viewer, isMember, now);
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
    deleteMember(tx, viewer, member, options, services.clock.now()),
  );
}

export function leaveWorkspace(
  services: Services,
  viewer: UserViewer,
  workspaceId: string,
  options: RemovalOptions,
): Promise<void> {
  const memberCondition = eq(members.userId, viewer.userId);
  return writeMembers(
    services,
    viewer,
    { workspaceId, memberCondition },
    async tx => {
      const member = await getMemberRow(
        tx,
        and(eq(members.workspaceId, workspaceId), memberCondition),
      );
      await deleteMember(tx, viewer, member, options, services.clock.now());
    },
  );
}
