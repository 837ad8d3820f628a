import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumBy } from 'es-toolkit';
import type { Folder } from '../../../../../domain/schemas/folders';
import { formatBytes } from '../../../../shared/format';
import { READABLE_WIDTH } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Button } from '../../../../shared/ui/Button';
import { Chip } from '../../../../shared/ui/Chip';
import { Header } from '../../../../shared/ui/Header';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useSyncState } from '../../../../sync/syncContext';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import type { Arrangement } from '../../arrangement';
import { useBrowserState } from '../../browserStore';
import { useItemCommands, type CommandName } from '../../hooks/useItemCommands';
import { listAssetsWithin, useItemSet, type ItemSet } from '../../itemSets';
import { ChipBar } from './ChipBar';

const TOOLBAR_COMMANDS: CommandName[] = ['share', 'keep', 'release'];
const BULK_BAR_COMMANDS: CommandName[] = [
  'move',
  'copy',
  'status',
  'rating',
  'tags',
  'export',
  'delete',
];

interface Props {
  folder: Folder;
  arrangement: Arrangement;
  actions: ItemActions;
}

function listShownIds({ folderIds, assetIds }: Arrangement): string[] {
  return [...folderIds, ...assetIds];
}

function useSelectedItems(folder: Folder, arrangement: Arrangement): ItemSet {
  const selectedIds = useBrowserState(state => state.selectedIds);
  return useItemSet(
    folder,
    listShownIds(arrangement).filter(id => selectedIds?.has(id)),
  );
}

export function SelectionHeader({ folder, arrangement }: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const setSelection = useBrowserState(state => state.setSelection);
  const endSelection = useBrowserState(state => state.endSelection);
  const { folders, assets } = useSelectedItems(folder, arrangement);
  const shownIds = listShownIds(arrangement);
  const isAllSelected = useBrowserState(({ selectedIds }) =>
    shownIds.every(id => selectedIds?.has(id)),
  );
  return (
    <Header
      title={t('selection.count', { count: folders.length + assets.length })}
      leading={
        <Button
          variant="quiet"
          label={t('common:cancel')}
          onPress={endSelection}
        />
      }
      trailing={
        <Button
          variant="plain"
          label={t(
            isAllSelected ? 'selection.deselectAll' : 'selection.selectAll',
          )}
          onPress={() => setSelection(isAllSelected ? [] : shownIds)}
        />
      }
    />
  );
}

export function SelectionToolbar({
  folder,
  arrangement,
  actions,
}: Props): ReactNode {
  const styles = useStyles();
  const items = useSelectedItems(folder, arrangement);
  const commands = useItemCommands(
    folder.projectId,
    TOOLBAR_COMMANDS,
    items,
    actions,
  );
  const sizeBytes = useSyncState(state =>
    sumBy(listAssetsWithin(state, items), asset => asset.sizeBytes),
  );
  return (
    <ChipBar>
      <Text size={12} weight="medium" color="inkSoft" style={styles.totalSize}>
        {sizeBytes > 0 && formatBytes(sizeBytes)}
      </Text>
      {commands.map(({ onSelect, ...chipProps }) => (
        <Chip key={chipProps.label} {...chipProps} onPress={onSelect} />
      ))}
    </ChipBar>
  );
}

export function BulkBar({ folder, arrangement, actions }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const items = useSelectedItems(folder, arrangement);
  const commands = useItemCommands(
    folder.projectId,
    BULK_BAR_COMMANDS,
    items,
    actions,
  );
  return (
    <View role="toolbar" aria-label={t('selection.actions')} style={styles.bar}>
      {commands.map(({ label, icon, color, disabled, onSelect }) => (
        <Touchable
          key={label}
          disabled={disabled}
          onPress={onSelect}
          style={styles.command}
        >
          <Icon name={icon} size={24} color={color} />
          <Text
            size={11}
            weight="semibold"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  totalSize: { flex: 1, marginTop: 8 },
  bar: {
    minHeight: 55,
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  command: {
    flex: 1,
    maxWidth: READABLE_WIDTH / BULK_BAR_COMMANDS.length,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
