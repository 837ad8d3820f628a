import { z } from 'zod';

/** The most decimal digits that a double always keeps. */
const MAX_SIGNIFICANT_DIGITS = 15;

const UNGROUPED_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
/** Captures the integer part, its group separator and the fraction. */
const GROUPED_NUMBER =
  /^([+-]?[1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
// The app writes decimals with a point, so "23.976" is one; "1.500" and "23,976" could be either.
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

function toCanonicalNumber(text: string): string | null {
  if (UNGROUPED_NUMBER.test(text)) {
    return text.replace(',', '.');
  }
  const [, integerPart, , fraction = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  return integerPart
    ? `${integerPart.replace(/[., ']/g, '')}.${fraction}`
    : null;
}

function countSignificantDigits(canonicalNumber: string): number {
  return canonicalNumber.replace(/e.*|\D/gi, '').replace(/^0+|0+$/g, '').length;
}

/** Parses a number as people type it, with a decimal point or comma. Blank text is null. */
export const numberTextSchema = z.string().transform((typedText, context) => {
  const rejectText = (message: string): never => {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  };
  const text = typedText
    .normalize('NFKC')
    .trim()
    .replace(/^[−–]/, '-')
    .replaceAll('’', "'");
  if (text === '') {
    return null;
  }
  if (AMBIGUOUS_NUMBER.test(text)) {
    const asInteger = Number(text.replace(/[.,]/, ''));
    const asDecimal = Number(text.replace(',', '.'));
    return rejectText(
      `"${text}" could mean ${asInteger} or ${asDecimal}. Type one of those.`,
    );
  }
  const canonicalNumber = toCanonicalNumber(text);
  if (canonicalNumber === null || !Number.isFinite(Number(canonicalNumber))) {
    return rejectText('Enter a number, such as 12 or 1.5.');
  }
  if (countSignificantDigits(canonicalNumber) > MAX_SIGNIFICANT_DIGITS) {
    return rejectText(
      `A number can have up to ${MAX_SIGNIFICANT_DIGITS} digits.`,
    );
  }
  return Number(canonicalNumber);
});
