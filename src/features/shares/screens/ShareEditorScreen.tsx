import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findAssetList } from '../../../shared/navigation/assetLists';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { useProject } from '../../../sync/overviewHooks';
import { useProjectLoad } from '../../../sync/recordHooks';
import { useSync } from '../../../sync/syncContext';
import { useHasPulled } from '../../../sync/useHasPulled';
import { ShareEditor } from '../components/editor/ShareEditor';
import { useShareDetails } from '../hooks/useShareQueries';

export function ShareEditorScreen({
  route,
}: ScreenProps<'ShareEditor'>): ReactNode {
  const { t } = useTranslation('shares');
  const { projectId, shareId, assetListId, folderId } = route.params;
  const goBack = useGoBack();
  const sync = useSync();
  const project = useProject(projectId);
  const projectLoad = useProjectLoad(projectId);
  const { data: share, error: shareError, refetch } = useShareDetails(shareId);

  // The editor takes a missing asset for a deleted one, which a stale cache would make untrue.
  const hasPulled = useHasPulled(projectId);

  const header = (
    <Header
      title={t(shareId ? 'editor.editTitle' : 'newShare')}
      subtitle={project?.name}
      onBack={goBack}
    />
  );
  if (project && !project.permissions.includes('manageShares')) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon="lock-outline"
          title={t('forbidden.title')}
          message={t('forbidden.message')}
        />
      </Screen>
    );
  }
  if (project && projectLoad.hasRecords && (!shareId || (share && hasPulled))) {
    return (
      <ShareEditor
        key={`${shareId} ${assetListId} ${folderId}`}
        header={header}
        project={project}
        currentShare={share}
        initialAssetIds={findAssetList(assetListId)?.assetIds ?? []}
        initialFolderId={folderId}
      />
    );
  }
  const error = shareError ?? projectLoad.error;
  return (
    <Screen>
      {header}
      {error ? (
        <LoadFailure
          error={error}
          onRetry={() => (shareError ? refetch() : sync.pullProject(projectId))}
        />
      ) : (
        <SettingsSkeleton />
      )}
    </Screen>
  );
}
