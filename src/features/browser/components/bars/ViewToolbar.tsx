import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  countActiveCriteria,
  type AssetFilter,
} from '../../../../../domain/filtering';
import { SPACE } from '../../../../shared/theme/metrics';
import { Chip } from '../../../../shared/ui/Chip';
import { useProjectFields } from '../../../../sync/overviewHooks';
import { useBrowserState } from '../../browserStore';
import { getFieldLabel } from '../../fieldText';
import type { ViewPrefs } from '../../viewPrefs';
import { SORT_ICONS } from '../sheets/SortSheet';

interface Props {
  projectId: string;
  view: ViewPrefs;
  filter: AssetFilter;
}

export function ViewToolbar({ projectId, view, filter }: Props): ReactNode {
  const { t } = useTranslation('browser');
  const fields = useProjectFields(projectId);
  const openSheet = useBrowserState(state => state.openSheet);
  const sortLabel = getFieldLabel(view.sortField, fields);
  const count = countActiveCriteria(filter);
  return (
    <>
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={SORT_ICONS[view.sortDir]}
          label={sortLabel}
          aria-label={t('sort.current', {
            field: sortLabel,
            direction: t(`sort.${view.sortDir}`),
          })}
          onPress={() => openSheet('sort')}
        />
        {view.groupBy !== null && (
          <Chip
            active
            label={t('group.current', {
              field: getFieldLabel(view.groupBy, fields),
            })}
            onPress={() => openSheet('group')}
          />
        )}
        <Chip
          icon="filter-list"
          active={count > 0}
          label={count > 0 ? t('filter.active', { count }) : t('filter.title')}
          onPress={() => openSheet('filter')}
        />
      </ScrollView>
      <Chip
        icon="tune"
        label={t('view.title')}
        onPress={() => openSheet('view')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACE.xs, paddingVertical: SPACE.xs },
});
