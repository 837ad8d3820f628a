import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemType } from '../../../../../domain/names';
import { SPACE } from '../../../../shared/theme/metrics';
import { useTileSettings } from '../../tileContext';
import { AssetTile } from '../tiles/AssetTile';
import { FolderTile } from '../tiles/FolderTile';

export function TileRow({
  type,
  ids,
  targetedId,
}: {
  type: ItemType;
  ids: string[];
  /** The video being skimmed, or the folder under a drag. */
  targetedId: string | undefined;
}): ReactNode {
  const { variant, columnGap } = useTileSettings().metrics;
  const Tile = type === 'folder' ? FolderTile : AssetTile;
  return (
    <View style={variant === 'grid' && [styles.gridRow, { columnGap }]}>
      {/* Keyed by column, so that a recycled row reuses its tiles. */}
      {ids.map((id, column) => (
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
