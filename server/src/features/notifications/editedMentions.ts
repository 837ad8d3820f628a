import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { NotificationAction } from '../../../../domain/schemas/notifications';
import { matchAnyId, type Executor } from '../../platform/database';
import type { CommentRow } from '../comments/tables';
import { announceToUsers } from '../writing/announcements';
import { loadPreferences, selectChannels } from './preferences';
import type { Subscriber } from './subscribers';
import { notifications, pendingMails } from './tables';

/** Takes the comment's own notification off each channel by which a mention now arrives. */
export async function supersedeCommentNotifications(
  tx: Executor,
  comment: CommentRow,
  mentioned: Subscriber[],
): Promise<void> {
  const matchSuperseded = (channel: 'inApp' | 'email'): SQL | undefined =>
    and(
      eq(notifications.commentId, comment.id),
      eq(notifications.type, 'comment'),
      matchAnyId(
        notifications.userId,
        mentioned.filter(entry => entry[channel]).map(({ userId }) => userId),
      ),
    );
  await tx
    .update(notifications)
    .set({ inApp: false })
    .where(matchSuperseded('inApp'));
  const mailedIds = tx
    .select({ id: notifications.id })
    .from(notifications)
    .where(matchSuperseded('email'));
  await tx
    .delete(pendingMails)
    .where(inArray(pendingMails.notificationId, mailedIds));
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
