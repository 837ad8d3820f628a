import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps, DateServices } from '../../shared/device/dates';
import { useTheme } from '../../shared/theme/theme';

function DatePicker({
  visible,
  value,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={visible}
      // Android reopens its dialog whenever this instant changes, so it is always a local midnight.
      date={value ? parseISO(value) : startOfToday()}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      buttonTextColorIOS={colors.tint}
      confirmTextIOS={t('done')}
      cancelTextIOS={t('cancel')}
      onConfirm={date => {
        onClose();
        onSelect(formatISO(date, { representation: 'date' }));
      }}
      onCancel={() => onClose()}
    />
  );
}

export const dateServices: DateServices = { DatePicker };
