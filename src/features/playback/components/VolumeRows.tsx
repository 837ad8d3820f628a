import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/device';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { PreferenceRow } from '../../../shared/preferences/PreferenceRow';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { MUTE_PREFERENCE, VOLUME_PREFERENCE } from '../preferences';
import { VolumeSlider } from './transport/VolumeSlider';

/** A phone has volume buttons, so a narrow window shows the slider only to undo a lowered volume. */
export function VolumeRows(): ReactNode {
  const { t } = useTranslation('playback');
  const { isVolumeLocked } = useDevice();
  const isTablet = useIsTablet();
  const [percent] = usePreference(VOLUME_PREFERENCE);
  const [wasLowered] = useState(percent < 100);
  return (
    <RowGroup flat>
      <PreferenceRow
        icon="volume-off-outline"
        label={t('mute')}
        preference={MUTE_PREFERENCE}
      />
      {!isVolumeLocked && (isTablet || wasLowered) && (
        <Row
          icon="volume-up-outline"
          label={t('volume')}
          trailing={<VolumeSlider />}
        />
      )}
    </RowGroup>
  );
}
