import {
  getNewestVersion,
  listVisibleVersions,
  type Model,
  type Person,
  type Share,
  type Version,
} from './model';

export function getFollowingShare({ shares }: Model) {
  return shares.find(share => share.folderVersions);
}

/** Call after `author` has added or moved versions. Only the admin may share. */
export function followFolder(model: Model, author: Person) {
  const { entries, folderVersions, autoUpdate } = getFollowingShare(model);
  for (const asset of model.assets) {
    const { versions } = asset;
    if (!asset.isInFollowedFolder) {
      versions.forEach(version => entries.delete(version));
      versions.forEach(version => folderVersions.delete(version));
      continue;
    }
    const newest = getNewestVersion(asset);
    const arrivals = versions.filter(version => !folderVersions.has(version));
    const isWanted =
      arrivals.length === versions.length ||
      (autoUpdate &&
        versions.some(version => entries.get(version)?.isHidden === false));
    const isAllowed = author.role === 'admin' && !newest.sender;
    if (arrivals.includes(newest) && isWanted && isAllowed) {
      entries.set(newest, { isHidden: false });
    }
    arrivals.forEach(version =>
      folderVersions.set(version, { isExcluded: false }),
    );
  }
}

export function setExcluded(
  share: Share,
  versions: Version[],
  isExcluded: boolean,
) {
  for (const version of versions) {
    Object.assign(share.folderVersions?.get(version) ?? {}, { isExcluded });
  }
}

export function listWaitingAssets(model: Model) {
  const share = getFollowingShare(model);
  const visibleVersions = listVisibleVersions(model, { share });
  return model.assets.filter(
    asset =>
      asset.isInFollowedFolder &&
      !asset.deletion &&
      !getNewestVersion(asset).sender &&
      !asset.versions.some(
        version =>
          visibleVersions.includes(version) ||
          share.folderVersions.get(version).isExcluded,
      ),
  );
}
