import { eq } from 'drizzle-orm';
import type { Profile } from '../../../../domain/schemas/account';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { getUserRow, toUserRecord } from '../users/records';
import { users } from '../users/tables';
import { announceToWorkspaces } from '../writing/announcements';
import { listWorkspaces, nameInitialWorkspace } from '../workspaces/service';
import { enqueueAuthorRestamps } from './authoredRecords';

export async function getProfile(
  services: Services,
  { userId }: UserViewer,
): Promise<Profile> {
  const user = await getUserRow(services.db, userId);
  return {
    ...toUserRecord(services, user),
    avatarProcessing: user.pendingAvatarId !== null,
    avatarError: user.avatarError,
  };
}

/** Makes the user's colleagues reload their lists of people. */
export async function announceProfileChange(
  tx: Executor,
  userId: string,
): Promise<void> {
  const workspaces = await listWorkspaces(tx, userId);
  await announceToWorkspaces(
    tx,
    workspaces.map(({ id }) => id),
  );
}

export function renameUser(
  { db }: Services,
  { userId }: UserViewer,
  displayName: string,
): Promise<void> {
  return db.transaction(async tx => {
    if ((await getUserRow(tx, userId)).displayName === '') {
      await nameInitialWorkspace(tx, userId, displayName);
    }
    await tx.update(users).set({ displayName }).where(eq(users.id, userId));
    await enqueueAuthorRestamps(tx, userId, 'renamed');
    await announceProfileChange(tx, userId);
  });
}
