import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { Touchable } from '../../../../shared/ui/Touchable';

interface Props {
  /** A button beside the row's own target. */
  action?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

export function WaitingRow({ action, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.target}>
        <View style={styles.content}>{children}</View>
        {!action && <Icon name="chevron-right" size={20} color="inkSoft" />}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
  },
  content: { flex: 1 },
}));
