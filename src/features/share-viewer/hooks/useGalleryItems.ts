import { findStandingDecision } from '../../../../domain/decisions';
import type { SharePage } from '../../../../domain/schemas/visits';
import { useViewer } from '../../../shared/api/viewerContext';
import type { GalleryItem } from '../../../shared/ui/gallery/galleryItem';
import {
  selectAssetDecisions,
  selectAssets,
  selectOpenThreadCount,
  selectProjectState,
} from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';

/** The share's assets in the sender's order. The verdict omits decisions that the server lacks. */
export function useGalleryItems({
  projectId,
  assetIds,
}: SharePage): GalleryItem[] {
  const { authorId } = useViewer().author;
  const state = useSyncState(syncState => syncState);
  const assets = selectAssets(state, projectId);
  const storedAssets = selectProjectState(state, projectId).assets;
  return assetIds
    .flatMap(assetId => assets.get(assetId) ?? [])
    .map(asset => {
      const decisions = selectAssetDecisions(state, projectId, asset.id).filter(
        ({ versionId }) => versionId === asset.versionId,
      );
      const { verdict, approval } = storedAssets.get(asset.id) ?? asset;
      return {
        asset,
        threadCount: selectOpenThreadCount(state, asset),
        verdict,
        approval,
        isApprovedByViewer:
          findStandingDecision(decisions, authorId)?.status === 'approved',
        isPending: decisions.some(({ isPending }) => isPending),
      };
    });
}
