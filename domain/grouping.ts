import { listFieldOptions } from './fieldOptions';
import type { FolderPaths } from './folderPaths';
import { groupToMap } from './groupToMap';
import { STATUSES, type Asset, type Status } from './schemas/assets';
import type { FieldDefinition } from './schemas/fields';
import { MEDIA_KINDS, type MediaKind } from './schemas/media';
import type { ArrangeableAsset } from './sorting';
import { partitionByTag } from './tagUsage';

export const BUILT_IN_GROUP_FIELDS = [
  'status',
  'tags',
  'kind',
  'folder',
] as const;

type GroupValue =
  | { type: 'status'; status: Status }
  | { type: 'kind'; kind: MediaKind }
  | { type: 'tag' | 'option' | 'folder'; name: string }
  | { type: 'blank' };

export interface AssetGroup<Item = Asset> {
  /** A status, a kind, a tag's name key, an option's or folder's id, or empty for the blank group. */
  key: string;
  value: GroupValue;
  assets: Item[];
}

function createBlankGroup<Item extends ArrangeableAsset>(
  assets: Item[],
): AssetGroup<Item> {
  return { key: '', value: { type: 'blank' }, assets };
}

function groupByStatus<Item extends ArrangeableAsset>(
  assets: readonly Item[],
): AssetGroup<Item>[] {
  const statuses: Status[] = [
    ...STATUSES.filter(status => status !== 'none'),
    'none',
  ];
  const assetsByStatus = groupToMap(assets, asset => asset.status);
  return statuses.map(status => ({
    key: status,
    value: { type: 'status', status },
    assets: assetsByStatus.get(status) ?? [],
  }));
}

function groupByKind<Item extends ArrangeableAsset>(
  assets: readonly Item[],
): AssetGroup<Item>[] {
  const assetsByKind = groupToMap(assets, asset => asset.kind);
  return MEDIA_KINDS.map(kind => ({
    key: kind,
    value: { type: 'kind', kind },
    assets: assetsByKind.get(kind) ?? [],
  }));
}

function groupByFolder<Item extends ArrangeableAsset>(
  assets: readonly Item[],
  folderPaths: FolderPaths,
): AssetGroup<Item>[] {
  const assetsByFolderId = groupToMap(assets, asset => asset.folderId);
  return [...folderPaths].map(([folderId, path]) => ({
    key: folderId,
    value: { type: 'folder', name: path },
    assets: assetsByFolderId.get(folderId) ?? [],
  }));
}

function groupByTag<Item extends ArrangeableAsset>(
  assets: readonly Item[],
): AssetGroup<Item>[] {
  const { usages, untagged } = partitionByTag(assets);
  const groups = usages.map((usage): AssetGroup<Item> => ({
    key: usage.id,
    value: { type: 'tag', name: usage.name },
    assets: usage.assets,
  }));
  return [...groups, createBlankGroup(untagged)];
}

function groupByOption<Item extends ArrangeableAsset>(
  assets: readonly Item[],
  field: FieldDefinition,
): AssetGroup<Item>[] {
  const groups = new Map<unknown, AssetGroup<Item>>(
    listFieldOptions(field).map(({ id, label }) => [
      id,
      { key: id, value: { type: 'option', name: label }, assets: [] },
    ]),
  );
  const blankGroup = createBlankGroup<Item>([]);
  for (const asset of assets) {
    (groups.get(asset.custom[field.id]) ?? blankGroup).assets.push(asset);
  }
  return [...groups.values(), blankGroup];
}

/**
 * The non-empty groups, with the blank one last. Assets keep their order, and appear once per tag.
 * Null when `groupBy` is neither one of `BUILT_IN_GROUP_FIELDS` nor a select field's id.
 */
export function groupAssets<Item extends ArrangeableAsset>(
  assets: readonly Item[],
  groupBy: string | null,
  fields: readonly FieldDefinition[],
  folderPaths: FolderPaths,
): AssetGroup<Item>[] | null {
  const hasAssets = (group: AssetGroup<Item>): boolean =>
    group.assets.length > 0;
  if (groupBy === 'status') {
    return groupByStatus(assets).filter(hasAssets);
  }
  if (groupBy === 'tags') {
    return groupByTag(assets).filter(hasAssets);
  }
  if (groupBy === 'kind') {
    return groupByKind(assets).filter(hasAssets);
  }
  if (groupBy === 'folder') {
    return groupByFolder(assets, folderPaths).filter(hasAssets);
  }
  const field = fields.find(({ id }) => id === groupBy);
  return field?.type === 'select'
    ? groupByOption(assets, field).filter(hasAssets)
    : null;
}
