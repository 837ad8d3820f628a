import { and, eq, inArray } from 'drizzle-orm';
import type {
  ChangePage,
  ChangesQuery,
  RecordType,
} from '../../../../domain/schemas/sync';
import { matchAnyId, type Executor } from '../../platform/database';
import { countPageRows } from '../../platform/pagination';
import type { ProjectAccess } from '../access/projectAccess';
import { listAssetRecords } from '../assets/records';
import { assets } from '../assets/tables';
import { listCommentRecords } from '../comments/records';
import { comments } from '../comments/tables';
import { listDecisionRecords } from '../decisions/records';
import { decisions } from '../decisions/tables';
import { listFolderRecords } from '../folders/records';
import { folders } from '../folders/tables';
import { listChangedRows, type ChangedRow } from './changedRows';
import {
  computeAccessHash,
  decodeCursor,
  encodeCursor,
  MAX_UUID,
  type Cursor,
} from './cursor';
import { revisions } from '../writing/tables';

/** `head` is the cursor of a device that has everything; `resumed` is null if unusable. */
async function resolveCursors(
  executor: Executor,
  access: ProjectAccess,
  requested: Cursor | null,
): Promise<{ head: Cursor; resumed: Cursor | null }> {
  const { id, revision } = access.project;
  const rows = await executor
    .select({ revision: revisions.revision, nonce: revisions.nonce })
    .from(revisions)
    .where(
      and(
        eq(revisions.projectId, id),
        inArray(revisions.revision, [revision, requested?.baseRevision ?? 0]),
      ),
    );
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

async function loadRecords(
  executor: Executor,
  access: ProjectAccess,
  rows: ChangedRow[],
): Promise<Pick<ChangePage, RecordType>> {
  const loadType = async <Item>(
    type: RecordType,
    loadByIds: (ids: string[]) => Promise<Item[]>,
  ): Promise<Item[]> => {
    const ids = rows.filter(row => row.type === type).map(row => row.id);
    return ids.length > 0 ? loadByIds(ids) : [];
  };
  return {
    folders: await loadType('folders', ids =>
      listFolderRecords(executor, access, matchAnyId(folders.id, ids)),
    ),
    assets: await loadType('assets', ids =>
      listAssetRecords(executor, access, matchAnyId(assets.id, ids)),
    ),
    comments: await loadType('comments', ids =>
      listCommentRecords(executor, access, matchAnyId(comments.id, ids)),
    ),
    decisions: await loadType('decisions', ids =>
      listDecisionRecords(executor, access, matchAnyId(decisions.id, ids)),
    ),
  };
}

/**
 * The one query behind first load, catch-up and sockets. It needs no snapshot: the returned cursor
 * never passes `access.project.revision`, and a row written meanwhile is stamped later than that.
 */
export async function readChanges(
  executor: Executor,
  access: ProjectAccess,
  { cursor, limit }: ChangesQuery,
): Promise<ChangePage> {
  const { head, resumed } = await resolveCursors(
    executor,
    access,
    decodeCursor(cursor),
  );
  const start = resumed ?? { ...head, position: { revision: 0, id: MAX_UUID } };

  const candidates = await listChangedRows(
    executor,
    access,
    start.position,
    limit + 1,
  );
  const rows = candidates.slice(0, countPageRows(candidates, limit));
  const lastRow = candidates.length > rows.length ? rows.at(-1) : undefined;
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
    reset: resumed === null,
    hasMore: lastRow !== undefined,
    revision: head.baseRevision,
    cursor: encodeCursor(lastRow ? { ...start, position: lastRow } : head),
  };
}
