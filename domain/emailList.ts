import emailAddresses from 'email-addresses';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { emailSchema } from './schemas/common';
import { simplifyTypography } from './text';

/** Of a spreadsheet row that has an address, keeps only the cells that could be one. */
function splitRow(row: string): string[] {
  const cells = row.split('\t');
  return row.includes('@')
    ? cells.filter(cell => /@|\w\.\w\w/.test(cell))
    : cells;
}

/** A line is a mail header's list, as in `"Kim, Mika" <mika@example.com>; jo@example.com`, or bare addresses. */
function splitLine(line: string): string[] {
  const entries = emailAddresses.parseAddressList({
    input: line,
    rfc6532: true,
    // A dotted word before a comma may be a mistyped address, which must not pass as a surname.
    commaInDisplayName: !/\w\.\w+\s*,/.test(line),
  });
  if (!entries) {
    return line
      .split(/[\s,、]+/)
      .filter(Boolean)
      .map(entry => entry.replace(/^(["'])(.*)\1$/, '$2'));
  }
  return entries
    .flatMap(entry => (entry.type === 'group' ? entry.addresses : entry))
    .map(({ address }) => address);
}

/** Parses addresses as typed, or as pasted from a mail client or a spreadsheet. */
export const emailListSchema = z.string().transform((text, context) => {
  const candidates = simplifyTypography(text)
    .replace(/mailto:/gi, '')
    .split(/[\r\n]+/)
    .flatMap(splitRow)
    .flatMap(cell => cell.split(';'))
    .flatMap(line => splitLine(line.trim().replace(/,$/, '')));
  const invalidEntry = candidates.find(
    candidate => !emailSchema.safeParse(candidate).success,
  );
  if (invalidEntry !== undefined) {
    context.addIssue(`"${invalidEntry}" isn't an email address.`);
    return z.NEVER;
  }
  return uniq(candidates.map(candidate => emailSchema.parse(candidate)));
});
