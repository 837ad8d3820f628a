import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatProcessing } from '../../../../shared/format';
import { StageNotice, type NoticeAction } from './StageNotice';

export function ProcessingNotice({
  progress,
  retryAction,
}: {
  progress: number | null;
  retryAction?: NoticeAction;
}): ReactNode {
  const { t } = useTranslation('playback');
  return (
    <StageNotice
      title={formatProcessing(progress, t('states.processingTitle'))}
      message={t('states.processingMessage')}
      actions={[retryAction]}
    />
  );
}
