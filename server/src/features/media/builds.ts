import { and, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { assets } from '../assets/tables';
import { projects } from '../projects/tables';
import type { ProjectWrite } from '../writing/writeProject';
import { stampAssets } from './announceMedia';
import { matchLiveBuilds } from './buildRows';
import { createKeyToken } from './keys';
import { enqueueStages } from './stageQueue';
import { media, mediaBuilds } from './tables';

/** Queues the builds. Each continues from its state, so no stored part is encoded again. */
export async function resumeBuilds(
  tx: Executor,
  mediaIds: string[],
): Promise<void> {
  await tx
    .update(media)
    .set({ processing: true, previewError: null, isOutdated: false })
    .where(and(matchAnyId(media.id, mediaIds), not(media.processing)));
  await enqueueStages(
    tx,
    'inspect_media',
    mediaIds.map(mediaId => ({ mediaId })),
  );
}

/** Replaces any build of each media: one that has lost a stored part would fail again if resumed. */
export async function startBuilds(
  { tx, projectId, now }: ProjectWrite,
  mediaIds: string[],
): Promise<void> {
  await tx.delete(mediaBuilds).where(matchAnyId(mediaBuilds.mediaId, mediaIds));
  await tx.insert(mediaBuilds).values(
    mediaIds.map(mediaId => ({
      mediaId,
      generation: createKeyToken(),
      workspaceId: sql`(select ${projects.workspaceId} from ${projects} where ${projects.id} = ${projectId})`,
      startedAt: now,
    })),
  );
  await resumeBuilds(tx, mediaIds);
}

/** Builds the previews again, except those that are being built. Resolves to the ids that changed. */
export async function rebuildMedia(
  write: ProjectWrite,
  mediaIds: string[],
): Promise<string[]> {
  const rows = await write.tx
    .select({ id: media.id })
    .from(media)
    .where(and(matchAnyId(media.id, mediaIds), not(media.processing)))
    .orderBy(media.id)
    .for('no key update');
  const idleIds = rows.map(({ id }) => id);
  if (idleIds.length > 0) {
    await startBuilds(write, idleIds);
    await stampAssets(write, idleIds);
  }
  return idleIds;
}

/** Resumes the builds that deletion stopped, by default for the assets that the write has stamped. */
export async function resumeRestoredBuilds(
  { tx, projectId, revision }: ProjectWrite,
  assetCondition: SQL = eq(assets.revision, revision),
): Promise<void> {
  const isRestored = and(eq(assets.projectId, projectId), assetCondition);
  const rows = await tx
    .select({ mediaId: mediaBuilds.mediaId })
    .from(mediaBuilds)
    .where(and(ne(mediaBuilds.state, 'ended'), matchLiveBuilds(isRestored)));
  if (rows.length > 0) {
    await resumeBuilds(
      tx,
      rows.map(row => row.mediaId),
    );
  }
}
