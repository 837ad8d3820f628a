import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { assets, HAS_CAPTION_FILE_NAME } from '../assets/tables';
import { writeProject } from '../writing/writeProject';
import { reconcileCaptions } from './reconcileCaptions';

/** A migration queues this for each project that held caption files before they could join videos. */
async function linkStoredCaptions(
  services: Services,
  { projectId }: { projectId: string },
): Promise<void> {
  const isCaptionFile = and(
    eq(assets.projectId, projectId),
    HAS_CAPTION_FILE_NAME,
    not(assets.deleted),
  );
  // The project may have been deleted meanwhile.
  if ((await services.db.$count(assets, isCaptionFile)) > 0) {
    const event = 'captions.updated';
    await writeProject(services, { projectId, event }, async write => {
      const { tx, revision } = write;
      await tx.update(assets).set({ revision }).where(isCaptionFile);
      await reconcileCaptions(write);
    });
  }
}

export const captionJobs: JobDefinition[] = [
  defineJob({
    name: 'link_stored_captions',
    pool: 'general',
    payloadSchema: z.object({ projectId: idSchema }),
    run: linkStoredCaptions,
  }),
];
