import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { getFrameDurationMs } from '../../../../../domain/frames';
import { SPACE } from '../../../../shared/theme/metrics';
import type { Playback } from '../../hooks/usePlayback';
import type { ScrubTrack } from '../../hooks/useScrubGesture';
import type { MarkerTrack } from '../../markers';
import { MarkerRow } from './MarkerRow';
import { PositionSlider } from './PositionSlider';
import { RangeHandles } from './RangeHandles';
import { ScrubPreview } from './ScrubPreview';
import { SpanRow } from './SpanRow';
import { SCRUB_BAR_HEIGHT } from './transportMetrics';

/** The finest step in a sound, which has no frames. */
const AUDIO_STEP_MS = 40;

export function ScrubBar({
  playback,
  markerTrack: { markers, spans, onSelect, draftRange },
}: {
  playback: Playback;
  markerTrack: MarkerTrack;
}): ReactNode {
  const { controller, version } = playback;
  const [barWidth, setBarWidth] = useState(0);
  const scrubTimeMs = useSharedValue<number | null>(null);
  const timing = version?.frameTiming;
  const track: ScrubTrack = {
    width: barWidth - 2 * SPACE.md,
    durationMs: version?.durationMs || 1,
    frameDurationMs: timing ? getFrameDurationMs(timing) : AUDIO_STEP_MS,
    scrubTimeMs,
  };

  // A rotation can remove the bar while a finger is on it, and no release follows.
  useEffect(() => () => controller.finishScrub(), [controller]);

  return (
    <View
      style={styles.bar}
      onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
    >
      {track.width > 0 && (
        <>
          {spans && <SpanRow spans={spans} track={track} />}
          <PositionSlider controller={controller} track={track} />
          <View style={styles.railColumn}>
            <MarkerRow markers={markers} onSelect={onSelect} track={track} />
            {draftRange && (
              <RangeHandles
                controller={controller}
                track={track}
                range={draftRange}
              />
            )}
            <ScrubPreview
              key={version?.versionId}
              playback={playback}
              track={track}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SCRUB_BAR_HEIGHT },
  railColumn: {
    flex: 1,
    marginHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
});
