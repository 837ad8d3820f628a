import { findVersionAsset, listVersions } from '../../domain/versions';
import { selectAssets, selectComments } from './selectors';
import type { SyncState } from './state';

interface AssetLink {
  assetId: string;
  versionId?: string;
  commentId?: string;
}

/** Where a link leads now, if stacking or unstacking has moved what it names. Otherwise its own ids. */
export function selectLinkedAsset(
  state: SyncState,
  projectId: string,
  { assetId, versionId, commentId }: AssetLink,
): AssetLink {
  const assets = selectAssets(state, projectId);
  const comment = commentId
    ? selectComments(state, projectId).get(commentId)
    : undefined;
  const holderId =
    comment?.assetId ??
    (versionId && findVersionAsset(assets.values(), versionId)?.id);
  if (holderId || assets.get(assetId)) {
    return { assetId: holderId || assetId, versionId, commentId };
  }
  for (const asset of assets.values()) {
    const moved = listVersions(asset).find(({ formerAssetIds }) =>
      formerAssetIds?.includes(assetId),
    );
    if (moved) {
      return { assetId: asset.id, versionId: moved.versionId, commentId };
    }
  }
  return { assetId, versionId, commentId };
}
