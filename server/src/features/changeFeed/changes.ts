import { and, eq, inArray, sql } from 'drizzle-orm';
import { decodeFolderQuery } from '../../../../domain/folderQuery';
import {
  FOLDER_PREFIX_LENGTH,
  type ChangePage,
  type ChangesQuery,
  type RecordType,
} from '../../../../domain/schemas/sync';
import { definePreparedQuery, type Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { revisions } from '../writing/tables';
import { listChangedRows } from './changedRows';
import {
  computeAccessHash,
  decodeCursor,
  encodeCursor,
  isFirstLoad,
  MAX_UUID,
  START_POSITION,
  type Cursor,
} from './cursor';
import { findFolderPrefix } from './folderPrefix';
import { loadRecords } from './recordSources';

const getNoncesQuery = definePreparedQuery(executor =>
  executor
    .select({ revision: revisions.revision, nonce: revisions.nonce })
    .from(revisions)
    .where(
      and(
        eq(revisions.projectId, sql.placeholder('projectId')),
        inArray(revisions.revision, [
          sql.placeholder('headRevision'),
          sql.placeholder('baseRevision'),
        ]),
      ),
    )
    .prepare('list_revision_nonces'),
);

/** `head` is the cursor of a device that has everything; `resumed` is null if unusable. */
async function resolveCursors(
  executor: Executor,
  access: ProjectAccess,
  requested: Cursor | null,
): Promise<{ head: Cursor; resumed: Cursor | null }> {
  const { id, revision } = access.project;
  const rows = await getNoncesQuery(executor).execute({
    projectId: id,
    headRevision: revision,
    baseRevision: requested?.baseRevision ?? 0,
  });
  const nonces = new Map(rows.map(row => [row.revision, row.nonce]));
  const headNonce = nonces.get(revision);
  if (!headNonce) {
    throw new Error(`Project ${id} has no row for its revision ${revision}`);
  }
  const accessHash = computeAccessHash(access);
  const isUsable =
    requested?.accessHash === accessHash &&
    requested.baseNonce === nonces.get(requested.baseRevision);
  return {
    head: {
      baseRevision: revision,
      baseNonce: headNonce,
      accessHash,
      position: { revision, id: MAX_UUID },
    },
    resumed: isUsable ? requested : null,
  };
}

/** Null unless `folderQuery` is valid and names a visible folder. */
async function readFolderPrefix(
  executor: Executor,
  access: ProjectAccess,
  folderQuery: string,
  limit = FOLDER_PREFIX_LENGTH,
): Promise<Pick<ChangePage, RecordType | 'folderPrefix'> | null> {
  const query = decodeFolderQuery(folderQuery);
  const prefix =
    query && (await findFolderPrefix(executor, access, query, limit));
  if (!prefix) {
    return null;
  }
  return {
    ...(await loadRecords(executor, access, prefix.refs)),
    folderPrefix: {
      folderId: query.folderId,
      query: folderQuery,
      limit,
      isComplete: prefix.isComplete,
    },
  };
}

/**
 * The one query behind first load, catch-up and sockets. It needs no snapshot: the returned cursor
 * never passes `access.project.revision`, and a row written meanwhile is stamped later than that.
 */
export async function readChanges(
  executor: Executor,
  access: ProjectAccess,
  { cursor, limit, folderQuery, folderLimit }: ChangesQuery,
): Promise<ChangePage> {
  const { head, resumed } = await resolveCursors(
    executor,
    access,
    decodeCursor(cursor),
  );
  const start = resumed ?? { ...head, position: START_POSITION };
  const { rows, hasMore } = await listChangedRows(
    executor,
    access,
    start.position,
    limit,
  );
  const progress = {
    reset: resumed === null,
    hasMore,
    revision: head.baseRevision,
  };

  // A record sent ahead of its turn is safe: any later change to it lies beyond the cursor.
  const prefix =
    folderQuery &&
    hasMore &&
    isFirstLoad(start) &&
    (await readFolderPrefix(executor, access, folderQuery, folderLimit));
  if (prefix) {
    return { ...prefix, ...progress, removed: [], cursor: encodeCursor(start) };
  }

  const lastRow = hasMore ? rows.at(-1) : undefined;
  const records = await loadRecords(executor, access, rows);

  const liveKeys = new Set(
    Object.entries(records).flatMap(([type, items]) =>
      items.map(item => `${type}/${item.id}`),
    ),
  );
  return {
    ...records,
    removed: rows
      .filter(
        row =>
          row.revision > start.baseRevision &&
          !liveKeys.has(`${row.type}/${row.id}`),
      )
      .map(({ type, id }) => ({ type, id })),
    ...progress,
    cursor: encodeCursor(lastRow ? { ...start, position: lastRow } : head),
  };
}
