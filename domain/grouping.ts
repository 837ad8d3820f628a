import { memoize } from 'es-toolkit';
import { STATUSES, type Asset, type Status } from './schemas/assets';
import type { FieldDefinition } from './schemas/fields';
import { sortByName } from './sorting';
import { toNameKey } from './text';

export const BUILT_IN_GROUP_FIELDS = ['status', 'tags'] as const;

export type GroupValue =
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
  return statuses.map(status => ({
    key: status,
    value: { type: 'status', status },
    assets: assets.filter(asset => asset.status === status),
  }));
}

export type Tagged = Pick<Asset, 'tags'>;

interface TagUsage<Item> {
  /** The tag's name key. */
  id: string;
  name: string;
  assets: Item[];
}

/** Each distinct tag of `assets`, ignoring case, in natural order. */
export function listTagUsages<Item extends Tagged>(
  assets: Iterable<Item>,
): TagUsage<Item>[] {
  const getTagKey = memoize(toNameKey);
  const usages = new Map<string, TagUsage<Item>>();
  for (const asset of assets) {
    for (const name of asset.tags) {
      const id = getTagKey(name);
      const usage = usages.get(id) ?? { id, name, assets: [] };
      usage.assets.push(asset);
      usages.set(id, usage);
    }
  }
  return sortByName([...usages.values()]);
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
  const groups = new Map<unknown, AssetGroup>();
  field.optionIds?.forEach((key, index) =>
    groups.set(key, {
      key,
      value: { type: 'option', name: field.options?.[index] ?? '' },
      assets: [],
    }),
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
