import type { Asset, Version } from '../../../../domain/schemas/assets';
import { findVersion } from '../../../../domain/versions';
import { useAsset } from '../../../sync/recordHooks';
import type { AssetSelection } from './useAssetSelection';

export type ListScope = Pick<AssetSelection, 'projectId' | 'locations'>;

/** Any asset of the Player's list, and the version that it would open on. */
export function useListedAsset(
  { projectId, locations }: ListScope,
  assetId: string | undefined,
): { asset: Asset | undefined; version: Version | undefined } {
  const location = assetId ? locations?.[assetId] : undefined;
  const asset = useAsset(location?.projectId ?? projectId, assetId);
  return {
    asset,
    version: asset && (findVersion(asset, location?.versionId) ?? asset),
  };
}
