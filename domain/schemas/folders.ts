import { z } from 'zod';
import { MAX_BULK_ITEMS } from '../limits';
import { itemNameSchema } from '../names';
import { idSchema, timestampSchema } from './common';

export const folderSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    /** Null for a project's root, which carries the project's name. */
    parentId: idSchema.nullable(),
    name: z.string(),
    /** Ancestor folder ids, root first, without this folder. */
    path: z.array(idSchema),
    creatorId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Folder' });
export type Folder = z.infer<typeof folderSchema>;

export const createFolderRequestSchema = z.object({
  parentId: idSchema,
  name: itemNameSchema,
});
export type CreateFolderRequest = z.infer<typeof createFolderRequestSchema>;

export const createFolderTreeRequestSchema = z.object({
  parentId: idSchema,
  /** Each path lists folder names from below `parentId` down. Names are corrected as an upload's are. */
  paths: z.array(z.array(z.string())).max(MAX_BULK_ITEMS),
});
export type CreateFolderTreeRequest = z.infer<
  typeof createFolderTreeRequestSchema
>;

export const folderTreeSchema = z.object({
  /** The last folder of each path, in the request's order. */
  folderIds: z.array(idSchema),
});
