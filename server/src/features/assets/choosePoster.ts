import { and, eq, isNull, not } from 'drizzle-orm';
import type { ChoosePosterRequest } from '../../../../domain/schemas/assets';
import type { Executor } from '../../platform/database';
import {
  createInvalidInputError,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import { enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { listViewerAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { findPosterSource, REPLACE_POSTER_JOB } from '../media/chosenPoster';
import { media, type MediaRow } from '../media/tables';
import { writeProjectAs } from '../writing/writeProject';
import { loadTargets } from './editableAssets';
import { getAssetProjectId } from './records';
import { assets, versions } from './tables';

function assertUsableFrame(row: MediaRow, frame: number): void {
  if (row.processing) {
    throw new HttpError(
      409,
      'processing',
      'Choose the thumbnail once this video has finished processing.',
    );
  }
  const timing = row.previews.frameTiming;
  if (!timing || !findPosterSource(row)) {
    throw createInvalidInputError(
      'Only a video with a preview has frames to choose from.',
    );
  }
  if (frame >= timing.frameCount) {
    throw createInvalidInputError(
      `This video's last frame is ${timing.frameCount - 1}.`,
    );
  }
}

/** Copies share their media, so its thumbnail changes in each of their projects and shares. */
async function assertCanEditCopies(
  tx: Executor,
  viewer: Viewer,
  mediaId: string,
): Promise<void> {
  const rows = await tx
    .selectDistinct({ projectId: assets.projectId })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(
      and(
        eq(versions.mediaId, mediaId),
        isNull(versions.deletedAt),
        not(assets.deleted),
      ),
    );
  const projectIds = rows.map(row => row.projectId);
  const accessList = await listViewerAccess(tx, viewer, projectIds);
  const editable = accessList.filter(({ permissions }) =>
    permissions.includes('organize'),
  );
  if (editable.length < projectIds.length) {
    throw new HttpError(
      403,
      'forbidden',
      "This video shares its thumbnail with a copy in a project that you can't edit.",
    );
  }
}

export async function choosePoster(
  services: Services,
  viewer: Viewer,
  assetId: string,
  { versionId, frame }: ChoosePosterRequest,
): Promise<void> {
  const projectId = await getAssetProjectId(services.db, assetId);
  await writeProjectAs(
    services,
    viewer,
    { projectId, event: 'upload.processed', permission: 'organize' },
    async write => {
      const { tx } = write;
      const [target] = await loadTargets(write, [{ assetId, versionId }]);
      const [found] = target
        ? await tx
            .select({ row: media })
            .from(media)
            .innerJoin(versions, eq(versions.mediaId, media.id))
            .where(eq(versions.id, target.versionId))
            .for('no key update', { of: media })
        : [];
      if (!found) {
        throw createNotFoundError('asset');
      }
      const mediaId = found.row.id;
      await assertCanEditCopies(tx, viewer, mediaId);
      assertUsableFrame(found.row, frame);
      await tx
        .update(media)
        .set({ posterFrame: frame })
        .where(eq(media.id, mediaId));
      await enqueueJob(tx, REPLACE_POSTER_JOB, { mediaId });
    },
  );
}
