import type { Asset, Version } from './schemas/assets';

/** Newest first. */
export function listVersions(asset: Asset): Version[] {
  return [asset, ...asset.olderVersions];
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
