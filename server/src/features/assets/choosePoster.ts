import { eq } from 'drizzle-orm';
import type { ChoosePosterRequest } from '../../../../domain/schemas/assets';
import {
  createInvalidInputError,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import { enqueuePosterJob, findPosterSource } from '../media/chosenPoster';
import { media, type MediaRow } from '../media/tables';
import { writeProjectAs } from '../writing/writeProject';
import { loadTargets } from './editableAssets';
import { getAssetProjectId } from './records';
import { versions } from './tables';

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
        : [];
      if (!target || !found) {
        throw createNotFoundError('asset');
      }
      assertUsableFrame(found.row, frame);
      await tx
        .update(versions)
        .set({ posterFrame: frame })
        .where(eq(versions.id, target.versionId));
      await enqueuePosterJob(tx, found.row.id);
    },
  );
}
