import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui/IconButton';
import { useShowToast } from '../../../shared/ui/Toast';
import { useOfflineState, useOfflineLibrary } from '../transfersContext';
import { RetryTransferButton } from './RetryTransferButton';

interface Props {
  /** Of a source, or of an asset that only its folder keeps, which has no Remove button. */
  id: string;
  name: string;
  canRetry: boolean;
}

export function KeptRowActions({ id, name, canRetry }: Props): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const showToast = useShowToast();
  const offlineLibrary = useOfflineLibrary();
  const isSource = useOfflineState(({ sources }) => sources.has(id));
  const releaseSource = (): Promise<void> =>
    offlineLibrary.releaseSources([id]).then(
      () => showToast({ message: t('offline.released', { count: 1 }) }),
      () => showToast({ message: t('common:errors.storeFailed') }),
    );
  return (
    <>
      {canRetry && (
        <RetryTransferButton
          name={name}
          onPress={() => offlineLibrary.retryDownloads()}
        />
      )}
      {isSource && (
        <IconButton
          icon="close"
          color="inkSoft"
          label={t('offline.removeAsset', { name })}
          onPress={releaseSource}
        />
      )}
    </>
  );
}
