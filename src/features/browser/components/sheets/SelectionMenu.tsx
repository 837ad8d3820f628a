import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import { useSheetProps } from '../../browserStore';
import { useItemCommands } from '../../hooks/useItemCommands';
import { countItems } from '../../itemSets';
import { BULK_BAR_COMMANDS } from '../bars/BulkBar';
import { TOOLBAR_COMMANDS } from '../bars/SelectionToolbar';
import { useSelection } from '../SelectionProvider';

const MENU_COMMANDS = [...BULK_BAR_COMMANDS, ...TOOLBAR_COMMANDS];

interface Props {
  projectId: string;
  actions: ItemActions;
}

/** The commands of both selection bars, for a right click on a selected tile. */
export function SelectionMenu({ projectId, actions }: Props): ReactNode {
  const { t } = useTranslation('browser');
  const { items } = useSelection();
  const sheetProps = useSheetProps('selectionMenu');
  const menuItems = useItemCommands(
    projectId,
    MENU_COMMANDS,
    items,
    actions,
  ).map(command => ({ ...command, startsGroup: command.name === 'delete' }));
  return (
    <MenuSheet
      {...sheetProps}
      title={t('selection.count', { count: countItems(items) })}
      items={sortBy(menuItems, ['startsGroup'])}
    />
  );
}
