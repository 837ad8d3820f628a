import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SortOrder } from '../../../../../domain/sorting';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { getFieldLabel } from '../../fieldText';
import { useTileSettings } from '../../tileContext';
import { getTableColumnWidth } from '../../tileMetrics';
import { SORT_ICONS } from '../sheets/SortSheet';
import { PinnedCell } from '../tiles/PinnedCell';

export function TableHeader({
  order,
  onSort,
}: {
  order: SortOrder;
  onSort: (order: SortOrder) => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const { view, fields, metrics } = useTileSettings();

  const renderColumn = (sortField: string): ReactNode => {
    const field = getFieldLabel(sortField, fields);
    const isSorted = order.sortField === sortField;
    const sortDir = isSorted && order.sortDir === 'asc' ? 'desc' : 'asc';
    return (
      <Touchable
        key={sortField}
        aria-label={t(isSorted ? 'sort.sortedColumn' : 'sort.column', {
          field,
          direction: t(`sort.${order.sortDir}`),
        })}
        onPress={() => onSort({ sortField, sortDir })}
        style={[
          styles.column,
          sortField === 'name'
            ? styles.nameColumn
            : { width: getTableColumnWidth(sortField) },
        ]}
      >
        <Text
          size={12}
          weight="semibold"
          color={isSorted ? 'ink' : 'inkSoft'}
          numberOfLines={1}
          style={styles.label}
        >
          {field}
        </Text>
        {isSorted && <Icon name={SORT_ICONS[order.sortDir]} size={14} />}
      </Touchable>
    );
  };

  return (
    <View style={styles.header}>
      {['name', ...view.visibleFields].map(renderColumn)}
      {metrics.maxScrollX > 0 && (
        <PinnedCell style={styles.scrollHint}>
          <Icon name="arrow-range" size={18} color="inkSoft" />
        </PinnedCell>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  header: {
    flexDirection: 'row',
    paddingLeft: SPACE.md,
    paddingRight: MIN_TOUCH_SIZE,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  column: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: SPACE.sm,
  },
  nameColumn: { flex: 1 },
  scrollHint: { alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1 },
}));
