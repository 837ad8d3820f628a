import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { users } from '../auth/tables';
import { lockUserRow } from '../auth/users';
import { leaveWorkspace } from '../members/service';
import { deleteWorkspace } from '../workspaces/deleteWorkspace';
import { lockWorkspace } from '../workspaces/lockWorkspace';
import { listWorkspaces } from '../workspaces/service';
import { members } from '../workspaces/tables';
import { enqueueAuthorRestamps } from './authoredRecords';
import { enqueueAvatarDeletion } from './avatarJobs';

async function leaveOrDeleteWorkspace(
  tx: Executor,
  userId: string,
  workspaceId: string,
  now: Date,
): Promise<void> {
  await lockWorkspace(tx, workspaceId);
  const otherActiveCount = await tx.$count(
    members,
    and(eq(members.workspaceId, workspaceId), ne(members.userId, userId)),
  );
  if (otherActiveCount > 0) {
    await leaveWorkspace(tx, userId, workspaceId);
  } else {
    await deleteWorkspace(tx, workspaceId, now);
  }
}

/**
 * Comments and decisions stay, without the name. A workspace with no other active member is
 * deleted too. Nothing changes if the user is the last admin of one that others use.
 */
export function deleteAccount(
  { db, clock }: Services,
  { userId }: UserViewer,
): Promise<void> {
  return db.transaction(async tx => {
    const user = await lockUserRow(tx, userId);
    const workspaceIds = (await listWorkspaces(tx, userId)).map(({ id }) => id);
    for (const workspaceId of workspaceIds.sort()) {
      await leaveOrDeleteWorkspace(tx, userId, workspaceId, clock.now());
    }
    await enqueueAuthorRestamps(tx, userId, 'deleted');
    await enqueueAvatarDeletion(tx, user?.avatarId);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
