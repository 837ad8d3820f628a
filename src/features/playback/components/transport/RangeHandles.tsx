import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatClock } from '../../../../../domain/timeFormat';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import type { PlaybackController } from '../../engine/playbackController';
import { useScrubGesture, type ScrubTrack } from '../../hooks/useScrubGesture';
import type { MarkerTrack } from '../../markers';
import { buildSliderProps } from '../../sliderProps';
import { RAIL_CENTER_Y } from './transportMetrics';

const GRIP_HEIGHT = 22;
const ADJUST_STEP_MS = 1000;

interface Props {
  controller: PlaybackController;
  track: ScrubTrack;
  range: NonNullable<MarkerTrack['draftRange']>;
}

/** Each handle extends away from the range, so that both stay in reach however short it is. */
function RangeHandle({
  controller,
  track,
  range,
  edge,
}: Props & { edge: 'startMs' | 'endMs' }): ReactNode {
  const { t } = useTranslation('playback');
  const { startMs, endMs, onChange } = range;
  const isStart = edge === 'startMs';
  const edgeMs = range[edge];

  const moveEdge = (timeMs: number, level: number): void => {
    const nextMs = isStart
      ? clamp(timeMs, 0, Math.max(0, endMs - track.frameDurationMs))
      : clamp(timeMs, startMs + track.frameDurationMs, track.durationMs);
    controller.updateScrub(nextMs, level);
    onChange({ startMs, endMs, [edge]: Math.round(nextMs) });
  };
  const getStartTimeMs = (): number => {
    'worklet';
    return edgeMs;
  };
  const gesture = useScrubGesture({
    track,
    getStartTimeMs,
    onScrub: moveEdge,
    onRelease: () => controller.finishScrub(),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...buildSliderProps({
          label: t(isStart ? 'rangeStart' : 'rangeEnd'),
          value: Math.floor(edgeMs / 1000),
          maxValue: Math.floor(track.durationMs / 1000),
          valueText: formatClock(edgeMs),
          onAdjust: direction => {
            moveEdge(edgeMs + direction * ADJUST_STEP_MS, 0);
            controller.finishScrub();
          },
        })}
        style={[
          styles.handle,
          isStart && styles.startHandle,
          { left: (edgeMs / track.durationMs) * track.width },
        ]}
      >
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

export function RangeHandles(props: Props): ReactNode {
  const { range, track } = props;
  const pointsPerMs = track.width / track.durationMs;
  const spanStyle = {
    left: range.startMs * pointsPerMs,
    width: (range.endMs - range.startMs) * pointsPerMs,
  };
  return (
    <>
      <View style={[styles.span, spanStyle]} />
      <RangeHandle {...props} edge="startMs" />
      <RangeHandle {...props} edge="endMs" />
    </>
  );
}

const styles = StyleSheet.create({
  span: {
    position: 'absolute',
    top: RAIL_CENTER_Y - 5,
    height: 10,
    opacity: 0.45,
    backgroundColor: MEDIA_COLORS.pin,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingTop: RAIL_CENTER_Y - GRIP_HEIGHT / 2,
    cursor: 'pointer',
  },
  startHandle: { marginLeft: -MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  grip: {
    width: 10,
    height: GRIP_HEIGHT,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: MEDIA_COLORS.onPin,
    backgroundColor: MEDIA_COLORS.pin,
  },
});
