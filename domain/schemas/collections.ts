import { z } from 'zod';
import { MAX_CUSTOM_FIELDS, MAX_PROJECT_NAME_LENGTH } from '../limits';
import { createLabelSchema } from '../text';
import { assetSchema } from './assets';
import { idSchema, newIdSchema, timestampSchema } from './common';
import { assetFilterSchema } from './filters';
import { createTolerantEnum } from './tolerance';

export const LAYOUTS = ['grid', 'list'] as const;
export const THUMB_SIZES = ['S', 'M', 'L'] as const;
export const ASPECTS = ['16:9', '1:1', '9:16'] as const;
export const THUMB_SCALINGS = ['fill', 'fit'] as const;
export const SORT_DIRECTIONS = ['asc', 'desc'] as const;

/** A built-in field's name, or a custom field's id. */
const fieldKeySchema = z.string().regex(/^[\w-]{1,36}$/);
const fieldKeysSchema = z.array(fieldKeySchema).max(2 * MAX_CUSTOM_FIELDS);

/** How the Browser sorts, groups and draws a folder or a collection. */
export const viewSchema = z.object({
  layout: z.enum(LAYOUTS).default('grid'),
  thumbSize: z.enum(THUMB_SIZES).default('M'),
  aspect: z.enum(ASPECTS).default('16:9'),
  thumbScaling: z.enum(THUMB_SCALINGS).default('fill'),
  /** Includes hidden fields, so that switching one off and on keeps its position. */
  fieldOrder: fieldKeysSchema.default(['status', 'rating']),
  visibleFields: fieldKeysSchema.default(['status', 'rating']),
  sortField: fieldKeySchema.default('name'),
  sortDir: z.enum(SORT_DIRECTIONS).default('asc'),
  groupBy: fieldKeySchema.nullable().default(null),
});

/** A saved filter and view. Its folder, fields, options and people may have been deleted since. */
export const collectionSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    name: z.string(),
    folderId: idSchema,
    // An unknown value reads as it does on an asset, so the two still match.
    filter: assetFilterSchema.extend({
      kinds: z.array(assetSchema.shape.kind),
      statuses: z.array(assetSchema.shape.status),
      verdicts: z.array(assetSchema.shape.verdict),
    }),
    view: viewSchema.extend({
      layout: createTolerantEnum(LAYOUTS, 'grid'),
      thumbSize: createTolerantEnum(THUMB_SIZES, 'M'),
      aspect: createTolerantEnum(ASPECTS, '16:9'),
      thumbScaling: createTolerantEnum(THUMB_SCALINGS, 'fill'),
    }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Collection' });
export type Collection = z.infer<typeof collectionSchema>;

export const collectionNameSchema = createLabelSchema(MAX_PROJECT_NAME_LENGTH);

// Strict, because a misspelled criterion would otherwise widen the collection.
const collectionContentSchema = z.strictObject({
  name: collectionNameSchema,
  folderId: idSchema,
  filter: z.strictObject(assetFilterSchema.shape),
  view: z.strictObject(viewSchema.shape),
});

export const createCollectionRequestSchema = collectionContentSchema.extend({
  id: newIdSchema,
});
export type CreateCollectionRequest = z.infer<
  typeof createCollectionRequestSchema
>;

/** A given `filter` or `view` replaces the stored one whole. */
export const updateCollectionRequestSchema = collectionContentSchema.partial();
export type UpdateCollectionRequest = z.infer<
  typeof updateCollectionRequestSchema
>;
