import { memoize } from 'es-toolkit';
import type { TextStyle } from '../text/layOutText';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 48, bottom: 782 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const PDF_COLORS = {
  ink: '#12151a',
  inkSoft: '#5a636e',
  line: '#d9dde3',
  well: '#f1f3f6',
  tint: '#0b63ce',
  approved: '#0b7541',
  needsReview: '#8a5a00',
  rejected: '#c42222',
  pin: '#ffd23f',
};

export interface PdfTextStyle extends TextStyle {
  color: string;
}

export const TEXT_STYLES = {
  title: { size: 22, weight: 600, color: PDF_COLORS.ink },
  subtitle: { size: 9.5, weight: 400, color: PDF_COLORS.inkSoft },
  heading: { size: 13, weight: 600, color: PDF_COLORS.ink },
  strong: { size: 9.5, weight: 600, color: PDF_COLORS.ink },
  body: { size: 9.5, weight: 400, color: PDF_COLORS.ink },
  detail: { size: 8, weight: 400, color: PDF_COLORS.inkSoft },
  label: { size: 7.5, weight: 600, color: PDF_COLORS.inkSoft },
} satisfies Record<string, PdfTextStyle>;

/** Returns a function that writes `9 Jan 2027, 14:05`. */
export const getTimeFormatter = memoize((timeZone: string) => {
  const format = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return (time: Date | string): string => format.format(new Date(time));
});

/** `1 file`, or `1,200 files`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
