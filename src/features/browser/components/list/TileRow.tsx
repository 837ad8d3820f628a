import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { useOverscanContext } from '../../hooks/useOverscan';
import { listRowIds, type BrowserRow } from '../../rows';
import { useTileSettings } from '../../tileContext';
import { AssetTile } from '../tiles/AssetTile';
import { FolderTile } from '../tiles/FolderTile';

interface Props {
  row: BrowserRow;
  index: number;
  isBelowViewport: boolean;
  /** The height that the row keeps while it is left empty. */
  layoutHeight: number | undefined;
  /** The video being skimmed, or the folder under a drag. */
  targetedId: string | undefined;
}

export function TileRow({
  row,
  index,
  isBelowViewport,
  layoutHeight,
  targetedId,
}: Props): ReactNode {
  const { variant, columnGap } = useTileSettings().metrics;
  const { deferredRows, lastDrawnIndex } = useOverscanContext();
  if (index > lastDrawnIndex) {
    return <View style={{ height: layoutHeight }} />;
  }
  const deferredRow = deferredRows[index];
  const drawnRow =
    isBelowViewport && deferredRow?.type === row.type ? deferredRow : row;
  const Tile = row.type === 'folder' ? FolderTile : AssetTile;
  return (
    <View style={variant === 'grid' && [styles.gridRow, { columnGap }]}>
      {/* Keyed by column, so that a recycled row reuses its tiles. */}
      {listRowIds(drawnRow).map((id, column) => (
        <Tile key={column} id={id} isTargeted={id === targetedId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gridRow: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm / 2,
  },
});
