import { buffer } from 'node:stream/consumers';
import { memoize } from 'es-toolkit';
import type { Storage } from '../storage/storage';
import { PAGE, PDF_COLORS, TEXT_STYLES } from './pdfTheme';
import type { Figure, PdfWriter } from './pdfWriter';

const CORNER_RADIUS = 4;

interface Size {
  width: number;
  height: number;
}

// The type definitions omit these public methods of PDFKit.
interface ImageMethods {
  openImage(bytes: Buffer): Size;
  image(image: Size, x: number, y: number, size: Size): void;
}

interface FigureRequest {
  /** The storage key of a JPEG. */
  key: string | undefined;
  maxSize: Size;
  /** Shown in place of a picture that is not stored. */
  placeholder: string;
  /** Draws over the picture, whose top left corner is the origin. */
  drawOverlay?(size: Size): Promise<void>;
}

export type FigureLoader = (request: FigureRequest) => Promise<Figure>;

/** The figures stand at the left margin. A JPEG is embedded once, and is not decoded. */
export function createFigureLoader(
  writer: PdfWriter,
  storage: Storage,
): FigureLoader {
  const document = writer.document as ImageMethods & PDFKit.PDFDocument;
  const openImage = memoize(async (key: string | undefined) =>
    key && (await storage.findObjectSize(key))
      ? document.openImage(await buffer(await storage.readObject(key)))
      : null,
  );
  return async ({ key, maxSize, placeholder, drawOverlay }) => {
    const image = await openImage(key);
    const shape = image ?? { width: 16, height: 9 };
    const scale = Math.min(
      maxSize.width / shape.width,
      maxSize.height / shape.height,
    );
    const [width, height] = [shape.width * scale, shape.height * scale];
    const traceOutline = (): PDFKit.PDFDocument =>
      document.roundedRect(0, 0, width, height, CORNER_RADIUS);
    return {
      height,
      draw: async top => {
        document.save().translate(PAGE.margin, top);
        traceOutline().clip();
        if (image) {
          document.image(image, 0, 0, { width, height });
          await drawOverlay?.({ width, height });
        } else {
          traceOutline().fill(PDF_COLORS.well);
          await writer.drawLabel(
            [placeholder, TEXT_STYLES.detail],
            width / 2,
            height / 2,
          );
        }
        traceOutline().lineWidth(1).stroke(PDF_COLORS.line).restore();
      },
    };
  };
}
