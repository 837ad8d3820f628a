import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Asset } from '../../../../../domain/schemas/assets';
import { formatBytes } from '../../../../shared/format';
import { Chip } from '../../../../shared/ui/Chip';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { Text } from '../../../../shared/ui/Text';
import { useSyncState } from '../../../../sync/syncContext';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import { countIconOnlyChips } from '../../chipLayout';
import { useFolderBarLayout } from '../../hooks/useFolderBarLayout';
import { useItemCommands, type CommandName } from '../../hooks/useItemCommands';
import { countItems, listAssetsWithin, type ItemSet } from '../../itemSets';
import { useSelection } from '../SelectionProvider';

export const TOOLBAR_COMMANDS: CommandName[] = [
  'stack',
  'unstack',
  'share',
  'keep',
  'release',
  'requestApproval',
  'fields',
  'renameAll',
  'exportNotes',
  'exportList',
  'rebuild',
];
/** With more commands, the last chip opens a menu of the rest. */
const MAX_CHIP_COUNT = 3;
const TOTAL_SIZE_WIDTH = 60;

interface Props {
  projectId: string;
  actions: ItemActions;
}

function sumBytes(assets: Asset[]): number {
  return sumBy(assets, asset => asset.sizeBytes);
}

function useTotalBytes({ folders, assets }: ItemSet): number {
  // A selector runs on each change of the store, so it sums only the contents of `folders`.
  const nestedBytes = useSyncState(state =>
    sumBytes(listAssetsWithin(state, { folders, assets: [] })),
  );
  return nestedBytes + sumBytes(assets);
}

export function SelectionToolbar({ projectId, actions }: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const { items } = useSelection();
  const commands = useItemCommands(projectId, TOOLBAR_COMMANDS, items, actions);
  const sizeBytes = useTotalBytes(items);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuChip = {
    name: 'more',
    label: t('common:more'),
    icon: 'more-horiz',
    disabled: commands.every(({ disabled }) => disabled),
    onSelect: () => setIsMenuOpen(true),
  } as const;
  const chips =
    commands.length > MAX_CHIP_COUNT
      ? [...commands.slice(0, MAX_CHIP_COUNT - 1), menuChip]
      : commands;
  const shortLabels: Record<string, string> = {
    stack: t('selection.stack'),
    exportNotes: t('selection.notes'),
    exportList: t('selection.list'),
  };
  const labels = chips.map(({ name, label }) => shortLabels[name] ?? label);
  const chipsWidth = useFolderBarLayout().chipsWidth - TOTAL_SIZE_WIDTH;
  const labelledCount =
    labels.length - countIconOnlyChips([...labels].reverse(), chipsWidth);
  return (
    <>
      <Text size={12} weight="medium" color="inkSoft" style={styles.totalSize}>
        {sizeBytes > 0 && formatBytes(sizeBytes)}
      </Text>
      {chips.map(({ name, label, onSelect, ...chipProps }, index) => (
        <Chip
          key={name}
          {...chipProps}
          aria-label={label}
          label={labels[index] ?? label}
          iconOnly={index >= labelledCount}
          onPress={onSelect}
        />
      ))}
      <MenuSheet
        visible={isMenuOpen}
        title={t('selection.count', { count: countItems(items) })}
        items={commands.slice(MAX_CHIP_COUNT - 1)}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  totalSize: { flexGrow: 1 },
});
