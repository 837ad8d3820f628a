import { and, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import { announceToWorkspace } from '../sync/announcements';
import { members, workspaces } from '../workspaces/tables';

type WorkspaceRow = typeof workspaces.$inferSelect;

/** Serializes changes of membership, so that two admins cannot remove each other at once. */
export async function lockWorkspace(
  tx: Executor,
  workspaceId: string,
): Promise<WorkspaceRow> {
  const [workspace] = await tx
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for('no key update');
  if (!workspace) {
    throw createNotFoundError('workspace');
  }
  return workspace;
}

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
