import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrubSheet } from '../../../../../domain/schemas/media';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { SheetImage } from '../../../playback/components/SheetImage';
import { locateTile } from '../../../playback/scrubGeometry';
import { usePointerState } from '../../pointerStore';
import { useTileSettings } from '../../tileContext';

const PLAYHEAD_WIDTH = 2;

/** Covers the thumbnail of the tile being skimmed with the frame under the finger or pointer. */
export function SkimFrame({ sheet }: { sheet: ScrubSheet }): ReactNode {
  const {
    metrics: { thumbSize },
    view,
  } = useTileSettings();
  const fraction = usePointerState(state => state.skim?.fraction ?? 0);
  const pickScale = view.thumbScaling === 'fill' ? Math.max : Math.min;
  const scale = pickScale(
    thumbSize.width / sheet.tileWidth,
    thumbSize.height / sheet.tileHeight,
  );
  const frameSize = {
    width: sheet.tileWidth * scale,
    height: sheet.tileHeight * scale,
  };
  const { column, row } = locateTile(
    sheet,
    fraction * sheet.tileCount * sheet.intervalMs,
  );
  const sheetTransform = [
    { translateX: -column * frameSize.width },
    { translateY: -row * frameSize.height },
  ];
  const playheadX = fraction * (thumbSize.width - PLAYHEAD_WIDTH);
  return (
    <View testID="skim-frame" style={styles.cover}>
      <View style={[styles.frame, frameSize]}>
        <View style={[StyleSheet.absoluteFill, { transform: sheetTransform }]}>
          <SheetImage sheet={sheet} tileSize={frameSize} />
        </View>
      </View>
      <View
        style={[styles.playhead, { transform: [{ translateX: playheadX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: { overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: PLAYHEAD_WIDTH,
    backgroundColor: MEDIA_COLORS.onOverlay,
    boxShadow: '0 0 2px rgba(0, 0, 0, 0.6)',
  },
});
