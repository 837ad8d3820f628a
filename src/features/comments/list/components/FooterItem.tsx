import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import type { ColorName } from '../../../../shared/theme/palette';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';

const ITEM_HEIGHT = 30;

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Without it, the item is a label. */
  onPress?: () => void;
}

/** A small action or label under a comment. */
export function FooterItem({
  label,
  icon,
  color = 'inkSoft',
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        size={12}
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      hitSlop={(MIN_TOUCH_SIZE - ITEM_HEIGHT) / 2}
      onPress={onPress}
      style={styles.item}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.item}>{content}</View>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: ITEM_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
