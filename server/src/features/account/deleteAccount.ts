import { and, eq, isNotNull } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { users } from '../auth/tables';
import { lockUserRow } from '../auth/users';
import { ensureAdminsRemain } from '../members/writeMembers';
import { announceToWorkspaces } from '../sync/announcements';
import { deleteWorkspaces } from '../workspaces/deleteWorkspaces';
import { lockWorkspaces } from '../workspaces/lockWorkspaces';
import { listWorkspaces } from '../workspaces/service';
import { members } from '../workspaces/tables';
import { enqueueAuthorRestamps } from './authoredRecords';
import { enqueueAvatarDeletion } from './avatarJobs';

async function leaveOrDeleteWorkspaces(
  tx: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const workspaceIds = (await listWorkspaces(tx, userId)).map(({ id }) => id);
  await lockWorkspaces(tx, workspaceIds);
  await tx.delete(members).where(eq(members.userId, userId));
  const workspacesInUse = await tx
    .selectDistinct({ id: members.workspaceId })
    .from(members)
    .where(
      and(
        matchAnyId(members.workspaceId, workspaceIds),
        isNotNull(members.userId),
      ),
    );
  const remainingIds = workspacesInUse.map(({ id }) => id);
  await ensureAdminsRemain(tx, remainingIds);
  await announceToWorkspaces(tx, remainingIds);
  await deleteWorkspaces(tx, difference(workspaceIds, remainingIds), now);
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
    await leaveOrDeleteWorkspaces(tx, userId, clock.now());
    await enqueueAuthorRestamps(tx, userId, 'deleted');
    await enqueueAvatarDeletion(tx, user?.avatarId);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
