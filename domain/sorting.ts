import { memoize } from 'es-toolkit';
import { groupToMap } from './groupToMap';
import { splitExtension } from './names';
import { STATUSES, type Asset } from './schemas/assets';
import type { SORT_DIRECTIONS } from './schemas/collections';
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

export type SortDirection = (typeof SORT_DIRECTIONS)[number];

export interface SortOrder {
  /** One of `BUILT_IN_SORT_FIELDS`, or a custom field's id. */
  sortField: string;
  sortDir: SortDirection;
}

/** The properties of an asset that sorting, grouping and filtering read. */
export type ArrangeableAsset = Pick<
  Asset,
  | 'id'
  | 'name'
  | 'versionName'
  | 'kind'
  | 'createdAt'
  | 'status'
  | 'verdict'
  | 'folderId'
  | 'rating'
  | 'sizeBytes'
  | 'durationMs'
  | 'tags'
  | 'custom'
  | 'uploaderId'
>;

export type NamedPerson = Pick<Person, 'id' | 'displayName'>;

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

/** Ends in the exact name, so that no two items of one folder tie. */
function getNameKey(item: NamedItem): string {
  let key = nameKeys.get(item);
  if (key === undefined) {
    const { stem, extension } = splitExtension(item.name);
    // The NUL separator puts "Cut.mov" before "Cut (2).mov".
    key = [toNaturalKey(stem), extension.toLowerCase(), item.name].join('\0');
    nameKeys.set(item, key);
  }
  return key;
}

/** The indices of `keys`, in ascending order of key. Equal keys keep their order. */
function sortIndices(keys: string[]): number[] {
  const indicesByKey = groupToMap(keys.keys(), index => keys[index]);
  // With no comparator the sort runs in native code, which matters on Hermes, an interpreter.
  return [...indicesByKey.keys()]
    .sort()
    .flatMap(key => indicesByKey.get(key) ?? []);
}

let lastAssetSort = { keys: [] as string[], indices: [] as number[] };

/** A field edit or another sort field changes no name, so the open folder's order is reused. */
function sortIndicesWithCache(keys: string[]): number[] {
  const lastKeys = lastAssetSort.keys;
  if (
    keys.length !== lastKeys.length ||
    keys.some((key, index) => key !== lastKeys[index])
  ) {
    lastAssetSort = { keys, indices: sortIndices(keys) };
  }
  return lastAssetSort.indices;
}

function pickItems<Item>(
  items: readonly Item[],
  indices: number[],
  direction: SortDirection,
): Item[] {
  const picked = indices.map(index => items[index] as Item);
  return direction === 'asc' ? picked : picked.reverse();
}

// Lists of records are immutable too.
const nameOrders = new WeakMap<readonly NamedItem[], readonly NamedItem[]>();

/** Reads no record when only the sort, grouping or filter of `assets` has changed. */
function getNameOrder<Item extends NamedItem>(
  assets: readonly Item[],
): readonly Item[] {
  const sorted =
    nameOrders.get(assets) ??
    pickItems(assets, sortIndicesWithCache(assets.map(getNameKey)), 'asc');
  nameOrders.set(assets, sorted);
  return sorted as readonly Item[];
}

export function sortByName<Item extends NamedItem>(
  items: readonly Item[],
  direction: SortDirection = 'asc',
): Item[] {
  // The id breaks ties, so that the input order never matters.
  const keys = items.map(item => `${getNameKey(item)}\0${item.id}`);
  return pickItems(items, sortIndices(keys), direction);
}

/** Items of equal value keep their order. */
function sortByValue<Item>(
  items: readonly Item[],
  getValue: (item: Item) => SortValue,
  direction: SortDirection,
): Item[] {
  const itemsByValue = groupToMap(items, getValue);
  const values = [...itemsByValue.keys()].filter(value => value !== null);
  // Neither sort takes a comparator, so both run in native code.
  const sortedValues = values.every(value => typeof value === 'number')
    ? [...new Float64Array(values).sort()]
    : values.sort();
  if (direction === 'desc') {
    sortedValues.reverse();
  }
  return [...sortedValues, null].flatMap(
    value => itemsByValue.get(value) ?? [],
  );
}

type ValueGetter = (asset: ArrangeableAsset) => SortValue;

function createTextGetter(
  getText: (asset: ArrangeableAsset) => string,
): ValueGetter {
  const getKey = memoize(toNaturalKey);
  return asset => getKey(getText(asset)) || null;
}

function createPersonGetter(
  people: readonly NamedPerson[],
  getUserId: (asset: ArrangeableAsset) => unknown,
): ValueGetter {
  const keys = new Map<unknown, string>(
    people.map(person => [person.id, toNaturalKey(person.displayName)]),
  );
  return asset => keys.get(getUserId(asset)) ?? null;
}

function createCustomGetter(
  field: FieldDefinition,
  people: readonly NamedPerson[],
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
      return createTextGetter(asset => String(asset.custom[field.id] ?? ''));
    case 'number':
    case 'date':
      return asset => asset.custom[field.id] ?? null;
  }
}

function createBuiltInGetter(
  sortField: string,
  people: readonly NamedPerson[],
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
      return createTextGetter(asset => asset.tags.join(' '));
    case 'uploader':
      return createPersonGetter(people, asset => asset.uploaderId);
    default:
      return null;
  }
}

/**
 * Assets of equal value are in name order, and those of equal name, from different folders, in the
 * order given. An unknown `sortField` sorts by name.
 */
export function sortAssets<Item extends ArrangeableAsset>(
  assets: readonly Item[],
  { sortField, sortDir }: SortOrder,
  fields: readonly FieldDefinition[],
  people: readonly NamedPerson[],
): Item[] {
  const field = fields.find(({ id }) => id === sortField);
  const getValue = field
    ? createCustomGetter(field, people)
    : createBuiltInGetter(sortField, people);
  const nameOrder = getNameOrder(assets);
  if (getValue) {
    return sortByValue(nameOrder, getValue, sortDir);
  }
  return sortDir === 'asc' ? nameOrder.slice() : nameOrder.slice().reverse();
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
      return sortByValue(
        sortByName(folders),
        folder => folder.createdAt,
        sortDir,
      );
    default:
      return sortByName(folders);
  }
}
