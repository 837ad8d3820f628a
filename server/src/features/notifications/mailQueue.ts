import { and, count, eq, gt } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import type { Executor } from '../../platform/database';
import { enqueueJobs } from '../../platform/jobs';
import { tryConsumeAttempt, type RateLimit } from '../../platform/rateLimit';
import { notifications, pendingMails, type NotificationRow } from './tables';

const DIGEST_DELAY_MS = 5 * 60_000;

// The mentions that are mailed to one user at once. Further ones go in a digest.
const MENTIONS_PER_GUEST: RateLimit = {
  name: 'guest-mentions',
  maxAttempts: 3,
  windowSeconds: 15 * 60,
};
// A guest can open further visits.
const GUEST_MENTIONS_PER_PROJECT: RateLimit = {
  ...MENTIONS_PER_GUEST,
  name: 'project-guest-mentions',
  maxAttempts: 10,
};

export const SEND_NOTIFICATION_MAIL_JOB = {
  name: 'send_notification_mail',
  payloadSchema: z.object({ notificationId: z.string() }),
};

function isGuestMention({ type, authorVisitId }: NotificationRow): boolean {
  return type === 'mention' && authorVisitId !== null;
}

function isDecision({ type }: NotificationRow): boolean {
  return type === 'status' || type === 'approval_result';
}

/** Whether the notification never starts a digest. */
export function isMailedAlone(row: NotificationRow): boolean {
  return row.type === 'mention'
    ? !isGuestMention(row)
    : row.type.startsWith('approval_');
}

async function tryConsumeGuestMention(
  tx: Executor,
  { userId, projectId, authorVisitId, updatedAt }: NotificationRow,
): Promise<boolean> {
  const tryConsume = (limit: RateLimit, id: string | null): Promise<boolean> =>
    tryConsumeAttempt(tx, limit, `${userId} ${id}`, updatedAt);
  return (
    (await tryConsume(MENTIONS_PER_GUEST, authorVisitId)) &&
    tryConsume(GUEST_MENTIONS_PER_PROJECT, projectId)
  );
}

export function getDigestTime({ updatedAt }: NotificationRow): Date {
  return new Date(updatedAt.getTime() + DIGEST_DELAY_MS);
}

/** The users who got more than one such notification, of the project or request, within the digest delay. */
async function listRepeatedUserIds(
  tx: Executor,
  { projectId, type, approvalRequestId, updatedAt }: NotificationRow,
): Promise<string[]> {
  const quietSince = new Date(updatedAt.getTime() - DIGEST_DELAY_MS);
  const rows = await tx
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(
      and(
        eq(notifications.projectId, projectId),
        eq(notifications.type, type),
        approvalRequestId
          ? eq(notifications.approvalRequestId, approvalRequestId)
          : undefined,
        gt(notifications.updatedAt, quietSince),
      ),
    )
    .groupBy(notifications.userId)
    .having(gt(count(), 1));
  return rows.map(({ userId }) => userId);
}

/**
 * `rows` are the saved notifications of one activity. The first Status change or result after a quiet
 * period goes at once.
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
    isDecision(firstRow) ? await listRepeatedUserIds(tx, firstRow) : [],
  );
  const urgentMentions = new Set<NotificationRow>();
  for (const row of rows.filter(isGuestMention)) {
    if (await tryConsumeGuestMention(tx, row)) {
      urgentMentions.add(row);
    }
  }
  const [urgentRows, digestRows] = partition(rows, row =>
    isDecision(row)
      ? !repeatedUserIds.has(row.userId)
      : isMailedAlone(row) || urgentMentions.has(row),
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
