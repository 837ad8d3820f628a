import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PurgeRequest } from '../../../../domain/schemas/storage';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import type { DialogProps } from '../../../shared/hooks/useDialog';
import { fetchPurgeImpact, requestPurge } from '../api/trashApi';
import { PurgeSheet } from './PurgeSheet';

interface PurgeInput {
  projectId: string;
  title: string;
  request: PurgeRequest;
  onPurged: () => Promise<unknown>;
}

export function TrashPurgeSheet({
  visible,
  input,
  onAnswer,
}: DialogProps<PurgeInput, never>): ReactNode {
  const { t } = useTranslation('folders', { keyPrefix: 'purge' });
  const api = useApi();
  const showToast = useShowToast();
  const { projectId, title, request, onPurged } = input;
  return (
    <PurgeSheet
      visible={visible}
      title={title}
      message={t('message')}
      confirmLabel={t('action')}
      target={request}
      fetchImpact={() => fetchPurgeImpact(api, projectId, request)}
      onConfirm={async () => {
        const { purgedCount } = await requestPurge(api, projectId, request);
        await onPurged();
        showToast({ message: t(purgedCount > 0 ? 'done' : 'outdated') });
      }}
      onClose={() => onAnswer(null)}
    />
  );
}
