import { readFile } from 'node:fs/promises';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { mapValues } from 'es-toolkit/object';
import sharp from 'sharp';
import {
  getPageFileName,
  type PageImageLabel,
} from '../../../../domain/documentPages';
import { MAX_DOCUMENT_PAGES } from '../../../../domain/limits';
import { PreviewError } from '../previewErrors';
import {
  fitLongSide,
  listThumbnailFiles,
  type PictureFile,
  type Size,
} from '../sizes';

const LONG_SIDES: Record<PageImageLabel, number> = {
  thumb: 320,
  screen: 2048,
  zoom: 4096,
};
// Subsampled chroma would blur coloured text.
const JPEG_OPTIONS = { quality: 80, chromaSubsampling: '4:4:4' };
// Optimised Huffman tables make the encoding of a `zoom` image four times slower.
const MAX_OPTIMISED_LONG_SIDE = LONG_SIDES.screen;

export interface RenderRequest {
  path: string;
  /** From 1. */
  pages: number[];
  /** Also writes an asset's thumbnails. Only for a request of one page. */
  includesThumbnails?: boolean;
  /** The page that exceeds this is the last one rendered. */
  timeBudgetMs?: number;
}

export interface RenderedPage {
  page: number;
  isDamaged: boolean;
  images: Record<PageImageLabel, PictureFile>;
  thumbnails: PictureFile[];
}

export interface RenderedDocument {
  pageCount: number;
  pages: RenderedPage[];
}

/** RGB. */
type Bitmap = Size & { data: Uint8Array };

const BLANK_BITMAP: Bitmap = {
  width: 1,
  height: 1,
  data: Uint8Array.of(255, 255, 255),
};

async function openDocument(path: string): Promise<PDFiumDocument> {
  const [library, bytes] = await Promise.all([
    PDFiumLibrary.init(),
    readFile(path),
  ]);
  return library.loadDocument(bytes).catch(error => {
    // The library reports PDFium's error codes only as messages.
    const message = String(error);
    const isEncrypted = /password|security/i.test(message);
    throw new PreviewError(
      isEncrypted ? 'passwordRequired' : 'unreadable',
      message,
    );
  });
}

/** PDFium applies the page's crop box and rotation. Null for a damaged page. */
async function rasterizePage(
  document: PDFiumDocument,
  pageNumber: number,
): Promise<Bitmap | null> {
  const page = document.getPage(pageNumber - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  // A page that fails to load has no size.
  if (!(originalWidth > 0 && originalHeight > 0)) {
    return null;
  }
  const scale = LONG_SIDES.zoom / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: 'bitmap',
    renderFormFields: true,
  });
  // Resizing with an alpha channel is several times slower.
  const opaque = sharp(data, {
    raw: { width, height, channels: 4 },
  }).removeAlpha();
  return { width, height, data: await opaque.raw().toBuffer() };
}

async function writeJpeg(
  { data, width, height }: Bitmap,
  file: PictureFile,
): Promise<void> {
  const optimiseCoding =
    Math.max(file.width, file.height) <= MAX_OPTIMISED_LONG_SIDE;
  await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(file.width, file.height, { fit: 'fill' })
    .jpeg({ ...JPEG_OPTIONS, optimiseCoding })
    .toFile(file.fileName);
}

/** Writes each page's images to the working directory. One page is in memory at a time. */
export async function renderDocument(
  request: RenderRequest,
): Promise<RenderedDocument> {
  const document = await openDocument(request.path);
  const pageCount = document.getPageCount();
  if (pageCount > MAX_DOCUMENT_PAGES) {
    throw new PreviewError('tooManyPages', `Document has ${pageCount} pages`);
  }
  const deadlineMs = performance.now() + (request.timeBudgetMs ?? Infinity);
  const pages: RenderedPage[] = [];
  for (const page of request.pages) {
    const pageBitmap = await rasterizePage(document, page);
    const bitmap = pageBitmap ?? BLANK_BITMAP;
    const images = mapValues(LONG_SIDES, (longSide, label) => ({
      ...fitLongSide(bitmap, longSide),
      fileName: getPageFileName(page, label),
    }));
    const thumbnails = request.includesThumbnails
      ? listThumbnailFiles(bitmap)
      : [];
    await Promise.all(
      [...Object.values(images), ...thumbnails].map(file =>
        writeJpeg(bitmap, file),
      ),
    );
    pages.push({ page, isDamaged: !pageBitmap, images, thumbnails });
    if (performance.now() >= deadlineMs) {
      break;
    }
  }
  return { pageCount, pages };
}
