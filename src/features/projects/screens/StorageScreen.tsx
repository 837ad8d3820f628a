import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { toRequestError } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { useSyncState } from '../../../sync/syncContext';
import { fetchWorkspaceUsage } from '../api/closingApi';
import { AdminsOnly } from '../components/AdminsOnly';
import { WorkspaceUsageView } from '../components/storage/WorkspaceUsageView';

export function StorageScreen({ route }: ScreenProps<'Storage'>): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'storage' });
  const api = useApi();
  const goBack = useGoBack();
  const { workspaceId } = route.params;
  const workspace = useSyncState(state =>
    state.overview?.workspaces.find(({ id }) => id === workspaceId),
  );
  // It counts every file, so it is fetched when the screen is shown, and not after each change.
  const {
    data: usage,
    error,
    refetch,
  } = useQuery({
    queryKey: [...cacheKeys.storage, workspaceId],
    queryFn: () => fetchWorkspaceUsage(api, workspaceId),
    enabled: useIsFocused(),
  });

  const renderBody = (): ReactNode => {
    if (error && toRequestError(error).isRefusal) {
      return <AdminsOnly title={t('unavailableTitle')} />;
    }
    if (usage?.projects.length === 0) {
      return (
        <EmptyState
          icon="dns-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      );
    }
    if (usage) {
      return <WorkspaceUsageView usage={usage} />;
    }
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <SettingsSkeleton />
    );
  };

  return (
    <Screen>
      <Header title={t('title')} subtitle={workspace?.name} onBack={goBack} />
      {renderBody()}
    </Screen>
  );
}
