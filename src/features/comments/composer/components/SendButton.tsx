import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { absorbSecondTap } from '../../../../shared/ui/DoubleTapGuard';
import { IconButton } from '../../../../shared/ui/IconButton';
import { useDraftState } from '../../drafts/useDraft';

interface Props {
  disabled: boolean;
  onPress: () => void;
}

export function SendButton({ disabled, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const isEditing = useDraftState(draft => draft.edit !== null);
  return (
    <IconButton
      icon={isEditing ? 'check' : 'arrow-upward'}
      label={t(isEditing ? 'composer.saveEdit' : 'composer.send')}
      color="onTint"
      disabled={disabled}
      onPress={() => {
        absorbSecondTap();
        onPress();
      }}
      style={styles.button}
    />
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    marginLeft: 8,
    marginRight: 8,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
}));
