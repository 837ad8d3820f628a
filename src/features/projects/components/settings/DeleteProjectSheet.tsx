import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../../../../domain/schemas/projects';
import { getErrorMessage } from '../../../../shared/api/requestError';
import { useApi } from '../../../../shared/api/viewerContext';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useSync } from '../../../../sync/syncContext';
import type { DialogProps } from '../../../../shared/hooks/useDialog';
import { PurgeSheet } from '../../../folders/components/PurgeSheet';
import {
  deleteProject,
  fetchProjectPurgeImpact,
  restoreProject,
} from '../../api/closingApi';

export function DeleteProjectSheet({
  visible,
  input: { id, name },
  onAnswer,
}: DialogProps<Project, never>): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const api = useApi();
  const sync = useSync();
  const navigation = useNavigation();
  const showToast = useShowToast();

  const undoDeletion = (): void => {
    restoreProject(api, id, { restoreShares: true })
      .then(() => sync.refreshOverview())
      .catch(error => showToast({ message: getErrorMessage(error) }));
  };

  return (
    <PurgeSheet
      isDeferred
      visible={visible}
      title={t('deletion.title', { name })}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      target={id}
      fetchImpact={() => fetchProjectPurgeImpact(api, id)}
      onConfirm={async () => {
        await deleteProject(api, id);
        navigation.navigate(
          'Tabs',
          { screen: 'ProjectsTab', params: { screen: 'Projects', pop: true } },
          { pop: true },
        );
        await sync.refreshOverview();
        showToast({
          message: t('deletion.done', { name }),
          action: { label: t('common:undo'), onPress: undoDeletion },
        });
      }}
      onClose={() => onAnswer(null)}
    />
  );
}
