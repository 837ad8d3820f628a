import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { READABLE_WIDTH } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { LabeledIconButton } from '../../../../shared/ui/LabeledIconButton';
import type { ItemActions } from '../../../folders/hooks/useItemActions';
import { useItemCommands, type CommandName } from '../../hooks/useItemCommands';
import { useSelection } from '../SelectionProvider';

export const BULK_BAR_COMMANDS: CommandName[] = [
  'move',
  'copy',
  'status',
  'rating',
  'tags',
  'export',
  'delete',
];

interface Props {
  projectId: string;
  actions: ItemActions;
}

export function BulkBar({ projectId, actions }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const { items } = useSelection();
  const commands = useItemCommands(
    projectId,
    BULK_BAR_COMMANDS,
    items,
    actions,
  );
  return (
    <View role="toolbar" aria-label={t('selection.actions')} style={styles.bar}>
      {commands.map(({ label, icon, color, disabled, onSelect }) => (
        <LabeledIconButton
          key={label}
          icon={icon}
          label={label}
          color={color}
          disabled={disabled}
          onPress={onSelect}
          style={styles.command}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    minHeight: 55,
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  command: { maxWidth: READABLE_WIDTH / BULK_BAR_COMMANDS.length },
}));
