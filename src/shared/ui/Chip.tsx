import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { defineStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Leaves `label` to screen readers. */
  iconOnly?: boolean;
  trailingIcon?: IconName;
  color?: ColorName;
  active?: boolean;
}

export function Chip({
  label,
  icon,
  iconOnly,
  trailingIcon,
  color,
  active,
  style,
  ...touchableProps
}: Props): ReactNode {
  const styles = useStyles();
  const contentColor = color ?? (active ? 'tint' : 'ink');
  return (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      hitSlop={SPACE.xs}
      {...touchableProps}
      style={[styles.chip, active && styles.active, style]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      {!iconOnly && (
        <Text
          size={12}
          weight="semibold"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={contentColor} />
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  chip: {
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  active: { backgroundColor: colors.tintWash, borderColor: colors.tintWash },
  label: { flexShrink: 1 },
}));
