import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { encodeEmailDomain } from '../emailDomain';
import { simplifyTypography } from '../text';

export const idSchema = z.guid().toLowerCase();

/** The caller's id for a new record. Repeating it updates that record, so a retry creates no second one. */
export const newIdSchema = idSchema.optional();

/** An ISO 8601 instant. Replies are always UTC, so they sort as strings. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** Reduces `Jo <jo@example.com>`, `Jo (jo@example.com)`, `jo@example.com (Jo)` or a `mailto:` link to its address. */
function extractAddress(text: string): string {
  return simplifyTypography(text)
    .trim()
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^[^()@]*\(([^()]*)\)$/, '$1')
    .replace(/^([^\s()]+)\s*\([^()@]*\)$/, '$1')
    .replace(/^mailto:/i, '');
}

// Runs twice: encoding a domain is slow on long text, and lengthens it.
const emailLengthCheck = z.maxLength(254, {
  error: 'That email address is too long.',
  abort: true,
});

export const emailSchema = z
  .string()
  .overwrite(extractAddress)
  .toLowerCase()
  .check(emailLengthCheck)
  .overwrite(encodeEmailDomain)
  .check(emailLengthCheck)
  .regex(z.regexes.html5Email, 'Enter a valid email address.');

function isTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return error === null;
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Use a time zone such as Europe/Oslo.');

export const idParamsSchema = z.object({ id: idSchema });

export const emptySchema = z.object({});

export const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

/** `cursor` is the `nextCursor` of the previous page. */
export const pageQuerySchema = z.object({ cursor: idSchema.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return createListSchema(itemSchema).extend({
    nextCursor: idSchema.nullable(),
  });
}

/** The outcome for one item of a bulk request; `error` is null on success. */
const itemResultSchema = z.object({
  id: idSchema,
  error: errorSchema.nullable(),
});
export type ItemResult = z.infer<typeof itemResultSchema>;

export const bulkResultSchema = z.object({
  results: z.array(itemResultSchema),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;
