import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { PickerNode } from '../pickerTree';
import { FolderIcon } from './FolderIcon';

interface Props {
  node: PickerNode;
  /** In points for each level. */
  indent: number;
  isSelected: boolean;
  trailing?: ReactNode;
  onSelect: (node: PickerNode) => void;
  onToggle: (node: PickerNode) => void;
}

export function FolderPickerRow({
  node,
  indent,
  isSelected,
  trailing,
  onSelect,
  onToggle,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('folders');
  const { name, depth, hasChildren, isExpanded, isDisabled } = node;
  const paddingLeft = depth * indent;
  return (
    <View style={[styles.row, isSelected && styles.selected, { paddingLeft }]}>
      <View style={styles.toggle}>
        {hasChildren && (
          <IconButton
            icon={isExpanded ? 'keyboard-arrow-down' : 'chevron-right'}
            iconSize={20}
            color="inkSoft"
            label={t(isExpanded ? 'picker.collapse' : 'picker.expand', {
              name,
            })}
            onPress={() => onToggle(node)}
          />
        )}
      </View>
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(node)}
        style={styles.choice}
      >
        <FolderIcon
          folderId={node.id}
          name={depth === 0 ? 'movie-outline' : 'folder'}
          color={isDisabled ? 'inkSoft' : 'tint'}
        />
        <Text
          weight={depth === 0 || isSelected ? 'semibold' : 'medium'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        {trailing}
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  selected: { backgroundColor: colors.tintWash },
  toggle: { width: MIN_TOUCH_SIZE },
  choice: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: SPACE.xs,
  },
  name: { flex: 1 },
}));
