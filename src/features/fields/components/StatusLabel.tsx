import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { getAssetStatusAppearance } from '../statusAppearance';

interface Props {
  asset: Pick<Asset, 'status' | 'verdict'>;
  /** The text size; the icon is slightly larger. */
  size?: 11 | 12 | 13 | 14 | 15 | 16;
  iconOnly?: boolean;
}

export function StatusLabel({ asset, size = 12, iconOnly }: Props): ReactNode {
  const { icon, color, label, description } = getAssetStatusAppearance(asset);
  const iconElement = <Icon name={icon} size={size + 2} color={color} />;
  if (iconOnly) {
    return (
      <View accessible role="img" aria-label={description}>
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
