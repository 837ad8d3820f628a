import { sql, type SQL } from 'drizzle-orm';
import type {
  PurgeImpact,
  PurgeRequest,
  PurgeResult,
} from '../../../../domain/schemas/storage';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { PURGE_BATCH_SIZE, purgeDeletions } from '../trash/purgeTrash';
import { listTrashRows } from '../trash/records';
import { recordTrashChange } from '../trash/recordTrashChange';
import { deletions } from '../trash/tables';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { enqueueSweeps } from './enqueueSweeps';
import { measurePurgeImpact } from './purgeImpact';

/** The chosen entries and all they hold, including what was deleted from them earlier. */
function buildScope(projectId: string, request: PurgeRequest): SQL {
  const isChosen =
    'deletionIds' in request
      ? matchAnyId(deletions.id, request.deletionIds)
      : sql`sequence <= (select newest.sequence from deletions as newest
          where newest.id = ${request.throughDeletionId} and newest.project_id = ${projectId})`;
  return sql`
    with recursive chosen as (
      select item_id as id from deletions where project_id = ${projectId} and ${isChosen}
    ), purged_folders as (
      select id from folders join chosen using (id)
      union
      select folders.id from folders join purged_folders on purged_folders.id = folders.parent_id
    ), purged_assets as (
      select id from assets join chosen using (id)
      union
      select id from assets where folder_id in (select id from purged_folders)
    ), purged_versions as (
      select id from versions join chosen using (id)
      union
      select id from versions where asset_id in (select id from purged_assets)
    )`;
}

export async function previewItemPurge(
  { db }: Services,
  viewer: UserViewer,
  projectId: string,
  request: PurgeRequest,
): Promise<PurgeImpact> {
  await requireProjectAccess(db, viewer, projectId, 'manageProject');
  return measurePurgeImpact(db, buildScope(projectId, request));
}

/** Oldest first. */
async function listScopeDeletionIds(
  { tx, projectId }: AuthorizedWrite,
  request: PurgeRequest,
): Promise<string[]> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    ${buildScope(projectId, request)}
    select id from deletions
    where project_id = ${projectId} and item_id in (
      select id from purged_folders
      union all select id from purged_assets
      union all select id from purged_versions)
    order by sequence`);
  return rows.map(({ id }) => id);
}

async function purgeBatch(
  write: AuthorizedWrite,
  deletionIds: string[],
): Promise<number> {
  const { tx, projectId } = write;
  const isInBatch = matchAnyId(deletions.id, deletionIds);
  const rows = await listTrashRows(
    tx,
    projectId,
    isInBatch,
    deletionIds.length,
  );
  await recordTrashChange(write, 'purged', rows);
  await purgeDeletions(
    write,
    rows.map(row => row.deletion),
  );
  await enqueueSweeps(tx);
  return rows.length;
}

/** Deletes entries of the Trash permanently, in an archived project too. Idempotent. */
export async function purgeItems(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  request: PurgeRequest,
  batchSize = PURGE_BATCH_SIZE,
): Promise<PurgeResult> {
  let purgedCount = 0;
  let remainingIds: string[] = [];
  let previousRevision: number | undefined;
  const purgeNextBatch = async (write: AuthorizedWrite): Promise<number> => {
    // The scope is read under the lock, and again after any other write, which may have restored items.
    if (previousRevision !== write.revision - 1) {
      remainingIds = await listScopeDeletionIds(write, request);
    }
    previousRevision = write.revision;
    return purgeBatch(write, remainingIds.splice(0, batchSize));
  };
  do {
    purgedCount += await writeProjectAs(
      services,
      viewer,
      { projectId, permission: 'manageProject', event: 'trash.purged' },
      purgeNextBatch,
    );
  } while (remainingIds.length > 0);
  return { purgedCount };
}
