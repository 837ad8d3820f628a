import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { enqueueJobOnce, type JobSignature } from '../../../platform/jobs';
import { PRIORITIES } from '../jobOrder';
import { findCachedSize } from '../sendSignedMedia';
import { buildRefSchema } from '../stageQueue';
import { awaitJob } from '../stream/awaitedJobs';
import type { FileRequest } from '../stream/onDemandFiles';
import { media } from '../tables';
import { parsePageKey, type PageRef } from './pageKeys';

export const RENDER_REQUESTED_PAGE_JOB: JobSignature<PageRef> = {
  name: 'render_requested_page',
  payloadSchema: buildRefSchema.extend({ page: z.int() }),
};

export function getPageJobKey({ mediaId, generation, page }: PageRef): string {
  return `${mediaId}:${generation}/page${page}`;
}

/** If `mediaKey` is a file of a document's page that is not stored, waits for a worker to render it. */
export async function requestPage(
  { services, loadCached, waiter }: FileRequest,
  mediaKey: string,
): Promise<void> {
  const { db, storage } = services;
  const pageRef = parsePageKey(mediaKey);
  if (
    !pageRef ||
    (await findCachedSize(services, loadCached, mediaKey)) !== null ||
    // The cache may predate the page.
    (await storage.findObjectSize(mediaKey)) !== null
  ) {
    return;
  }
  const [row] = await db
    .select({ previews: media.previews })
    .from(media)
    .where(eq(media.id, pageRef.mediaId));
  if (pageRef.page <= (row?.previews.pageCount ?? 0)) {
    const key = getPageJobKey(pageRef);
    await awaitJob(db, { ...pageRef, key }, waiter, () =>
      enqueueJobOnce(db, RENDER_REQUESTED_PAGE_JOB, pageRef, {
        key,
        priority: PRIORITIES.backlog,
      }),
    );
  }
}
