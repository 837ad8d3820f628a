import { and, eq, inArray, lt, max } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { assets, versions } from '../assets/tables';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import {
  invalidateCursorsBefore,
  writeProject,
  type ProjectWrite,
} from '../writing/writeProject';
import { TRASH_RETENTION_MS } from './records';

async function purgeProject(write: ProjectWrite, cutoff: Date): Promise<void> {
  const { tx, projectId } = write;
  const expiredIds = tx
    .select({ id: versions.id })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(
      and(eq(assets.projectId, projectId), lt(versions.deletedAt, cutoff)),
    );
  // These rows are tombstones in the change feed, and the cascade deletes them.
  for (const table of [comments, decisions]) {
    const [latest] = await tx
      .select({ revision: max(table.revision) })
      .from(table)
      .where(inArray(table.versionId, expiredIds));
    await invalidateCursorsBefore(write, latest?.revision ?? 0);
  }
  await tx.delete(versions).where(inArray(versions.id, expiredIds));
}

/** Deletes versions removed before the Trash's retention period. `deleteUnusedMedia` then frees their bytes. */
export async function purgeVersions(services: Services): Promise<void> {
  const cutoff = new Date(services.clock.now().getTime() - TRASH_RETENTION_MS);
  const projectRows = await services.db
    .selectDistinct({ projectId: assets.projectId })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(lt(versions.deletedAt, cutoff));
  for (const { projectId } of projectRows) {
    await writeProject(services, { projectId, event: 'trash.purged' }, write =>
      purgeProject(write, cutoff),
    );
  }
}
