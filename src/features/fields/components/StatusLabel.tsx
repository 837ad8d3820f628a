import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Status } from '../../../../domain/schemas/assets';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { getStatusAppearance } from '../statusAppearance';

interface Props {
  status: Status;
  /** The text size; the icon is slightly larger. */
  size?: 11 | 12 | 13 | 14 | 15 | 16;
  iconOnly?: boolean;
}

export function StatusLabel({ status, size = 12, iconOnly }: Props): ReactNode {
  const { icon, color, label } = getStatusAppearance(status);
  const iconElement = <Icon name={icon} size={size + 2} color={color} />;
  if (iconOnly) {
    return (
      <View accessible role="img" aria-label={label}>
        {iconElement}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {iconElement}
      <Text
        size={size}
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
  label: { flexShrink: 1 },
});
