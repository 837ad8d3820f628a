import { listFieldOptions } from './fieldOptions';
import { groupToMap } from './groupToMap';
import { STATUSES, type Asset, type Status } from './schemas/assets';
import type { FieldDefinition } from './schemas/fields';
import type { ArrangeableAsset } from './sorting';
import { listTagUsages } from './tagUsage';

export const BUILT_IN_GROUP_FIELDS = ['status', 'tags'] as const;

type GroupValue =
  | { type: 'status'; status: Status }
  | { type: 'tag' | 'option'; name: string }
  | { type: 'blank' };

export interface AssetGroup<Item = Asset> {
  /** A status, a tag's name key, an option's id, or empty for the blank group. */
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

function groupByTag<Item extends ArrangeableAsset>(
  assets: readonly Item[],
): AssetGroup<Item>[] {
  const groups = listTagUsages(assets).map((usage): AssetGroup<Item> => ({
    key: usage.id,
    value: { type: 'tag', name: usage.name },
    assets: usage.assets,
  }));
  const untagged = assets.filter(asset => asset.tags.length === 0);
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
): AssetGroup<Item>[] | null {
  const hasAssets = (group: AssetGroup<Item>): boolean =>
    group.assets.length > 0;
  if (groupBy === 'status') {
    return groupByStatus(assets).filter(hasAssets);
  }
  if (groupBy === 'tags') {
    return groupByTag(assets).filter(hasAssets);
  }
  const field = fields.find(({ id }) => id === groupBy);
  return field?.type === 'select'
    ? groupByOption(assets, field).filter(hasAssets)
    : null;
}
