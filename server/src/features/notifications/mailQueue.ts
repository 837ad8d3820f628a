import { sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import { matchAnyId, type Executor } from '../../platform/database';
import { enqueueJobs } from '../../platform/jobs';
import { notifications, pendingMails, type NotificationRow } from './tables';

const DIGEST_DELAY_MS = 5 * 60_000;

export const SEND_NOTIFICATION_MAIL_JOB = {
  name: 'send_notification_mail',
  payloadSchema: z.object({ notificationId: z.string() }),
};

export function getDigestTime({ updatedAt }: NotificationRow): Date {
  return new Date(updatedAt.getTime() + DIGEST_DELAY_MS);
}

/** Mentions go at once, and so does the first Status change after a quiet period. */
async function listUrgentIds(
  tx: Executor,
  notificationIds: string[],
): Promise<string[]> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    select id from notifications
    where ${matchAnyId(notifications.id, notificationIds)} and (type = 'mention' or (
      type = 'status' and not exists (
        select from notifications as recent
        where recent.id <> notifications.id and recent.type = 'status'
          and recent.user_id = notifications.user_id and recent.project_id = notifications.project_id
          and recent.updated_at > notifications.updated_at - ${DIGEST_DELAY_MS} * interval '1 ms')))`);
  return rows.map(({ id }) => id);
}

/** `rows` are the notifications of one activity, so they share one digest time. */
export async function scheduleMails(
  tx: Executor,
  rows: NotificationRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const ids = rows.map(({ id }) => id);
  const urgentIds = new Set(await listUrgentIds(tx, ids));
  const payloads = ids.map(notificationId => ({ notificationId }));
  const [urgentPayloads, digestPayloads] = partition(
    payloads,
    ({ notificationId }) => urgentIds.has(notificationId),
  );
  await tx.insert(pendingMails).values(payloads);
  await enqueueJobs(tx, SEND_NOTIFICATION_MAIL_JOB, urgentPayloads);
  await enqueueJobs(tx, SEND_NOTIFICATION_MAIL_JOB, digestPayloads, {
    runAt: getDigestTime(firstRow),
  });
}
