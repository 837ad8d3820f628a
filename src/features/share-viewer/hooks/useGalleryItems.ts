import type { SharePage } from '../../../../domain/schemas/shares';
import { resolveVerdict } from '../../../../domain/shareRules';
import { useViewer } from '../../../shared/api/viewerContext';
import type { GalleryItem } from '../../../shared/ui/gallery/galleryItem';
import {
  selectAssetDecisions,
  selectAssets,
  selectOpenThreadCount,
} from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import {
  findCurrentDecision,
  listCurrentDecisions,
} from '../../player/decisions';

/** The share's assets in the sender's order. The verdict omits decisions that the server lacks. */
export function useGalleryItems({
  projectId,
  assetIds,
}: SharePage): GalleryItem[] {
  const { authorId } = useViewer().author;
  const state = useSyncState(syncState => syncState);
  const assets = selectAssets(state, projectId);
  return assetIds
    .flatMap(assetId => assets.get(assetId) ?? [])
    .map(asset => {
      const decisions = selectAssetDecisions(state, projectId, asset.id);
      const sentDecisions = decisions.filter(decision => !decision.isPending);
      const ownDecision = findCurrentDecision(
        decisions,
        asset.versionId,
        authorId,
      );
      return {
        asset,
        threadCount: selectOpenThreadCount(state, asset),
        verdict: resolveVerdict(
          listCurrentDecisions(sentDecisions, asset.versionId),
        ),
        isApprovedByViewer: ownDecision?.status === 'approved',
        isPending: ownDecision?.isPending ?? false,
      };
    });
}
