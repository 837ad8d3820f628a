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
import { listShownIds, type Arrangement } from '../../arrangement';
import { useBrowserState } from '../../browserStore';
import { useItemCommands, type CommandName } from '../../hooks/useItemCommands';
import { listAssetsWithin } from '../../itemSets';
import { useSelection } from '../SelectionProvider';
import { ChipBar } from './ChipBar';

const TOOLBAR_COMMANDS: CommandName[] = [
  'share',
  'keep',
  'release',
  'exportNotes',
];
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

export function SelectionHeader({ arrangement }: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const setSelection = useBrowserState(state => state.setSelection);
  const endSelection = useBrowserState(state => state.endSelection);
  const { items, isAllSelected } = useSelection();
  const { folders, assets } = items;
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
          onPress={() =>
            setSelection(isAllSelected ? [] : listShownIds(arrangement))
          }
        />
      }
    />
  );
}

export function SelectionToolbar({ folder, actions }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const { items } = useSelection();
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
      {commands.map(({ name, label, onSelect, ...chipProps }) => (
        <Chip
          key={name}
          {...chipProps}
          aria-label={label}
          label={name === 'exportNotes' ? t('selection.notes') : label}
          onPress={onSelect}
          style={(name === 'keep' || name === 'release') && styles.shrinkable}
        />
      ))}
    </ChipBar>
  );
}

export function BulkBar({ folder, actions }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const { items } = useSelection();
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
  totalSize: { flexGrow: 1, marginTop: 8 },
  shrinkable: { flexShrink: 1 },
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
