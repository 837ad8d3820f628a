import { clamp } from 'es-toolkit';
import type { Comment } from '../../../../../domain/schemas/comments';
import type { Crop } from '../../../../../domain/schemas/crops';
import {
  buildStrokePath,
  getStrokeWidth,
  type PictureSize,
} from '../../../../../domain/strokePath';
import { PDF_COLORS, TEXT_STYLES } from '../../../platform/pdf/pdfTheme';
import type { PdfWriter } from '../../../platform/pdf/pdfWriter';

const PIN_RADIUS = 7;
const PIN_TEXT_STYLE = { ...TEXT_STYLES.label, color: PDF_COLORS.ink };

/** Dims what lay outside the frame guide when the note was written. */
function drawCrop(
  document: PDFKit.PDFDocument,
  { aspectRatio, position }: Crop,
  picture: PictureSize,
): void {
  const width = Math.min(picture.width, picture.height * aspectRatio);
  const height = width / aspectRatio;
  const left = (picture.width - width) * position;
  const top = (picture.height - height) * position;
  document
    .save()
    .fillOpacity(0.55)
    .rect(0, 0, picture.width, picture.height)
    .rect(left, top, width, height)
    .fill('#000000', 'even-odd')
    .restore();
}

/** Draws a note's frame guide, drawing and pin over its picture, as the Player does. */
export async function drawMarks(
  writer: PdfWriter,
  { crop, annotation, anchor, pinNumber }: Comment,
  size: PictureSize,
): Promise<void> {
  const { document } = writer;
  if (crop) {
    drawCrop(document, crop, size);
  }
  document.lineWidth(getStrokeWidth(size)).lineCap('round').lineJoin('round');
  for (const { tool, points, color } of annotation?.strokes ?? []) {
    document.path(buildStrokePath(tool, points, size)).stroke(color);
  }
  if (!anchor) {
    return;
  }
  const [left, top] = [anchor.x * size.width, anchor.y * size.height];
  if (anchor.w !== undefined && anchor.h !== undefined) {
    document
      .lineWidth(1.25)
      .rect(left, top, anchor.w * size.width, anchor.h * size.height)
      .stroke(PDF_COLORS.pin);
  }
  const x = clamp(left, PIN_RADIUS, size.width - PIN_RADIUS);
  const y = clamp(top, PIN_RADIUS, size.height - PIN_RADIUS);
  document
    .lineWidth(0.75)
    .circle(x, y, PIN_RADIUS)
    .fillAndStroke(PDF_COLORS.pin, PDF_COLORS.ink);
  await writer.drawLabel([String(pinNumber ?? ''), PIN_TEXT_STYLE], x, y);
}
