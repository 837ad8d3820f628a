import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { ScrubSheet } from '../../../../../domain/schemas/media';
import type { PlaybackController } from '../../engine/playbackController';
import { locateTile } from '../../scrubGeometry';
import type { Size } from '../../zoomGeometry';
import { SheetImage } from '../SheetImage';

interface Props {
  sheet: ScrubSheet;
  /** The time that the sheet's first tile shows. */
  startMs?: number;
  controller: PlaybackController;
  size: Size;
}

/** The scrub sheet's tile at the playhead. The parent must clip it to `size`. */
export function PlayheadTile({
  sheet,
  startMs = 0,
  controller,
  size,
}: Props): ReactNode {
  const { column, row } = useStore(
    controller.store,
    useShallow(({ positionMs }) => locateTile(sheet, positionMs - startMs)),
  );
  const offset = { left: -column * size.width, top: -row * size.height };
  return (
    <View testID="playhead-tile" style={[styles.sheet, offset]}>
      <SheetImage sheet={sheet} tileSize={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute' },
});
