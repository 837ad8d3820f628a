import { clamp, mapValues, partition } from 'es-toolkit';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Cue } from '../../../../domain/schemas/captions';
import { SPACE } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { Text } from '../../../shared/ui/Text';
import { StageInsetsContext } from '../../playback/components/stage/stageInsets';
import type { Size } from '../../playback/zoomGeometry';
import { useCaptions, useCueClock } from '../captionsContext';
import { isCueActive } from '../cueClock';
import { CueText } from './CueText';

const MAX_DRAWN_CUES = 8;
const FONT_SIZE_FRACTION = 0.058;
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 26;
const MARGIN_FRACTION = 0.1;

/** Controls overlay the picture only when it is centred in the whole window. Cues stay clear of them. */
function useMargins(pictureHeight: number): { top: number; bottom: number } {
  const letterboxHeight = (useWindowDimensions().height - pictureHeight) / 2;
  return mapValues(useContext(StageInsetsContext), inset =>
    Math.max(
      pictureHeight * MARGIN_FRACTION,
      inset - letterboxHeight + SPACE.md,
    ),
  );
}

/** The cues of the frame on screen, over a picture of the given size. */
export function CaptionOverlay({ width, height }: Size): ReactNode {
  const { cues, isShown } = useCaptions();
  const timeMs = useCueClock(boundaryMs => boundaryMs);
  const { top, bottom } = useMargins(height);
  if (!cues || !isShown) {
    return null;
  }
  const [topCues, bottomCues] = partition(
    cues.filter(cue => isCueActive(cue, timeMs)).slice(0, MAX_DRAWN_CUES),
    cue => cue.isAtTop === true,
  );
  const fontSize = clamp(
    Math.round(Math.min(width, height) * FONT_SIZE_FRACTION),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const metrics = {
    fontSize,
    lineHeight: Math.round(1.35 * fontSize),
    paddingHorizontal: 0.45 * fontSize,
  };
  const renderCue = (cue: Cue, index: number): ReactNode => (
    <Text key={index} weight="medium" centered style={[styles.cue, metrics]}>
      <CueText cue={cue} />
    </Text>
  );

  return (
    <View testID="captions" style={styles.overlay}>
      <View style={[styles.stack, { top }]}>{topCues.map(renderCue)}</View>
      <View style={[styles.stack, styles.reversed, { bottom }]}>
        {bottomCues.map(renderCue)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stack: {
    position: 'absolute',
    left: '4%',
    right: '4%',
    alignItems: 'center',
    gap: 2,
  },
  // A cue stays in place when an overlapping one starts.
  reversed: { flexDirection: 'column-reverse' },
  cue: {
    maxWidth: '100%',
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: MEDIA_COLORS.overlay,
    color: MEDIA_COLORS.onOverlay,
  },
});
