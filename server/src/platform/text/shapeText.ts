import createBidi from 'bidi-js';
import { minBy, sumBy } from 'es-toolkit';
import {
  Buffer as GlyphBuffer,
  Direction,
  Feature,
  shape,
  type Font,
} from 'harfbuzzjs';
import { listCoveringFonts, listFontPackages, type FontWeight } from './fonts';

export type TextDirection = 'ltr' | 'rtl';

/** Lengths are in UNITS_PER_EM, and y points up. */
export interface Glyph {
  id: number;
  xOffset: number;
  yOffset: number;
  advance: number;
  /** The index in the shaped text of the first character that the glyph draws. */
  textIndex: number;
}

/** Characters of one font and direction, from `start` up to `end`. */
interface Segment {
  font: Font;
  level: number;
  start: number;
  end: number;
}

export interface GlyphRun extends Segment {
  /** From left to right. */
  glyphs: Glyph[];
}

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter('en');
const buffer = new GlyphBuffer();
// Inter would turn the x of "1x1" and the "->" of a file name into symbols.
const LATIN_FEATURES = [new Feature('calt', 0)];

export function detectDirection(text: string): TextDirection {
  return bidi.getEmbeddingLevels(text).paragraphs[0]?.level ? 'rtl' : 'ltr';
}

function shapeSegment(text: string, segment: Segment): GlyphRun {
  const { font, level, start, end } = segment;
  const segmentText = text.slice(start, end);
  buffer.reset();
  buffer.addText(segmentText);
  buffer.setDirection(level % 2 ? Direction.RTL : Direction.LTR);
  buffer.guessSegmentProperties();
  const isLatin = /^[\p{Script=Latin}\p{Script=Common}]*$/u.test(segmentText);
  shape(font, buffer, isLatin ? LATIN_FEATURES : []);
  const glyphs = buffer.getGlyphInfosAndPositions().map(glyph => ({
    id: glyph.codepoint,
    xOffset: glyph.xOffset ?? 0,
    yOffset: glyph.yOffset ?? 0,
    advance: glyph.xAdvance ?? 0,
    textIndex: start + glyph.cluster,
  }));
  return { ...segment, glyphs };
}

export function measureRuns(runs: GlyphRun[]): number {
  return sumBy(runs, run => sumBy(run.glyphs, glyph => glyph.advance));
}

/** A space, and a grapheme that no font has, take the font of Latin letters. It draws the latter as a box. */
async function chooseFont(
  packageNames: string[],
  grapheme: string,
  weight: FontWeight,
): Promise<Font> {
  const fonts =
    grapheme === ' '
      ? []
      : await listCoveringFonts(packageNames, grapheme, weight);
  // Several files hold the parts of an emoji sequence, and one joins them.
  const font = minBy(fonts, candidate =>
    measureRuns([
      shapeSegment(grapheme, {
        font: candidate,
        level: 0,
        start: 0,
        end: grapheme.length,
      }),
    ]),
  );
  return font ?? chooseFont(packageNames, 'a', weight);
}

async function splitSegments(
  text: string,
  levels: Uint8Array,
  weight: FontWeight,
): Promise<Segment[]> {
  const packageNames = listFontPackages(text);
  const fontsByGrapheme = new Map<string, Font>();
  const segments: Segment[] = [];
  for (const { segment: grapheme, index } of graphemeSegmenter.segment(text)) {
    const level = levels[index] ?? 0;
    const end = index + grapheme.length;
    const previous = segments.at(-1);
    const font =
      fontsByGrapheme.get(grapheme) ??
      (await chooseFont(packageNames, grapheme, weight));
    fontsByGrapheme.set(grapheme, font);
    if (previous?.font === font && previous.level === level) {
      previous.end = end;
    } else {
      segments.push({ font, level, start: index, end });
    }
  }
  return segments;
}

/** Shapes one line of text in any scripts, and returns its runs from left to right. */
export async function shapeText(
  text: string,
  weight: FontWeight,
  direction: TextDirection,
): Promise<GlyphRun[]> {
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const segments = await splitSegments(text, embedding.levels, weight);
  const segmentsByStart = new Map(
    segments.map(segment => [segment.start, segment]),
  );
  return bidi.getReorderedIndices(text, embedding).flatMap(index => {
    const segment = segmentsByStart.get(index);
    return segment ? shapeSegment(text, segment) : [];
  });
}
