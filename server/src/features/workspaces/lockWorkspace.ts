import { eq } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import { workspaces, type WorkspaceRow } from './tables';

/** Serializes changes of members and fields, so that two admins cannot remove each other at once. */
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
