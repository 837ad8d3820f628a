import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isOrderedRange,
  OPEN_RANGE,
  type Range,
} from '../../../../../domain/schemas/filters';
import { useDevice } from '../../../../shared/device/device';
import { formatDate } from '../../../../shared/format';
import { Button } from '../../../../shared/ui/Button';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Sheet } from '../../../../shared/ui/Sheet';
import { formatRange } from '../../rangeText';
import { CriterionRow } from './CriterionRow';

interface Props {
  label: string;
  /** Of `YYYY-MM-DD` dates. */
  range: Range<string>;
  onChange: (range: Range<string>) => void;
}

export function DateCriterion({ label, range, onChange }: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const { DatePicker } = useDevice();

  const setBound = (name: keyof Range<string>, date: string | null): void => {
    const changed = { ...range, [name]: date };
    // As in a calendar, a bound that passes the other one takes it along.
    onChange(isOrderedRange(changed) ? changed : { min: date, max: date });
  };

  const renderBound = (name: keyof Range<string>): ReactNode => (
    <CriterionRow
      label={t(`filter.range.${name}`)}
      summary={range[name] === null ? '' : formatDate(range[name])}
      onClear={() => setBound(name, null)}
      renderEditor={pickerProps => (
        <DatePicker
          {...pickerProps}
          value={range[name]}
          onSelect={date => setBound(name, date)}
        />
      )}
    />
  );

  return (
    <CriterionRow
      label={label}
      summary={formatRange(range, formatDate)}
      onClear={() => onChange(OPEN_RANGE)}
      renderEditor={sheetProps => (
        <Sheet
          {...sheetProps}
          footer={
            <Button label={t('common:done')} onPress={sheetProps.onClose} />
          }
        >
          <RowGroup flat>
            {renderBound('min')}
            {renderBound('max')}
          </RowGroup>
        </Sheet>
      )}
    />
  );
}
