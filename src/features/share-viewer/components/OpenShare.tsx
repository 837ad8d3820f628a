import { lazy, Suspense, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import type { SharePage } from '../../../../domain/schemas/visits';
import { mapAssetFolderIds } from '../../../../domain/shareFolders';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { Banner } from '../../../shared/ui/Banner';
import { Gallery } from '../../../shared/ui/gallery/Gallery';
import { SendFilesCard } from '../../../shared/ui/gallery/SendFilesCard';
import { Header } from '../../../shared/ui/Header';
import { LayeredScreens } from '../../../shared/ui/LayeredScreens';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { selectLinkedAsset } from '../../../sync/linkedAsset';
import { useProject } from '../../../sync/overviewHooks';
import { useProjectLoad } from '../../../sync/recordHooks';
import { useSync, useSyncState } from '../../../sync/syncContext';
import { ConnectionBanner } from '../../connection/components/ConnectionBanner';
import { useDirectLinkNotice } from '../hooks/useDirectLinkNotice';
import { useGalleryActions } from '../hooks/useGalleryActions';
import { useGalleryItems } from '../hooks/useGalleryItems';
import { useShareRefresh } from '../hooks/useShareRefresh';
import { useLink } from '../linkContext';
import { SendFilesScreen } from '../uploads/SendFilesScreen';
import { useVisitUploads } from '../uploads/VisitUploadsProvider';
import { EmptyShare } from './EmptyShare';
import { GalleryFooter } from './GalleryFooter';
import { LoadingView } from './LoadingView';

const importPlayer = (): Promise<typeof import('./VisitorPlayer')> =>
  import('./VisitorPlayer');
const Player = lazy(async () => ({
  default: (await importPlayer()).VisitorPlayer,
}));

export function OpenShare({ page }: { page: SharePage }): ReactNode {
  const { t } = useTranslation('shareViewer');
  const { projectId } = page;
  const {
    target,
    folderId,
    isActive = true,
    onTargetChange,
    onFolderChange,
    onClose,
  } = useLink();
  const sync = useSync();
  const { isComplete, error } = useProjectLoad(projectId);
  const project = useProject(projectId);
  const isLoaded = project !== undefined && isComplete;
  const linked = useSyncState(
    useShallow(state => target && selectLinkedAsset(state, projectId, target)),
  );
  const items = useGalleryItems(page);
  const actions = useGalleryActions(projectId);
  const uploadStatus = useVisitUploads().status;
  const [isSending, setIsSending] = useState(false);
  const openFolder = page.folders.find(folder => folder.id === folderId);
  const goUp = (): void => onFolderChange(openFolder?.parentId ?? null);

  useHardwareBack(
    isActive && Boolean(openFolder) && !target && !isSending,
    goUp,
  );
  useShareRefresh();
  useDirectLinkNotice();
  useEffect(() => {
    if (isLoaded) {
      // A failure shows when the Player is opened.
      importPlayer().catch(() => {});
    }
  }, [isLoaded]);

  const header = onClose ? (
    <Header title={null} onBack={openFolder ? goUp : onClose} />
  ) : (
    <ConnectionBanner />
  );
  if (!isLoaded) {
    return error ? (
      <Screen>
        {header}
        <LoadFailure error={error} onRetry={() => sync.refreshAll()} />
      </Screen>
    ) : (
      <LoadingView />
    );
  }
  if (items.length === 0) {
    return <EmptyShare page={page} project={project} header={header} />;
  }

  // The Player moves through the folder of its asset.
  const folderIds = mapAssetFolderIds(page.folders);
  const assetIds = items
    .map(item => item.asset.id)
    .filter(id => folderIds.get(id) === folderIds.get(linked?.assetId ?? ''));
  const closePlayer = (): void => onTargetChange(null);
  const player = linked && assetIds.includes(linked.assetId) && (
    <Suspense
      fallback={
        <Screen>
          <LoadingView />
        </Screen>
      }
    >
      <Player
        projectId={projectId}
        assetIds={assetIds}
        initialAssetId={linked.assetId}
        initialVersionId={linked.versionId}
        initialCommentId={linked.commentId}
        isActive={isActive}
        onAssetChange={assetId => onTargetChange({ assetId })}
        onClose={closePlayer}
      />
    </Suspense>
  );
  const closeSender = (): void => setIsSending(false);
  const sender = isSending && (
    <SendFilesScreen
      page={page}
      bar={<Header title={t('uploads.title')} onBack={closeSender} />}
    />
  );
  const offersUploads =
    project.permissions.includes('upload') || Boolean(uploadStatus);
  return (
    <LayeredScreens
      overlay={player || sender}
      onCloseOverlay={player ? closePlayer : closeSender}
    >
      <Screen>
        {header}
        {project.archived && (
          <Banner tone="info" icon="archive-outline" message={t('archived')} />
        )}
        <Gallery
          page={page}
          items={items}
          actions={actions}
          folderId={folderId}
          onOpenFolder={onFolderChange}
          intro={
            offersUploads &&
            !openFolder && (
              <SendFilesCard
                status={uploadStatus}
                onPress={() => setIsSending(true)}
              />
            )
          }
          footer={<GalleryFooter isArchived={project.archived} />}
        />
      </Screen>
    </LayeredScreens>
  );
}
