import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { useShowToast } from '../../../shared/ui/Toast';
import { useOfflineState, useOfflineLibrary } from '../transfersContext';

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
        <Button
          compact
          variant="outlined"
          icon="refresh"
          label={t('common:retry')}
          aria-label={t('uploads.retryFile', { name })}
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
