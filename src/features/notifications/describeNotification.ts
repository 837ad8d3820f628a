import type { Notification } from '../../../domain/schemas/notifications';
import { i18n } from '../../i18n';
import type { NotificationContent } from '../../shared/device/notifications';
import { formatAuthorName } from '../../shared/format';

const t = i18n.getFixedT(null, 'notifications');

function describeTarget({
  action,
  count,
  targetName,
  olderVersion,
}: Notification): string {
  if (count > 1 && action !== 'share_view') {
    return t(olderVersion ? 'olderVersionCount' : 'fileCount', { count });
  }
  const name = targetName ?? t('purgedFile');
  return olderVersion
    ? t('olderVersion', { number: olderVersion.versionNumber, name })
    : name;
}

/** The two parts of a sentence such as "Mika Kim approved Hero.mp4". */
export function describeNotification(notification: Notification): {
  author: string;
  predicate: string;
} {
  const { authorName, action, commentCount = 0 } = notification;
  const target = describeTarget(notification);
  return {
    author: authorName ? formatAuthorName(notification) : t('someone'),
    predicate:
      commentCount > 1
        ? t('sitting', { count: commentCount, target })
        : t(`actions.${action}`, { target }),
  };
}

export function describeDeletedTarget({
  deletedTarget,
  count,
}: Notification): string | null {
  return deletedTarget && t(`deleted.${deletedTarget}`, { count });
}

/** The version's present verdict, where the item itself would suggest another. */
export function describeVerdict({
  verdict,
  action,
}: Notification): string | null {
  const suggestedVerdict = action === 'signed_off' ? 'approved' : action;
  return verdict && verdict !== suggestedVerdict
    ? t(`verdicts.${verdict}`)
    : null;
}

export function toNotificationContent(
  notification: Notification,
): NotificationContent {
  const { author, predicate } = describeNotification(notification);
  return {
    id: notification.id,
    title: `${author} ${predicate}`,
    body:
      notification.excerpt ??
      describeVerdict(notification) ??
      notification.projectName,
  };
}
