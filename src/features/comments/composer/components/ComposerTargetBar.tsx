import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Text } from '../../../../shared/ui/Text';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';

/** Shows that the composer holds a reply or an edit, and cancels it. */
export function ComposerTargetBar(): ReactNode {
  const { t } = useTranslation('comments');
  const { dispatchDraft } = useDraftAccess();
  const replyTo = useDraftState(draft => draft.replyTo);
  const isEditing = useDraftState(draft => draft.edit !== null);
  if (!isEditing && !replyTo) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Icon
        name={isEditing ? 'edit-outline' : 'reply'}
        size={16}
        color="tint"
      />
      <Text
        size={12}
        weight="semibold"
        color="tint"
        numberOfLines={1}
        style={styles.label}
      >
        {isEditing
          ? t('composer.editing')
          : t('composer.replyingTo', { name: replyTo?.authorName ?? '' })}
      </Text>
      <IconButton
        icon="close"
        iconSize={18}
        color="inkSoft"
        label={t(isEditing ? 'composer.cancelEdit' : 'composer.cancelReply')}
        onPress={() => dispatchDraft({ type: 'cancel' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: -4,
    marginBottom: -8,
    paddingLeft: SPACE.md,
    paddingRight: 12,
  },
  label: { flex: 1 },
});
