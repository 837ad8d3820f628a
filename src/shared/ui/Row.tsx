import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  /** Set it to 1 for an address, which has no place to wrap. */
  maxDescriptionLines?: number;
  /** The current setting, at the right. */
  value?: string;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the label and description. */
  footer?: ReactNode;
  chevron?: boolean;
}

/** A line of a settings list or a sheet. It is a button only when it has `onPress`. */
export function Row({
  label,
  description,
  maxDescriptionLines,
  value,
  icon,
  color,
  leading,
  trailing,
  footer,
  chevron,
  style,
  ...touchableProps
}: RowProps): ReactNode {
  // A disabled row is dimmed, and its description often gives the reason.
  const descriptionColor = touchableProps.disabled ? 'ink' : 'inkSoft';
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'inkSoft'} />}
      {leading}
      <View style={styles.labels}>
        <Text weight="medium" color={color} numberOfLines={2}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text
            size={12}
            color={descriptionColor}
            numberOfLines={maxDescriptionLines}
          >
            {description}
          </Text>
        )}
        {footer}
      </View>
      {Boolean(value) && (
        <Text color="inkSoft" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="inkSoft" />
        </View>
      )}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1, paddingVertical: SPACE.sm },
  value: { maxWidth: '55%' },
  chevron: { marginLeft: -SPACE.sm, marginRight: -4 },
});
