import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import type { Axis } from '../cropGeometry';

const LINE_WIDTH = 1;
const AXES = ['x', 'y'] as const;

interface LineProps {
  axis: Axis;
  fraction: number;
  scale: SharedValue<number>;
}

/** A transform keeps the line thin at any zoom, and an edge inside its rectangle. */
function GuideLine({ axis, fraction, scale }: LineProps): ReactNode {
  const thinStyle = useAnimatedStyle(() => {
    const inverseScale = 1 / scale.get();
    const offset = (0.5 - fraction) * LINE_WIDTH * inverseScale;
    return {
      transform:
        axis === 'x'
          ? [{ translateX: offset }, { scaleX: inverseScale }]
          : [{ translateY: offset }, { scaleY: inverseScale }],
    };
  });
  const start = `${fraction * 100}%` as const;
  return (
    <Animated.View
      style={[
        styles.line,
        styles[axis],
        axis === 'x' ? { left: start } : { top: start },
        thinStyle,
      ]}
    />
  );
}

interface Props {
  testID?: string;
  /** Where lines cross the area, from 0 to 1, on both axes. */
  fractions: number[];
  /** The area's size, as a fraction of the parent in which it is centred. */
  coverage?: number;
  opacity?: number;
  scale: SharedValue<number>;
}

export function GuideLines({
  testID,
  fractions,
  coverage = 1,
  opacity = 1,
  scale,
}: Props): ReactNode {
  const start = `${(1 - coverage) * 50}%` as const;
  const length = `${coverage * 100}%` as const;
  return (
    <View
      testID={testID}
      style={[
        styles.area,
        { left: start, top: start, width: length, height: length, opacity },
      ]}
    >
      {AXES.flatMap(axis =>
        fractions.map(fraction => (
          <GuideLine
            key={axis + fraction}
            axis={axis}
            fraction={fraction}
            scale={scale}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'none' },
  line: {
    position: 'absolute',
    backgroundColor: MEDIA_COLORS.onOverlay,
    // Keeps the line visible on a white picture.
    boxShadow: '0 0 0 0.5px rgba(0, 0, 0, 0.5)',
  },
  x: { width: LINE_WIDTH, height: '100%', marginLeft: -LINE_WIDTH / 2 },
  y: { width: '100%', height: LINE_WIDTH, marginTop: -LINE_WIDTH / 2 },
});
