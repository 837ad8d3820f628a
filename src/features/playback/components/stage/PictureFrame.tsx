import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Zoom } from '../../hooks/useZoom';
import {
  clampViewport,
  FITTED_VIEWPORT,
  type StageGeometry,
} from '../../zoomGeometry';

interface Props {
  geometry: StageGeometry;
  zoom: Zoom;
  /** False on a neighbouring page, which stays at 100%. */
  isCurrent: boolean;
  overlay: ReactNode;
  children?: ReactNode;
}

/** The picture's rectangle under the zoom transform, with the overlay exactly on top of it. */
export function PictureFrame({
  geometry,
  zoom: { scale, centerX, centerY },
  isCurrent,
  overlay,
  children,
}: Props): ReactNode {
  const zoomStyle = useAnimatedStyle(() => {
    const viewport = isCurrent
      ? clampViewport(
          { scale: scale.get(), x: centerX.get(), y: centerY.get() },
          geometry,
        )
      : FITTED_VIEWPORT;
    const { width, height } = geometry.picture;
    return {
      transform: [
        { translateX: (0.5 - viewport.x) * width * viewport.scale },
        { translateY: (0.5 - viewport.y) * height * viewport.scale },
        { scale: viewport.scale },
      ],
    };
  });

  return (
    <Animated.View
      testID={isCurrent ? 'picture' : undefined}
      pointerEvents="box-none"
      style={[geometry.picture, zoomStyle]}
    >
      <View style={styles.media}>{children}</View>
      {overlay}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  media: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
