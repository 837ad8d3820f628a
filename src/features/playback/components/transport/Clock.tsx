import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TIME_FORMATS } from '../../../../../domain/timeFormat';
import { TIME_FORMAT_PREFERENCE } from '../../../../shared/preferences/preferences';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { locateTime } from '../../engine/clip';
import type { PlaybackController } from '../../engine/playbackController';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { CONTROL_ROW_HEIGHT } from './transportMetrics';

const TEXT_PROPS = {
  size: 13,
  tabular: true,
  numberOfLines: 1,
  // The row's height is fixed, and its width is shared with six buttons.
  maxFontSizeMultiplier: 1.15,
  adjustsFontSizeToFit: true,
} as const;

/** The position and the length. A tap switches between clock, timecode and frame numbers. */
export function Clock({
  controller,
}: {
  controller: PlaybackController;
}): ReactNode {
  const { t } = useTranslation('playback');
  const formatTime = useTimeFormatter();
  const [timeFormat, setTimeFormat] = usePreference(TIME_FORMAT_PREFERENCE);
  const clip = useStore(controller.store, state => state.clip);
  const position = useStore(controller.store, state =>
    formatTime(state.clip, state),
  );
  const duration = formatTime(clip, locateTime(clip, clip.durationMs));
  const nextFormat =
    TIME_FORMATS[TIME_FORMATS.indexOf(timeFormat) + 1] ?? TIME_FORMATS[0];
  const hasFrames = clip.timeline !== null;

  return (
    <Touchable
      testID="clock"
      role={hasFrames ? 'button' : 'timer'}
      aria-label={t(hasFrames ? 'clockLabel' : 'positionValue', {
        position,
        duration,
      })}
      onPress={hasFrames ? () => setTimeFormat(nextFormat) : undefined}
      style={styles.clock}
    >
      <Text {...TEXT_PROPS} weight="bold">
        {position}
      </Text>
      <Text {...TEXT_PROPS} color="inkSoft">
        / {duration}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: {
    height: CONTROL_ROW_HEIGHT,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 4,
  },
});
