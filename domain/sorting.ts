import { groupToMap } from './groupToMap';
import { splitExtension } from './names';
import { STATUSES, type Asset } from './schemas/assets';
import type { FieldDefinition } from './schemas/fields';
import type { Folder } from './schemas/folders';
import type { Person } from './schemas/projects';
import { toSearchKey } from './text';

export const BUILT_IN_SORT_FIELDS = [
  'name',
  'date',
  'status',
  'rating',
  'size',
  'duration',
  'tags',
  'uploader',
] as const;

export const SORT_DIRECTIONS = ['asc', 'desc'] as const;
export type SortDirection = (typeof SORT_DIRECTIONS)[number];

export interface SortOrder {
  /** One of `BUILT_IN_SORT_FIELDS`, or a custom field's id. */
  sortField: string;
  sortDir: SortDirection;
}

/** Null is a blank, which sorts last in both directions. */
type SortValue = string | number | null;

interface NamedItem {
  id: string;
  name: string;
}

/**
 * A key whose code unit order is natural order: each digit run is prefixed with its length.
 * `Intl.Collator` would cost a native call per comparison on Hermes, and differs between systems.
 */
function toNaturalKey(text: string): string {
  return toSearchKey(text).replace(
    /0*(\d+)/g,
    (_match, digits: string) =>
      `0${String.fromCharCode(digits.length)}${digits}`,
  );
}

// Records are immutable, so each one's key is computed once.
const nameKeys = new WeakMap<NamedItem, string>();

/** Ends in the id, so that no two items tie and the input order never matters. */
function getNameKey(item: NamedItem): string {
  let key = nameKeys.get(item);
  if (key === undefined) {
    const { stem, extension } = splitExtension(item.name);
    // The NUL separator puts "Cut.mov" before "Cut (2).mov".
    key = [toNaturalKey(stem), extension.toLowerCase(), item.id].join('\0');
    nameKeys.set(item, key);
  }
  return key;
}

/** Does the costliest part of the first sort of `items` ahead of time. */
export function precomputeNameKeys(items: Iterable<NamedItem>): void {
  for (const item of items) {
    getNameKey(item);
  }
}

export function sortByName<Item extends NamedItem>(
  items: readonly Item[],
  direction: SortDirection = 'asc',
): Item[] {
  const itemsByKey = new Map<string, Item>();
  items.forEach(item => itemsByKey.set(getNameKey(item), item));
  // With no comparator the sort runs in native code, which matters on Hermes, an interpreter.
  const sorted = [...itemsByKey.keys()]
    .sort()
    .map(key => itemsByKey.get(key) as Item);
  return direction === 'asc' ? sorted : sorted.reverse();
}

/** Items of equal value are in name order. */
function sortByValue<Item extends NamedItem>(
  items: readonly Item[],
  getValue: (item: Item) => SortValue,
  direction: SortDirection,
): Item[] {
  const itemsByValue = groupToMap(items, getValue);
  const values = [...itemsByValue.keys()]
    .filter(value => value !== null)
    .sort((first, second) => (first < second ? -1 : 1));
  if (direction === 'desc') {
    values.reverse();
  }
  return [...values, null].flatMap(value => {
    const tiedItems = itemsByValue.get(value) ?? [];
    return tiedItems.length > 1 ? sortByName(tiedItems) : tiedItems;
  });
}

type ValueGetter = (asset: Asset) => SortValue;

function createPersonGetter(
  people: readonly Person[],
  getUserId: (asset: Asset) => unknown,
): ValueGetter {
  const keys = new Map<unknown, string>(
    people.map(person => [person.id, toNaturalKey(person.displayName)]),
  );
  return asset => keys.get(getUserId(asset)) ?? null;
}

function createCustomGetter(
  field: FieldDefinition,
  people: readonly Person[],
): ValueGetter {
  switch (field.type) {
    case 'select': {
      const indices = new Map<unknown, number>(
        field.optionIds?.map((optionId, index) => [optionId, index]),
      );
      return asset => indices.get(asset.custom[field.id]) ?? null;
    }
    case 'user':
      return createPersonGetter(people, asset => asset.custom[field.id]);
    case 'text':
      return asset =>
        toNaturalKey(String(asset.custom[field.id] ?? '')) || null;
    case 'number':
    case 'date':
      return asset => asset.custom[field.id] ?? null;
  }
}

function createBuiltInGetter(
  sortField: string,
  people: readonly Person[],
): ValueGetter | null {
  switch (sortField) {
    case 'date':
      return asset => asset.createdAt;
    case 'status':
      return ({ status }) =>
        status === 'none' ? null : STATUSES.indexOf(status);
    case 'rating':
      return asset => asset.rating || null;
    case 'size':
      return asset => asset.sizeBytes;
    case 'duration':
      return asset => asset.durationMs;
    case 'tags':
      return asset => toNaturalKey(asset.tags.join(' ')) || null;
    case 'uploader':
      return createPersonGetter(people, asset => asset.uploaderId);
    default:
      return null;
  }
}

/** An unknown `sortField` sorts by name. */
export function sortAssets(
  assets: readonly Asset[],
  { sortField, sortDir }: SortOrder,
  fields: readonly FieldDefinition[],
  people: readonly Person[],
): Asset[] {
  const field = fields.find(({ id }) => id === sortField);
  const getValue = field
    ? createCustomGetter(field, people)
    : createBuiltInGetter(sortField, people);
  return getValue
    ? sortByValue(assets, getValue, sortDir)
    : sortByName(assets, sortDir);
}

/** Folders have only a name and a date; under any other `sortField` they stay in name order. */
export function sortFolders(
  folders: readonly Folder[],
  { sortField, sortDir }: SortOrder,
): Folder[] {
  switch (sortField) {
    case 'name':
      return sortByName(folders, sortDir);
    case 'date':
      return sortByValue(folders, folder => folder.createdAt, sortDir);
    default:
      return sortByName(folders);
  }
}
