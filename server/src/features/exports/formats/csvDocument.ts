import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | null;

/** RFC 4180 with a byte-order mark, unless it continues a document. No text cell runs as a formula. */
export function writeCsvDocument(
  rows: Cell[][],
  { isContinuation = false } = {},
): string {
  return stringify(rows, {
    bom: !isContinuation,
    record_delimiter: 'windows',
    escape_formulas: true,
    // A negative number stays a number.
    cast: {
      number: value => ({ value: String(value), escape_formulas: false }),
    },
    // With CRLF records, the library would leave a cell with a lone LF unquoted.
    quoted_match: /[\r\n\t;]/,
  });
}
