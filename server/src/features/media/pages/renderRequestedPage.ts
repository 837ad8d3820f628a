import { eq } from 'drizzle-orm';
import type { Services } from '../../../platform/services';
import { runWhileQueued } from '../runWhileWanted';
import { runInStageContext } from '../stages/stageContext';
import { media } from '../tables';
import type { PageRef } from './pageKeys';
import { getPageJobKey } from './requestPage';
import { renderAndStorePages } from './storePages';

const PAGE_LIMITS = { timeoutMs: 60_000, niceness: 0 };

/** A failure is logged and not retried: the next request for the page queues it again. */
export async function renderRequestedPage(
  services: Services,
  pageRef: PageRef,
  { signal: workerSignal }: { signal: AbortSignal },
): Promise<void> {
  const [row] = await services.db
    .select()
    .from(media)
    .where(eq(media.id, pageRef.mediaId));
  if (!row) {
    return;
  }
  try {
    await runWhileQueued(
      services,
      getPageJobKey(pageRef),
      workerSignal,
      async signal => {
        await runInStageContext(
          { ...PAGE_LIMITS, row, services, signal },
          context => renderAndStorePages(context, pageRef, [pageRef.page]),
        );
      },
    );
  } catch (err) {
    services.logger.warn({ err, ...pageRef }, 'page was not rendered');
  }
}
