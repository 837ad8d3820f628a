import { compact, sum } from 'es-toolkit';
import { LineBreaker } from 'linebreak';
import { UNITS_PER_EM, type FontWeight } from './fonts';
import {
  detectDirection,
  measureRuns,
  shapeText,
  type GlyphRun,
  type TextDirection,
} from './shapeText';

export interface TextStyle {
  /** The em size. Every length of a layout is in its unit. */
  size: number;
  weight: FontWeight;
}

export interface TextLine {
  text: string;
  direction: TextDirection;
  runs: GlyphRun[];
  width: number;
}

// Embeddings and overrides would let a name reverse the text around it.
const DIRECTION_OVERRIDES = /[\u202a-\u202e]/g;
const FALLBACK_SEGMENTERS = [
  // Thai, Lao, Khmer and Burmese put no spaces between words.
  new Intl.Segmenter('en', { granularity: 'word' }),
  new Intl.Segmenter('en', { granularity: 'grapheme' }),
];

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(DIRECTION_OVERRIDES, '')
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ');
}

/** Keeps the direction of a user's text from reordering the sentence that quotes it. */
export function isolateText(text: string): string {
  return `\u2068${text.replace(/[\u2066-\u2069]/g, '')}\u2069`;
}

/** `Name · 3 notes`, from left to right whatever the script of each. Falsy parts are skipped. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return compact(parts).map(isolateText).join(' · ');
}

/** Lays out `text` on one line, whatever its length. */
export async function layOutLine(
  source: string,
  { size, weight }: TextStyle,
  direction = detectDirection(source),
): Promise<TextLine> {
  const text = normalizeText(source);
  const runs = await shapeText(text, weight, direction);
  const width = (measureRuns(runs) * size) / UNITS_PER_EM;
  return { text, direction, runs, width };
}

/** Splits `line` at the last break opportunity that fits `maxAdvance`, and inside a word that is longer. */
function wrapLine({ text, runs }: TextLine, maxAdvance: number): string[] {
  const advances = new Array<number>(text.length).fill(0);
  for (const { textIndex, advance } of runs.flatMap(run => run.glyphs)) {
    advances[textIndex] = (advances[textIndex] ?? 0) + advance;
  }
  const fitsLine = (start: number, end: number): boolean => {
    const visibleLength = text.slice(start, end).trimEnd().length;
    return sum(advances.slice(start, start + visibleLength)) <= maxAdvance;
  };
  const lineStarts = [0];
  const addPiece = (start: number, end: number, depth: number): void => {
    const segmenter = FALLBACK_SEGMENTERS[depth];
    const lineStart = lineStarts.at(-1) ?? 0;
    if (segmenter && !fitsLine(start, end)) {
      for (const part of segmenter.segment(text.slice(start, end))) {
        const partStart = start + part.index;
        addPiece(partStart, partStart + part.segment.length, depth + 1);
      }
    } else if (start > lineStart && !fitsLine(lineStart, end)) {
      lineStarts.push(start);
    }
  };
  // A file name breaks after an underscore as after a hyphen.
  const breaker = new LineBreaker(text.replaceAll('_', '\u2010'));
  for (const { position, substring } of breaker) {
    addPiece(position - substring.length, position, 0);
  }
  return lineStarts.map((start, index) =>
    text.slice(start, lineStarts[index + 1]).trimEnd(),
  );
}

/** Lays out `text` in lines of at most `maxWidth`. Each paragraph has its own direction. */
export async function layOutText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const paragraph of text.split(/\r\n|[\r\n\u2028\u2029]/)) {
    const line = await layOutLine(paragraph, style);
    if (line.width <= maxWidth) {
      lines.push(line);
      continue;
    }
    const maxAdvance = (maxWidth * UNITS_PER_EM) / style.size;
    for (const lineText of wrapLine(line, maxAdvance)) {
      lines.push(await layOutLine(lineText, style, line.direction));
    }
  }
  return lines;
}
