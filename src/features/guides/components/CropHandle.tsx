import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Crop } from '../../../../domain/schemas/crops';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { Icon } from '../../../shared/ui/Icon';
import { StageGestureContext } from '../../playback/components/stage/stageGestureContext';
import { StageInsetsContext } from '../../playback/components/stage/stageInsets';
import type { Zoom } from '../../playback/hooks/useZoom';
import { buildSliderProps } from '../../playback/sliderProps';
import { clampViewport } from '../../playback/zoomGeometry';
import { stepCrop, type CropLayout } from '../cropGeometry';

interface Props {
  crop: Crop;
  layout: CropLayout;
  /** Follows the finger. `onChange` gets its value when the drag ends. */
  position: SharedValue<number>;
  zoom: Zoom;
  onChange: (crop: Crop) => void;
}

/** The tab by which the frame is dragged, so that the picture keeps its own gestures. */
export function CropHandle({
  crop,
  layout: { axis, travel, height },
  position,
  zoom: { scale, centerY, geometry },
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('guides');
  const topInset = useContext(StageInsetsContext).top;
  const stageGesture = useContext(StageGestureContext);
  const dragStart = useSharedValue({ position: 0, x: 0, y: 0 });
  const commitPosition = (value: number): void =>
    onChange({ ...crop, position: value });

  const gesture = usePanGesture({
    minDistance: 1,
    // Otherwise a fast first move activates the stage's pan, which changes the asset.
    block: stageGesture,
    onBegin: event => {
      'worklet';
      dragStart.set({
        position: position.get(),
        x: event.absoluteX,
        y: event.absoluteY,
      });
    },
    onUpdate: event => {
      'worklet';
      const start = dragStart.get();
      const distance =
        axis === 'x' ? event.absoluteX - start.x : event.absoluteY - start.y;
      position.set(
        clamp(start.position + distance / (travel * scale.get()), 0, 1),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(commitPosition, position.get());
    },
  });
  // The tab keeps its size, and slides down while controls or zoom hide the frame's top.
  const placementStyle = useAnimatedStyle(() => {
    const { stage, picture } = geometry.get();
    const viewport = clampViewport(
      { scale: scale.get(), x: 0, y: centerY.get() },
      geometry.get(),
    );
    const frameTop = axis === 'y' ? position.get() * travel : 0;
    const topOnStage =
      stage.height / 2 +
      (frameTop - viewport.y * picture.height) * viewport.scale;
    const hiddenHeight = Math.min(
      topInset - topOnStage,
      height * viewport.scale - MIN_TOUCH_SIZE,
    );
    const radius = MIN_TOUCH_SIZE / 2;
    return {
      transform: [
        {
          translateY:
            (radius + Math.max(0, hiddenHeight)) / viewport.scale - radius,
        },
        { scale: 1 / viewport.scale },
      ],
    };
  });

  return (
    <Animated.View style={[styles.anchor, placementStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          {...buildSliderProps({
            label: t('handle'),
            value: Math.round(crop.position * 100),
            maxValue: 100,
            onAdjust: direction => onChange(stepCrop(crop, direction)),
          })}
          collapsable={false}
          style={styles.target}
        >
          <View style={styles.tab}>
            <View style={axis === 'y' && styles.rotated}>
              <Icon name="code" size={16} fill={MEDIA_COLORS.onPin} />
            </View>
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { alignSelf: 'center' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    cursor: 'pointer',
  },
  tab: {
    width: 32,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
    backgroundColor: MEDIA_COLORS.onOverlay,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.5)',
  },
  rotated: { transform: [{ rotate: '90deg' }] },
});
