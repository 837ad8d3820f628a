import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

export const REGION_LINE_WIDTH = 2;
const EDGE_OFFSET = -REGION_LINE_WIDTH / 2;

interface Props {
  bounds: { left: number; top: number; width: number; height: number };
  scale: SharedValue<number>;
  color: string;
}

/** Four edges instead of a border: a transform keeps them thin under zoom without a layout pass. */
export function RegionOutline({ bounds, scale, color }: Props): ReactNode {
  const horizontalScale = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 / scale.get() }],
  }));
  const verticalScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 / scale.get() }],
  }));
  const horizontalEdge = [styles.horizontal, { backgroundColor: color }];
  const verticalEdge = [styles.vertical, { backgroundColor: color }];
  return (
    <View testID="region-outline" style={[styles.region, bounds]}>
      <Animated.View style={[horizontalEdge, styles.top, horizontalScale]} />
      <Animated.View style={[horizontalEdge, styles.bottom, horizontalScale]} />
      <Animated.View style={[verticalEdge, styles.left, verticalScale]} />
      <Animated.View style={[verticalEdge, styles.right, verticalScale]} />
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', pointerEvents: 'none' },
  horizontal: {
    position: 'absolute',
    width: '100%',
    height: REGION_LINE_WIDTH,
  },
  vertical: {
    position: 'absolute',
    width: REGION_LINE_WIDTH,
    height: '100%',
  },
  top: { top: EDGE_OFFSET },
  bottom: { bottom: EDGE_OFFSET },
  left: { left: EDGE_OFFSET },
  right: { right: EDGE_OFFSET },
});
