import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canReactToComment } from '../../../../domain/commentRules';
import type { Comment } from '../../../../domain/schemas/comments';
import { SPACE } from '../../../shared/theme/metrics';
import { Chip } from '../../../shared/ui/Chip';
import { useCommentActor } from '../session/useCommentActor';
import { groupReactions } from './reactionGroups';
import { useReactions } from './useReactions';

interface Props {
  comment: Comment;
  onOpenMenu: () => void;
}

/** A count for each emoji. A tap adds or removes the viewer's own reaction. */
export function ReactionChips({ comment, onOpenMenu }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const { hasOwnReaction, setReaction } = useReactions();
  const canReact = canReactToComment(useCommentActor(), comment);
  return (
    <View role="group" aria-label={t('reactions.title')} style={styles.chips}>
      {groupReactions(comment.reactions).map(({ emoji, reactions }) => {
        const isOwn = hasOwnReaction(comment, emoji);
        const label = `${emoji} ${reactions.length}`;
        return canReact ? (
          <Chip
            key={emoji}
            role="checkbox"
            aria-checked={isOwn}
            label={label}
            active={isOwn}
            onPress={() => setReaction(comment, { emoji, active: !isOwn })}
          />
        ) : (
          <Chip key={emoji} label={label} active={isOwn} onPress={onOpenMenu} />
        );
      })}
      {canReact && (
        <Chip
          iconOnly
          icon="add-reaction-outline"
          color="inkSoft"
          label={t('reactions.add')}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});
