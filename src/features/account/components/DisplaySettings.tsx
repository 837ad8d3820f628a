import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TIME_FORMATS } from '../../../../domain/timeFormat';
import {
  APPEARANCE_PREFERENCE,
  APPEARANCES,
  TIME_FORMAT_PREFERENCE,
} from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { TintPicker } from './TintPicker';

const APPEARANCE_ICONS = {
  system: 'contrast',
  light: 'light-mode-outline',
  dark: 'dark-mode-outline',
} as const;

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'display' });
  const [appearance, setAppearance] = usePreference(APPEARANCE_PREFERENCE);
  const [timeFormat, setTimeFormat] = usePreference(TIME_FORMAT_PREFERENCE);
  const [openSheet, setOpenSheet] = useState<
    'appearance' | 'timeFormat' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup title={t('title')}>
        <Row
          chevron
          icon="contrast"
          label={t('appearance')}
          value={t(`appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <Row
          icon="palette-outline"
          label={t('tint')}
          trailing={<TintPicker />}
        />
        <Row
          chevron
          icon="timer-outline"
          label={t('timeFormat')}
          value={t(`timeFormats.${timeFormat}`)}
          onPress={() => setOpenSheet('timeFormat')}
        />
      </RowGroup>
      <MenuSheet
        visible={openSheet === 'appearance'}
        title={t('appearance')}
        items={APPEARANCES.map(option => ({
          label: t(`appearances.${option}`),
          icon: APPEARANCE_ICONS[option],
          selected: option === appearance,
          onSelect: () => setAppearance(option),
        }))}
        onClose={closeSheet}
      />
      <MenuSheet
        visible={openSheet === 'timeFormat'}
        title={t('timeFormat')}
        items={TIME_FORMATS.map(option => ({
          label: t(`timeFormats.${option}`),
          description: t(`timeFormatExamples.${option}`),
          selected: option === timeFormat,
          onSelect: () => setTimeFormat(option),
        }))}
        onClose={closeSheet}
      />
    </>
  );
}
