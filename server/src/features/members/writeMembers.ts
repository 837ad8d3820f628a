import { and, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { announceToWorkspace } from '../sync/announcements';
import { lockWorkspace } from '../workspaces/lockWorkspace';
import { members, workspaces, type WorkspaceRow } from '../workspaces/tables';

/** Throws if no active admin remains. An owner who is no longer one passes ownership on. */
async function ensureAdminRemains(
  tx: Executor,
  workspace: WorkspaceRow,
): Promise<void> {
  const admins = await tx
    .select({ userId: members.userId })
    .from(members)
    .where(
      and(
        eq(members.workspaceId, workspace.id),
        eq(members.role, 'admin'),
        isNotNull(members.userId),
      ),
    )
    .orderBy(members.invitedAt);
  const [earliestAdmin] = admins;
  if (!earliestAdmin) {
    throw new HttpError(
      409,
      'last_admin',
      `You're the only admin of ${workspace.name}. Make someone else an admin first.`,
    );
  }
  if (!admins.some(admin => admin.userId === workspace.ownerId)) {
    await tx
      .update(workspaces)
      .set({ ownerId: earliestAdmin.userId })
      .where(eq(workspaces.id, workspace.id));
  }
}

/** Runs every change of a workspace's members. It rolls back one that leaves no admin. */
export function writeMembers<Result>(
  executor: Executor,
  workspaceId: string,
  write: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  return executor.transaction(async tx => {
    const workspace = await lockWorkspace(tx, workspaceId);
    const result = await write(tx);
    await ensureAdminRemains(tx, workspace);
    await announceToWorkspace(tx, workspaceId);
    return result;
  });
}
