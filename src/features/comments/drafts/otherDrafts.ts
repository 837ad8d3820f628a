import { findKey } from 'es-toolkit';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { findVersion, findVersionAsset } from '../../../../domain/versions';
import type { RecordTable } from '../../../sync/recordTable';
import { isDraftEmpty, type Draft } from './drafts';

/** The id of another version of `asset` that has a draft. It may be one that no asset has any more. */
export function findOtherDraftVersionId(
  drafts: Record<string, Draft>,
  { asset, version }: { asset: Asset; version: Version },
  projectAssets: RecordTable<Asset>,
): string | undefined {
  const belongsToAsset = (draft: Draft, versionId: string): boolean =>
    findVersion(asset, versionId) !== undefined ||
    (draft.assetId === asset.id &&
      !findVersionAsset(projectAssets.values(), versionId));
  return findKey(
    drafts,
    (draft, versionId) =>
      versionId !== version.versionId &&
      !isDraftEmpty(draft) &&
      belongsToAsset(draft, versionId),
  );
}
