import { and, count, eq, lt, not, type SQL } from 'drizzle-orm';
import type {
  InboxFilter,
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
import {
  countSittingComments,
  matchInboxItems,
  matchItemNotifications,
} from './sittings';
import { notifications } from './tables';
import { matchReleasedNotifications } from './undoableEdits';
import { matchVisibleNotifications } from './visibility';

const PAGE_SIZE = 30;

function matchFilter({ state, type, projectId }: InboxFilter): SQL | undefined {
  return and(
    state && not(notifications.read),
    type && eq(notifications.type, type),
    projectId ? eq(notifications.projectId, projectId) : undefined,
  );
}

async function matchChannel(
  { db, clock }: Services,
  { userId }: UserViewer,
  channel: NotificationsQuery['channel'],
): Promise<SQL | undefined> {
  return and(
    await matchVisibleNotifications(db, userId, clock.now()),
    eq(notifications[channel], true),
  );
}

/** The push feed has each comment, and the Inbox one item for each sitting. */
export async function listNotifications(
  services: Services,
  viewer: UserViewer,
  { channel, cursor, ...filter }: NotificationsQuery,
): Promise<NotificationPage> {
  const { db, clock } = services;
  const isListed = await matchChannel(services, viewer, channel);
  const records = await listNotificationRecords(
    db,
    and(
      channel === 'push'
        ? and(isListed, matchReleasedNotifications(clock.now()))
        : matchInboxItems(db, isListed),
      matchFilter(filter),
      cursor === undefined ? undefined : lt(notifications.sequence, cursor),
    ),
    PAGE_SIZE + 1,
  );
  const items = records.slice(0, PAGE_SIZE);
  const lastItem = records.length > PAGE_SIZE ? items.at(-1) : undefined;
  const commentCounts = await countSittingComments(
    db,
    isListed,
    channel === 'push' ? [] : items.map(({ id }) => id),
  );
  return {
    items: items.map(item => ({
      ...item,
      commentCount: commentCounts.get(item.id),
    })),
    nextCursor: lastItem?.sequence ?? null,
  };
}

export async function countUnread(
  services: Services,
  viewer: UserViewer,
): Promise<{ count: number }> {
  const { db } = services;
  const isListed = await matchChannel(services, viewer, 'inApp');
  return getOnlyRow(
    await db
      .select({ count: count() })
      .from(notifications)
      .leftJoin(comments, eq(comments.id, notifications.commentId))
      .where(and(matchInboxItems(db, isListed), not(notifications.read))),
  );
}

/** Marks one Inbox item as read, or all that match the filter. */
export async function markRead(
  { db }: Services,
  { userId }: UserViewer,
  { itemId, ...filter }: InboxFilter & { itemId?: string },
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, userId),
        matchFilter({ ...filter, state: 'unread' }),
        itemId ? matchItemNotifications(itemId) : undefined,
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
