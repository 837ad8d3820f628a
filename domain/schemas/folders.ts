import { z } from 'zod';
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
