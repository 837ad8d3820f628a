import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Zoom } from '../../hooks/useZoom';
import {
  FITTED_VIEWPORT,
  getPictureOffset,
  type PictureGeometry,
} from '../../zoomGeometry';

interface Props {
  geometry: PictureGeometry;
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
      ? { scale: scale.get(), x: centerX.get(), y: centerY.get() }
      : FITTED_VIEWPORT;
    const offset = getPictureOffset(viewport, geometry);
    return {
      transform: [
        { translateX: offset.x },
        { translateY: offset.y },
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
