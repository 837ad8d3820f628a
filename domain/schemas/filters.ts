import { z } from 'zod';
import {
  MAX_CUSTOM_FIELDS,
  MAX_RATING,
  MAX_WORKSPACE_MEMBERS,
} from '../limits';
import { storableTextSchema } from '../text';
import { statusSchema, VERDICTS } from './assets';
import { idSchema, timestampSchema } from './common';
import { MEDIA_KINDS } from './media';

const MAX_FILTER_TEXT_LENGTH = 200;
/** Enough to choose every person. */
const MAX_FILTER_VALUES = MAX_WORKSPACE_MEMBERS;

export const REVERSED_RANGE_MESSAGE = "A range can't end before it starts.";

/** Both bounds are inclusive. Null leaves that side open. */
export interface Range<Bound> {
  min: Bound | null;
  max: Bound | null;
}

export const OPEN_RANGE = { min: null, max: null };

export function isOrderedRange<Bound extends string | number>({
  min,
  max,
}: Range<Bound>): boolean {
  return min === null || max === null || min <= max;
}

function createRangeSchema<Bound extends string | number>(
  boundSchema: z.ZodType<Bound>,
): z.ZodType<Range<Bound>> {
  const optionalBound = boundSchema.nullable().default(null);
  return z
    .object({ min: optionalBound, max: optionalBound })
    .refine(isOrderedRange, REVERSED_RANGE_MESSAGE);
}

function createValueListSchema<Value extends z.ZodType>(
  valueSchema: Value,
): z.ZodDefault<z.ZodArray<Value>> {
  return z.array(valueSchema).max(MAX_FILTER_VALUES).default([]);
}

export const filterTextSchema = storableTextSchema.max(
  MAX_FILTER_TEXT_LENGTH,
  `Use ${MAX_FILTER_TEXT_LENGTH} characters or fewer.`,
);

/** In UTC, so that it compares with a record's timestamp as a string. */
const utcTimestampSchema = timestampSchema.pipe(
  z.string().overwrite(text => new Date(text).toISOString()),
);

const fieldCriterionSchema = z.discriminatedUnion('type', [
  /** Ids of options or people. Null stands for a blank value. */
  z.object({
    type: z.literal('anyOf'),
    ids: z.array(idSchema.nullable()).min(1).max(MAX_FILTER_VALUES),
  }),
  z.object({ type: z.literal('words'), text: filterTextSchema }),
  z.object({ type: z.literal('number'), range: createRangeSchema(z.number()) }),
  z.object({ type: z.literal('date'), range: createRangeSchema(z.iso.date()) }),
]);
export type FieldCriterion = z.infer<typeof fieldCriterionSchema>;

/** An asset must meet every criterion, and any one value of each non-empty list. */
export const assetFilterSchema = z.object({
  /** Looks at the assets at any depth, and shows no folders. */
  includeSubfolders: z.boolean().default(false),
  /** Each word must occur in the asset's name. */
  nameText: filterTextSchema.default(''),
  kinds: createValueListSchema(z.enum(MEDIA_KINDS)),
  statuses: createValueListSchema(statusSchema),
  verdicts: createValueListSchema(z.enum(VERDICTS)),
  minRating: z.int().min(0).max(MAX_RATING).default(0),
  tags: createValueListSchema(filterTextSchema),
  hasOpenComments: z.boolean().default(false),
  uploaderIds: createValueListSchema(idSchema),
  createdAt: createRangeSchema(utcTimestampSchema).default(OPEN_RANGE),
  /** In whole seconds, as tiles show a duration. */
  durationSeconds: createRangeSchema(z.int().min(0)).default(OPEN_RANGE),
  /** By field id. */
  custom: z
    .record(idSchema, fieldCriterionSchema)
    .refine(
      criteria => Object.keys(criteria).length <= MAX_CUSTOM_FIELDS,
      `A filter can use up to ${MAX_CUSTOM_FIELDS} fields.`,
    )
    .default({}),
});
export type AssetFilter = z.infer<typeof assetFilterSchema>;
