import { clamp, range } from 'es-toolkit';
import { getPageFileName } from '../../../../../domain/documentPages';
import { isDecodingError } from '../../../media/previewErrors';
import { filterUnstoredIndexes } from '../../../platform/storage/filterUnstoredIndexes';
import { publishProgress } from '../publishMedia';
import { enqueueStages } from '../stageQueue';
import type { Stage, StageContext } from '../stages/stageContext';
import { getPageDirectory } from './pageKeys';
import { renderAndStorePages } from './storePages';

// Each batch starts a process and reads the whole PDF, so batches double in size. The first are
// small, because pages are stored when their batch ends, and viewers read from the start.
export const MIN_BATCH_PAGES = 12;
const MAX_BATCH_PAGES = 48;
// Keeps slow pages from timing a batch out, and lets other uploads take turns with a long document.
const BATCH_TIME_BUDGET_MS = 20_000;

/** Resolves to the pages that are left for the next batch. */
async function renderMissingPages(
  context: StageContext,
  batchPages: number[],
): Promise<number[]> {
  const { services, build } = context;
  const pages = await filterUnstoredIndexes(
    services.storage,
    batchPages,
    page => `${getPageDirectory(build)}/${getPageFileName(page, 'size')}`,
  );
  if (pages.length === 0) {
    return [];
  }
  return renderAndStorePages(context, build, pages, BATCH_TIME_BUDGET_MS).catch(
    err => {
      if (!isDecodingError(err)) {
        throw err;
      }
      // The batch's intact pages are rendered on request, one by one.
      const { mediaId } = build;
      services.logger.warn({ err, mediaId, pages }, 'pages were not rendered');
      return [];
    },
  );
}

/** Renders the batch after the first `part` pages, and queues the next. The last one ends the build. */
export const renderPageBatch: Stage = async (context, { part = 0 }) => {
  const { services, build } = context;
  const pageCount = build.draft?.previews.pageCount ?? 0;
  const batchSize = clamp(part, MIN_BATCH_PAGES, MAX_BATCH_PAGES);
  const endPage = Math.min(pageCount, part + batchSize) + 1;
  const [nextPage = endPage] = await renderMissingPages(
    context,
    range(part + 1, endPage),
  );
  if (nextPage > pageCount) {
    return {};
  }
  const finishedCount = nextPage - 1;
  await publishProgress(services, build, finishedCount / pageCount);
  await enqueueStages(services.db, 'render_pages', [
    { mediaId: build.mediaId, part: finishedCount },
  ]);
  return null;
};
