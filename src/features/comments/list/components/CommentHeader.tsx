import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canResolveThread } from '../../../../../domain/commentRules';
import { formatAge, formatAuthorName } from '../../../../shared/format';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Text } from '../../../../shared/ui/Text';
import type { CommentView } from '../../../../sync/commentEdits';
import { useCommentActions } from '../hooks/useCommentActions';
import { useCommentActor } from '../../session/useCommentActor';

const LINE_HEIGHT = 20;

interface Props {
  comment: CommentView;
  now: Date;
  onOpenMenu: () => void;
}

export function CommentHeader({ comment, now, onOpenMenu }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const actor = useCommentActor();
  const { toggleResolved } = useCommentActions();
  const canResolve = !comment.parentId && canResolveThread(actor, comment);
  const details = [
    comment.isPending
      ? t('pending')
      : formatAge(comment.createdAt, 'short', now),
    comment.editedAt && t('edited'),
  ];

  return (
    <View style={styles.header}>
      <Text
        size={13}
        weight="bold"
        // Truncating a long name would cut off its "Guest" suffix.
        numberOfLines={comment.authorIsGuest ? undefined : 1}
        style={styles.name}
      >
        {formatAuthorName(comment)}
      </Text>
      <Text size={12} color="inkSoft">
        {details.filter(Boolean).join(' · ')}
      </Text>
      <View style={styles.buttons}>
        {canResolve && (
          <IconButton
            icon={comment.resolved ? 'check-circle' : 'check-circle-outline'}
            iconSize={20}
            color={comment.resolved ? 'approved' : 'inkSoft'}
            label={t(comment.resolved ? 'reopen' : 'resolve')}
            onPress={() => toggleResolved(comment)}
          />
        )}
        <IconButton
          icon="more-horiz"
          iconSize={20}
          color="inkSoft"
          label={t('actions')}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flexShrink: 1 },
  // The buttons keep their full touch size without making the line taller.
  buttons: {
    flexDirection: 'row',
    marginLeft: 'auto',
    marginRight: -12,
    marginVertical: (LINE_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
});
