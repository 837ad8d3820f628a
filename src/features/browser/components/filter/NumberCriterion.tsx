import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import { z } from 'zod';
import {
  isOrderedRange,
  OPEN_RANGE,
  REVERSED_RANGE_MESSAGE,
  type Range,
} from '../../../../../domain/schemas/filters';
import { useSubmittedForm } from '../../../../shared/hooks/useSubmittedForm';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { FormField } from '../../../../shared/ui/FormField';
import { Sheet } from '../../../../shared/ui/Sheet';
import { formatRange } from '../../rangeText';
import { CriterionRow } from './CriterionRow';

/** How one kind of number is typed and shown. */
export interface NumberFormat {
  /** Parses blank text as null. */
  textSchema: z.ZodType<number | null, string>;
  formatNumber: (value: number) => string;
  keyboardType: KeyboardTypeOptions;
  placeholder?: string;
}

interface FormProps {
  range: Range<number>;
  format: NumberFormat;
  onChange: (range: Range<number>) => void;
}

function RangeForm({ range, format, onChange }: FormProps): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const { textSchema, formatNumber, ...inputProps } = format;
  const formatBound = (bound: number | null): string =>
    bound === null ? '' : formatNumber(bound);
  const { form, submitForm } = useSubmittedForm(
    z
      .object({ min: textSchema, max: textSchema })
      .refine(isOrderedRange, { path: ['max'], error: REVERSED_RANGE_MESSAGE }),
    { min: formatBound(range.min), max: formatBound(range.max) },
    async typedRange => onChange(typedRange),
  );
  return (
    <View style={styles.form}>
      <View style={styles.bounds}>
        {(['min', 'max'] as const).map(name => (
          <View key={name} style={styles.bound}>
            <FormField
              {...inputProps}
              control={form.control}
              name={name}
              label={t(`filter.range.${name}`)}
              onSubmitEditing={submitForm}
            />
          </View>
        ))}
      </View>
      <Button label={t('common:done')} onPress={submitForm} />
    </View>
  );
}

export function NumberCriterion({
  label,
  range,
  format,
  onChange,
}: FormProps & { label: string }): ReactNode {
  return (
    <CriterionRow
      label={label}
      summary={formatRange(range, format.formatNumber)}
      onClear={() => onChange(OPEN_RANGE)}
      renderEditor={sheetProps => (
        <Sheet {...sheetProps}>
          <RangeForm
            range={range}
            format={format}
            onChange={typedRange => {
              sheetProps.onClose();
              onChange(typedRange);
            }}
          />
        </Sheet>
      )}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  bounds: { flexDirection: 'row', gap: SPACE.sm },
  bound: { flex: 1 },
});
