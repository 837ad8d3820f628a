import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { useSyncState } from '../../../sync/syncContext';
import { OfflineBanner } from './OfflineBanner';

/** The notices under every header of the signed-in app. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation('connection');
  const navigation = useNavigation();
  const refusedCount = useSyncState(state => state.refusedEdits.length);
  return (
    <>
      <OfflineBanner />
      {refusedCount > 0 && (
        <Banner
          icon="error-outline"
          message={t('refusedCount', { count: refusedCount })}
          onPress={() => navigation.navigate('NotSent')}
        />
      )}
    </>
  );
}
