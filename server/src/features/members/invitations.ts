import { eq, inArray, sql } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { MAX_WORKSPACE_MEMBERS } from '../../../../domain/limits';
import type {
  InviteReply,
  InviteRequest,
} from '../../../../domain/schemas/members';
import { matchAnyId } from '../../platform/database';
import { assertCountLimit, HttpError } from '../../platform/http/errors';
import { enqueueJob, enqueueJobs } from '../../platform/jobs';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { projects } from '../projects/tables';
import { announceToAddresses } from '../writing/announcements';
import { members } from '../workspaces/tables';
import { sendInvitationMailJob } from './jobs';
import { getMemberRow, listMemberRecords } from './records';
import { addMembersToProjects } from '../workspaces/projectMembers';
import { writeMembers } from './writeMembers';

const INVITE_REQUESTS_PER_USER: RateLimit = {
  name: 'invite-user',
  maxAttempts: 60,
  windowSeconds: 3600,
};
const RESENDS_PER_MEMBER: RateLimit = {
  name: 'invite-resend',
  maxAttempts: 3,
  windowSeconds: 3600,
};

/** An address that is already in the workspace keeps its role; it gains `projectIds`. */
export async function inviteMembers(
  services: Services,
  viewer: UserViewer,
  workspaceId: string,
  { emails, role, projectIds }: InviteRequest,
): Promise<InviteReply> {
  const { db, clock } = services;
  await consumeAttempt(db, INVITE_REQUESTS_PER_USER, viewer.userId);
  const memberCondition = inArray(members.email, emails);
  const newMembers = await writeMembers(
    services,
    viewer,
    { workspaceId, memberCondition },
    async tx => {
      await requireWorkspaceAdmin(tx, viewer, workspaceId);
      const rows = await tx
        .insert(members)
        .values(
          emails.map(email => ({
            workspaceId,
            email,
            role,
            invitedAt: clock.now(),
          })),
        )
        .onConflictDoNothing()
        .returning();
      assertCountLimit(
        await tx.$count(members, eq(members.workspaceId, workspaceId)),
        MAX_WORKSPACE_MEMBERS,
        'A workspace',
        'members',
      );
      if (role !== 'admin') {
        await addMembersToProjects(
          tx,
          workspaceId,
          role === 'member'
            ? sql`${memberCondition} and ${projects.isPrivate}`
            : memberCondition,
          projectIds,
        );
      }
      await announceToAddresses(
        tx,
        rows.map(({ email }) => email),
      );
      await enqueueJobs(
        tx,
        sendInvitationMailJob,
        rows.map(({ id }) => ({ memberId: id, inviterId: viewer.userId })),
      );
      return rows;
    },
  );
  return {
    items: await listMemberRecords(
      services,
      matchAnyId(
        members.id,
        newMembers.map(({ id }) => id),
      ),
    ),
    existingEmails: difference(
      uniq(emails),
      newMembers.map(({ email }) => email),
    ),
  };
}

export async function resendInvitation(
  { db }: Services,
  viewer: UserViewer,
  memberId: string,
): Promise<void> {
  const member = await getMemberRow(db, eq(members.id, memberId));
  await requireWorkspaceAdmin(db, viewer, member.workspaceId);
  if (member.userId) {
    throw new HttpError(
      409,
      'already_active',
      'This person has already joined.',
    );
  }
  await consumeAttempt(db, RESENDS_PER_MEMBER, memberId);
  await enqueueJob(db, sendInvitationMailJob, {
    memberId,
    inviterId: viewer.userId,
  });
}
