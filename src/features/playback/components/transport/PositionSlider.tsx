import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import {
  formatClock,
  formatClockDuration,
} from '../../../../../domain/timeFormat';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import type { PlaybackController } from '../../engine/playbackController';
import { usePlaybackValue } from '../../hooks/usePlaybackValue';
import { useScrubGesture, type ScrubTrack } from '../../hooks/useScrubGesture';
import { SKIP_MS } from '../../hooks/useSkip';
import { buildSliderProps } from '../../sliderProps';
import { RAIL_CENTER_Y } from './transportMetrics';

const THUMB_SIZE = 14;
const RAIL_HEIGHT = 4;
/** A touch this close to the thumb takes hold of it without moving it. */
const THUMB_GRAB_DISTANCE = 8;

interface Props {
  controller: PlaybackController;
  track: ScrubTrack;
}

/** What a screen reader sees. It is apart from the rail because it renders once a second. */
function AccessibleSlider({ controller, track }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('playback');
  const seconds = useStore(controller.store, state =>
    Math.floor(state.positionMs / 1000),
  );
  const stepMs = Math.min(SKIP_MS, track.durationMs / 10);
  return (
    <View
      {...buildSliderProps({
        label: t('position'),
        value: seconds,
        maxValue: Math.floor(track.durationMs / 1000),
        valueText: t('positionValue', {
          position: formatClock(seconds * 1000),
          duration: formatClockDuration(track.durationMs),
        }),
        onAdjust: direction => controller.skipTime(direction * stepMs),
      })}
      style={styles.accessibleSlider}
    />
  );
}

export function PositionSlider({ controller, track }: Props): ReactNode {
  const styles = useStyles();
  const { width, durationMs, scrubTimeMs } = track;
  const positionMs = usePlaybackValue(controller, 'positionMs');
  const bufferedMs = usePlaybackValue(controller, 'bufferedMs');
  const playedFraction = useDerivedValue(
    () => (scrubTimeMs.get() ?? positionMs.get()) / durationMs,
  );

  const getStartTimeMs = (x: number): number => {
    'worklet';
    const railX = x - SPACE.md;
    const isOnThumb =
      Math.abs(railX - playedFraction.get() * width) < THUMB_GRAB_DISTANCE;
    return isOnThumb ? positionMs.get() : (railX / width) * durationMs;
  };
  const gesture = useScrubGesture({
    track,
    getStartTimeMs,
    onScrub: (timeMs, level) => controller.updateScrub(timeMs, level),
    onRelease: () => controller.finishScrub(),
  });

  const bufferedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (Math.min(bufferedMs.get() / durationMs, 1) - 1) * width },
    ],
  }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playedFraction.get() - 1) * width }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: playedFraction.get() * width },
      { scale: scrubTimeMs.get() === null ? 1 : 1.45 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View style={styles.rail}>
          <Animated.View
            testID="buffered-range"
            style={[styles.buffered, bufferedStyle]}
          />
          <Animated.View style={[styles.played, playedStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
        <AccessibleSlider controller={controller} track={track} />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(colors => ({
  touchArea: { position: 'absolute', inset: 0, cursor: 'pointer' },
  accessibleSlider: { height: 2 * RAIL_CENTER_Y, marginHorizontal: SPACE.md },
  rail: {
    position: 'absolute',
    top: RAIL_CENTER_Y - RAIL_HEIGHT / 2,
    left: SPACE.md,
    right: SPACE.md,
    height: RAIL_HEIGHT,
    overflow: 'hidden',
    borderRadius: RAIL_HEIGHT / 2,
    backgroundColor: colors.line,
  },
  buffered: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.inkFaint,
  },
  played: { position: 'absolute', inset: 0, backgroundColor: colors.tint },
  thumb: {
    position: 'absolute',
    top: RAIL_CENTER_Y - THUMB_SIZE / 2,
    left: SPACE.md - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.ink,
  },
}));
