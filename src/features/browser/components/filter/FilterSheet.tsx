import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  countActiveCriteria,
  EMPTY_FILTER,
} from '../../../../../domain/filtering';
import { filterTextSchema } from '../../../../../domain/schemas/filters';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { SearchField } from '../../../../shared/ui/SearchField';
import { Sheet } from '../../../../shared/ui/Sheet';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { RatingInput } from '../../../fields/components/RatingInput';
import { useBrowserState, useSheetProps } from '../../browserStore';
import type { FilterControls } from '../../hooks/useQueryControls';
import { KindChips, StatusChips, TagChips } from './ChipCriteria';
import { FieldCriteria } from './FieldCriteria';

interface CriteriaProps extends FilterControls {
  projectId: string;
}

function FilterCriteria({
  projectId,
  filter,
  updateFilter,
}: CriteriaProps): ReactNode {
  const { t } = useTranslation('browser');
  return (
    <>
      <SearchField
        label={t('filter.name')}
        value={filter.nameText}
        onChangeText={nameText => {
          if (filterTextSchema.safeParse(nameText).success) {
            updateFilter({ nameText });
          }
        }}
      />
      <ToggleRow
        label={t('filter.subfolders')}
        checked={filter.includeSubfolders}
        onChange={includeSubfolders => updateFilter({ includeSubfolders })}
      />
      <KindChips kinds={filter.kinds} updateFilter={updateFilter} />
      <StatusChips statuses={filter.statuses} updateFilter={updateFilter} />
      <RowGroup flat>
        <Row
          label={t('filter.minRating')}
          trailing={
            <RatingInput
              size={26}
              rating={filter.minRating}
              onChange={minRating => updateFilter({ minRating })}
            />
          }
        />
        <ToggleRow
          label={t('filter.openComments')}
          checked={filter.hasOpenComments}
          onChange={hasOpenComments => updateFilter({ hasOpenComments })}
        />
      </RowGroup>
      <TagChips
        projectId={projectId}
        tags={filter.tags}
        updateFilter={updateFilter}
      />
      <FieldCriteria
        projectId={projectId}
        verdicts={filter.verdicts}
        uploaderIds={filter.uploaderIds}
        createdAt={filter.createdAt}
        durationSeconds={filter.durationSeconds}
        custom={filter.custom}
        updateFilter={updateFilter}
      />
    </>
  );
}

interface Props extends CriteriaProps {
  /** Undefined while assets are still loading. */
  matchCount: number | undefined;
  /** Offers to save an active filter as a collection. */
  canSave: boolean;
}

export function FilterSheet({
  matchCount,
  canSave,
  ...criteriaProps
}: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const sheetProps = useSheetProps('filter');
  const openSheet = useBrowserState(state => state.openSheet);
  const { filter, updateFilter } = criteriaProps;
  const isActive = filter.includeSubfolders || countActiveCriteria(filter) > 0;
  return (
    <Sheet
      isMenu
      {...sheetProps}
      title={t('filter.title')}
      action={
        isActive && (
          <Button
            variant="plain"
            label={t('filter.clear')}
            onPress={() => updateFilter(EMPTY_FILTER)}
          />
        )
      }
      footer={
        <View style={styles.footer}>
          {canSave && isActive && (
            <Button
              variant="outlined"
              icon="bookmark-add-outline"
              label={t('common:save')}
              aria-label={t('collection.create')}
              onPress={() => openSheet('newCollection')}
            />
          )}
          <Button
            label={
              matchCount === undefined || (matchCount === 0 && !isActive)
                ? t('common:done')
                : t('filter.show', { count: matchCount })
            }
            onPress={sheetProps.onClose}
            style={styles.showButton}
          />
        </View>
      }
    >
      <FilterCriteria {...criteriaProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACE.sm },
  showButton: { flex: 1 },
});
