import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { Banner } from '../../../shared/ui/Banner';
import { selectUnsentEditCount } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('connection');
  const isOnline = useIsOnline();
  const count = useSyncState(selectUnsentEditCount);
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message={count > 0 ? t('offlineWithChanges', { count }) : t('offline')}
    />
  );
}
