import { lazy, Suspense, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import type { SharePage } from '../../../../domain/schemas/shares';
import { Banner } from '../../../shared/ui/Banner';
import { Gallery } from '../../../shared/ui/gallery/Gallery';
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
import { GalleryFooter } from './GalleryFooter';
import { LoadingView } from './LoadingView';
import { NoticePage } from './NoticePage';

const importPlayer = (): Promise<typeof import('../../player/Player')> =>
  import('../../player/Player');
const Player = lazy(async () => ({ default: (await importPlayer()).Player }));

export function OpenShare({ page }: { page: SharePage }): ReactNode {
  const { t } = useTranslation('shareViewer');
  const { projectId } = page;
  const { target, isActive, onTargetChange, onClose } = useLink();
  const sync = useSync();
  const { isComplete, error } = useProjectLoad(projectId);
  const project = useProject(projectId);
  const isLoaded = project !== undefined && isComplete;
  const linked = useSyncState(
    useShallow(state => target && selectLinkedAsset(state, projectId, target)),
  );
  const items = useGalleryItems(page);
  const actions = useGalleryActions(projectId);

  useShareRefresh();
  useDirectLinkNotice();
  useEffect(() => {
    if (isLoaded) {
      // A failure shows when the Player is opened.
      importPlayer().catch(() => {});
    }
  }, [isLoaded]);

  const header = onClose ? (
    <Header title={null} onBack={onClose} />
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
    return (
      <NoticePage title={t('emptied.title')} message={t('emptied.message')} />
    );
  }

  const assetIds = items.map(item => item.asset.id);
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
  return (
    <LayeredScreens overlay={player} onCloseOverlay={closePlayer}>
      <Screen>
        {header}
        {project.archived && (
          <Banner tone="info" icon="archive-outline" message={t('archived')} />
        )}
        <Gallery
          page={page}
          items={items}
          actions={actions}
          footer={<GalleryFooter isArchived={project.archived} />}
        />
      </Screen>
    </LayeredScreens>
  );
}
