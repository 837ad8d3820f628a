import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Text } from '../../../../shared/ui/Text';
import { isLoaded } from '../../../../sync/loadProgress';
import { selectFolders, selectProjectState } from '../../../../sync/selectors';
import { useSyncState } from '../../../../sync/syncContext';
import {
  FolderIcon,
  useIsFollowed,
} from '../../../folders/components/FolderIcon';
import { KeepMark } from '../../../transfers/components/KeepMark';
import { selectChildCount } from '../../itemSets';
import { useTileSettings } from '../../tileContext';
import { LIST_GAP } from '../../tileMetrics';
import { DropHighlight } from '../drag/DropTarget';
import { ItemName } from './ItemName';
import { TileFrame } from './TileFrame';

const MAX_ICON_FRAME_HEIGHT = 44;

export const FolderTile = memo(function FolderTileContent({
  id,
  isTargeted,
}: {
  id: string;
  /** Dragged items would be dropped here. */
  isTargeted: boolean;
}): ReactNode {
  const styles = useStyles();
  const { t, projectId, folderPaths, metrics } = useTileSettings();
  const folder = useSyncState(state => selectFolders(state, projectId).get(id));
  const count = useSyncState(state =>
    isLoaded(selectProjectState(state, projectId), id)
      ? selectChildCount(state, projectId, id)
      : null,
  );
  const isFollowed = useIsFollowed(id);

  const isRemoved = !folder || !folderPaths.has(folder.parentId ?? '');
  const name = isRemoved ? t('tile.removed') : folder.name;
  const isGrid = metrics.variant === 'grid';
  const icon = (
    <View style={styles.icon}>
      <FolderIcon folderId={id} size={24} color="tint" />
      <KeepMark item={folder} />
    </View>
  );
  return (
    <TileFrame type="folder" id={id} name={name} isRemoved={isRemoved}>
      {isTargeted && <DropHighlight />}
      {isGrid ? (
        icon
      ) : (
        <View style={[styles.iconFrame, metrics.thumbSize]}>{icon}</View>
      )}
      <View style={styles.labels}>
        <ItemName name={name} size={isGrid ? 13 : 14} />
        {isFollowed ? (
          <Text size={12} weight="semibold" color="tint" numberOfLines={1}>
            {t('tile.followed')}
          </Text>
        ) : (
          <Text size={12} color="inkSoft" numberOfLines={1}>
            {count === null ? '…' : t('itemCount', { count })}
          </Text>
        )}
      </View>
    </TileFrame>
  );
});

const useStyles = defineStyles(colors => ({
  icon: { pointerEvents: 'none' },
  iconFrame: {
    maxHeight: MAX_ICON_FRAME_HEIGHT,
    marginRight: LIST_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.well,
    pointerEvents: 'none',
  },
  labels: { flex: 1, pointerEvents: 'none' },
}));
