import { and, eq, not, sql } from 'drizzle-orm';
import type { NotificationAction } from '../../../../domain/schemas/notifications';
import { matchAnyId, type Executor } from '../../platform/database';
import type { CommentRow } from '../comments/tables';
import { announceToUsers } from '../writing/announcements';
import { loadPreferences, selectChannels } from './preferences';
import type { Subscriber } from './subscribers';
import { supersedeNotifications } from './supersedeNotifications';
import { notifications } from './tables';

/** Takes the comment's own notification off each channel by which a mention now arrives. */
export async function supersedeCommentNotifications(
  tx: Executor,
  comment: CommentRow,
  mentioned: Subscriber[],
): Promise<void> {
  const isOwnNotification = and(
    eq(notifications.commentId, comment.id),
    eq(notifications.type, 'comment'),
  );
  await supersedeNotifications(tx, isOwnNotification, mentioned, [
    'inApp',
    'email',
  ]);
}

/** Turns the mention of each user whom the comment no longer names into a plain Inbox item. */
export async function downgradeRemovedMentions(
  tx: Executor,
  comment: CommentRow,
  action: NotificationAction,
): Promise<void> {
  const mentions = await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.commentId, comment.id),
        eq(notifications.type, 'mention'),
        not(matchAnyId(notifications.userId, comment.mentionedUserIds)),
      ),
    )
    .returning();
  if (mentions.length === 0) {
    return;
  }
  const userIds = mentions.map(({ userId }) => userId);
  const lookUpPreferences = await loadPreferences(tx, userIds);
  await tx
    .insert(notifications)
    .values(
      mentions.map(mention => ({
        ...mention,
        type: 'comment' as const,
        action,
        push: false,
        inApp: selectChannels(
          lookUpPreferences(mention.userId),
          'comment',
          mention.projectId,
        ).inApp,
      })),
    )
    .onConflictDoUpdate({
      target: [
        notifications.commentId,
        notifications.userId,
        notifications.type,
      ],
      set: { inApp: sql`excluded.in_app` },
    });
  await announceToUsers(tx, userIds, 'overview.changed');
}
