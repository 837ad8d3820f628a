import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { TIME_FORMATS } from '../../../../../domain/timeFormat';
import { TIME_FORMAT_PREFERENCE } from '../../../../shared/preferences/preferences';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { locateTime } from '../../engine/clip';
import type { PlaybackController } from '../../engine/playbackController';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { CONTROL_ROW_HEIGHT, MAX_CONTROL_FONT_SCALE } from './transportMetrics';

const TEXT_PROPS = {
  size: 13,
  tabular: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
  adjustsFontSizeToFit: true,
} as const;

/** An upper bound on the mean width of a character of the clock, at 100% text size. */
const CHARACTER_WIDTH = 6.8;
/** In a narrower clock, a timecode needs smaller text. */
const MIN_FULL_SIZE_WIDTH = 84;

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
  const formats = TIME_FORMATS.filter(
    format => clip.timeline || format !== 'frames',
  );
  // A format that the clip lacks is shown as the first.
  const formatIndex = Math.max(0, formats.indexOf(timeFormat));
  const nextFormat = formats[formatIndex + 1] ?? TIME_FORMATS[0];
  const hasTimecode = Boolean(clip.timeline ?? clip.soundStart);

  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  // The duration is the longest position, so the layout stays the same during playback.
  const lineWidth =
    `${duration} / ${duration}`.length *
    CHARACTER_WIDTH *
    Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const isStacked = lineWidth > width;

  return (
    <Touchable
      testID="clock"
      role={hasTimecode ? 'button' : 'timer'}
      aria-label={t(hasTimecode ? 'clockLabel' : 'positionValue', {
        position,
        duration,
      })}
      onPress={hasTimecode ? () => setTimeFormat(nextFormat) : undefined}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.clock, isStacked ? styles.stacked : styles.inline]}
    >
      <Text
        {...TEXT_PROPS}
        size={width < MIN_FULL_SIZE_WIDTH ? 12 : 13}
        weight="bold"
      >
        {position}
      </Text>
      {isStacked ? (
        <Text {...TEXT_PROPS} size={11} color="inkSoft" style={styles.caption}>
          {duration}
        </Text>
      ) : (
        <Text {...TEXT_PROPS} color="inkSoft">
          / {duration}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: { height: CONTROL_ROW_HEIGHT, flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', columnGap: 4 },
  stacked: { justifyContent: 'center' },
  caption: { marginTop: -3 },
});
