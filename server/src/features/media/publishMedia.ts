import { and, eq, inArray, not } from 'drizzle-orm';
import { sortBy, unionBy } from 'es-toolkit';
import {
  RENDITION_LABELS,
  type MediaPreviews,
  type Rendition,
} from '../../../../domain/schemas/media';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { assets, versions } from '../assets/tables';
import { writeProject, type ProjectWrite } from '../writing/writeProject';
import { listMediaProjectIds } from './mediaAccess';
import { enqueueStage, type StageName } from './stageQueue';
import { media, type MediaRow } from './tables';

type DerivedColumn =
  | 'kind'
  | 'mime'
  | 'durationMs'
  | 'packetSpanMs'
  | 'width'
  | 'height'
  | 'processing'
  | 'previewError';

export interface MediaChange extends Partial<Pick<MediaRow, DerivedColumn>> {
  previews?: Partial<MediaPreviews>;
  /** Each replaces the rendition with its label. */
  addedRenditions?: Rendition[];
  /** Queued in the transaction that saves the change. */
  nextStage?: StageName;
}

async function saveChange(
  tx: Executor,
  mediaId: string,
  {
    previews: changedPreviews,
    addedRenditions = [],
    nextStage,
    ...columns
  }: MediaChange,
): Promise<void> {
  const [row] = await tx
    .select()
    .from(media)
    .where(eq(media.id, mediaId))
    .for('no key update');
  if (!row) {
    return;
  }
  const previews = { ...row.previews, ...changedPreviews };
  previews.renditions = sortBy(
    unionBy(addedRenditions, previews.renditions, entry => entry.label),
    [entry => RENDITION_LABELS.indexOf(entry.label)],
  );
  const [small, medium = small] = previews.thumbnails;
  await tx
    .update(media)
    .set({ ...columns, previews, thumbKey: medium?.key ?? null })
    .where(eq(media.id, mediaId));
  if (nextStage) {
    await enqueueStage(tx, nextStage, mediaId);
  }
}

async function stampAssets(
  { tx, projectId, revision }: ProjectWrite,
  mediaId: string,
): Promise<void> {
  const assetIds = tx
    .select({ id: versions.assetId })
    .from(versions)
    .where(eq(versions.mediaId, mediaId));
  await tx
    .update(assets)
    .set({ revision })
    .where(
      and(
        eq(assets.projectId, projectId),
        inArray(assets.id, assetIds),
        not(assets.deleted),
      ),
    );
}

/** Saves `change`, and announces it on every live asset that uses the media. */
export async function publishMedia(
  services: Services,
  mediaId: string,
  change: MediaChange,
): Promise<void> {
  const event = 'upload.processed';
  const [firstProjectId] = await listMediaProjectIds(services.db, mediaId);
  if (!firstProjectId) {
    return;
  }
  await writeProject(
    services,
    { projectId: firstProjectId, event },
    async write => {
      await saveChange(write.tx, mediaId, change);
      await stampAssets(write, mediaId);
    },
  );

  // List again: a copy made before the change was committed needs the announcement too.
  for (const projectId of await listMediaProjectIds(services.db, mediaId)) {
    if (projectId !== firstProjectId) {
      await writeProject(services, { projectId, event }, write =>
        stampAssets(write, mediaId),
      );
    }
  }
}
