import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { ScrubSheet } from '../../../../../domain/schemas/media';
import { formatPositionSmpte } from '../../../../../domain/timeFormat';
import { TIME_FORMAT_PREFERENCE } from '../../../../shared/preferences/preferences';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { RADIUS } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Text } from '../../../../shared/ui/Text';
import type { PlaybackController } from '../../engine/playbackController';
import { useCanPrefetch } from '../../hooks/useCanPrefetch';
import type { Playback } from '../../hooks/usePlayback';
import type { ScrubTrack } from '../../hooks/useScrubGesture';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { locateTile } from '../../scrubGeometry';
import { fitPicture } from '../../zoomGeometry';
import { SheetImage } from '../SheetImage';
import { DetailTile } from './DetailTile';

const TILE_BOUNDS = { width: 120, height: 96 };
const CARD_WIDTH = TILE_BOUNDS.width + 8;

function SheetTile({
  sheet,
  controller,
  scrubTimeMs,
}: Pick<ScrubTrack, 'scrubTimeMs'> & {
  sheet: ScrubSheet;
  controller: PlaybackController;
}): ReactNode {
  const tileSize = fitPicture(
    { width: sheet.tileWidth, height: sheet.tileHeight },
    TILE_BOUNDS,
  );
  const offsetStyle = useAnimatedStyle(() => {
    const { column, row } = locateTile(sheet, scrubTimeMs.get() ?? 0);
    return {
      transform: [
        { translateX: -column * tileSize.width },
        { translateY: -row * tileSize.height },
      ],
    };
  });
  return (
    <View testID="scrub-tile" style={[styles.tile, tileSize]}>
      <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
        <SheetImage sheet={sheet} tileSize={tileSize} />
      </Animated.View>
      <DetailTile sheet={sheet} controller={controller} size={tileSize} />
    </View>
  );
}

function ScrubTime({
  controller,
}: {
  controller: PlaybackController;
}): ReactNode {
  const formatTime = useTimeFormatter();
  const [timeFormat] = usePreference(TIME_FORMAT_PREFERENCE);
  const text = useStore(controller.store, state => {
    const { clip, scrubLevel } = state;
    if (scrubLevel === null) {
      return '';
    }
    // A clock of whole seconds would not show what finer scrubbing changes.
    const needsFrames = scrubLevel > 0 && timeFormat === 'clock';
    return needsFrames && clip.timeline
      ? formatPositionSmpte(clip.timeline, clip.durationMs, state)
      : formatTime(clip, state);
  });
  return (
    <Text size={12} weight="bold" tabular numberOfLines={1} style={styles.time}>
      {text}
    </Text>
  );
}

interface Props {
  playback: Playback;
  track: ScrubTrack;
}

/** The card above the finger. It stays mounted, so that its sheet has loaded before a scrub starts. */
export function ScrubPreview({
  playback,
  track: { width, durationMs, scrubTimeMs },
}: Props): ReactNode {
  const { controller, version } = playback;
  const sheet = useCanPrefetch(playback) && version?.scrubSheet;
  const cardStyle = useAnimatedStyle(() => {
    const timeMs = scrubTimeMs.get();
    const left = ((timeMs ?? 0) / durationMs) * width - CARD_WIDTH / 2;
    return {
      opacity: timeMs === null ? 0 : 1,
      transform: [{ translateX: clamp(left, 0, width - CARD_WIDTH) }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      testID="scrub-preview"
      style={[styles.card, cardStyle]}
    >
      {sheet && (
        <SheetTile
          sheet={sheet}
          controller={controller}
          scrubTimeMs={scrubTimeMs}
        />
      )}
      <ScrubTime controller={controller} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    bottom: '100%',
    width: CARD_WIDTH,
    marginBottom: 6,
    padding: 3,
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.3)',
    backgroundColor: MEDIA_COLORS.stage,
    pointerEvents: 'none',
  },
  tile: { overflow: 'hidden', borderRadius: 4 },
  time: { minHeight: 20, paddingTop: 2, color: MEDIA_COLORS.onOverlay },
});
