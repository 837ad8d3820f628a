import { compact, memoize } from 'es-toolkit';
import type { FieldDefinition } from './schemas/fields';
import {
  assetFilterSchema,
  type AssetFilter,
  type FieldCriterion,
  type Range,
} from './schemas/filters';
import {
  listAlternateTitles,
  matchesAllWords,
  splitSearchWords,
} from './search';
import type { ArrangeableAsset } from './sorting';
import { toNameKey } from './text';
import { getShownSeconds } from './timeFormat';

type Predicate<Item = ArrangeableAsset> = (asset: Item) => boolean;

export const EMPTY_FILTER = assetFilterSchema.parse({});

export function isBounded({ min, max }: Range<unknown>): boolean {
  return min !== null || max !== null;
}

function isInRange<Bound extends string | number>(
  value: Bound,
  { min, max }: Range<Bound>,
): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

function createFieldPredicate(
  fieldId: string,
  criterion: FieldCriterion,
): Predicate {
  switch (criterion.type) {
    case 'anyOf': {
      const ids = new Set<unknown>(criterion.ids);
      return ({ custom }) => ids.has(custom[fieldId] ?? null);
    }
    case 'words': {
      const words = splitSearchWords(criterion.text);
      return ({ custom }) =>
        matchesAllWords([String(custom[fieldId] ?? '')], words);
    }
    case 'number':
    case 'date':
      return ({ custom: { [fieldId]: value } }) =>
        value !== undefined && isInRange(value, criterion.range);
  }
}

/** One predicate for each criterion that is set, the costly ones last. */
function listPredicates<Item extends ArrangeableAsset>(
  filter: AssetFilter,
  countOpenThreads: (asset: Item) => number,
): Predicate<Item>[] {
  const { kinds, statuses, verdicts, minRating, uploaderIds } = filter;
  const { createdAt, durationSeconds } = filter;
  const nameWords = splitSearchWords(filter.nameText);
  const tagKeys = new Set(filter.tags.map(toNameKey));
  const matchesTag = memoize((tag: string) => tagKeys.has(toNameKey(tag)));
  return compact<Predicate<Item> | false>([
    kinds.length > 0 && (asset => kinds.includes(asset.kind)),
    statuses.length > 0 && (asset => statuses.includes(asset.status)),
    verdicts.length > 0 && (asset => verdicts.includes(asset.verdict)),
    minRating > 0 && (asset => asset.rating >= minRating),
    uploaderIds.length > 0 &&
      (asset => uploaderIds.includes(asset.uploaderId ?? '')),
    isBounded(createdAt) && (asset => isInRange(asset.createdAt, createdAt)),
    isBounded(durationSeconds) &&
      (({ durationMs }) =>
        durationMs !== null &&
        isInRange(getShownSeconds(durationMs), durationSeconds)),
    tagKeys.size > 0 && (asset => asset.tags.some(tag => matchesTag(tag))),
    ...Object.entries(filter.custom).map(([fieldId, criterion]) =>
      createFieldPredicate(fieldId, criterion),
    ),
    nameWords.length > 0 &&
      (asset =>
        matchesAllWords(
          [asset.name, ...listAlternateTitles(asset)],
          nameWords,
        )),
    filter.hasOpenComments && (asset => countOpenThreads(asset) > 0),
  ]);
}

/** `includeSubfolders` is not a criterion: it hides no asset. */
export function countActiveCriteria(filter: AssetFilter): number {
  return listPredicates(filter, () => 0).length;
}

export function filterAssets<Item extends ArrangeableAsset>(
  assets: readonly Item[],
  filter: AssetFilter,
  countOpenThreads: (asset: Item) => number,
): readonly Item[] {
  return listPredicates(filter, countOpenThreads).reduce(
    (remaining, predicate) => remaining.filter(predicate),
    assets,
  );
}

/**
 * `filter` without the fields and options that are not in `fields`. No asset has a deleted value, so
 * this can widen the result, and runs only when the user asks for it.
 */
export function removeDeletedCriteria(
  filter: AssetFilter,
  fields: readonly FieldDefinition[],
): AssetFilter {
  const custom: AssetFilter['custom'] = {};
  for (const { id: fieldId, optionIds } of fields) {
    const criterion = filter.custom[fieldId];
    if (criterion?.type === 'anyOf' && optionIds) {
      const ids = criterion.ids.filter(id => !id || optionIds.includes(id));
      if (ids.length > 0) {
        custom[fieldId] = { ...criterion, ids };
      }
    } else if (criterion) {
      custom[fieldId] = criterion;
    }
  }
  return { ...filter, custom };
}
