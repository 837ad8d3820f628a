import { sortBy, uniq } from 'es-toolkit';
import { groupToMap } from '../../../domain/groupToMap';
import { sanitizeUploadName, splitExtension } from '../../../domain/names';
import type { Asset } from '../../../domain/schemas/assets';
import { toNameKey } from '../../../domain/text';
import { parseVersionName } from '../../../domain/versionNames';
import { getVersionName } from '../../../domain/versions';
import type { LocalFile } from '../../shared/device/files';

/** Oldest first, as far as the names say. Otherwise the order stays. */
export function sortByVersionName<Item>(
  items: Item[],
  getName: (item: Item) => string,
): Item[] {
  const entries = items.map(item => ({
    item,
    ...parseVersionName(getName(item)),
  }));
  return sortBy(entries, [
    ({ number, isFinal }) => number ?? (isFinal ? Infinity : 0),
    'isFinal',
  ]).map(({ item }) => item);
}

/** By name, then by upload time. */
export function sortAsVersions(assets: Asset[]): Asset[] {
  return sortByVersionName(sortBy(assets, ['versionCreatedAt']), asset =>
    getVersionName(asset, asset),
  );
}

function isLaterVersion(file: LocalFile, name: string, asset: Asset): boolean {
  const currentName = getVersionName(asset, asset);
  if (toNameKey(name) === toNameKey(currentName)) {
    return true;
  }
  const [next, current] = [
    parseVersionName(name),
    parseVersionName(currentName),
  ];
  const isSameKind =
    file.mime.startsWith(`${asset.kind}/`) ||
    toNameKey(splitExtension(name).extension) ===
      toNameKey(splitExtension(currentName).extension);
  const isEarlier = next.number !== null && next.number < (current.number ?? 0);
  return isSameKind && next.words !== current.words && !isEarlier;
}

export interface VersionMatch {
  file: LocalFile;
  asset: Asset;
  isSameName: boolean;
}

/** The assets that have each of `titles`, latest first. */
function groupByTitle(
  assets: Asset[],
  titles: Set<string>,
): Map<string, Asset[]> {
  const entries = assets
    .flatMap(asset =>
      uniq([asset.name, getVersionName(asset, asset)]).map(name => ({
        asset,
        title: parseVersionName(name).title,
      })),
    )
    .filter(({ title }) => title !== '' && titles.has(title));
  return new Map(
    [...groupToMap(entries, entry => entry.title)].map(([title, group]) => [
      title,
      sortAsVersions(group.map(entry => entry.asset)).reverse(),
    ]),
  );
}

/** Pairs each file with the asset that it has the name of, or that its name makes it a later version of. */
export function matchFilesToAssets(
  files: LocalFile[],
  assets: Asset[],
): VersionMatch[] {
  const uploads = files.map(file => {
    const name = sanitizeUploadName(file.name);
    return { file, name, title: parseVersionName(name).title };
  });
  const assetsByNameKey = new Map(
    assets.map(asset => [toNameKey(asset.name), asset]),
  );
  const assetsByTitle = groupByTitle(
    assets,
    new Set(uploads.map(upload => upload.title)),
  );

  return uploads.flatMap(({ file, name, title }) => {
    const namesake = assetsByNameKey.get(toNameKey(name));
    const asset =
      namesake ??
      assetsByTitle
        .get(title)
        ?.find(candidate => isLaterVersion(file, name, candidate));
    return asset ? { file, asset, isSameName: asset === namesake } : [];
  });
}
