import { and, not, or, sql } from 'drizzle-orm';
import type { FolderQuery } from '../../../../domain/folderQuery';
import {
  MAX_CHANGE_PAGE_SIZE,
  type RecordType,
} from '../../../../domain/schemas/sync';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleFolders } from '../access/rowFilters';
import { listFolderRecords } from '../folders/records';
import { folders } from '../folders/tables';
import { listChangedRows } from './changedRows';
import { START_POSITION } from './cursor';
import { listOrderedAssetIds, matchIncludedSubfolders } from './folderOrder';
import { RECORD_SOURCES, type RecordRef } from './recordSources';

function toRefs(type: RecordType, ids: string[]): RecordRef[] {
  return ids.map(id => ({ type, id }));
}

/**
 * What a folder's screen shows first: the folder tree down to its subfolders, its first `limit`
 * assets, and a page of the collections and of the records that belong to those assets. Null if the
 * folder is not visible.
 */
export async function findFolderPrefix(
  executor: Executor,
  access: ProjectAccess,
  query: FolderQuery,
  limit: number,
): Promise<{ refs: RecordRef[]; isComplete: boolean } | null> {
  const [folder] = await listFolderRecords(executor, access, [query.folderId]);
  if (!folder) {
    return null;
  }
  const pathIds = [...folder.path, folder.id];
  const childRows = await executor
    .select({ id: folders.id })
    .from(folders)
    .where(
      and(
        or(
          matchAnyId(folders.parentId, pathIds),
          matchIncludedSubfolders(query),
        ),
        matchVisibleFolders(access),
        not(folders.deleted),
      ),
    )
    .orderBy(folders.path)
    .limit(MAX_CHANGE_PAGE_SIZE);
  const orderedIds = await listOrderedAssetIds(executor, access, query);
  const assetIds = orderedIds.slice(0, limit);
  const dependents = await listChangedRows(
    executor,
    access,
    START_POSITION,
    MAX_CHANGE_PAGE_SIZE,
    type => {
      if (type === 'collections') {
        return sql`true`;
      }
      const { assetId } = RECORD_SOURCES[type].table;
      return assetId ? matchAnyId(assetId, assetIds) : sql`false`;
    },
  );
  return {
    refs: [
      ...toRefs('folders', [...pathIds, ...childRows.map(row => row.id)]),
      ...toRefs('assets', assetIds),
      ...dependents.rows,
    ],
    isComplete:
      orderedIds.length <= limit && childRows.length < MAX_CHANGE_PAGE_SIZE,
  };
}
