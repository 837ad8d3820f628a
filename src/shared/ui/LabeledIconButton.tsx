import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** An icon above a short label. Several share a line equally. */
export function LabeledIconButton({
  icon,
  label,
  color,
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
      <Text
        size={11}
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
