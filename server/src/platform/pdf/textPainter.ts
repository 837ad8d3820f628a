import { groupBy } from 'es-toolkit';
import type { Font } from 'harfbuzzjs';
import { UNITS_PER_EM } from '../text/fonts';
import type { TextLine } from '../text/layOutText';
import type { Glyph, GlyphRun } from '../text/shapeText';
import { formatCode, GlyphFont } from './glyphFont';

// Readers show the code of a glyph that has no text.
const WORD_JOINER = '\u2060';

/** Deals each cluster's characters out to its glyphs, so that copied text has each of them once. */
function mapGlyphTexts(text: string, run: GlyphRun): Map<Glyph, string> {
  // Integer keys are listed in ascending order.
  const clusters = Object.entries(
    groupBy(run.glyphs, glyph => glyph.textIndex),
  );
  return new Map(
    clusters.flatMap(([start, glyphs], clusterIndex) => {
      const end = Number(clusters[clusterIndex + 1]?.[0] ?? run.end);
      const characters = [...text.slice(Number(start), end)];
      return glyphs.map((glyph, index) => {
        const isLast = index === glyphs.length - 1;
        const ownText = characters.slice(index, isLast ? undefined : index + 1);
        return [glyph, ownText.join('') || WORD_JOINER] as const;
      });
    }),
  );
}

/** Writes shaped lines into a document, and embeds the glyphs that they use. */
export class TextPainter {
  private readonly glyphFonts = new Map<Font, GlyphFont[]>();

  constructor(private readonly document: PDFKit.PDFDocument) {}

  /** Draws in the document's fill colour, from `x` on the baseline `y`. */
  drawLine({ text, runs }: TextLine, size: number, x: number, y: number): void {
    // Each change of the text state ends one array of glyphs and starts the next.
    let content = `BT 1 0 0 -1 ${x.toFixed(2)} ${y.toFixed(2)} Tm`;
    let currentState = '';
    for (const run of runs) {
      const glyphTexts = mapGlyphTexts(text, run);
      for (const glyph of run.glyphs) {
        const { id, xOffset, yOffset, advance } = glyph;
        const glyphText = glyphTexts.get(glyph) ?? '';
        if (/^\p{Bidi_Control}+$/u.test(glyphText)) {
          continue;
        }
        const { name, code } = this.registerGlyph(run.font, id, glyphText);
        const rise = ((yOffset * size) / UNITS_PER_EM).toFixed(2);
        const state = `/${name} ${size} Tf ${rise} Ts`;
        if (state !== currentState) {
          content += `${currentState && '] TJ'} ${state} [`;
          currentState = state;
        }
        const correction = xOffset + run.font.glyphHAdvance(id) - advance;
        content += ` ${-xOffset || ''}${formatCode(code)}${correction || ''}`;
      }
    }
    this.document.addContent(`${content}${currentState && '] TJ'} ET`);
  }

  embedFonts(): void {
    for (const glyphFont of [...this.glyphFonts.values()].flat()) {
      glyphFont.embedGlyphs();
    }
  }

  /** Also adds the glyph's font to the current page's resources, under `name`. */
  private registerGlyph(
    font: Font,
    id: number,
    text: string,
  ): { name: string; code: number } {
    const glyphFonts = this.glyphFonts.get(font) ?? [];
    for (const glyphFont of glyphFonts) {
      const code = glyphFont.assignCode(id, text);
      if (code !== undefined) {
        const name = `T${glyphFont.reference.id}`;
        this.document.page.fonts[name] = glyphFont.reference;
        return { name, code };
      }
    }
    this.glyphFonts.set(font, [
      ...glyphFonts,
      new GlyphFont(this.document, font),
    ]);
    return this.registerGlyph(font, id, text);
  }
}
