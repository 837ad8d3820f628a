import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Crop } from '../../../../domain/schemas/crops';
import type { Size } from '../../../shared/geometry';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import type { Zoom } from '../../playback/hooks/useZoom';
import { CENTER_POSITION, layOutCrop, type CropLayout } from '../cropGeometry';
import {
  DARKEN_PREFERENCE,
  SAFE_AREAS_PREFERENCE,
  THIRDS_PREFERENCE,
} from '../preferences';
import { CropHandle } from './CropHandle';
import { GuideLines } from './GuideLines';

const EDGES = [0, 1];
const THIRDS = [1 / 3, 2 / 3];
const SAFE_AREAS = [
  { testID: 'action-safe-area', coverage: 0.9, opacity: 0.45 },
  { testID: 'title-safe-area', coverage: 0.8, opacity: 0.75 },
];

/** One on each side of the frame, long enough to reach the picture's edge from any position. */
function listMaskBounds({
  axis,
  travel,
  width,
  height,
}: CropLayout): ViewStyle[] {
  return axis === 'x'
    ? [-travel, width].map(left => ({ left, width: travel, height }))
    : [-travel, height].map(top => ({ top, width, height: travel }));
}

interface Props extends Size {
  zoom: Zoom;
  crop: Crop | null;
  /** Without it, the frame has no handle. */
  onChange: ((crop: Crop) => void) | undefined;
}

/** The frame, its safe areas and its thirds. It lies exactly over the picture, inside its zoom transform. */
export function FrameGuides({
  width,
  height,
  zoom,
  crop,
  onChange,
}: Props): ReactNode {
  const [darkensOutside] = usePreference(DARKEN_PREFERENCE);
  const [showsSafeAreas] = usePreference(SAFE_AREAS_PREFERENCE);
  const [showsThirds] = usePreference(THIRDS_PREFERENCE);
  const { scale } = zoom;
  const layout = layOutCrop(crop, { width, height });
  const { axis, travel } = layout;
  const hasHandle = onChange !== undefined && travel > 0;

  const position = useSharedValue(crop?.position ?? CENTER_POSITION);
  // Removing the handle ends a drag without committing it.
  useLayoutEffect(() => {
    position.set(crop?.position ?? CENTER_POSITION);
  }, [position, crop, hasHandle]);
  const slideStyle = useAnimatedStyle(() => {
    const offset = position.get() * travel;
    return {
      transform: [
        { translateX: axis === 'x' ? offset : 0 },
        { translateY: axis === 'y' ? offset : 0 },
      ],
    };
  });

  return (
    <View style={[styles.picture, { width, height }]}>
      <Animated.View
        pointerEvents="box-none"
        style={[{ width: layout.width, height: layout.height }, slideStyle]}
      >
        {darkensOutside &&
          travel > 0 &&
          listMaskBounds(layout).map((bounds, index) => (
            <View
              key={index}
              testID="crop-mask"
              style={[styles.mask, bounds]}
            />
          ))}
        {showsThirds && (
          <GuideLines
            testID="thirds"
            fractions={THIRDS}
            opacity={0.5}
            scale={scale}
          />
        )}
        {showsSafeAreas &&
          SAFE_AREAS.map(area => (
            <GuideLines
              key={area.testID}
              {...area}
              fractions={EDGES}
              scale={scale}
            />
          ))}
        {crop && (
          <GuideLines testID="crop-frame" fractions={EDGES} scale={scale} />
        )}
        {crop && hasHandle && (
          <CropHandle
            crop={crop}
            layout={layout}
            position={position}
            zoom={zoom}
            onChange={onChange}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  mask: {
    position: 'absolute',
    backgroundColor: MEDIA_COLORS.overlay,
    pointerEvents: 'none',
  },
});
