import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import type { Stroke } from '../../../../domain/schemas/annotations';
import {
  buildStrokePath,
  getStrokeWidth,
  type PictureSize,
} from '../../../../domain/strokePath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LiveStroke {
  path: DerivedValue<string>;
  color: string;
}

export interface StrokesProps extends PictureSize {
  strokes: Stroke[];
  /** The stroke under the finger. */
  liveStroke?: LiveStroke;
}

function LivePath({ path, color }: LiveStroke): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  return <AnimatedPath animatedProps={animatedProps} stroke={color} />;
}

/** Draws strokes without Skia, which a browser would have to download first. */
export function SvgStrokes({
  strokes,
  liveStroke,
  ...size
}: StrokesProps): ReactNode {
  return (
    <View testID="svg-strokes" aria-hidden style={styles.layer}>
      <Svg {...size}>
        <G
          fill="none"
          strokeWidth={getStrokeWidth(size)}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {strokes.map(({ tool, points, color }, index) => (
            <Path
              key={index}
              d={buildStrokePath(tool, points, size)}
              stroke={color}
            />
          ))}
          {liveStroke && <LivePath {...liveStroke} />}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
