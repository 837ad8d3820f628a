import { and, count, eq, lt, not } from 'drizzle-orm';
import type {
  Notification,
  NotificationPage,
  NotificationsQuery,
} from '../../../../domain/schemas/notifications';
import { getOnlyRow } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { comments } from '../comments/tables';
import { announceToUsers } from '../writing/announcements';
import { listNotificationRecords } from './records';
import { notifications } from './tables';
import { matchReleasedNotifications } from './undoableEdits';
import { matchVisibleNotifications } from './visibility';

const PAGE_SIZE = 30;

export async function listNotifications(
  { db, clock }: Services,
  { userId }: UserViewer,
  { channel, cursor }: NotificationsQuery,
): Promise<NotificationPage> {
  const records = await listNotificationRecords(
    db,
    and(
      await matchVisibleNotifications(db, userId, clock.now()),
      eq(notifications[channel], true),
      channel === 'push' ? matchReleasedNotifications(clock.now()) : undefined,
      cursor === undefined ? undefined : lt(notifications.sequence, cursor),
    ),
    PAGE_SIZE + 1,
  );
  const items = records.slice(0, PAGE_SIZE);
  const lastItem = records.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.sequence ?? null };
}

export async function countUnread(
  { db, clock }: Services,
  { userId }: UserViewer,
): Promise<{ count: number }> {
  const isVisible = await matchVisibleNotifications(db, userId, clock.now());
  return getOnlyRow(
    await db
      .select({ count: count() })
      .from(notifications)
      .leftJoin(comments, eq(comments.id, notifications.commentId))
      .where(
        and(isVisible, eq(notifications.inApp, true), not(notifications.read)),
      ),
  );
}

/** Marks one notification as read, or all of them without `notificationId`. */
export async function markRead(
  { db }: Services,
  { userId }: UserViewer,
  notificationId?: string,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, userId),
        not(notifications.read),
        notificationId === undefined
          ? undefined
          : eq(notifications.id, notificationId),
      ),
    );
  if (rowCount) {
    // Updates the badge on the user's other devices.
    await announceToUsers(db, [userId], 'overview.changed');
  }
}

export async function getNotification(
  { db, clock }: Services,
  { userId }: UserViewer,
  notificationId: string,
): Promise<Notification> {
  const isVisible = await matchVisibleNotifications(db, userId, clock.now());
  const [record] = await listNotificationRecords(
    db,
    and(isVisible, eq(notifications.id, notificationId)),
    1,
  );
  if (!record) {
    throw createNotFoundError('item');
  }
  return record;
}
