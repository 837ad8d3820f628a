import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { Icon } from '../../../shared/ui/Icon';
import { buildSliderProps } from '../../playback/sliderProps';
import type { CompareSession } from '../compareContext';
import {
  getWipeLineScale,
  getWipeOffset,
  getWipeTrackWidth,
} from '../paneGeometry';

const KNOB_SIZE = 32;
const LINE_WIDTH = 2;
const PERCENT_STEP = 10;

/** The wipe's line and handle. It lies over the stage, outside its gestures and its zoom transform. */
export function WipeDivider({
  compare: { playbacks, wipePosition },
}: {
  compare: CompareSession;
}): ReactNode {
  const { t } = useTranslation('compare');
  const { scale, geometry } = playbacks.to.zoom;
  const dragStart = useSharedValue({ position: 0, absoluteX: 0 });
  const [announcedPercent, setAnnouncedPercent] = useState(50);

  useAnimatedReaction(
    () => Math.round((wipePosition.get() * 100) / PERCENT_STEP) * PERCENT_STEP,
    (percent, previousPercent) => {
      if (percent !== previousPercent) {
        scheduleOnRN(setAnnouncedPercent, percent);
      }
    },
  );

  const dragGesture = usePanGesture({
    minDistance: 1,
    onBegin: ({ absoluteX }) => {
      'worklet';
      dragStart.set({ position: wipePosition.get(), absoluteX });
    },
    onUpdate: ({ absoluteX }) => {
      'worklet';
      const start = dragStart.get();
      const trackWidth = getWipeTrackWidth(scale.get(), geometry.get());
      const offset = (absoluteX - start.absoluteX) / trackWidth;
      wipePosition.set(clamp(start.position + offset, 0, 1));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: getWipeOffset(
          wipePosition.get(),
          scale.get(),
          geometry.get(),
        ),
      },
    ],
  }));
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: getWipeLineScale(scale.get(), geometry.get()) }],
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.divider, slideStyle]}
    >
      <Animated.View pointerEvents="none" style={[styles.line, lineStyle]} />
      <GestureDetector gesture={dragGesture}>
        <View
          {...buildSliderProps({
            label: t('wipePosition'),
            value: announcedPercent,
            maxValue: 100,
            onAdjust: direction => {
              const percent = announcedPercent + direction * PERCENT_STEP;
              wipePosition.set(clamp(percent / 100, 0, 1));
            },
          })}
          collapsable={false}
          style={styles.handle}
        >
          <View style={styles.knob}>
            <Icon name="code" size={20} fill={MEDIA_COLORS.onPin} />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  divider: {
    position: 'absolute',
    height: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: MEDIA_COLORS.onOverlay,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: 2 * MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: MEDIA_COLORS.onOverlay,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.5)',
  },
});
