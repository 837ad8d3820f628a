import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SORT_DIRECTIONS } from '../../../../../domain/schemas/collections';
import { SPACE } from '../../../../shared/theme/metrics';
import { Icon } from '../../../../shared/ui/Icon';
import { Row } from '../../../../shared/ui/Row';
import { Segments } from '../../../../shared/ui/Segments';
import { Sheet } from '../../../../shared/ui/Sheet';
import { useProjectFields } from '../../../../sync/overviewHooks';
import { useSheetProps } from '../../browserStore';
import { getFieldLabel } from '../../fieldText';
import type { ViewControls } from '../../hooks/useViewPrefs';
import { listSortFields } from '../../viewPrefs';

export const SORT_ICONS = {
  asc: 'arrow-upward',
  desc: 'arrow-downward',
} as const;

export function SortSheet({
  projectId,
  view,
  updateView,
}: ViewControls & { projectId: string }): ReactNode {
  const { t } = useTranslation('browser');
  const fields = useProjectFields(projectId);
  const sheetProps = useSheetProps('sort');
  return (
    <Sheet isMenu {...sheetProps} title={t('sort.title')}>
      <Segments
        label={t('sort.direction')}
        options={SORT_DIRECTIONS.map(value => ({
          value,
          label: t(`sort.${value}`),
          icon: SORT_ICONS[value],
        }))}
        value={view.sortDir}
        onChange={sortDir => updateView({ sortDir })}
        style={styles.direction}
      />
      {listSortFields(fields).map(sortField => (
        <Row
          key={sortField}
          role="radio"
          aria-checked={sortField === view.sortField}
          label={getFieldLabel(sortField, fields)}
          trailing={
            sortField === view.sortField && <Icon name="check" color="tint" />
          }
          onPress={() => {
            sheetProps.onClose();
            updateView({ sortField });
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  direction: { marginBottom: SPACE.xs },
});
