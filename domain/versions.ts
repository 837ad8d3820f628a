import { canDeleteItem, type ProjectPermission } from './permissions';
import type { Asset, Version } from './schemas/assets';

/** Newest first. */
export function listVersions(asset: Asset): Version[] {
  return [asset, ...asset.olderVersions];
}

/** The versions of `asset` before `version`, newest first. */
export function listEarlierVersions(asset: Asset, version: Version): Version[] {
  return asset.olderVersions.filter(
    ({ versionNumber }) => versionNumber < version.versionNumber,
  );
}

/** The version `versionId` of `asset`, or the newest when no id is given. */
export function findVersion(
  asset: Asset,
  versionId: string | undefined,
): Version | undefined {
  return versionId === undefined
    ? asset
    : listVersions(asset).find(version => version.versionId === versionId);
}

/** Stacking and unstacking move a version between assets. */
export function findVersionAsset(
  assets: readonly Asset[],
  versionId: string,
): Asset | undefined {
  return assets.find(asset => findVersion(asset, versionId));
}

/** Whoever may delete the whole asset may remove a version of it, and so may the version's uploader. */
export function canRemoveVersion(
  actor: { userId: string | null; permissions: readonly ProjectPermission[] },
  assetUploaderId: string | null,
  versionUploaderId: string | null,
): boolean {
  const { userId, permissions } = actor;
  return canDeleteItem(
    permissions,
    userId !== null && [assetUploaderId, versionUploaderId].includes(userId),
  );
}

/** The name that `version` downloads under. */
export function getVersionName(asset: Asset, version: Version): string {
  return version.versionName ?? asset.name;
}
