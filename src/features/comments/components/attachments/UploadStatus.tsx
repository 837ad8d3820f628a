import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../../shared/api/viewerContext';
import { ProgressBar } from '../../../../shared/ui/ProgressBar';
import { Text } from '../../../../shared/ui/Text';
import { useSync } from '../../../../sync/syncContext';

export function UploadStatus({ commentId }: { commentId: string }): ReactNode {
  const { t } = useTranslation('comments');
  const isOnline = useIsOnline();
  const fraction = useStore(useSync().uploadProgress, progress =>
    progress.commentId === commentId ? progress.fraction : 0,
  );
  return isOnline ? (
    <ProgressBar label={t('attachments.uploading')} fraction={fraction} />
  ) : (
    <Text size={12} color="inkSoft">
      {t('attachments.waiting')}
    </Text>
  );
}
