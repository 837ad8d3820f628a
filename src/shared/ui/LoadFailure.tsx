import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../api/requestError';
import { EmptyState } from './EmptyState';

export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { isUnreachable, message } = toRequestError(error);
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'error-outline'}
      title={t(isUnreachable ? 'errors.offlineTitle' : 'errors.loadFailed')}
      message={message}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
