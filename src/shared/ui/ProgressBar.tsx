import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '../theme/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, style }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction || 0, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  fill: { height: '100%', borderRadius: 2, backgroundColor: colors.tint },
}));
