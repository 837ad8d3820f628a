import { chunk } from 'es-toolkit';
import type { Font } from 'harfbuzzjs';
import { UNITS_PER_EM } from '../text/fonts';

const MAX_CODE_COUNT = 256;
const MAX_MAPPINGS_PER_BLOCK = 100;
const PATH_OPERATORS: Record<string, string> = {
  M: 'm',
  L: 'l',
  Q: 'c',
  C: 'c',
  Z: 'h',
};

export function formatCode(code: number): string {
  return `<${code.toString(16).padStart(2, '0')}>`;
}

/** PDF has only cubic curves. */
function toCubicCurve(start: number[], quadratic: number[]): number[] {
  const end = quadratic.slice(2);
  const controls = [...start, ...end].map(
    (value, index) => (value + 2 * (quadratic[index % 2] ?? 0)) / 3,
  );
  return [...controls, ...end];
}

/**
 * Up to 256 glyphs of one font, as a Type 3 font. That format holds the outlines of a variable
 * font's instance, and its text can be searched and copied.
 */
export class GlyphFont {
  readonly reference: PDFKit.PDFKitReference;
  private readonly glyphs: { id: number; text: string }[] = [];
  private readonly codesByKey = new Map<string, number>();

  constructor(
    private readonly document: PDFKit.PDFDocument,
    private readonly font: Font,
  ) {
    this.reference = document.ref({ Type: 'Font', Subtype: 'Type3' });
  }

  /** The code that draws glyph `id` and reads as `text`. Undefined if the font is full. */
  assignCode(id: number, text: string): number | undefined {
    const key = `${id} ${text}`;
    if (!this.codesByKey.has(key) && this.glyphs.length < MAX_CODE_COUNT) {
      this.codesByKey.set(key, this.glyphs.push({ id, text }) - 1);
    }
    return this.codesByKey.get(key);
  }

  /** Call it once, after the last `assignCode`. */
  embedGlyphs(): void {
    const { font, glyphs } = this;
    const procedures = glyphs.map(
      ({ id }, code) =>
        [`g${code}`, this.addStream(this.buildProcedure(id))] as const,
    );
    Object.assign(this.reference.data, {
      FontBBox: [-1, -1, 3, 1.5].map(ems => ems * UNITS_PER_EM),
      FontMatrix: [1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, 0, 0],
      FirstChar: 0,
      LastChar: glyphs.length - 1,
      Widths: glyphs.map(({ id }) => font.glyphHAdvance(id)),
      Encoding: { Differences: [0, ...procedures.map(([name]) => name)] },
      CharProcs: Object.fromEntries(procedures),
      ToUnicode: this.addStream(this.buildUnicodeMap()),
    });
    this.reference.end(undefined);
  }

  private addStream(content: string): PDFKit.PDFKitReference {
    const stream = this.document.ref({});
    stream.end(content);
    return stream;
  }

  private buildProcedure(id: number): string {
    const { font } = this;
    const {
      xBearing: left = 0,
      yBearing: top = 0,
      width = 0,
      height = 0,
    } = font.glyphExtents(id) ?? {};
    const commands = font.glyphToJson(id);
    const path = commands.map(({ type, values }, index) => {
      const start = commands[index - 1]?.values.slice(-2) ?? [];
      const operands = type === 'Q' ? toCubicCurve(start, values) : values;
      return [...operands.map(Math.round), PATH_OPERATORS[type]].join(' ');
    });
    return [
      `${font.glyphHAdvance(id)} 0 ${left} ${top + height} ${left + width} ${top} d1`,
      ...path,
      path.length > 0 ? 'f' : '',
    ].join('\n');
  }

  private buildUnicodeMap(): string {
    const mappings = this.glyphs.map(
      ({ text }, code) =>
        `${formatCode(code)} <${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`,
    );
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <00> <ff> endcodespacerange',
      ...chunk(mappings, MAX_MAPPINGS_PER_BLOCK).flatMap(block => [
        `${block.length} beginbfchar`,
        ...block,
        'endbfchar',
      ]),
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}
