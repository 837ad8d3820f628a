import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';

function getHost(url: string): string {
  try {
    return new URL(url).host;
  } catch {
    return url;
  }
}

interface Props {
  /** Null while the sheet is closed. */
  url: string | null;
  onClose: () => void;
}

/** Shows a web page under the host that it currently comes from. */
export function LinkSheet({ url, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { linkViewer } = useDevice();
  const [navigatedUrl, setNavigatedUrl] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const resetPage = (): void => {
    setNavigatedUrl(null);
    setHasFailed(false);
  };

  return (
    <Sheet
      layout="fill"
      visible={url !== null}
      title={getHost(navigatedUrl ?? url ?? '')}
      action={<Button variant="plain" label={t('done')} onPress={onClose} />}
      onClose={onClose}
      onClosed={resetPage}
    >
      {hasFailed && (
        <EmptyState
          icon="error-outline"
          title={t('link.failedTitle')}
          message={t('link.failedMessage')}
          action={{
            label: t('retry'),
            icon: 'refresh',
            onPress: resetPage,
          }}
        />
      )}
      {!hasFailed && url !== null && linkViewer.kind === 'embedded' && (
        <linkViewer.WebPage
          url={url}
          onNavigate={setNavigatedUrl}
          onError={() => setHasFailed(true)}
        />
      )}
    </Sheet>
  );
}
