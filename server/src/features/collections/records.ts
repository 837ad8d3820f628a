import { and, not, sql } from 'drizzle-orm';
import type { Collection } from '../../../../domain/schemas/collections';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleCollections } from '../access/rowFilters';
import { collections, type CollectionRow } from './tables';

export const COLLECTION_SIZE_BYTES = sql`octet_length(${collections.filter}::text)`;

export function toCollectionRecord(row: CollectionRow): Collection {
  return {
    id: row.id,
    projectId: row.projectId,
    name: row.name,
    folderId: row.folderId,
    filter: row.filter,
    view: row.view,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listCollectionRecords(
  executor: Executor,
  access: ProjectAccess,
  ids: string[],
): Promise<Collection[]> {
  const rows = await executor
    .select()
    .from(collections)
    .where(
      and(
        matchAnyId(collections.id, ids),
        matchVisibleCollections(access),
        not(collections.deleted),
      ),
    );
  return rows.map(toCollectionRecord);
}
