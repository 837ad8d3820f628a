import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProjectUsage } from '../../../../../domain/schemas/storage';
import { cacheKeys } from '../../../../shared/api/cacheKeys';
import { useApi } from '../../../../shared/api/viewerContext';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { useSync } from '../../../../sync/syncContext';
import type { DialogProps } from '../../../../shared/hooks/useDialog';
import { PurgeSheet } from '../../../folders/components/PurgeSheet';
import {
  fetchProjectPurgeImpact,
  purgeProject,
  restoreProject,
} from '../../api/closingApi';
import { LinkSwitch } from '../settings/LinkSwitch';

type Props = DialogProps<ProjectUsage, never>;

export function RestoreProjectSheet({
  visible,
  input: { id, name },
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation('projects');
  const api = useApi();
  const sync = useSync();
  const queryClient = useQueryClient();
  const [restoreShares, setRestoreShares] = useState(false);
  return (
    <ConfirmSheet
      visible={visible}
      title={t('settings.restoreTitle', { name })}
      message={t('deletion.restoreMessage')}
      confirmLabel={t('settings.restore')}
      onConfirm={async () => {
        await restoreProject(api, id, { restoreShares });
        await Promise.all([
          sync.refreshOverview(),
          queryClient.invalidateQueries({ queryKey: cacheKeys.storage }),
        ]);
      }}
      onClose={() => onAnswer(null)}
    >
      <LinkSwitch
        projectId={id}
        purpose="restore"
        checked={restoreShares}
        onChange={setRestoreShares}
      />
    </ConfirmSheet>
  );
}

export function PurgeProjectSheet({
  visible,
  input: { id, name },
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation(['projects', 'folders']);
  const api = useApi();
  const queryClient = useQueryClient();
  return (
    <PurgeSheet
      visible={visible}
      title={t('folders:purge.title', { subject: name })}
      message={t('deletion.purgeMessage')}
      confirmLabel={t('folders:purge.action')}
      target={id}
      fetchImpact={() => fetchProjectPurgeImpact(api, id)}
      onConfirm={async () => {
        await purgeProject(api, id);
        await queryClient.invalidateQueries({ queryKey: cacheKeys.storage });
      }}
      onClose={() => onAnswer(null)}
    />
  );
}
