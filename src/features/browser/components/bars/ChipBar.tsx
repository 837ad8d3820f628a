import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';

/** Its height is fixed, so that the tiles don't shift when multi-select swaps the chips. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = defineStyles(colors => ({
  bar: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
