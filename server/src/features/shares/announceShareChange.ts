import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { listMemberships } from '../access/projectAccess';
import { users } from '../auth/tables';
import { projects } from '../projects/tables';
import { announceToUsers } from '../sync/announcements';

/** Refreshes the Shares tab of those who manage the project's shares, and of `inviteeEmails`. */
export async function announceShareChange(
  tx: Executor,
  projectId: string,
  inviteeEmails: string[] = [],
): Promise<void> {
  const memberships = await listMemberships(tx, eq(projects.id, projectId));
  const managers = memberships.filter(({ permissions }) =>
    permissions.includes('manageShares'),
  );
  const invitees = await tx
    .select({ userId: users.id })
    .from(users)
    .where(inArray(users.email, inviteeEmails));
  const userIds = [...managers, ...invitees].map(({ userId }) => userId);
  await announceToUsers(tx, userIds, 'overview.changed');
}
