import { orderBy, uniqBy } from 'es-toolkit';
import { listTagUsages, type Tagged } from '../../../domain/tagUsage';
import type { FieldPatch } from '../../../domain/schemas/assets';
import { toNameKey, toSearchKey } from '../../../domain/text';

const MAX_RECENT_TAGS = 8;

export interface TagCount {
  tag: string;
  assetCount: number;
}

/** Unsaved changes by tag key: add the tag to every selected asset, or remove it from all. */
export type TagDraft = ReadonlyMap<string, { tag: string; isAdded: boolean }>;

/** Usage by tag key, most used first. */
export function countTags(assets: Iterable<Tagged>): Map<string, TagCount> {
  const usages = orderBy(
    listTagUsages(assets),
    [usage => usage.assets.length],
    ['desc'],
  );
  return new Map(
    usages.map(usage => [
      usage.id,
      { tag: usage.name, assetCount: usage.assets.length },
    ]),
  );
}

/**
 * The tags to offer for `assets`, each with the number of them that have it once `draft` applies:
 * new tags first, then their own, then the rest of the project's. Toggling one never reorders them.
 */
export function listTagChoices(
  assets: readonly Tagged[],
  projectTags: ReadonlyMap<string, TagCount>,
  draft: TagDraft,
  query: string,
): TagCount[] {
  const ownTags = countTags(assets);
  const newKeys = [...draft.keys()].filter(
    key => !ownTags.has(key) && !projectTags.has(key),
  );
  const keys = new Set([
    ...newKeys.reverse(),
    ...ownTags.keys(),
    ...projectTags.keys(),
  ]);
  const searchKey = toSearchKey(query);
  return [...keys]
    .filter(key => toSearchKey(key).includes(searchKey))
    .map(key => {
      const change = draft.get(key);
      const tag =
        (ownTags.get(key) ?? projectTags.get(key) ?? change)?.tag ?? key;
      if (change) {
        return { tag, assetCount: change.isAdded ? assets.length : 0 };
      }
      return { tag, assetCount: ownTags.get(key)?.assetCount ?? 0 };
    });
}

export function setDraftTag(
  draft: TagDraft,
  tag: string,
  isAdded: boolean,
): TagDraft {
  return new Map(draft).set(toNameKey(tag), { tag, isAdded });
}

/** Null when `draft` changes none of `assets`. */
export function buildTagPatch(
  assets: readonly Tagged[],
  draft: TagDraft,
): FieldPatch | null {
  const ownTags = countTags(assets);
  const addTags: string[] = [];
  const removeTags: string[] = [];
  for (const [key, { tag, isAdded }] of draft) {
    const assetCount = ownTags.get(key)?.assetCount ?? 0;
    if (isAdded && assetCount < assets.length) {
      addTags.push(tag);
    } else if (!isAdded && assetCount > 0) {
      removeTags.push(tag);
    }
  }
  return addTags.length + removeTags.length > 0
    ? { addTags, removeTags }
    : null;
}

export function mergeRecentTags(
  recentTags: readonly string[],
  addedTags: readonly string[],
): string[] {
  return uniqBy([...addedTags, ...recentTags], tag => toNameKey(tag)).slice(
    0,
    MAX_RECENT_TAGS,
  );
}
