import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Comment } from '../../../../domain/schemas/comments';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useReactions } from './useReactions';

const QUICK_EMOJIS = ['👍', '❤️', '👀', '✅', '🎉'];

interface Props {
  comment: Comment;
  onClose: () => void;
  onOpenPicker: () => void;
}

/** The line of emoji at the top of a comment's menu. */
export function QuickReactions({
  comment,
  onClose,
  onOpenPicker,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { hasOwnReaction, setReaction } = useReactions();
  return (
    <View role="group" aria-label={t('reactions.add')} style={styles.line}>
      {QUICK_EMOJIS.map(emoji => {
        const isOwn = hasOwnReaction(comment, emoji);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isOwn}
            onPress={() => {
              onClose();
              setReaction(comment, { emoji, active: !isOwn });
            }}
            style={[styles.cell, isOwn && styles.own]}
          >
            <Text size={24} allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
      <Touchable
        aria-label={t('reactions.more')}
        onPress={() => {
          onClose();
          onOpenPicker();
        }}
        style={styles.cell}
      >
        <Icon name="add-reaction-outline" color="inkSoft" />
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  line: { flexDirection: 'row', gap: 4, marginBottom: SPACE.xs },
  cell: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  own: { borderColor: colors.tint, backgroundColor: colors.tintWash },
}));
