import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/device';
import { Banner } from '../../../shared/ui/Banner';
import { selectUnsentEditCount } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';

/** Says which side to update while the app's protocol differs from the server's. */
export function ProtocolBanner(): ReactNode {
  const { t } = useTranslation('connection');
  const { reloadPage } = useDevice();
  const error = useSyncState(state => state.overviewError);
  const count = useSyncState(selectUnsentEditCount);
  if (!error?.isProtocolMismatch) {
    return null;
  }
  const updateApp = error.code === 'app_outdated' ? reloadPage : undefined;
  const advice = updateApp ? t('reloadToUpdate') : error.message;
  return (
    <Banner
      icon="refresh"
      message={count > 0 ? t('changesKept', { advice, count }) : advice}
      onPress={updateApp}
    />
  );
}
