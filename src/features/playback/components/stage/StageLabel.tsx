import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Text } from '../../../../shared/ui/Text';

/** A short text over the picture. `style` positions it. */
export function StageLabel({
  text,
  style,
}: {
  text: string;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View style={[styles.label, style]}>
      <Text size={12} weight="semibold">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: MEDIA_COLORS.overlay,
    pointerEvents: 'none',
  },
});
