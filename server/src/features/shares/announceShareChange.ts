import { eq } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import { announceToUsers } from '../writing/announcements';

/** Refreshes the Shares tab of those who manage the project's shares. */
export async function announceShareChange(
  tx: Executor,
  projectId: string,
): Promise<void> {
  const memberships = await listMemberships(tx, eq(projects.id, projectId));
  const managers = memberships.filter(({ permissions }) =>
    permissions.includes('manageShares'),
  );
  const userIds = managers.map(({ userId }) => userId);
  await announceToUsers(tx, userIds, 'overview.changed');
}
