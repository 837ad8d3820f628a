import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { memoize } from 'es-toolkit';
import { Blob, Face, Font, Variation } from 'harfbuzzjs';
import decompressWoff2 from 'woff2-encoder/decompress';

/** Every font is scaled to this, so glyphs of different fonts share one unit. */
export const UNITS_PER_EM = 1000;

export type FontWeight = 400 | 600;

const SCRIPT_FAMILIES = [
  'arabic',
  'hebrew',
  'devanagari',
  'bengali',
  'gujarati',
  'gurmukhi',
  'kannada',
  'malayalam',
  'oriya',
  'sinhala',
  'tamil',
  'telugu',
  'thai',
  'lao',
  'khmer',
  'myanmar',
  'ethiopic',
  'georgian',
  'armenian',
  'thaana',
];
const EMOJI_PACKAGE = '@fontsource-variable/noto-emoji';
const EMOJI = /\p{Emoji_Presentation}|\ufe0f/u;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;

/** One file of a family. A Fontsource package splits its family by `unicode-range`. */
interface FontFile {
  path: string;
  ranges: [first: number, last: number][];
}

function parseRanges(fontFaceRule: string): FontFile['ranges'] {
  const ranges = /unicode-range:([^;]+)/.exec(fontFaceRule)?.[1] ?? '0-10ffff';
  return [...ranges.matchAll(/([\da-f]+)(?:-([\da-f]+))?/gi)].map(
    ([, first = '', last = first]) => [parseInt(first, 16), parseInt(last, 16)],
  );
}

const listFontFiles = memoize(
  async (packageName: string): Promise<FontFile[]> => {
    const cssPath = createRequire(import.meta.url).resolve(packageName);
    const css = await readFile(cssPath, 'utf8');
    return css.split('@font-face').flatMap(rule => {
      const url = /url\(([^)]+\.woff2)\)/.exec(rule)?.[1];
      return url
        ? { path: join(dirname(cssPath), url), ranges: parseRanges(rule) }
        : [];
    });
  },
);

const loadFontFile = memoize(
  async (path: string): Promise<Record<FontWeight, Font>> => {
    const face = new Face(
      new Blob(await decompressWoff2(await readFile(path))),
    );
    const createFont = (weight: FontWeight): Font => {
      const font = new Font(face);
      font.setScale(UNITS_PER_EM, UNITS_PER_EM);
      font.setVariations([new Variation('wght', weight)]);
      return font;
    };
    return { 400: createFont(400), 600: createFont(600) };
  },
);

/** A Han character has regional forms. Kana or Hangul beside it tell the region. */
function listHanFamilies(text: string): string[] {
  if (/[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text)) {
    return ['jp', 'tc', 'sc', 'kr'];
  }
  return /\p{Script=Hangul}/u.test(text)
    ? ['kr', 'tc', 'sc', 'jp']
    : ['sc', 'tc', 'jp', 'kr'];
}

/** The packages to search for the characters of `text`, in order. Unifont covers the remaining scripts. */
export function listFontPackages(text: string): string[] {
  const toPackageName = (family: string): string =>
    `@fontsource-variable/noto-sans-${family}`;
  return [
    '@fontsource-variable/inter',
    ...SCRIPT_FAMILIES.map(toPackageName),
    '@fontsource-variable/noto-serif-tibetan',
    ...listHanFamilies(text).map(toPackageName),
    EMOJI_PACKAGE,
    '@fontsource/unifontex',
  ];
}

function coversGrapheme(font: Font, grapheme: string): boolean {
  return [...grapheme].every(
    character =>
      font.nominalGlyph(character.codePointAt(0) ?? 0) !== undefined ||
      INVISIBLE_CHARACTER.test(character),
  );
}

/** The fonts that can draw `grapheme`, from the first package that has any. Files load on first use. */
export async function listCoveringFonts(
  packageNames: string[],
  grapheme: string,
  weight: FontWeight,
): Promise<Font[]> {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  const searchedNames = EMOJI.test(grapheme)
    ? [EMOJI_PACKAGE, ...packageNames]
    : packageNames;
  for (const packageName of searchedNames) {
    const files = (await listFontFiles(packageName)).filter(({ ranges }) =>
      ranges.some(([first, last]) => first <= codePoint && codePoint <= last),
    );
    const fonts = await Promise.all(
      files.map(async file => (await loadFontFile(file.path))[weight]),
    );
    const coveringFonts = fonts.filter(font => coversGrapheme(font, grapheme));
    if (coveringFonts.length > 0) {
      // As in CSS, the last rule wins.
      return coveringFonts.reverse();
    }
  }
  return [];
}
