import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countActiveCriteria } from '../../../../../domain/filtering';
import type { AssetFilter } from '../../../../../domain/schemas/filters';
import { Chip } from '../../../../shared/ui/Chip';
import { useProjectFields } from '../../../../sync/overviewHooks';
import { useBrowserState } from '../../browserStore';
import { countIconOnlyChips } from '../../chipLayout';
import { getFieldLabel } from '../../fieldText';
import { useFolderBarLayout } from '../../hooks/useFolderBarLayout';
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
  const count = countActiveCriteria(filter) + Number(filter.includeSubfolders);
  const filterLabel =
    count > 0 ? t('filter.active', { count }) : t('filter.title');
  const groupLabel =
    view.groupBy === null ? null : getFieldLabel(view.groupBy, fields);
  const iconOnlyCount = countIconOnlyChips(
    compact([t('view.title'), filterLabel, groupLabel, sortLabel]),
    useFolderBarLayout().chipsWidth,
  );
  return (
    <>
      <Chip
        icon={SORT_ICONS[view.sortDir]}
        label={sortLabel}
        aria-label={t('sort.current', {
          field: sortLabel,
          direction: t(`sort.${view.sortDir}`),
        })}
        onPress={() => openSheet('sort')}
        style={styles.sort}
      />
      {groupLabel !== null && (
        <Chip
          active
          icon="view-agenda-outline"
          iconOnly={iconOnlyCount > 2}
          label={groupLabel}
          aria-label={t('group.current', { field: groupLabel })}
          onPress={() => openSheet('group')}
        />
      )}
      <Chip
        icon="filter-list"
        iconOnly={iconOnlyCount > 1}
        active={count > 0}
        label={filterLabel}
        onPress={() => openSheet('filter')}
      />
      <Chip
        icon="tune"
        iconOnly={iconOnlyCount > 0}
        label={t('view.title')}
        onPress={() => openSheet('view')}
        style={styles.view}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sort: { flexShrink: 1 },
  view: { marginLeft: 'auto' },
});
