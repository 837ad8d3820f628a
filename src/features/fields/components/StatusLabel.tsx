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

/** The icon and the word, for a parent that is a row already. */
export function StatusContent({
  asset,
  size = 12,
  iconOnly,
}: Props): ReactNode {
  const { icon, color, label } = getAssetStatusAppearance(asset);
  return (
    <>
      <Icon name={icon} size={size + 2} color={color} />
      {!iconOnly && (
        <Text
          size={size}
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </>
  );
}

export function StatusLabel(props: Props): ReactNode {
  const content = <StatusContent {...props} />;
  return props.iconOnly ? (
    <View
      accessible
      role="img"
      aria-label={getAssetStatusAppearance(props.asset).description}
    >
      {content}
    </View>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
  label: { flexShrink: 1 },
});
