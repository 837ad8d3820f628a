import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';

export const REGION_LINE_WIDTH = 2;
const EDGE_OFFSET = -REGION_LINE_WIDTH / 2;

interface Props {
  bounds: { left: number; top: number; width: number; height: number };
  scale: SharedValue<number>;
}

/** Four edges instead of a border: a transform keeps them thin under zoom without a layout pass. */
export function RegionOutline({ bounds, scale }: Props): ReactNode {
  const horizontalScale = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 / scale.get() }],
  }));
  const verticalScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 / scale.get() }],
  }));
  return (
    <View testID="comment-region" style={[styles.region, bounds]}>
      <Animated.View style={[styles.horizontal, styles.top, horizontalScale]} />
      <Animated.View
        style={[styles.horizontal, styles.bottom, horizontalScale]}
      />
      <Animated.View style={[styles.vertical, styles.left, verticalScale]} />
      <Animated.View style={[styles.vertical, styles.right, verticalScale]} />
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', pointerEvents: 'none' },
  horizontal: {
    position: 'absolute',
    width: '100%',
    height: REGION_LINE_WIDTH,
    backgroundColor: MEDIA_COLORS.pin,
  },
  vertical: {
    position: 'absolute',
    width: REGION_LINE_WIDTH,
    height: '100%',
    backgroundColor: MEDIA_COLORS.pin,
  },
  top: { top: EDGE_OFFSET },
  bottom: { bottom: EDGE_OFFSET },
  left: { left: EDGE_OFFSET },
  right: { right: EDGE_OFFSET },
});
