import { and, count, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { groupBy, keyBy, sumBy } from 'es-toolkit';
import type { ItemRef, NamedItem } from '../../../../domain/schemas/items';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleAssets, matchVisibleFolders } from '../access/rowFilters';
import { assets } from '../assets/tables';
import { folders, type FolderRow } from '../folders/tables';

/** A live asset, or a live folder with a summary of its live contents. */
export interface Item extends NamedItem {
  /** Root first. Empty only for the project's root. */
  ancestorIds: string[];
  /** A folder's own row and its descendant folders, parents first. Empty for an asset. */
  subtree: FolderRow[];
  descendantCount: number;
  /** The one user who created the item and all it holds, if there is one. */
  ownerId: string | null;
}

async function loadAssetItems(
  executor: Executor,
  access: ProjectAccess,
  ids: string[],
): Promise<Item[]> {
  const rows = await executor
    .select({
      id: assets.id,
      name: assets.name,
      ownerId: assets.uploaderId,
      ancestorIds: sql<string[]>`to_json(${folders.path} || ${folders.id})`,
    })
    .from(assets)
    .innerJoin(folders, eq(folders.id, assets.folderId))
    .where(
      and(
        matchAnyId(assets.id, ids),
        matchVisibleAssets(access),
        not(assets.deleted),
      ),
    );
  return rows.map(row => ({
    ...row,
    type: 'asset',
    subtree: [],
    descendantCount: 0,
  }));
}

/** The live folders `ids` and their live descendants, parents first. */
function listSubtreeRows(
  executor: Executor,
  access: ProjectAccess,
  ids: string[],
): Promise<FolderRow[]> {
  const isInSubtree = sql`${folders.id} in (
    with recursive subtree(id) as (
      select unnest(${sql.param(ids)}::uuid[])
      union
      select child.id from folders child join subtree on child.parent_id = subtree.id
      where not child.deleted
    )
    select id from subtree)`;
  return executor
    .select()
    .from(folders)
    .where(and(isInSubtree, matchVisibleFolders(access), not(folders.deleted)))
    .orderBy(sql`cardinality(${folders.path})`);
}

async function loadFolderItems(
  executor: Executor,
  access: ProjectAccess,
  ids: string[],
): Promise<Item[]> {
  const rows = await listSubtreeRows(executor, access, ids);
  const subtreesById = new Map<string, FolderRow[]>(ids.map(id => [id, []]));
  for (const row of rows) {
    for (const id of [...row.path, row.id]) {
      subtreesById.get(id)?.push(row);
    }
  }
  const rowIds = rows.map(row => row.id);
  const uploadCounts = await executor
    .select({
      folderId: assets.folderId,
      uploaderId: assets.uploaderId,
      assetCount: count(),
    })
    .from(assets)
    .where(and(matchAnyId(assets.folderId, rowIds), not(assets.deleted)))
    .groupBy(assets.folderId, assets.uploaderId);
  const uploadCountsByFolderId = groupBy(uploadCounts, entry => entry.folderId);

  return rows.flatMap(({ id, name, path, creatorId }) => {
    const subtree = subtreesById.get(id);
    if (!subtree) {
      return [];
    }
    const uploads = subtree.flatMap(
      row => uploadCountsByFolderId[row.id] ?? [],
    );
    const hasOneOwner =
      subtree.every(row => row.creatorId === creatorId) &&
      uploads.every(entry => entry.uploaderId === creatorId);
    return {
      type: 'folder',
      id,
      name,
      ancestorIds: path,
      subtree,
      descendantCount:
        subtree.length - 1 + sumBy(uploads, entry => entry.assetCount),
      ownerId: hasOneOwner ? creatorId : null,
    };
  });
}

function listIdsOfType(refs: ItemRef[], type: ItemRef['type']): string[] {
  return refs.filter(ref => ref.type === type).map(ref => ref.id);
}

/** The live, visible items among `refs`, once each and in order. */
export async function loadItems(
  executor: Executor,
  access: ProjectAccess,
  refs: ItemRef[],
): Promise<Item[]> {
  const assetIds = listIdsOfType(refs, 'asset');
  const folderIds = listIdsOfType(refs, 'folder');
  const assetItems =
    assetIds.length > 0 ? await loadAssetItems(executor, access, assetIds) : [];
  const folderItems =
    folderIds.length > 0
      ? await loadFolderItems(executor, access, folderIds)
      : [];
  const itemsById = keyBy([...assetItems, ...folderItems], item => item.id);
  return [...new Set(refs.map(ref => ref.id))].flatMap(
    id => itemsById[id] ?? [],
  );
}

/** The live assets that are among `items` or inside them. */
export function matchContainedAssets(items: Item[]): SQL | undefined {
  const folderIds = items.flatMap(item => item.subtree.map(row => row.id));
  return and(
    or(
      matchAnyId(assets.id, listIdsOfType(items, 'asset')),
      matchAnyId(assets.folderId, folderIds),
    ),
    not(assets.deleted),
  );
}

/** The levels of folders that the item adds to its parent: 0 for an asset, 1 for a leaf folder. */
export function countFolderLevels({ subtree, ancestorIds }: Item): number {
  const deepest = subtree.at(-1);
  return deepest ? deepest.path.length - ancestorIds.length + 1 : 0;
}
