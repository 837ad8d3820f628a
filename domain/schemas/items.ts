import { z } from 'zod';
import { MAX_BULK_ITEMS } from '../limits';
import { itemNameSchema } from '../names';
import { TOO_MANY_ITEMS_MESSAGE } from './assets';
import { bulkResultSchema, idSchema, timestampSchema } from './common';
import { downloadLinkSchema } from './downloads';
import { MEDIA_KINDS } from './media';
import { createTolerantEnum } from './tolerance';

export const NAME_CONFLICT_CODE = 'name_conflict';

/** The most items in one copy request or ZIP, counting the contents of folders. */
export const MAX_EXPANDED_ITEMS = 50_000;

const itemRefSchema = z.object({
  type: z.enum(['asset', 'folder']),
  id: idSchema,
});
export type ItemRef = z.infer<typeof itemRefSchema>;

function createBatchSchema<Entry extends z.ZodType>(
  entrySchema: Entry,
): z.ZodArray<Entry> {
  return z
    .array(entrySchema)
    .min(1, 'Choose at least one item.')
    .max(MAX_BULK_ITEMS, TOO_MANY_ITEMS_MESSAGE);
}

export const itemsRequestSchema = z.object({
  items: createBatchSchema(itemRefSchema),
});

export const namedItemSchema = itemRefSchema.extend({ name: itemNameSchema });
export type NamedItem = z.infer<typeof namedItemSchema>;

export const renameItemsRequestSchema = z.object({
  /** The items with their new names. They may take each other's names. */
  items: createBatchSchema(namedItemSchema),
});

export const undoRenameRequestSchema = z.object({ renameId: idSchema });

export const renameResultSchema = bulkResultSchema.extend(
  undoRenameRequestSchema.shape,
);
export type RenameResult = z.infer<typeof renameResultSchema>;

/** A move or a copy. */
export const placeItemsRequestSchema = itemsRequestSchema.extend({
  /** The destination. */
  folderId: idSchema,
  /** Numbers an item whose name is taken, instead of refusing it. */
  keepBoth: z.boolean().default(false),
});
export type PlaceItemsRequest = z.infer<typeof placeItemsRequestSchema>;

/** The live shares that a deletion takes assets off, or that a restore returns them to. */
const shareImpactSchema = z
  .object({
    shares: z.array(z.object({ id: idSchema, title: z.string() })),
    /** Each asset counts once, however many of `shares` show it. */
    assetCount: z.int(),
  })
  .meta({ id: 'ShareImpact' });
export type ShareImpact = z.infer<typeof shareImpactSchema>;

export const versionResultSchema = z.object({ shareImpact: shareImpactSchema });

export const deleteResultSchema = bulkResultSchema.extend({
  /** Restoring these undoes exactly this request. */
  deletionIds: z.array(idSchema),
  shareImpact: shareImpactSchema,
});
export type DeleteResult = z.infer<typeof deleteResultSchema>;

export const restoreRequestSchema = z.object({
  deletionIds: createBatchSchema(idSchema),
});

/** A restored item that could not return as it was. Null stands for no change. */
const adjustmentSchema = z.object({
  deletionId: idSchema,
  name: z.string(),
  newName: z.string().nullable(),
  newParentName: z.string().nullable(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const restoreResultSchema = bulkResultSchema.extend({
  adjustments: z.array(adjustmentSchema),
  shareImpact: shareImpactSchema,
  /** The live shares that keep restored assets hidden until someone adds them again. */
  hiddenInShares: shareImpactSchema,
});
export type RestoreResult = z.infer<typeof restoreResultSchema>;

export const versionRestoreResultSchema = restoreResultSchema.pick({
  shareImpact: true,
  hiddenInShares: true,
});
export type VersionRestoreResult = z.infer<typeof versionRestoreResultSchema>;

/** An entry of the Trash: a version, or an item with everything that was deleted inside it. */
const deletionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    /** Set if only this version of the asset `name` was removed. */
    version: z.object({ number: z.int(), commentCount: z.int() }).nullable(),
    kind: createTolerantEnum([...MEDIA_KINDS, 'folder'], 'file'),
    thumbKey: z.string().nullable(),
    /** The name of the folder that held the item. */
    parentName: z.string(),
    descendantCount: z.int(),
    deletedByName: z.string().nullable(),
    deletedAt: timestampSchema,
    purgeAt: timestampSchema,
    canRestore: z.boolean(),
  })
  .meta({ id: 'Deletion' });
export type Deletion = z.infer<typeof deletionSchema>;

export const MAX_TRASH_PAGE_SIZE = 1000;

export const trashQuerySchema = z.object({
  cursor: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_TRASH_PAGE_SIZE).default(50),
});
export type TrashQuery = z.infer<typeof trashQuerySchema>;

export const trashPageSchema = z.object({
  /** Newest first. */
  items: z.array(deletionSchema),
  nextCursor: z.int().nullable(),
});
export type TrashPage = z.infer<typeof trashPageSchema>;

export const createExportRequestSchema = itemsRequestSchema.extend({
  /** An earlier export whose items are included too, for a selection too large for one request. */
  baseExportId: idSchema.optional(),
});
export type CreateExportRequest = z.infer<typeof createExportRequestSchema>;

export const exportLinkSchema = downloadLinkSchema.extend({
  ...bulkResultSchema.shape,
  id: idSchema,
  /** The download's Content-Length gives the size, since folders may change until it starts. */
  sizeBytes: z.null(),
});
export type ExportLink = z.infer<typeof exportLinkSchema>;
