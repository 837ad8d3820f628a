import { z } from 'zod';

/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateCharacters(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Undoes what keyboards and copying add: full-width forms, invisible marks, curly quotes and long dashes. */
export function simplifyTypography(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-');
}

/** Case-folded key for uniqueness. PostgreSQL only stores it, since its case rules differ. */
export function toNameKey(name: string): string {
  return normalizeText(name).toUpperCase().toLowerCase().normalize('NFC');
}

/** Key for search matching: ignores case, accents, typography and kana script. The server stores it. */
export function toSearchKey(text: string): string {
  // Sorting a large folder computes thousands of keys, and ASCII needs no normalization.
  if (/^[\0-~]*$/.test(text)) {
    return text.trim().toLowerCase();
  }
  return toNameKey(simplifyTypography(text))
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
    .replace(/[øłđæœς]/g, letter => UNDECOMPOSABLE_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .replace(/[ァ-ヶヽヾ]/g, toHiragana);
}

const KATAKANA_OFFSET = 0x60;

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

const UNDECOMPOSABLE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** PostgreSQL rejects NUL and unpaired surrogates, so they are refused at the boundary. */
export const storableTextSchema = z
  .string()
  .refine(
    text => !/[\0\p{Cs}]/u.test(text),
    "This text has a character that can't be saved.",
  );

/** A trimmed, NFC, single-line string of 1 to `maxLength` characters. */
export function createLabelSchema(
  maxLength: number,
  emptyMessage = 'Enter a name.',
): z.ZodString {
  return storableTextSchema
    .overwrite(text => normalizeText(text.replace(/[\t\r\n]+/g, ' ')))
    .min(1, emptyMessage)
    .refine(text => !/^[\s\p{Cf}]+$/u.test(text), emptyMessage)
    .refine(
      text => countCharacters(text) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    )
    .refine(
      text => !/\p{Cc}/u.test(text),
      "Control characters can't be used here.",
    );
}
