import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { getUserRow } from '../users/records';
import { getStudio, loadLetterhead } from '../workspaces/studios';
import { acquireAdvisoryLock } from '../../platform/advisoryLock';
import {
  getDigestTime,
  isMailedAlone,
  SEND_NOTIFICATION_MAIL_JOB,
} from './mailQueue';
import { composeNotificationMail } from './notificationMail';
import { getPreferences, selectChannels } from './preferences';
import { listNotificationRecords } from './records';
import { notifications, pendingMails, type NotificationRow } from './tables';
import { getReleaseTime, matchReleasedNotifications } from './undoableEdits';
import { matchVisibleNotifications } from './visibility';

// The rest stay pending, and their own jobs send further mails.
const MAX_DIGEST_SIZE = 100;

/** The other notifications that belong in the same mail. */
function matchDigestSiblings(
  { id, userId, projectId, type }: NotificationRow,
  now: Date,
): SQL | undefined {
  return and(
    ne(notifications.id, id),
    eq(notifications.userId, userId),
    eq(notifications.projectId, projectId),
    eq(notifications.type, type),
    matchReleasedNotifications(now),
  );
}

/** Mail waits until a batch of uploads has stopped growing, and until an Undo is no longer on offer. */
function getEarliestSendTime(notification: NotificationRow): Date | null {
  if (notification.type === 'upload') {
    return getDigestTime(notification);
  }
  return notification.undoId ? getReleaseTime(notification.updatedAt) : null;
}

async function listPendingIds(
  tx: Executor,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await tx
    .select({ id: notifications.id })
    .from(pendingMails)
    .innerJoin(notifications, eq(notifications.id, pendingMails.notificationId))
    .where(condition)
    .orderBy(notifications.sequence)
    .limit(MAX_DIGEST_SIZE - 1);
  return rows.map(({ id }) => id);
}

/** Whether the request has a later result that can no longer be undone. */
async function isOutdatedResult(
  tx: Executor,
  notification: NotificationRow,
  now: Date,
): Promise<boolean> {
  const { type, approvalRequestId, sequence } = notification;
  if (type !== 'approval_result' || !approvalRequestId) {
    return false;
  }
  const laterCount = await tx.$count(
    notifications,
    and(
      matchDigestSiblings(notification, now),
      eq(notifications.approvalRequestId, approvalRequestId),
      gt(notifications.sequence, sequence),
    ),
  );
  return laterCount > 0;
}

/** Checks preferences, access and deletions again, since they may have changed during the delay. */
async function sendDigest(
  { clock, mailer, settings, storage }: Services,
  tx: Executor,
  { userId, type, projectId }: NotificationRow,
  notificationIds: string[],
): Promise<void> {
  if (
    !selectChannels(await getPreferences(tx, userId), type, projectId).email
  ) {
    return;
  }
  const records = await listNotificationRecords(
    tx,
    and(
      await matchVisibleNotifications(tx, userId, clock.now()),
      matchAnyId(notifications.id, notificationIds),
    ),
    notificationIds.length,
  );
  const [first, ...rest] = records
    .filter(record => !record.deletedTarget)
    .reverse();
  if (first) {
    const { email } = await getUserRow(tx, userId);
    await mailer.sendMail(
      composeNotificationMail(
        settings.PUBLIC_URL,
        email,
        [first, ...rest],
        await loadLetterhead(storage, await getStudio(tx, projectId)),
      ),
    );
  }
}

/** Mails a pending notification with its pending siblings. If sending fails, all stay pending. */
export function sendPendingMail(
  services: Services,
  notificationId: string,
): Promise<void> {
  return services.db.transaction(async tx => {
    const [notification] = await tx
      .select()
      .from(notifications)
      .where(eq(notifications.id, notificationId));
    if (!notification) {
      return;
    }
    const now = services.clock.now();
    const runAt = getEarliestSendTime(notification);
    if (runAt && runAt > now) {
      await enqueueJob(
        tx,
        SEND_NOTIFICATION_MAIL_JOB,
        { notificationId },
        { runAt },
      );
      return;
    }

    await acquireAdvisoryLock(tx, `mail ${notification.userId}`);
    if (
      (await tx.$count(
        pendingMails,
        eq(pendingMails.notificationId, notificationId),
      )) === 0
    ) {
      return;
    }
    const siblingIds = isMailedAlone(notification)
      ? []
      : await listPendingIds(tx, matchDigestSiblings(notification, now));
    const notificationIds = [notificationId, ...siblingIds];
    if (!(await isOutdatedResult(tx, notification, now))) {
      await sendDigest(services, tx, notification, notificationIds);
    }
    await tx
      .delete(pendingMails)
      .where(matchAnyId(pendingMails.notificationId, notificationIds));
  });
}
