import { useWatch } from 'react-hook-form';
import type { Asset } from '../../../../domain/schemas/assets';
import type { ShareDetails } from '../../../../domain/schemas/shares';
import { sortByName } from '../../../../domain/sorting';
import { findVersion } from '../../../../domain/versions';
import { listNestedAssets } from '../../../sync/nestedAssets';
import { useFolders } from '../../../sync/recordHooks';
import { selectAssets } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import type { ShareFormControl } from '../shareForm';

/** An asset with the media fields of the version that the share will show. */
export type DraftAsset = Asset & {
  isLatest: boolean;
  /** Saving puts the asset's newest version on the share, whichever that is by then. */
  addsNewestVersion: boolean;
};

export function useDraftAssets(
  projectId: string,
  share: ShareDetails | undefined,
  control: ShareFormControl,
): DraftAsset[] {
  const assets = useSyncState(state => selectAssets(state, projectId));
  const folders = useFolders(projectId);
  const [content, chosenIds, folderId] = useWatch({
    control,
    name: ['content', 'assetIds', 'folderId'],
  });
  const listFollowedIds = (id: string): string[] =>
    id === share?.folderId
      ? share.assetIds
      : listNestedAssets({ folders, assets }, id, sortByName).map(
          asset => asset.id,
        );
  const followedIds =
    content === 'folder' && folderId ? listFollowedIds(folderId) : [];
  const assetIds = content === 'assets' ? chosenIds : followedIds;
  const updatedIds = useWatch({ control, name: 'updateToLatest' });
  const heldAssets = share ? [...share.assets, ...share.hiddenAssets] : [];
  const heldVersionIds = new Map(
    heldAssets
      .filter(({ id }) => !updatedIds.includes(id))
      .map(({ id, versionId }) => [id, versionId]),
  );
  return assetIds
    .flatMap(assetId => assets.get(assetId) ?? [])
    .map(asset => {
      const version = findVersion(asset, heldVersionIds.get(asset.id)) ?? asset;
      return {
        ...asset,
        ...version,
        isLatest: version === asset,
        addsNewestVersion: !heldVersionIds.has(asset.id),
      };
    });
}
