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

function joinWithinLimit(stem: string, suffix: string): string {
  const maxStemLength = MAX_ITEM_NAME_LENGTH - countCharacters(suffix);
  return truncateCharacters(stem, maxStemLength).trimEnd() + suffix;
}

/** Returns `name`, or its first " (n)" variant whose key is not in `takenKeys`. */
export function findAvailableName(
  name: string,
  itemType: ItemType,
  takenKeys: ReadonlySet<string>,
): string {
  const { stem, extension } =
    itemType === 'asset' ? splitExtension(name) : { stem: name, extension: '' };
  let candidate = name;
  for (let count = 2; takenKeys.has(toNameKey(candidate)); count += 1) {
    candidate = joinWithinLimit(stem, ` (${count})${extension}`);
  }
  return candidate;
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
