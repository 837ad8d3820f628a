import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  Notification,
  NotificationAction,
} from '../../../../domain/schemas/notifications';
import { formatClock } from '../../../../domain/timeFormat';
import { formatAge } from '../../../shared/format';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { SPACE } from '../../../shared/theme/metrics';
import type { ColorName } from '../../../shared/theme/palette';
import { defineStyles } from '../../../shared/theme/theme';
import { Avatar } from '../../../shared/ui/Avatar';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePerson } from '../../../sync/overviewHooks';
import { getStatusAppearance } from '../../fields/statusAppearance';
import {
  describeDeletedTarget,
  describeNotification,
  describeVerdict,
} from '../describeNotification';

const THUMBNAIL_SIZE = { width: 72, height: 48 };

function getActionBadge(action: NotificationAction): {
  icon: IconName;
  color: ColorName;
} {
  switch (action) {
    case 'comment':
    case 'reply':
      return { icon: 'chat-bubble', color: 'inkSoft' };
    case 'mention':
      return { icon: 'alternate-email', color: 'tint' };
    case 'upload':
    case 'version':
      return { icon: 'upload', color: 'inkSoft' };
    case 'share_view':
      return { icon: 'link', color: 'inkSoft' };
    case 'approval_requested':
      return { icon: 'checklist', color: 'tint' };
    case 'approval_due':
    case 'approval_reminded':
      return { icon: 'schedule-outline', color: 'needsReview' };
    case 'approval_late':
      return { icon: 'schedule-outline', color: 'rejected' };
    case 'signed_off':
      return { icon: 'done-all', color: 'approved' };
    case 'approval_cancelled':
    case 'withdrawn':
    case 'set_aside':
      return { icon: 'undo', color: 'inkSoft' };
    default:
      return getStatusAppearance(action);
  }
}

function Excerpt({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation('playback');
  const { excerpt, timecodeMs, page } = notification;
  const pageName = page ? t('pages.name', { page }) : null;
  const position = timecodeMs === null ? pageName : formatClock(timecodeMs);
  const notice =
    describeDeletedTarget(notification) ?? describeVerdict(notification);
  const text = notice ?? excerpt?.replace(/\s+/g, ' ');
  if (!text && position === null) {
    return null;
  }
  return (
    <Text size={13} color="inkSoft" numberOfLines={notice ? undefined : 2}>
      {position !== null && (
        <Text size={13} weight="semibold" color="tint" tabular>
          {position}{' '}
        </Text>
      )}
      {text}
    </Text>
  );
}

interface Props {
  notification: Notification;
  onOpen: (notification: Notification) => void;
}

export function InboxRow({ notification, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const {
    authorId,
    authorName,
    action,
    count,
    read,
    kind,
    thumbKey,
    projectName,
    updatedAt,
  } = notification;
  const now = useCurrentMinute();
  const person = usePerson(authorId);
  const { author, predicate } = describeNotification(notification);
  const badge = getActionBadge(action);
  const details = [
    formatAge(updatedAt, 'long', now),
    action === 'share_view' && count > 1 && t('viewCount', { count }),
    projectName,
  ];

  return (
    <Touchable
      onPress={() => onOpen(notification)}
      style={[styles.row, !read && styles.unreadRow]}
    >
      {!read && (
        <View role="img" aria-label={t('unread')} style={styles.unreadDot} />
      )}
      <View>
        <Avatar name={authorName} imageUrl={person?.avatarUrl} size={36} />
        <View style={styles.badge}>
          <Icon name={badge.icon} color={badge.color} size={13} />
        </View>
      </View>
      <View style={styles.lines}>
        <Text numberOfLines={3}>
          <Text weight="bold">{author}</Text> {predicate}
        </Text>
        <Excerpt notification={notification} />
        <Text size={12} color="inkSoft" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {kind && (
        <MediaThumbnail
          thumbKey={thumbKey}
          kind={kind}
          style={THUMBNAIL_SIZE}
        />
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  unreadRow: { backgroundColor: colors.panel },
  unreadDot: {
    position: 'absolute',
    left: 5,
    top: 27,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.tint,
  },
  badge: {
    position: 'absolute',
    right: -7,
    bottom: -9,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  lines: { flex: 1, gap: 2 },
}));
