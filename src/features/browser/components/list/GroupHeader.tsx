import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { KIND_ICONS } from '../../../../shared/ui/MediaThumbnail';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import {
  getStatusAppearance,
  type StatusAppearance,
} from '../../../fields/statusAppearance';
import { listIds, type ArrangedGroup } from '../../arrangement';
import {
  changeSelection,
  useBrowserState,
  useBrowserStore,
  useIsSelecting,
} from '../../browserStore';
import { getFieldLabel } from '../../fieldText';
import {
  FilterMatchesContext,
  isFullySelected,
  listMatchingIds,
} from '../../filterMatches';
import { useTileSettings } from '../../tileContext';
import { GROUP_HEADER_HEIGHT } from '../../tileMetrics';
import { useSelection } from '../SelectionProvider';
import { PinnedCell } from '../tiles/PinnedCell';
import { SelectionMark } from '../../../../shared/ui/SelectionMark';

interface Props {
  group: ArrangedGroup;
  groupBy: string | null;
  isCollapsed: boolean;
  onToggle: () => void;
}

function useGroupAppearance(
  { value }: ArrangedGroup,
  groupBy: string | null,
): Partial<StatusAppearance> & { label: string } {
  const { t, fields } = useTileSettings();
  switch (value.type) {
    case 'status':
      return getStatusAppearance(value.status);
    case 'tag':
      return { label: value.name, icon: 'sell-outline' };
    case 'kind':
      return {
        label: t(`filter.kinds.${value.kind}`),
        icon: KIND_ICONS[value.kind],
      };
    case 'folder':
      return { label: value.name, icon: 'folder-outline' };
    case 'option':
      return { label: value.name };
    case 'blank':
      return {
        color: 'inkSoft',
        label: t(groupBy === 'tags' ? 'group.noTags' : 'group.noValue', {
          field: getFieldLabel(groupBy ?? '', fields),
        }),
      };
  }
}

function GroupCheckbox({
  group,
  name,
}: {
  group: ArrangedGroup;
  name: string;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTileSettings();
  const store = useBrowserStore();
  const matches = useContext(FilterMatchesContext);
  const { canSelectAll } = useSelection();
  const assetIds = listIds(group.assets);
  const isSelected = useBrowserState(
    ({ selectedIds }) =>
      selectedIds !== null && isFullySelected(assetIds, selectedIds, matches),
  );

  const toggleSelection = (): void => {
    const { selectedIds, setSelection } = store.getState();
    const ids = isSelected ? assetIds : listMatchingIds(assetIds, matches);
    setSelection(changeSelection(selectedIds, ids, !isSelected));
  };

  return (
    <PinnedCell>
      <Touchable
        role="checkbox"
        aria-label={t('group.select', { name })}
        aria-checked={isSelected}
        disabled={!canSelectAll && !isSelected}
        onPress={toggleSelection}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </PinnedCell>
  );
}

export function GroupHeader({
  group,
  groupBy,
  isCollapsed,
  onToggle,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTileSettings();
  const { label: name, icon, color } = useGroupAppearance(group, groupBy);
  const isSelecting = useIsSelecting();
  const count = group.assets.length;
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('group.header', {
          name,
          items: t('itemCount', { count }),
        })}
        aria-expanded={!isCollapsed}
        onPress={onToggle}
        style={styles.toggle}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          size={13}
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text size={13} color="inkSoft" tabular style={styles.count}>
          {count}
        </Text>
        <Icon
          name={isCollapsed ? 'chevron-right' : 'keyboard-arrow-down'}
          size={20}
          color="inkSoft"
        />
      </Touchable>
      {isSelecting && <GroupCheckbox group={group} name={name} />}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  header: {
    height: GROUP_HEADER_HEIGHT,
    flexDirection: 'row',
    backgroundColor: colors.backdrop,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACE.md,
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, marginLeft: 4 },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
