import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Folder } from '../../../../domain/schemas/folders';
import { matchAnyId, type Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleFolders } from '../access/rowFilters';
import { folders, type FolderRow } from './tables';

export function toFolderRecord(row: FolderRow): Folder {
  return {
    id: row.id,
    projectId: row.projectId,
    parentId: row.parentId,
    name: row.name,
    path: row.path,
    creatorId: row.creatorId,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listFolderRecords(
  executor: Executor,
  access: ProjectAccess,
  ids: string[],
): Promise<Folder[]> {
  const rows = await executor
    .select()
    .from(folders)
    .where(
      and(
        matchAnyId(folders.id, ids),
        matchVisibleFolders(access),
        not(folders.deleted),
      ),
    );
  return rows.map(toFolderRecord);
}

/** Throws 404 for a missing or deleted folder. It does not check access. */
export async function getLiveFolderRow(
  executor: Executor,
  folderId: string,
): Promise<FolderRow> {
  const [row] = await executor
    .select()
    .from(folders)
    .where(and(eq(folders.id, folderId), not(folders.deleted)));
  if (!row) {
    throw createNotFoundError('item');
  }
  return row;
}

/** The names of an SQL array of folder ids, in its order. */
export function selectFolderNames(folderIds: SQL): SQL<string[]> {
  return sql`array(
    select ancestor.name
    from unnest(${folderIds}) with ordinality as step(id, position)
    join folders as ancestor on ancestor.id = step.id
    order by step.position)`;
}
