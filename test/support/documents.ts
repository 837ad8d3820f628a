import { buffer } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import PDFDocument from 'pdfkit';

interface PageOptions {
  /** In points. The default is narrow, so that it renders quickly. */
  size?: [number, number];
  rotation?: number;
  color?: string;
}

/** A PDF whose pages are white, with `color` on their left half. */
export function createPdf(
  pages: PageOptions[] | number,
  options: PDFKit.PDFDocumentOptions = {},
) {
  const document = new PDFDocument({ ...options, autoFirstPage: false });
  const pageList: PageOptions[] =
    typeof pages === 'number' ? range(pages).map(() => ({})) : pages;
  for (const {
    size = [400, 20],
    rotation = 0,
    color = '#30c050',
  } of pageList) {
    document.addPage({ size });
    Object.assign(document.page.dictionary.data, { Rotate: rotation });
    document
      .rect(0, 0, document.page.width / 2, document.page.height)
      .fill(color);
  }
  document.end();
  return buffer(document);
}
