import { matchAnyId, type Executor } from '../../platform/database';
import { workspaces } from './tables';

/**
 * Serializes changes of members and fields, so that two admins cannot remove each other at once.
 * Rows are locked in id order, which prevents deadlocks.
 */
export async function lockWorkspaces(
  tx: Executor,
  workspaceIds: string[],
): Promise<void> {
  await tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(matchAnyId(workspaces.id, workspaceIds))
    .orderBy(workspaces.id)
    .for('no key update');
}
