import { formatISO } from 'date-fns/formatISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DatePickerProps, DateServices } from '../../shared/device/dates';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/theme';
import { Button } from '../../shared/ui/Button';
import { InlineError } from '../../shared/ui/InlineError';
import { Sheet } from '../../shared/ui/Sheet';

// A year typed as "27" arrives as 0027, so the range admits only four-digit years.
const MIN_DATE = '1000-01-01';
const MAX_DATE = '9999-12-31';

function DateForm({
  title,
  value,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation(['common', 'fields']);
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(
    () => value ?? formatISO(new Date(), { representation: 'date' }),
  );
  const [error, setError] = useState<string | null>(null);

  const submitDate = (): void => {
    if (date < MIN_DATE) {
      setError(t('fields:incompleteDate'));
      return;
    }
    onClose();
    onSelect(date);
  };

  const inputStyle = {
    minHeight: MIN_TOUCH_SIZE,
    padding: '0 12px',
    border: `1px solid ${error ? colors.rejected : colors.line}`,
    borderRadius: RADIUS.md,
    background: colors.well,
    color: colors.ink,
    colorScheme: scheme,
    fontFamily: 'inherit',
    fontSize: 16,
  };
  return (
    <View style={styles.form}>
      <input
        autoFocus
        type="date"
        aria-label={title}
        min={MIN_DATE}
        max={MAX_DATE}
        value={date}
        onChange={event => {
          setDate(event.target.value);
          setError(null);
        }}
        onKeyDown={event => event.key === 'Enter' && submitDate()}
        style={inputStyle}
      />
      <InlineError message={error} />
      <Button label={t('done')} onPress={submitDate} />
    </View>
  );
}

function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <DateForm {...props} />
    </Sheet>
  );
}

export const dateServices: DateServices = { DatePicker };

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
});
