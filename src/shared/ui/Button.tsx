import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { defineStyles, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  filled: 'onTint',
  tonal: 'tint',
  outlined: 'ink',
  plain: 'tint',
  quiet: 'inkSoft',
  approve: 'onStatus',
  destructive: 'onStatus',
} satisfies Record<string, ColorName>;

const COMPACT_HEIGHT = 34;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  compact,
  busy,
  onPress,
  style,
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      hitSlop={compact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : undefined}
      {...touchableProps}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {busy && (
        <ActivityIndicator size="small" color={colors[color]} aria-hidden />
      )}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text
        size={compact ? 13 : 14}
        weight="semibold"
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.tint },
  tonal: { backgroundColor: colors.tintWash },
  outlined: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.line,
  },
  plain: { paddingHorizontal: 12 },
  quiet: { paddingHorizontal: 12 },
  approve: { backgroundColor: colors.approved },
  destructive: { backgroundColor: colors.rejected },
}));
