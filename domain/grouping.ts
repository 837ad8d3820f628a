import { listFieldOptions } from './fieldOptions';
import { groupToMap } from './groupToMap';
import { STATUSES, type Asset, type Status } from './schemas/assets';
import type { FieldDefinition } from './schemas/fields';
import { listTagUsages } from './tagUsage';

export const BUILT_IN_GROUP_FIELDS = ['status', 'tags'] as const;

type GroupValue =
  | { type: 'status'; status: Status }
  | { type: 'tag' | 'option'; name: string }
  | { type: 'blank' };

export interface AssetGroup {
  /** A status, a tag's name key, an option's id, or empty for the blank group. */
  key: string;
  value: GroupValue;
  assets: Asset[];
}

function createBlankGroup(assets: Asset[]): AssetGroup {
  return { key: '', value: { type: 'blank' }, assets };
}

function groupByStatus(assets: readonly Asset[]): AssetGroup[] {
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

function groupByTag(assets: readonly Asset[]): AssetGroup[] {
  const groups = listTagUsages(assets).map((usage): AssetGroup => ({
    key: usage.id,
    value: { type: 'tag', name: usage.name },
    assets: usage.assets,
  }));
  const untagged = assets.filter(asset => asset.tags.length === 0);
  return [...groups, createBlankGroup(untagged)];
}

function groupByOption(
  assets: readonly Asset[],
  field: FieldDefinition,
): AssetGroup[] {
  const groups = new Map<unknown, AssetGroup>(
    listFieldOptions(field).map(({ id, label }) => [
      id,
      { key: id, value: { type: 'option', name: label }, assets: [] },
    ]),
  );
  const blankGroup = createBlankGroup([]);
  for (const asset of assets) {
    (groups.get(asset.custom[field.id]) ?? blankGroup).assets.push(asset);
  }
  return [...groups.values(), blankGroup];
}

/**
 * The non-empty groups, with the blank one last. Assets keep their order, and appear once per tag.
 * Null when `groupBy` is neither one of `BUILT_IN_GROUP_FIELDS` nor a select field's id.
 */
export function groupAssets(
  assets: readonly Asset[],
  groupBy: string | null,
  fields: readonly FieldDefinition[],
): AssetGroup[] | null {
  const hasAssets = (group: AssetGroup): boolean => group.assets.length > 0;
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
