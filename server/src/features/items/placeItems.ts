import { sql, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { NamedItem } from '../../../../domain/schemas/items';
import { reconcileCaptions } from '../captions/reconcileCaptions';
import { buildNameColumns } from '../folders/siblingNames';
import { refreshTitleSearchKeys } from '../versions/refreshTitleSearchKeys';
import type { AuthorizedWrite } from '../writing/writeProject';

export interface Placement extends NamedItem {
  parentId: string;
}

function toRecordset(placements: Placement[]): SQL {
  const rows = placements.map(({ id, parentId, name }) => ({
    id,
    parentId,
    ...buildNameColumns(name),
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)}::json)
    as placed(id uuid, "parentId" uuid, name text, "nameKey" text, "searchKey" text)`;
}

/** Derives `path` from the parent links. Deleted folders are included, as they may be restored. */
async function rebuildFolderPaths({
  tx,
  revision,
  access,
}: AuthorizedWrite): Promise<void> {
  await tx.execute(sql`
    with recursive tree(id, path) as (
      select ${access.project.rootFolderId}::uuid, '{}'::uuid[]
      union all
      select child.id, tree.path || tree.id from folders child join tree on child.parent_id = tree.id
    )
    update folders set path = tree.path, revision = ${revision}
    from tree where folders.id = tree.id and folders.path <> tree.path`);
}

/** Makes each item a live child of `parentId` named `name`: the write of rename, move and restore. */
export async function placeItems(
  write: AuthorizedWrite,
  placements: Placement[],
): Promise<void> {
  const { tx, revision, now } = write;
  const [placedFolders, placedAssets] = partition(
    placements,
    ({ type }) => type === 'folder',
  );
  const commonAssignments = sql`
    name = placed.name, name_key = placed."nameKey", search_key = placed."searchKey",
    deleted = false, deletion_id = null, revision = ${revision}`;

  if (placedAssets.length > 0) {
    await tx.execute(sql`
      update assets
      set folder_id = placed."parentId", updated_at = ${now.toISOString()}, ${commonAssignments}
      from ${toRecordset(placedAssets)} where assets.id = placed.id`);
    await refreshTitleSearchKeys(
      tx,
      placedAssets.map(({ id }) => id),
    );
    await reconcileCaptions(write);
  }
  if (placedFolders.length > 0) {
    await tx.execute(sql`
      update folders set parent_id = placed."parentId", ${commonAssignments}
      from ${toRecordset(placedFolders)} where folders.id = placed.id`);
    await rebuildFolderPaths(write);
  }
}
