import emailAddresses from 'email-addresses';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { emailSchema } from './schemas/common';
import { simplifyTypography } from './text';

/** An address, or one whose "@" was mistyped. */
const ADDRESS_LIKE_PATTERN = /@|\w\.[a-z]{2}/i;
const COLUMN_TITLE_PATTERN =
  /mail|add?ress|courriel|correo|メール|邮箱|郵件|이메일|почта/i;
/** As in `Jo (jo@example.com)` or `Jo [jo@example.com]`, unless `<jo@example.com>` follows. */
const BRACKETED_ADDRESS_PATTERN =
  /[([]\s*([^\s()[\]@]+@[^\s()[\]]+)\s*[)\]](?!"?\s*<)/g;
const QUOTED_CELL_PATTERN = /(^|[\t;,|])("[^"]*")+(?=$|[\t;,|])/gm;
const WORD_SEPARATOR_PATTERN = /[\s,:"<>()[\]]+/;

function unquoteText(text: string): string {
  return text.trim().replace(/^"([^"]*)"$|^'(.*)'$/, '$1$2');
}

/** The index of a spreadsheet's header row, which precedes every address, or -1. */
function findHeaderIndex(rows: string[]): number {
  const firstDataIndex = rows.findIndex(row => ADDRESS_LIKE_PATTERN.test(row));
  return rows
    .map(
      (row, index) => index < firstDataIndex && COLUMN_TITLE_PATTERN.test(row),
    )
    .lastIndexOf(true);
}

/** Keeps the cells that match `pattern` or, in a row with no address, all of them for the error message. */
function selectCells(
  row: string,
  separator: string,
  pattern: RegExp,
): string[] {
  const cells = row.split(separator);
  return row.includes('@') ? cells.filter(cell => pattern.test(cell)) : cells;
}

/** Only a header row shows that commas or semicolons separate columns, and not addresses. */
function listAddressCells(text: string): string[] {
  const rows = text
    .replace(QUOTED_CELL_PATTERN, cell => cell.replace(/[\r\n]+/g, ' '))
    .split(/[\r\n]+/);
  const headerIndex = findHeaderIndex(rows);
  const separator = rows[headerIndex]?.match(/[\t;,|]/)?.[0];
  return rows
    .slice(headerIndex + 1)
    .flatMap(row =>
      separator
        ? selectCells(row.replace(/"/g, ''), separator, /@/)
        : selectCells(row, '\t', ADDRESS_LIKE_PATTERN),
    );
}

/** A line is a mail header's list, as in `"Kim, Mika" <mika@example.com>, jo@example.com`, or bare addresses. */
function splitLine(line: string): string[] {
  const entries = emailAddresses.parseAddressList({
    input: line.replace(BRACKETED_ADDRESS_PATTERN, '<$1>'),
    rfc6532: true,
    // A dotted word before a comma may be a mistyped address, which must not pass as a surname.
    commaInDisplayName: !/\w\.\w+\s*,/.test(line),
  });
  if (!entries) {
    return line
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(unquoteText);
  }
  return entries
    .flatMap(entry => (entry.type === 'group' ? entry.addresses : entry))
    .map(({ address }) => address);
}

/** An address in `lines` that was read as part of a name or a comment. */
function findSkippedAddress(
  lines: string[],
  emails: string[],
): string | undefined {
  return lines
    .flatMap(line => line.split(WORD_SEPARATOR_PATTERN))
    .map(word => emailSchema.safeParse(unquoteText(word)).data)
    .find(email => email !== undefined && !emails.includes(email));
}

/** Parses addresses as typed, or as pasted from a mail client or a spreadsheet. */
export const emailListSchema = z.string().transform((text, context) => {
  const lines = listAddressCells(
    simplifyTypography(text).replace(/mailto:/gi, ''),
  )
    .flatMap(cell => cell.split(/[;、]/))
    .map(line => line.trim().replace(/,$/, ''));
  const candidates = lines.flatMap(splitLine);
  const invalidEntry = candidates.find(
    candidate => !emailSchema.safeParse(candidate).success,
  );
  if (invalidEntry !== undefined) {
    context.addIssue(`"${invalidEntry}" isn't an email address.`);
    return z.NEVER;
  }
  const emails = uniq(
    candidates.map(candidate => emailSchema.parse(candidate)),
  );
  const skippedAddress = findSkippedAddress(lines, emails);
  if (skippedAddress !== undefined) {
    context.addIssue(
      `"${skippedAddress}" is inside another entry. Give it its own line, or remove it.`,
    );
  }
  return emails;
});
