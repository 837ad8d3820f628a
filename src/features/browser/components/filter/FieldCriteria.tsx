import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { durationTextSchema } from '../../../../../domain/durationText';
import { VERDICTS } from '../../../../../domain/schemas/assets';
import type { AssetFilter } from '../../../../../domain/schemas/filters';
import { formatClock } from '../../../../../domain/timeFormat';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import {
  useProjectFields,
  useProjectPeople,
} from '../../../../sync/overviewHooks';
import { toDayRange, toInstantRange } from '../../dayRange';
import type { FilterControls } from '../../hooks/useQueryControls';
import { ChoiceCriterion } from './ChoiceCriterion';
import { CustomFieldCriterion } from './CustomFieldCriterion';
import { DateCriterion } from './DateCriterion';
import { NumberCriterion, type NumberFormat } from './NumberCriterion';

const DURATION_FORMAT: NumberFormat = {
  textSchema: durationTextSchema,
  formatNumber: seconds => formatClock(seconds * 1000),
  // The numeric keypads have no colon.
  keyboardType: 'numbers-and-punctuation',
  placeholder: 'mm:ss',
};

interface Props
  extends
    Pick<
      AssetFilter,
      'verdicts' | 'uploaderIds' | 'createdAt' | 'durationSeconds' | 'custom'
    >,
    Pick<FilterControls, 'updateFilter'> {
  projectId: string;
}

/** The criteria that open an editor: verdict, uploader, date, duration and every custom field. */
export function FieldCriteria({
  projectId,
  verdicts,
  uploaderIds,
  createdAt,
  durationSeconds,
  custom,
  updateFilter,
}: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const { visibleItems: fields, moreButton } = useLimitedList(
    useProjectFields(projectId),
  );
  const people = useProjectPeople(projectId).map(({ id, displayName }) => ({
    id,
    label: displayName,
  }));
  return (
    <RowGroup flat title={t('view.fields')}>
      <ChoiceCriterion
        label={t('fields.verdict')}
        choices={VERDICTS.map(id => ({
          id,
          label: t(`common:verdicts.${id}`),
        }))}
        chosenIds={verdicts}
        onChange={ids => updateFilter({ verdicts: ids })}
      />
      <ChoiceCriterion
        label={t('fields.uploader')}
        choices={people}
        chosenIds={uploaderIds}
        onChange={ids => updateFilter({ uploaderIds: ids })}
      />
      <DateCriterion
        label={t('fields.date')}
        range={toDayRange(createdAt)}
        onChange={range => updateFilter({ createdAt: toInstantRange(range) })}
      />
      <NumberCriterion
        label={t('fields.duration')}
        format={DURATION_FORMAT}
        range={durationSeconds}
        onChange={range => updateFilter({ durationSeconds: range })}
      />
      {fields.map(field => (
        <CustomFieldCriterion
          key={field.id}
          field={field}
          criterion={custom[field.id]}
          people={people}
          onChange={criterion =>
            updateFilter({
              custom: criterion
                ? { ...custom, [field.id]: criterion }
                : omit(custom, [field.id]),
            })
          }
        />
      ))}
      {moreButton}
    </RowGroup>
  );
}
