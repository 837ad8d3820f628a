import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import type { Span } from '../../markers';
import type { ScrubTrack } from '../../hooks/useScrubGesture';
import { RAIL_CENTER_Y } from './transportMetrics';

const CENTER_Y = RAIL_CENTER_Y + 8;
const BAR_HEIGHT = 4;
const TICK_HEIGHT = 8;
const MIN_WIDTH = 3;

/** Coloured bars under the rail. An empty span is a tick. */
export function SpanRow({
  spans,
  track,
}: {
  spans: Span[];
  track: ScrubTrack;
}): ReactNode {
  const { colors } = useTheme();
  const pointsPerMs = track.width / track.durationMs;
  // Longest first, so that none hides a shorter one.
  const sortedSpans = sortBy(spans, [({ startMs, endMs }) => startMs - endMs]);
  return sortedSpans.map(({ startMs, endMs, color }, index) => {
    const width = Math.max(MIN_WIDTH, (endMs - startMs) * pointsPerMs);
    const left =
      SPACE.md + Math.min(startMs * pointsPerMs, track.width - width);
    return (
      <View
        key={index}
        testID="scrub-span"
        style={[
          styles.bar,
          endMs === startMs && styles.tick,
          { left, width, backgroundColor: colors[color] },
        ]}
      />
    );
  });
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: CENTER_Y - BAR_HEIGHT / 2,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    pointerEvents: 'none',
  },
  tick: { top: CENTER_Y - TICK_HEIGHT / 2, height: TICK_HEIGHT },
});
