import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { filterAssets } from './filtering';
import type { FolderPaths } from './folderPaths';
import { groupAssets, type AssetGroup } from './grouping';
import { SORT_DIRECTIONS } from './schemas/collections';
import { idSchema } from './schemas/common';
import type { FieldDefinition } from './schemas/fields';
import { assetFilterSchema } from './schemas/filters';
import { sortAssets, type ArrangeableAsset, type NamedPerson } from './sorting';

/** Everything that decides which assets a folder or a collection shows, and their order. */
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

interface QueryInput<Item> {
  folderPaths: FolderPaths;
  /** Folder by folder, in the order of `folderPaths`. */
  assets: readonly Item[];
  fields: readonly FieldDefinition[];
  people: readonly NamedPerson[];
  countOpenThreads: (asset: Item) => number;
  /** Assets to show even if they don't match the filter. */
  retainedIds?: ReadonlySet<string> | null;
}

interface QueryResult<Item> {
  matchingAssets: readonly Item[];
  /** The matching and the retained assets, sorted. */
  shownAssets: readonly Item[];
  groups: AssetGroup<Item>[] | null;
}

/** The one query behind folders and collections, on the device and on the server. */
export function runFolderQuery<Item extends ArrangeableAsset>(
  query: FolderQuery,
  input: QueryInput<Item>,
): QueryResult<Item> {
  const { folderPaths, fields, people, countOpenThreads, retainedIds } = input;
  // Sorting comes first, since it reuses the name order while its input stays the same.
  const assets = sortAssets(input.assets, query, fields, people);
  const matchingAssets = filterAssets(assets, query.filter, countOpenThreads);
  let shownAssets = matchingAssets;
  if (retainedIds && matchingAssets.length < assets.length) {
    const matches = new Set(matchingAssets);
    shownAssets = assets.filter(
      asset => matches.has(asset) || retainedIds.has(asset.id),
    );
  }
  const groups = groupAssets(shownAssets, query.groupBy, fields, folderPaths);
  return { matchingAssets, shownAssets, groups };
}
