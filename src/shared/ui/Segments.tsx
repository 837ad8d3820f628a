import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VERTICAL_HIT_SLOP = { top: 7, bottom: 7 };

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'ink' : 'inkSoft';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={VERTICAL_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text size={13} weight="semibold" color={color} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    minWidth: 210,
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
  segment: {
    flex: 1,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.panel, borderColor: colors.line },
}));
