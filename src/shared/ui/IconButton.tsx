import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
