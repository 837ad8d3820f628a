import { MAX_ITEM_NAME_LENGTH, MAX_PROJECT_NAME_LENGTH } from './limits';
import {
  countCharacters,
  createLabelSchema,
  normalizeText,
  toNameKey,
  truncateCharacters,
} from './text';

export type ItemType = 'asset' | 'folder';

export const projectNameSchema = createLabelSchema(MAX_PROJECT_NAME_LENGTH);

export const itemNameSchema = createLabelSchema(MAX_ITEM_NAME_LENGTH).refine(
  name => !name.includes('/'),
  'Names can\'t contain "/".',
);

export function splitExtension(name: string): {
  stem: string;
  extension: string;
} {
  // An extension has a letter, so "Cut 1.5" and ".hidden" have none.
  const match = /^(.+)(\.(?=\d*[a-z])[a-z\d]{1,8})$/i.exec(name);
  return { stem: match?.[1] ?? name, extension: match?.[2] ?? '' };
}

/** Appends `suffix`, and truncates `stem` if the result would be too long. */
type JoinName = (stem: string, suffix: string) => string;

function joinWithinLimit(stem: string, suffix: string): string {
  const maxStemLength = MAX_ITEM_NAME_LENGTH - countCharacters(suffix);
  return truncateCharacters(stem, maxStemLength).trimEnd() + suffix;
}

/** Yields `name`, then its " (2)", " (3)" and later variants. */
function* generateNameVariants(
  name: string,
  itemType: ItemType,
  joinName: JoinName = joinWithinLimit,
): Generator<string, never> {
  const { stem, extension } =
    itemType === 'asset' ? splitExtension(name) : { stem: name, extension: '' };
  yield name;
  for (let count = 2; ; count += 1) {
    yield joinName(stem, ` (${count})${extension}`);
  }
}

function takeAvailableVariant(
  variants: Generator<string, never>,
  takenKeys: ReadonlySet<string>,
): string {
  let candidate = variants.next().value;
  while (takenKeys.has(toNameKey(candidate))) {
    candidate = variants.next().value;
  }
  return candidate;
}

/** Returns `name`, or its first " (n)" variant whose key is not in `takenKeys`. */
export function findAvailableName(
  name: string,
  itemType: ItemType,
  takenKeys: ReadonlySet<string>,
): string {
  return takeAvailableVariant(generateNameVariants(name, itemType), takenKeys);
}

/**
 * "Keep both" for many items: returns them in order, with names that differ from each other and
 * from `takenKeys`. A name that is free is never given up to another item's variant.
 */
export function assignAvailableNames<
  Item extends { type: ItemType; name: string },
>(
  items: readonly Item[],
  takenKeys: Iterable<string>,
  joinName?: JoinName,
): Item[] {
  const usedKeys = new Set(takenKeys);
  const conflictingItems = new Set<Item>();
  for (const item of items) {
    const key = toNameKey(item.name);
    if (usedKeys.has(key)) {
      conflictingItems.add(item);
    }
    usedKeys.add(key);
  }
  // Items of one name resume one generator, which keeps the whole pass linear.
  const variantsByName = new Map<string, Generator<string, never>>();
  return items.map(item => {
    if (!conflictingItems.has(item)) {
      return item;
    }
    const cacheKey = `${item.type}/${item.name}`;
    const variants =
      variantsByName.get(cacheKey) ??
      generateNameVariants(item.name, item.type, joinName);
    variantsByName.set(cacheKey, variants);
    const name = takeAvailableVariant(variants, usedKeys);
    usedKeys.add(toNameKey(name));
    return { ...item, name };
  });
}

/** Converts any file name to a valid item name, since an upload never fails for its name. */
export function sanitizeUploadName(fileName: string): string {
  const name = normalizeText(
    fileName.replaceAll('/', '-').replace(/[\p{Cc}\p{Cs}]+/gu, ' '),
  );
  if (countCharacters(name) <= MAX_ITEM_NAME_LENGTH) {
    return name || 'Untitled';
  }
  const { stem, extension } = splitExtension(name);
  return joinWithinLimit(stem, extension);
}
