import { and, count, eq, gt } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import type { Executor } from '../../platform/database';
import { enqueueJobs } from '../../platform/jobs';
import { notifications, pendingMails, type NotificationRow } from './tables';

const DIGEST_DELAY_MS = 5 * 60_000;

export const SEND_NOTIFICATION_MAIL_JOB = {
  name: 'send_notification_mail',
  payloadSchema: z.object({ notificationId: z.string() }),
};

/** Whether each notification of `type` is mailed at once, and never in a digest. */
export function isMailedAlone(type: NotificationRow['type']): boolean {
  return type === 'mention' || type.startsWith('approval_');
}

export function getDigestTime({ updatedAt }: NotificationRow): Date {
  return new Date(updatedAt.getTime() + DIGEST_DELAY_MS);
}

/** The users who got more than one Status notification of the project within the digest delay. */
async function listRepeatedStatusUserIds(
  tx: Executor,
  { projectId, updatedAt }: NotificationRow,
): Promise<string[]> {
  const quietSince = new Date(updatedAt.getTime() - DIGEST_DELAY_MS);
  const rows = await tx
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(
      and(
        eq(notifications.projectId, projectId),
        eq(notifications.type, 'status'),
        gt(notifications.updatedAt, quietSince),
      ),
    )
    .groupBy(notifications.userId)
    .having(gt(count(), 1));
  return rows.map(({ userId }) => userId);
}

/**
 * `rows` are the saved notifications of one activity. The first Status change after a quiet period
 * goes at once.
 */
export async function scheduleMails(
  tx: Executor,
  rows: NotificationRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const repeatedUserIds = new Set(
    firstRow.type === 'status'
      ? await listRepeatedStatusUserIds(tx, firstRow)
      : [],
  );
  const [urgentRows, digestRows] = partition(
    rows,
    ({ type, userId }) =>
      isMailedAlone(type) ||
      (type === 'status' && !repeatedUserIds.has(userId)),
  );
  const toPayload = ({ id }: NotificationRow): { notificationId: string } => ({
    notificationId: id,
  });
  await tx.insert(pendingMails).values(rows.map(toPayload));
  await enqueueJobs(tx, SEND_NOTIFICATION_MAIL_JOB, urgentRows.map(toPayload));
  await enqueueJobs(tx, SEND_NOTIFICATION_MAIL_JOB, digestRows.map(toPayload), {
    runAt: getDigestTime(firstRow),
  });
}
