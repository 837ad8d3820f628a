import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFieldOptions } from '../../../../../domain/fieldOptions';
import { isBounded } from '../../../../../domain/filtering';
import { numberTextSchema } from '../../../../../domain/numberText';
import type { FieldDefinition } from '../../../../../domain/schemas/fields';
import {
  filterTextSchema,
  OPEN_RANGE,
  type FieldCriterion,
} from '../../../../../domain/schemas/filters';
import { PromptSheet } from '../../../../shared/ui/PromptSheet';
import { NUMBER_KEYBOARD } from '../../../fields/components/FieldValueEditor';
import { ChoiceCriterion, type Choice } from './ChoiceCriterion';
import { CriterionRow } from './CriterionRow';
import { DateCriterion } from './DateCriterion';
import { NumberCriterion, type NumberFormat } from './NumberCriterion';

const PLAIN_NUMBER_FORMAT: NumberFormat = {
  textSchema: numberTextSchema,
  formatNumber: String,
  keyboardType: NUMBER_KEYBOARD,
};
const wordsSchema = filterTextSchema.trim();

interface Props {
  field: FieldDefinition;
  criterion: FieldCriterion | undefined;
  people: Choice<string>[];
  /** Null removes the criterion. */
  onChange: (criterion: FieldCriterion | null) => void;
}

/** The criterion that suits the field's type. */
export function CustomFieldCriterion({
  field,
  criterion,
  people,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation(['browser', 'fields', 'common']);
  const label = field.name;
  switch (field.type) {
    case 'select':
    case 'user': {
      const isSelect = field.type === 'select';
      return (
        <ChoiceCriterion<string | null>
          label={label}
          choices={[
            ...(isSelect ? listFieldOptions(field) : people),
            { id: null, label: t('fields:noValue') },
          ]}
          chosenIds={criterion?.type === 'anyOf' ? criterion.ids : []}
          missingLabel={isSelect ? t('filter.deletedOption') : undefined}
          onChange={ids =>
            onChange(ids.length > 0 ? { type: 'anyOf', ids } : null)
          }
        />
      );
    }
    case 'number':
      return (
        <NumberCriterion
          label={label}
          format={PLAIN_NUMBER_FORMAT}
          range={criterion?.type === 'number' ? criterion.range : OPEN_RANGE}
          onChange={range =>
            onChange(isBounded(range) ? { type: 'number', range } : null)
          }
        />
      );
    case 'date':
      return (
        <DateCriterion
          label={label}
          range={criterion?.type === 'date' ? criterion.range : OPEN_RANGE}
          onChange={range =>
            onChange(isBounded(range) ? { type: 'date', range } : null)
          }
        />
      );
    case 'text': {
      const words = criterion?.type === 'words' ? criterion.text : '';
      return (
        <CriterionRow
          label={label}
          summary={words}
          onClear={() => onChange(null)}
          renderEditor={sheetProps => (
            <PromptSheet
              {...sheetProps}
              label={t('filter.words')}
              submitLabel={t('common:done')}
              initialText={words}
              schema={wordsSchema}
              onSubmit={text => onChange(text ? { type: 'words', text } : null)}
            />
          )}
        />
      );
    }
  }
}
