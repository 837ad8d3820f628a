import { and, eq, lt } from 'drizzle-orm';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import { assets } from '../assets/tables';
import { saveLapsedStates } from '../decisions/recordSettlements';
import { folders } from '../folders/tables';
import {
  invalidateCursorsBefore,
  writeProject,
  type ProjectWrite,
} from '../writing/writeProject';
import { logPurgedFiles } from './logPurgedFiles';
import { purgeVersions } from './purgeVersions';
import { TRASH_RETENTION_MS } from './records';
import { deletions, type DeletionRow } from './tables';

/** Deletions per transaction, so that other writers get the project's lock in between. */
export const PURGE_BATCH_SIZE = 1000;

/** A folder must not precede the earlier deletions from it, whose rows it still holds. */
export async function purgeDeletions(
  write: ProjectWrite,
  rows: DeletionRow[],
): Promise<void> {
  const { tx } = write;
  const deletionIds = rows.map(deletion => deletion.id);
  const versionIds = rows
    .filter(deletion => deletion.itemType === 'version')
    .map(deletion => deletion.itemId);
  const requestIds = await logPurgedFiles(write, deletionIds, versionIds);
  await purgeVersions(write, versionIds);
  for (const table of [assets, folders]) {
    await tx
      .delete(table)
      .where(
        and(eq(table.deleted, true), matchAnyId(table.deletionId, deletionIds)),
      );
  }
  await saveLapsedStates(write, requestIds);
  await tx.delete(deletions).where(matchAnyId(deletions.id, deletionIds));
  await invalidateCursorsBefore(
    write,
    Math.max(0, ...rows.map(deletion => deletion.revision)),
  );
}

async function purgeBatch(write: ProjectWrite, cutoff: Date): Promise<number> {
  const { tx, projectId } = write;
  const expired = await tx
    .select()
    .from(deletions)
    .where(
      and(eq(deletions.projectId, projectId), lt(deletions.createdAt, cutoff)),
    )
    .orderBy(deletions.sequence)
    .limit(PURGE_BATCH_SIZE);
  await purgeDeletions(write, expired);
  return expired.length;
}

/** Removes the rows of expired deletions. `deleteUnusedMedia` then removes bytes that nothing uses. */
export async function purgeTrash(services: Services): Promise<void> {
  const cutoff = new Date(services.clock.now().getTime() - TRASH_RETENTION_MS);
  const projectRows = await services.db
    .selectDistinct({ projectId: deletions.projectId })
    .from(deletions)
    .where(lt(deletions.createdAt, cutoff));
  for (const { projectId } of projectRows) {
    let purgedCount: number;
    do {
      purgedCount = await writeProject(
        services,
        { projectId, event: 'trash.purged' },
        write => purgeBatch(write, cutoff),
      );
    } while (purgedCount === PURGE_BATCH_SIZE);
  }
}
