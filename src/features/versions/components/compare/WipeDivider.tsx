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
import { useStore } from 'zustand';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Icon } from '../../../../shared/ui/Icon';
import { StageLabel } from '../../../playback/components/stage/StageLabel';
import { buildSliderProps } from '../../../playback/sliderProps';
import type { Comparison } from '../../hooks/useComparison';
import { useVersionSession } from '../../sessionContext';
import { getWipeTrackWidth } from '../../wipeGeometry';

const KNOB_SIZE = 32;
const LINE_WIDTH = 2;
/** Wide enough for a version label on each side of the line. */
const DIVIDER_WIDTH = 160;
const LABEL_OFFSET = DIVIDER_WIDTH / 2 + SPACE.xs;
const PERCENT_STEP = 10;

function Divider({
  comparison: { older, newer, wipePosition },
  labelBottom,
}: {
  comparison: Comparison;
  labelBottom: number;
}): ReactNode {
  const { t } = useTranslation('versions');
  const { scale, geometry } = useVersionSession().playback.zoom;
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
  const slideStyle = useAnimatedStyle(() => {
    const trackWidth = getWipeTrackWidth(scale.get(), geometry.get());
    return {
      transform: [{ translateX: (wipePosition.get() - 0.5) * trackWidth }],
    };
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.divider, slideStyle]}
    >
      <View style={styles.line} />
      <StageLabel
        text={t('label', { number: older.versionNumber })}
        style={{ bottom: labelBottom, right: LABEL_OFFSET }}
      />
      <StageLabel
        text={t('label', { number: newer.versionNumber })}
        style={{ bottom: labelBottom, left: LABEL_OFFSET }}
      />
      <GestureDetector gesture={dragGesture}>
        <View
          {...buildSliderProps({
            label: t('compare.position'),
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

/** The wipe's line and handle. It lies over the stage, outside its gestures and its zoom transform. */
export function WipeDivider({
  bottomInset,
}: {
  /** The height of any controls that lie over the stage's bottom. */
  bottomInset: number;
}): ReactNode {
  const { t } = useTranslation('versions');
  const { comparison, playback } = useVersionSession();
  const isPlaying = useStore(
    playback.controller.store,
    state => state.isPlaying,
  );
  if (comparison?.view !== 'wipe') {
    return null;
  }
  const labelBottom = bottomInset + SPACE.sm;
  return (
    <View style={styles.area}>
      {isPlaying ? (
        <StageLabel
          text={t('compare.pauseHint')}
          style={{ bottom: labelBottom }}
        />
      ) : (
        <Divider comparison={comparison} labelBottom={labelBottom} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  divider: {
    flex: 1,
    width: DIVIDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: MEDIA_COLORS.onOverlay,
    pointerEvents: 'none',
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
