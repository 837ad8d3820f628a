import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FallbackActions } from './pageProps';
import { StageNotice } from './StageNotice';

interface Props extends FallbackActions {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function LoadFailureNotice({
  title,
  message,
  onRetry,
  exportAction,
  rebuildAction,
}: Props): ReactNode {
  const { t } = useTranslation(['playback', 'common']);
  return (
    <StageNotice
      icon="error-outline"
      title={title}
      message={message}
      actions={[
        { label: t('common:retry'), icon: 'refresh', onPress: onRetry },
        // Three buttons with full labels are wider than a small phone.
        rebuildAction && { ...rebuildAction, label: t('rebuild.shortAction') },
        exportAction,
      ]}
    />
  );
}
