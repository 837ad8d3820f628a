import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { assetFilterSchema } from './filtering';
import { idSchema } from './schemas/common';
import { SORT_DIRECTIONS } from './sorting';

/** Everything that decides which of a folder's assets show first. */
const folderQuerySchema = z.object({
  folderId: idSchema,
  sortField: z.string(),
  sortDir: z.enum(SORT_DIRECTIONS),
  groupBy: z.string().nullable(),
  filter: assetFilterSchema,
});
export type FolderQuery = z.infer<typeof folderQuerySchema>;

export function encodeFolderQuery(query: FolderQuery): string {
  return JSON.stringify(query);
}

export function decodeFolderQuery(text: string): FolderQuery | null {
  const [, query] = attempt(() => folderQuerySchema.parse(JSON.parse(text)));
  return query;
}
