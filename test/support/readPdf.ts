import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { once } from 'es-toolkit';

const loadLibrary = once(() => PDFiumLibrary.init());

async function readDocument<Result>(
  pdf: Buffer,
  read: (document: PDFiumDocument) => Result,
) {
  const document = await (await loadLibrary()).loadDocument(pdf);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

/** The text of all pages, with each run of white space as one space. */
export function readPdfText(pdf: Buffer): Promise<string> {
  return readDocument(pdf, document =>
    [...document.pages()]
      .map(page => page.getText())
      .join(' ')
      .replace(/\s+/g, ' '),
  );
}

/** The number of pixels of the first page that are pure green. */
export async function countGreenPixels(pdf: Buffer): Promise<number> {
  const { data } = await readDocument(pdf, document =>
    document.getPage(0).render({ scale: 2, render: 'bitmap' }),
  );
  return new Uint32Array(data.slice().buffer).filter(
    pixel => pixel === 0xff00ff00,
  ).length;
}

/** The embedded JPEGs, in the order of their first use. */
export function listPdfJpegs(pdf: Buffer): Buffer[] {
  const streams = pdf
    .toString('latin1')
    .matchAll(/stream\n(\xff\xd8[^]*?)\nendstream/g);
  return [...streams].map(([, bytes]) => Buffer.from(bytes, 'latin1'));
}
