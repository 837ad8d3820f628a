import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { enqueueJob } from '../../platform/jobs';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { readPictureBody } from '../attachments/readPictureBody';
import { lockUserRow } from '../users/records';
import { users } from '../users/tables';
import { enqueueAvatarDeletion, processAvatarJob } from './avatarJobs';
import { getAvatarKeys } from '../users/avatarKeys';
import { announceProfileChange } from './profile';

const UPLOADS_PER_USER: RateLimit = {
  name: 'avatar-user',
  maxAttempts: 30,
  windowSeconds: 3600,
};

/** The current photo stays until a worker has decoded the new one. */
export async function receiveAvatar(
  { db, storage }: Services,
  { userId }: UserViewer,
  request: IncomingMessage,
): Promise<void> {
  await consumeAttempt(db, UPLOADS_PER_USER, userId);
  const bytes = await readPictureBody(request);
  const avatarId = randomUUID();
  await storage.writeObject(
    getAvatarKeys(avatarId).sourceKey,
    Readable.from(bytes),
  );
  await db.transaction(async tx => {
    await tx
      .update(users)
      .set({ pendingAvatarId: avatarId, avatarError: null })
      .where(eq(users.id, userId));
    await enqueueJob(tx, processAvatarJob, { userId, avatarId });
  });
}

export function removeAvatar(
  { db }: Services,
  { userId }: UserViewer,
): Promise<void> {
  return db.transaction(async tx => {
    const user = await lockUserRow(tx, userId);
    await tx
      .update(users)
      .set({ avatarId: null, pendingAvatarId: null, avatarError: null })
      .where(eq(users.id, userId));
    await enqueueAvatarDeletion(tx, user?.avatarId);
    await announceProfileChange(tx, userId);
  });
}
