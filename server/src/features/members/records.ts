import { eq, sql, type SQL } from 'drizzle-orm';
import type { Member } from '../../../../domain/schemas/members';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { buildAvatarUrl } from '../users/avatarKeys';
import { projectMembers } from '../projects/tables';
import { users } from '../users/tables';
import { members } from '../workspaces/tables';

export type MemberRow = typeof members.$inferSelect;

export async function getMemberRow(
  executor: Executor,
  condition: SQL | undefined,
): Promise<MemberRow> {
  const [member] = await executor.select().from(members).where(condition);
  if (!member) {
    throw createNotFoundError('member');
  }
  return member;
}

export async function listMemberRecords(
  { db, settings }: Services,
  condition: SQL,
): Promise<Member[]> {
  const rows = await db
    .select({
      member: members,
      displayName: users.displayName,
      avatarId: users.avatarId,
      projectIds: sql<string[]>`array(
        select ${projectMembers.projectId}::text from ${projectMembers}
        where ${projectMembers.memberId} = ${members.id})`,
    })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(condition)
    .orderBy(sql`lower(${users.displayName})`, members.email);
  return rows.map(({ member, avatarId, ...details }) => ({
    ...member,
    ...details,
    avatarUrl: buildAvatarUrl(settings, avatarId),
    status: member.userId ? 'active' : 'invited',
    invitedAt: member.invitedAt.toISOString(),
  }));
}
