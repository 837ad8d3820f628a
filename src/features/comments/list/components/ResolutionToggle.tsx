import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { canResolveThread } from '../../../../../domain/commentRules';
import type { Comment } from '../../../../../domain/schemas/comments';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useCommentActor } from '../../session/useCommentActor';
import { useCommentSelection } from '../../session/useCommentSelection';
import { useCommentActions } from '../hooks/useCommentActions';

const STATE_APPEARANCES = {
  resolved: { icon: 'check-circle', color: 'approved' },
  open: { icon: 'radio-button-unchecked', color: 'needsReview' },
} as const;

/** Says whether an earlier note is resolved. Whoever may change that can tap it. */
export function ResolutionToggle({
  note,
  style,
}: {
  note: Comment;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('comments');
  const actor = useCommentActor();
  const { toggleResolved } = useCommentActions();
  const { setSectionExpanded } = useCommentSelection();
  const state = note.resolved ? 'resolved' : 'open';
  const { icon, color } = STATE_APPEARANCES[state];
  const content = (
    <>
      <Icon name={icon} size={16} color={color} />
      <Text size={12} weight="semibold" color={color}>
        {t(`earlier.states.${state}.text`)}
      </Text>
    </>
  );

  const toggleNote = (): void => {
    // A section with no open note would collapse, and hide a wrong tap.
    setSectionExpanded(note.versionId, true);
    toggleResolved(note);
  };

  return canResolveThread(actor, note) ? (
    <Touchable
      aria-label={t(`earlier.states.${state}.label`)}
      onPress={toggleNote}
      style={[styles.toggle, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.toggle, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: -SPACE.sm,
    marginRight: -SPACE.md,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
  },
});
