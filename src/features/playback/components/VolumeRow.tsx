import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { Row } from '../../../shared/ui/Row';
import { VOLUME_PREFERENCE } from '../preferences';
import { VolumeSlider } from './transport/VolumeSlider';

/** A phone has volume buttons, so a narrow window shows this row only to undo a lowered volume. */
export function VolumeRow(): ReactNode {
  const { t } = useTranslation('playback');
  const isTablet = useIsTablet();
  const [percent] = usePreference(VOLUME_PREFERENCE);
  const [wasLowered] = useState(percent < 100);
  return (
    (isTablet || wasLowered) && (
      <Row
        icon="volume-up-outline"
        label={t('volume')}
        trailing={<VolumeSlider />}
      />
    )
  );
}
