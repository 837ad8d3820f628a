import { sortBy, sumBy, uniq } from 'es-toolkit';
import { MAX_FOLDER_DEPTH } from '../../../../domain/limits';
import type { ErrorBody, ItemResult } from '../../../../domain/schemas/common';
import {
  MAX_EXPANDED_ITEMS,
  type ItemRef,
} from '../../../../domain/schemas/items';
import { toNameKey } from '../../../../domain/text';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import { createTooDeepError } from '../folders/createFolder';
import { createNameConflictError } from '../folders/siblingNames';
import type { FolderRow } from '../folders/tables';
import { countFolderLevels, type Item } from './loadItems';

/** Returns the reason to refuse `item`, or null. A rule runs only if all earlier ones passed. */
export type ItemRule = (item: Item) => HttpError | null;

export function createRootFolderError(): HttpError {
  return new HttpError(
    400,
    'root_folder',
    "A project's top folder can't be renamed, moved, copied or deleted.",
  );
}

export const refuseRoot: ItemRule = item =>
  item.ancestorIds.length === 0 ? createRootFolderError() : null;

export function createNestingRule(destination: FolderRow): ItemRule {
  return item => {
    if (item.id === destination.id || destination.path.includes(item.id)) {
      return new HttpError(
        409,
        'folder_cycle',
        "A folder can't go inside itself.",
      );
    }
    return destination.path.length + countFolderLevels(item) > MAX_FOLDER_DEPTH
      ? createTooDeepError()
      : null;
  };
}

/** Refuses a name that is in `takenKeys`, or that an earlier item has claimed. */
export function createUniqueNameRule(takenKeys: ReadonlySet<string>): ItemRule {
  const usedKeys = new Set(takenKeys);
  return ({ name }) => {
    const key = toNameKey(name);
    if (usedKeys.has(key)) {
      return createNameConflictError(name);
    }
    usedKeys.add(key);
    return null;
  };
}

function findRefusal(item: Item, rules: ItemRule[]): ErrorBody | null {
  for (const rule of rules) {
    const error = rule(item);
    if (error) {
      return error.toBody();
    }
  }
  return null;
}

/**
 * Decides each of `refs` separately. An item inside an accepted folder succeeds with that folder,
 * so no item of `acceptedItems` contains another.
 */
export function reviewItems(
  refs: ItemRef[],
  items: Item[],
  rules: ItemRule[],
): { acceptedItems: Item[]; results: ItemResult[] } {
  const acceptedById = new Map<string, Item>();
  const refusalsById = new Map<string, ErrorBody>();
  for (const item of sortBy(items, [({ ancestorIds }) => ancestorIds.length])) {
    if (item.ancestorIds.some(id => acceptedById.has(id))) {
      continue;
    }
    const refusal = findRefusal(item, rules);
    if (refusal) {
      refusalsById.set(item.id, refusal);
    } else {
      acceptedById.set(item.id, item);
    }
  }
  const foundIds = new Set(items.map(item => item.id));
  const notFound = createNotFoundError('item').toBody();
  return {
    acceptedItems: [...acceptedById.values()],
    results: uniq(refs.map(ref => ref.id)).map(id => ({
      id,
      error: foundIds.has(id) ? (refusalsById.get(id) ?? null) : notFound,
    })),
  };
}

/** Throws 413 if `items` and their contents exceed `MAX_EXPANDED_ITEMS`. */
export function assertExpandedLimit(
  items: Item[],
  subject: 'A copy' | 'An export',
): void {
  const { acceptedItems } = reviewItems(items, items, []);
  if (
    sumBy(acceptedItems, item => 1 + item.descendantCount) > MAX_EXPANDED_ITEMS
  ) {
    const limit = MAX_EXPANDED_ITEMS.toLocaleString('en');
    throw new HttpError(
      413,
      'too_large',
      `${subject} can hold up to ${limit} items, counting those inside folders.`,
    );
  }
}
