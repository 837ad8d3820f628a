import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { PreviewError } from '../../media/previewErrors';
import type { Executor } from '../../platform/database';
import { defineJob, enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { renderStoredImage } from '../attachments/renderStoredImage';
import { lockUserRow } from '../users/records';
import { getAvatarKeys } from '../users/avatarKeys';
import { users } from '../users/tables';
import { announceProfileChange } from './profile';

const RENDER_FAILURE_MESSAGE =
  "That picture couldn't be read. Choose another one.";

export const deleteAvatarFilesJob = defineJob({
  name: 'delete_avatar_files',
  pool: 'general',
  deletesFiles: true,
  payloadSchema: z.object({ prefix: z.string() }),
  run: ({ storage }, { prefix }) => storage.deletePrefix(prefix),
});

export async function enqueueAvatarDeletion(
  tx: Executor,
  avatarId: string | null | undefined,
): Promise<void> {
  if (avatarId) {
    await enqueueJob(tx, deleteAvatarFilesJob, {
      prefix: getAvatarKeys(avatarId).prefix,
    });
  }
}

/** Publishes the avatar, or `avatarError`, unless the user has replaced or removed it meanwhile. */
function settleAvatar(
  { db }: Services,
  userId: string,
  avatarId: string,
  avatarError: string | null,
): Promise<void> {
  return db.transaction(async tx => {
    const user = await lockUserRow(tx, userId);
    const isPending = user?.pendingAvatarId === avatarId;
    const keptAvatarId = isPending && !avatarError ? avatarId : user?.avatarId;
    if (isPending) {
      await tx
        .update(users)
        .set({ avatarId: keptAvatarId, pendingAvatarId: null, avatarError })
        .where(eq(users.id, userId));
      await announceProfileChange(tx, userId);
    }
    for (const unusedId of [avatarId, user?.avatarId].filter(
      id => id !== keptAvatarId,
    )) {
      await enqueueAvatarDeletion(tx, unusedId);
    }
    await enqueueJob(tx, deleteAvatarFilesJob, {
      prefix: getAvatarKeys(avatarId).sourcePrefix,
    });
  });
}

export const processAvatarJob = defineJob({
  name: 'process_avatar',
  pool: 'preview',
  maxAttempts: 3,
  payloadSchema: z.object({ userId: z.string(), avatarId: z.string() }),
  run: async (services, { userId, avatarId }, { isLastAttempt, signal }) => {
    const { sourceKey, imageKey } = getAvatarKeys(avatarId);
    try {
      await renderStoredImage(services.storage, {
        sourceKey,
        mapOutputKeys: ({ thumbnail }) => ({ [thumbnail]: imageKey }),
        signal,
      });
    } catch (error) {
      if (!(error instanceof PreviewError) && !isLastAttempt) {
        throw error;
      }
      return settleAvatar(services, userId, avatarId, RENDER_FAILURE_MESSAGE);
    }
    await settleAvatar(services, userId, avatarId, null);
  },
});
