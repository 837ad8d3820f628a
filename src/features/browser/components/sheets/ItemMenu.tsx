import { partition } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import type { Asset } from '../../../../../domain/schemas/assets';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import { useSheetProps } from '../../browserStore';
import {
  useItemCommands,
  type Command,
  type CommandName,
} from '../../hooks/useItemCommands';
import type { ItemSet } from '../../itemSets';

/** Each of these is one line of buttons, so that the menu fits a small phone. */
const SHORTCUT_GROUPS: CommandName[][] = [
  ['status', 'rating', 'tags', 'fields'],
  ['rename', 'move', 'copy', 'share'],
];
const ROW_GROUPS: CommandName[][] = [
  [
    'requestApproval',
    'newVersion',
    'rebuild',
    'keep',
    'release',
    'export',
    'exportNotes',
    'exportList',
  ],
  ['delete'],
];
const MENU_COMMANDS = [...SHORTCUT_GROUPS, ...ROW_GROUPS].flat();

function isRelevant(
  { name, disabled }: Command,
  asset: Asset | undefined,
): boolean {
  if (asset && name === 'rebuild') {
    return asset.previewError !== null;
  }
  return !disabled && !(asset && name === 'exportList');
}

function addDividers(groups: Command[][]): MenuItem[] {
  return groups
    .filter(group => group.length > 0)
    .flatMap((group, groupIndex) =>
      group.map((command, index) => ({
        ...command,
        startsGroup: groupIndex > 0 && index === 0,
      })),
    );
}

interface Props {
  projectId: string;
  /** One asset or one folder. */
  items: ItemSet;
  actions: ItemActions;
}

export function ItemMenu({ projectId, items, actions }: Props): ReactNode {
  const sheetProps = useSheetProps('itemMenu');
  const commands = useItemCommands(projectId, MENU_COMMANDS, items, actions);
  const [asset] = items.assets;
  const item = items.folders[0] ?? asset;
  useEffect(() => {
    if (sheetProps.visible && !item) {
      sheetProps.onClose();
    }
  }, [sheetProps, item]);

  const listCommands = (names: CommandName[]): Command[] =>
    commands.filter(
      command => names.includes(command.name) && isRelevant(command, asset),
    );
  const [shortcutLines, loneShortcuts] = partition(
    SHORTCUT_GROUPS.map(listCommands),
    group => group.length > 1,
  );
  return (
    <MenuSheet
      {...sheetProps}
      title={item?.name ?? ''}
      shortcutLines={shortcutLines}
      items={addDividers([...loneShortcuts, ...ROW_GROUPS.map(listCommands)])}
    />
  );
}
