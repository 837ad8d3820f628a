import { useEffect, type ReactNode } from 'react';
import type { Asset, FieldPatch } from '../../../../../domain/schemas/assets';
import type { Folder } from '../../../../../domain/schemas/folders';
import { usePermissions } from '../../../../sync/overviewHooks';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { RatingSheet } from '../../../fields/components/RatingSheet';
import { StatusSheet } from '../../../fields/components/StatusSheet';
import { TagSheet } from '../../../fields/components/TagSheet';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import { useEditFields } from '../../../../sync/editHooks';
import {
  useBrowserState,
  useIsSelecting,
  useSheetProps,
} from '../../browserStore';
import {
  useItemCommands,
  type Command,
  type CommandName,
} from '../../hooks/useItemCommands';
import { useItemSet } from '../../itemSets';

const MENU_GROUPS: CommandName[][] = [
  ['status', 'rating', 'tags'],
  ['newVersion', 'rename', 'move', 'copy', 'rebuild'],
  ['share', 'keep', 'release', 'export', 'exportNotes'],
  ['delete'],
];
const MENU_COMMANDS = MENU_GROUPS.flat();

/** An asset's menu fills a small phone, so after a failure Rebuild preview takes Keep offline's row. */
function omitSurplusCommand(
  commands: Command[],
  asset: Asset | undefined,
): Command[] {
  const surplusName = asset && (asset.previewError ? 'keep' : 'rebuild');
  return commands.filter(({ name }) => name !== surplusName);
}

/** The enabled `commands`, with a divider between their groups. */
function listMenuItems(commands: Command[]): MenuItem[] {
  return MENU_GROUPS.map(names =>
    commands.filter(({ name, disabled }) => names.includes(name) && !disabled),
  )
    .filter(group => group.length > 0)
    .flatMap((group, groupIndex) =>
      group.map((command, index) => ({
        ...command,
        startsGroup: groupIndex > 0 && index === 0,
      })),
    );
}

function getCommonValue<Value>([first, ...others]: Value[]): Value | 'mixed' {
  return first !== undefined && others.every(value => value === first)
    ? first
    : 'mixed';
}

interface Props {
  folder: Folder;
  actions: ItemActions;
}

/** The row menu, and the field editors of one tile or of the selection. */
export function ItemSheets({ folder, actions }: Props): ReactNode {
  const { projectId } = folder;
  const permissions = usePermissions(projectId);
  const editFields = useEditFields(projectId);
  const isSelecting = useIsSelecting();
  const finishBulkAction = useBrowserState(state => state.finishBulkAction);
  const renewArrangement = useBrowserState(state => state.renewArrangement);
  const itemIds = useBrowserState(state => state.sheetItemIds);
  const items = useItemSet(folder, itemIds);
  const commands = useItemCommands(projectId, MENU_COMMANDS, items, actions);
  const menuProps = useSheetProps('itemMenu');
  const statusProps = useSheetProps('status');
  const ratingProps = useSheetProps('rating');
  const tagProps = useSheetProps('tags');

  const { assets, folders } = items;
  const menuItem = folders[0] ?? assets[0];
  useEffect(() => {
    if (menuProps.visible && !menuItem) {
      menuProps.onClose();
    }
  }, [menuProps, menuItem]);

  const applyPatch = async (patch: FieldPatch): Promise<void> => {
    // Someone else may have deleted the assets while the sheet was open.
    if (assets.length === 0) {
      return;
    }
    if (!isSelecting) {
      await editFields(assets, patch);
      return;
    }
    const result = await actions.editItemFields(assets, patch);
    if (result && result.failedIds.length > 0) {
      finishBulkAction(itemIds, result.failedIds);
    } else {
      // The selection stays, for the next field.
      renewArrangement();
    }
  };

  return (
    <>
      <MenuSheet
        {...menuProps}
        title={menuItem?.name ?? ''}
        items={listMenuItems(omitSurplusCommand(commands, assets[0]))}
      />
      <StatusSheet
        {...statusProps}
        permissions={permissions}
        value={getCommonValue(assets.map(asset => asset.status))}
        onSelect={status => applyPatch({ status })}
      />
      <RatingSheet
        {...ratingProps}
        value={getCommonValue(assets.map(asset => asset.rating))}
        onSelect={rating => applyPatch({ rating })}
      />
      <TagSheet
        {...tagProps}
        projectId={projectId}
        assets={assets}
        onChange={applyPatch}
      />
    </>
  );
}
