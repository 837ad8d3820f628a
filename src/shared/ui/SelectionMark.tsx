import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MEDIA_COLORS } from '../theme/palette';
import { defineStyles } from '../theme/theme';
import { Icon } from './Icon';

export const SELECTION_MARK_SIZE = 22;

interface Props {
  isSelected: boolean;
  isOnMedia?: boolean;
}

export function SelectionMark({ isSelected, isOnMedia }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        isOnMedia && styles.onMedia,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Icon name="check" size={16} color="onTint" />}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  mark: {
    width: SELECTION_MARK_SIZE,
    height: SELECTION_MARK_SIZE,
    borderRadius: SELECTION_MARK_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.inkFaint,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  onMedia: {
    borderColor: MEDIA_COLORS.onOverlay,
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
  },
  selected: { borderColor: colors.tint, backgroundColor: colors.tint },
}));
