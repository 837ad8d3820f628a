import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { listRowIds, type BrowserRow } from '../../rows';
import { useTileSettings } from '../../tileContext';
import { AssetTile } from '../tiles/AssetTile';
import { FolderTile } from '../tiles/FolderTile';

export function TileRow({
  row,
  targetedId,
}: {
  row: BrowserRow;
  /** The video being skimmed, or the folder under a drag. */
  targetedId: string | undefined;
}): ReactNode {
  const { variant, columnGap } = useTileSettings().metrics;
  const Tile = row.type === 'folder' ? FolderTile : AssetTile;
  return (
    <View style={variant === 'grid' && [styles.gridRow, { columnGap }]}>
      {/* Keyed by column, so that a recycled row reuses its tiles. */}
      {listRowIds(row).map((id, column) => (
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
