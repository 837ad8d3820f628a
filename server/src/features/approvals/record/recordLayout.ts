import {
  PDF_COLORS,
  TEXT_STYLES,
  type PdfTextStyle,
} from '../../../platform/pdf/pdfTheme';
import type { Paragraph, PdfWriter } from '../../../platform/pdf/pdfWriter';

/** A label is not left alone at the foot of a page. */
const MIN_SECTION_HEIGHT = 72;

const OUTCOMES = {
  approved: ['✓ Approved', PDF_COLORS.approved],
  rejected: ['✗ Changes requested', PDF_COLORS.rejected],
  waiting: ['Waiting for approval', PDF_COLORS.needsReview],
  cancelled: ['Cancelled', PDF_COLORS.inkSoft],
} as const;
export type Outcome = keyof typeof OUTCOMES;

/** The columns of the tables of approvers and of decisions. */
export const COLUMNS = {
  person: { width: 204 },
  outcome: { indent: 216, width: 176 },
  time: { indent: 396, align: 'right' },
} as const;

export function describeOutcome(
  outcome: Outcome,
  style: PdfTextStyle = TEXT_STYLES.strong,
): Paragraph {
  const [text, color] = OUTCOMES[outcome];
  return [text, { ...style, color }];
}

export async function writeSectionLabel(
  writer: PdfWriter,
  label: string,
): Promise<void> {
  writer.y += 16;
  writer.ensureSpace(MIN_SECTION_HEIGHT);
  await writer.writeText(label.toUpperCase(), TEXT_STYLES.label);
}
