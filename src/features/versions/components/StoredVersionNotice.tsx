import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { useStoredVersion } from '../../transfers/hooks/useStoredVersion';
import { useVersionSession } from '../sessionContext';

/** Offers the version that is kept offline, while a newer one on screen is not. */
export function StoredVersionNotice(): ReactNode {
  const { t } = useTranslation('transfers');
  const { asset, version, isComparing, selectVersion } = useVersionSession();
  const stored = useStoredVersion(asset);
  if (
    !stored ||
    !version ||
    isComparing ||
    stored.versionNumber >= version.versionNumber
  ) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="downloading"
      message={t('offline.openStoredVersion', {
        number: version.versionNumber,
        stored: stored.versionNumber,
      })}
      onPress={() => selectVersion(stored.versionId)}
    />
  );
}
