import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeDeletedCriteria } from '../../../../../domain/filtering';
import { Banner } from '../../../../shared/ui/Banner';
import { useProjectFields } from '../../../../sync/overviewHooks';
import type { FilterControls } from '../../hooks/useQueryControls';

/** Shows while the filter names a field or an option that has been deleted, and removes those. */
export function DeletedCriteriaBanner({
  projectId,
  filter,
  updateFilter,
}: FilterControls & { projectId: string }): ReactNode {
  const { t } = useTranslation('browser');
  const { custom } = removeDeletedCriteria(filter, useProjectFields(projectId));
  return (
    !isEqual(custom, filter.custom) && (
      <Banner
        icon="error-outline"
        message={t('filter.deletedCriteria')}
        onPress={() => updateFilter({ custom })}
      />
    )
  );
}
