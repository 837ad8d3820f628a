import { z } from 'zod';
import { MAX_ITEM_NAME_LENGTH } from '../limits';
import { createLabelSchema } from '../text';
import { createExportRequestSchema, exportLinkSchema } from './items';

/** A table of the assets' fields, and two timelines of their clips. */
export const LIST_FORMATS = ['csv', 'fcpxml', 'premiere'] as const;
export type ListFormat = (typeof LIST_FORMATS)[number];

/** The list follows the order of `items`. A folder adds its assets by path and name. */
export const assetListRequestSchema = createExportRequestSchema.extend({
  format: z.enum(LIST_FORMATS),
  /** Names the file and the timeline. Defaults to the one folder, or the project. */
  title: createLabelSchema(MAX_ITEM_NAME_LENGTH).optional(),
});
export type AssetListRequest = z.infer<typeof assetListRequestSchema>;

export const assetListLinkSchema = exportLinkSchema
  .omit({ results: true })
  .extend({
    /** How many assets the file leaves out. A timeline takes only video and sound of a known length. */
    omittedCount: z.int(),
  });
export type AssetListLink = z.infer<typeof assetListLinkSchema>;
