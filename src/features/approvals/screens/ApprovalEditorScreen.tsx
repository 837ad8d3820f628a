import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { omitJoinedCaptionFiles } from '../../../../domain/captionFiles';
import { chooseVersionTitle } from '../../../../domain/versionNames';
import { findAssetList } from '../../../shared/navigation/assetLists';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { usePermissions } from '../../../sync/overviewHooks';
import { useProjectLoad } from '../../../sync/recordHooks';
import { selectAssets } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { ApprovalEditor } from '../components/editor/ApprovalEditor';
import { useApprovalRequest, useCandidates } from '../hooks/useApprovalQueries';

export function ApprovalEditorScreen({
  route,
}: ScreenProps<'ApprovalEditor'>): ReactNode {
  const { t } = useTranslation('approvals');
  const { projectId, requestId, assetListId } = route.params;
  const goBack = useGoBack();
  const canShare = usePermissions(projectId).includes('manageShares');
  const requestQuery = useApprovalRequest(requestId);
  const candidateQuery = useCandidates(projectId);
  useProjectLoad(projectId);
  const [assetIds] = useState(() => findAssetList(assetListId)?.assetIds ?? []);
  const assets = useSyncState(
    useShallow(state =>
      omitJoinedCaptionFiles(
        assetIds.flatMap(id => selectAssets(state, projectId).get(id) ?? []),
      ),
    ),
  );

  const request = requestQuery.data;
  const files =
    request?.versions ??
    assets.map(({ name, versionName, versionNumber }) => ({
      name: chooseVersionTitle(name, versionName),
      versionNumber,
    }));
  const [firstFile] = files;
  const subtitle =
    files.length > 1
      ? t('fileCount', { count: files.length })
      : firstFile &&
        `${firstFile.name} · ${t('version', { number: firstFile.versionNumber })}`;

  const renderContent = (): ReactNode => {
    if (firstFile && candidateQuery.data) {
      return (
        <ApprovalEditor
          request={request}
          assets={assets}
          candidates={candidateQuery.data.items}
          hasWatermarkedLink={candidateQuery.data.hasWatermarkedLink}
          canShare={canShare}
        />
      );
    }
    if (!requestId && !firstFile) {
      return (
        <EmptyState
          icon="checklist"
          title={t('editor.noFilesTitle')}
          message={t('editor.noFilesMessage')}
        />
      );
    }
    const failedQuery = [requestQuery, candidateQuery].find(
      ({ error }) => error,
    );
    return failedQuery ? (
      <LoadFailure error={failedQuery.error} onRetry={failedQuery.refetch} />
    ) : (
      <SettingsSkeleton />
    );
  };
  return (
    <Screen>
      <Header
        title={t(requestId ? 'editor.editTitle' : 'editor.title')}
        subtitle={subtitle}
        onBack={goBack}
      />
      {renderContent()}
    </Screen>
  );
}
