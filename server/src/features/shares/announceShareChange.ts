import { eq } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import { announceToUsers } from '../writing/announcements';

export async function listShareManagerIds(
  executor: Executor,
  projectId: string,
): Promise<string[]> {
  const memberships = await listMemberships(
    executor,
    eq(projects.id, projectId),
  );
  return memberships
    .filter(({ permissions }) => permissions.includes('manageShares'))
    .map(({ userId }) => userId);
}

/** Refreshes the Shares tab of those who manage the project's shares. */
export async function announceShareChange(
  tx: Executor,
  projectId: string,
): Promise<void> {
  await announceToUsers(
    tx,
    await listShareManagerIds(tx, projectId),
    'overview.changed',
  );
}
