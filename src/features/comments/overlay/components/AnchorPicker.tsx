import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Point } from '../../../../../domain/schemas/annotations';
import type { Anchor } from '../../../../../domain/schemas/comments';
import { useHardwareBack } from '../../../../shared/hooks/useHardwareBack';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import {
  TouchSurface,
  type PictureGeometry,
} from '../../../annotations/components/TouchSurface';
import { useIsFrameShown } from '../hooks/useIsFrameShown';
import { usePictureMarking } from '../hooks/usePictureMarking';
import { REGION_LINE_WIDTH } from '../../../annotations/components/RegionOutline';

/** One point gives a pin, and two give the region between them. */
function toAnchor(points: Point[]): Anchor {
  'worklet';
  const [startX, startY] = points[0] ?? [0, 0];
  const end = points[1];
  if (!end) {
    return { x: startX, y: startY };
  }
  return {
    x: Math.min(startX, end[0]),
    y: Math.min(startY, end[1]),
    w: Math.abs(end[0] - startX),
    h: Math.abs(end[1] - startY),
  };
}

/** A tap places a pin, and a drag marks a region. */
export function AnchorPicker(geometry: PictureGeometry): ReactNode {
  const { t } = useTranslation('comments');
  const { saveAnchor, cancelAnchoring } = usePictureMarking();
  const { width, height, scale } = geometry;
  const isFrameShown = useIsFrameShown();
  const livePoints = useSharedValue<Point[]>([]);
  useHardwareBack(true, cancelAnchoring);

  const regionStyle = useAnimatedStyle(() => {
    const anchor = toAnchor(livePoints.get());
    return {
      opacity: anchor.w === undefined ? 0 : 1,
      left: anchor.x * width,
      top: anchor.y * height,
      width: (anchor.w ?? 0) * width,
      height: (anchor.h ?? 0) * height,
      borderWidth: REGION_LINE_WIDTH / scale.get(),
    };
  });

  if (!isFrameShown) {
    return null;
  }
  return (
    <>
      <Animated.View style={[styles.region, regionStyle]} />
      <TouchSurface
        {...geometry}
        label={t('composer.pinArea')}
        mode="endpoints"
        livePoints={livePoints}
        onComplete={points => saveAnchor(toAnchor(points))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', borderColor: MEDIA_COLORS.pin },
});
