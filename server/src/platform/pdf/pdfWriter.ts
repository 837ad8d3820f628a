import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { compact, range, sumBy } from 'es-toolkit';
import { fitLogo } from '../../../../domain/schemas/studios';
import type { Letterhead } from '../letterhead';
import { layOutText, type TextLine } from '../text/layOutText';
import {
  CONTENT_WIDTH,
  getTimeFormatter,
  PAGE,
  PDF_COLORS,
  TEXT_STYLES,
  type PdfTextStyle,
} from './pdfTheme';
import { TextPainter } from './textPainter';

const LINE_HEIGHT_EMS = 1.45;
const BASELINE_EMS = 1.08;
const LOGO_SIZE = 34;
/** A taller row may start anywhere, and continues on the next page. */
const MAX_UNBROKEN_HEIGHT = 240;

export type Paragraph = [text: string, style: PdfTextStyle];

export const PARAGRAPH_GAP: Paragraph = ['', { ...TEXT_STYLES.body, size: 5 }];

export interface Figure {
  height: number;
  draw(top: number): unknown;
}

interface Column {
  /** From the left margin. */
  indent?: number;
  /** By default, up to the right margin. */
  width?: number;
  align?: 'left' | 'right';
}

export interface Cell extends Column {
  /** Falsy entries are skipped. */
  paragraphs: (Paragraph | false | null | undefined)[];
}

interface PlacedLine {
  line: TextLine;
  style: PdfTextStyle;
  x: number;
}

function measureLines(lines: PlacedLine[]): number {
  return sumBy(lines, ({ style }) => style.size * LINE_HEIGHT_EMS);
}

/** Writes rows of text in any script down A4 pages. Pictures and shapes go directly into `document`. */
export class PdfWriter {
  /** The top of the next row, on the current page. */
  y = PAGE.margin;
  private pageIndex = 0;
  private readonly painter: TextPainter;
  /** Names and labels repeat on every page. */
  private readonly layouts = new Map<string, TextLine[]>();

  private constructor(readonly document: PDFKit.PDFDocument) {
    this.painter = new TextPainter(document);
  }

  /** Starts a document whose first page shows the studio, and `kind` opposite it. */
  static async create(
    letterhead: Letterhead,
    kind: string,
    title: string,
  ): Promise<PdfWriter> {
    // Most processes never write a PDF.
    const { default: PDFDocument } = await import('pdfkit');
    const writer = new PdfWriter(
      new PDFDocument({
        size: [PAGE.width, PAGE.height],
        bufferPages: true,
        info: {
          Title: `${kind}: ${title}`,
          Author: letterhead.name,
          Creator: 'Circletake',
        },
      }),
    );
    await writer.writeLetterhead(letterhead, kind);
    await writer.writeText(title, TEXT_STYLES.title);
    return writer;
  }

  /** Moves to the next page unless `height` fits on this one. */
  ensureSpace(height: number): void {
    if (this.y + height <= PAGE.bottom) {
      return;
    }
    if (this.pageIndex === this.document.bufferedPageRange().count - 1) {
      this.document.addPage();
    }
    this.moveCursor({ pageIndex: this.pageIndex + 1, y: PAGE.margin });
  }

  /** A hairline with `gap` above and below it. The top of a page needs none. */
  drawDivider(gap: number, { isStrong = false } = {}): void {
    if (this.y === PAGE.margin) {
      return;
    }
    this.document
      .rect(PAGE.margin, this.y + gap, CONTENT_WIDTH, isStrong ? 1 : 0.5)
      .fill(isStrong ? PDF_COLORS.ink : PDF_COLORS.line);
    this.y += 2 * gap;
  }

  writeText(text: string, style: PdfTextStyle, column?: Column): Promise<void> {
    return this.writeRow([{ ...column, paragraphs: [[text, style]] }]);
  }

  /** Writes `cells` side by side. `figure` is drawn first, at the row's top. */
  async writeRow(cells: Cell[], figure?: Figure): Promise<void> {
    // A long document must not hold up other requests.
    await setImmediate();
    const columns = await Promise.all(cells.map(cell => this.placeLines(cell)));
    const figureHeight = figure?.height ?? 0;
    const height = Math.max(...columns.map(measureLines));
    this.ensureSpace(
      Math.max(figureHeight, Math.min(height, MAX_UNBROKEN_HEIGHT)),
    );
    const start = { pageIndex: this.pageIndex, y: this.y };
    await figure?.draw(start.y);
    let end = { ...start, y: start.y + figureHeight };
    for (const lines of columns) {
      this.moveCursor(start);
      for (const line of lines) {
        this.ensureSpace(measureLines([line]));
        this.drawLine(line, this.y);
        this.y += measureLines([line]);
      }
      if ((this.pageIndex - end.pageIndex || this.y - end.y) > 0) {
        end = { pageIndex: this.pageIndex, y: this.y };
      }
    }
    this.moveCursor(end);
  }

  /** Draws one short line centred on a point of the current page. */
  async drawLabel(paragraph: Paragraph, x: number, y: number): Promise<void> {
    for (const placed of await this.placeLines({ paragraphs: [paragraph] })) {
      this.drawLine(
        { ...placed, x: x - placed.line.width / 2 },
        y - measureLines([placed]) / 2,
      );
    }
  }

  /** Adds the time and the page's number to every page, and resolves to the file. */
  async finishDocument(now: Date, timeZone: string): Promise<Buffer> {
    const footer = `Made with Circletake on ${getTimeFormatter(timeZone)(now)} · Times are in ${timeZone.replaceAll('_', ' ')}`;
    const { count } = this.document.bufferedPageRange();
    for (const pageIndex of range(count)) {
      this.moveCursor({ pageIndex, y: PAGE.bottom + 20 });
      const texts = {
        left: footer,
        right: `Page ${pageIndex + 1} of ${count}`,
      };
      for (const align of ['left', 'right'] as const) {
        const lines = await this.placeLines({
          align,
          paragraphs: [[texts[align], TEXT_STYLES.detail]],
        });
        lines.forEach(line => this.drawLine(line, this.y));
      }
    }
    this.painter.embedFonts();
    this.document.end();
    return buffer(this.document);
  }

  private moveCursor({ pageIndex, y }: { pageIndex: number; y: number }): void {
    this.document.switchToPage(pageIndex);
    this.pageIndex = pageIndex;
    this.y = y;
  }

  private async placeLines({
    paragraphs,
    indent = 0,
    width = CONTENT_WIDTH - indent,
    align = 'left',
  }: Cell): Promise<PlacedLine[]> {
    const placedLines: PlacedLine[] = [];
    for (const [text, style] of compact(paragraphs)) {
      const key = `${style.size} ${style.weight} ${width} ${text}`;
      const lines =
        this.layouts.get(key) ?? (await layOutText(text, style, width));
      this.layouts.set(key, lines);
      for (const line of lines) {
        // A name lines up with its column, and a passage with its reading direction.
        const isAtRight =
          align === 'right' || (line.direction === 'rtl' && lines.length > 1);
        const x = PAGE.margin + indent + (isAtRight ? width - line.width : 0);
        placedLines.push({ line, style, x });
      }
    }
    return placedLines;
  }

  private drawLine({ line, style, x }: PlacedLine, top: number): void {
    this.document.fillColor(style.color);
    this.painter.drawLine(line, style.size, x, top + style.size * BASELINE_EMS);
  }

  private async writeLetterhead(
    { name, logo }: Letterhead,
    kind: string,
  ): Promise<void> {
    const logoSize = logo && fitLogo(logo, LOGO_SIZE);
    await this.writeRow(
      [
        {
          indent: (logoSize?.width ?? -16) + 16,
          align: logo ? 'right' : 'left',
          paragraphs: [
            [name, TEXT_STYLES.strong],
            [kind, TEXT_STYLES.subtitle],
          ],
        },
      ],
      {
        height: logoSize?.height ?? 0,
        draw: top =>
          logo &&
          this.document.image(logo.png, PAGE.margin, top - 2, { ...logoSize }),
      },
    );
    this.drawDivider(10);
    this.y += 12;
  }
}
