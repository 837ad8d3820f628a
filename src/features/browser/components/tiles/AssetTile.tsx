import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitExtension } from '../../../../../domain/names';
import type { Asset } from '../../../../../domain/schemas/assets';
import { SPACE } from '../../../../shared/theme/metrics';
import { Text } from '../../../../shared/ui/Text';
import { useAsset } from '../../../../sync/recordHooks';
import { FIELD_LINE_HEIGHT, isCompactWidth } from '../../fieldLines';
import { useTileSettings } from '../../tileContext';
import { LIST_GAP } from '../../tileMetrics';
import { AssetBadges } from './AssetBadges';
import { BlankLines, FieldCells, FieldLines } from './AssetFields';
import { AssetPicture, hasRoomForBadges } from './AssetPicture';
import { FolderPath } from './FolderPath';
import { ItemName } from './ItemName';
import { GRID_MENU_ICON_SIZE, TileFrame } from './TileFrame';

const ROW_NAME_HEIGHT = 20;
/** Badges beside a name wrap rather than leave it less. */
const MIN_ROW_NAME_WIDTH = 108;

interface ContentProps {
  /** Undefined once the asset has left the folder; the tile keeps its size. */
  asset: Asset | undefined;
  name: string;
  isSkimmed: boolean;
}

function TwoLineName({ name }: { name: string }): ReactNode {
  const { stem, extension } = splitExtension(name);
  return (
    <>
      <ItemName name={stem} size={11} style={styles.gridName} />
      <View aria-hidden style={[styles.menuLine, styles.extension]}>
        <Text size={11} color="inkSoft" numberOfLines={1}>
          {extension}
        </Text>
      </View>
    </>
  );
}

function GridContent({ asset, name, isSkimmed }: ContentProps): ReactNode {
  const { metrics } = useTileSettings();
  return (
    <>
      <AssetPicture asset={asset} isSkimmed={isSkimmed} />
      {metrics.hasExtensionLine ? (
        <TwoLineName name={name} />
      ) : (
        <ItemName
          name={name}
          size={isCompactWidth(metrics.textWidth) ? 12 : 13}
          style={[styles.gridName, styles.menuLine]}
        />
      )}
      {asset ? <FieldLines asset={asset} /> : <BlankLines shownCount={0} />}
    </>
  );
}

function RowContent({ asset, name, isSkimmed }: ContentProps): ReactNode {
  const { metrics, fontScale, fieldLineCount, showsPaths } = useTileSettings();
  const minHeight =
    (fieldLineCount * FIELD_LINE_HEIGHT + ROW_NAME_HEIGHT) * fontScale;
  const isTable = metrics.variant === 'table';
  return (
    <>
      <AssetPicture asset={asset} isSkimmed={isSkimmed} />
      <View style={[styles.details, isTable ? styles.nameCell : { minHeight }]}>
        <View style={styles.inert}>
          <View style={styles.rowName}>
            <ItemName name={name} size={14} />
            {asset && !hasRoomForBadges(metrics) && (
              <View
                style={[
                  styles.rowBadges,
                  { maxWidth: metrics.textWidth - MIN_ROW_NAME_WIDTH },
                ]}
              >
                <AssetBadges asset={asset} />
              </View>
            )}
          </View>
          {isTable && showsPaths && asset && (
            <FolderPath folderId={asset.folderId} />
          )}
          {asset?.previewError && (
            <Text size={12} color="inkSoft" numberOfLines={2}>
              {asset.previewError}
            </Text>
          )}
        </View>
        {!isTable && asset && <FieldLines asset={asset} />}
      </View>
      {isTable && asset && <FieldCells asset={asset} />}
    </>
  );
}

/** Reads its own record, so an edit renders only this tile. */
export const AssetTile = memo(function AssetTileContent({
  id,
  isTargeted,
}: {
  id: string;
  /** A finger or pointer is skimming it. */
  isTargeted: boolean;
}): ReactNode {
  const { t, projectId, folderPaths, metrics } = useTileSettings();
  const record = useAsset(projectId, id);
  const asset = record && folderPaths.has(record.folderId) ? record : undefined;
  const name = asset?.name ?? t('tile.removed');
  const Content = metrics.variant === 'grid' ? GridContent : RowContent;
  return (
    <TileFrame
      type="asset"
      id={id}
      name={name}
      isRemoved={!asset}
      isSkimmed={isTargeted}
    >
      <Content asset={asset} name={name} isSkimmed={isTargeted} />
    </TileFrame>
  );
});

const styles = StyleSheet.create({
  gridName: { marginTop: SPACE.xs, pointerEvents: 'none' },
  menuLine: {
    minHeight: GRID_MENU_ICON_SIZE,
    marginRight: GRID_MENU_ICON_SIZE + 2,
  },
  extension: { justifyContent: 'center', pointerEvents: 'none' },
  details: {
    flex: 1,
    justifyContent: 'center',
    marginLeft: LIST_GAP,
    pointerEvents: 'box-none',
  },
  nameCell: { marginRight: SPACE.md },
  inert: { pointerEvents: 'none' },
  rowBadges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  rowName: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
