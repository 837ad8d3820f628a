import { range } from 'es-toolkit';
import { getPageFileName } from '../../../../../domain/documentPages';
import { isDecodingError } from '../../../media/previewErrors';
import { publishProgress } from '../publishMedia';
import { enqueueStages } from '../stageQueue';
import type { Stage, StageContext } from '../stages/stageContext';
import { getPageDirectory } from './pageKeys';
import { renderAndStorePages } from './storePages';

// Bounds a job's time and disk space, and lets other uploads take turns with a long document.
export const PAGES_PER_BATCH = 12;

async function listMissingPages(
  { services, build }: StageContext,
  pages: number[],
): Promise<number[]> {
  const directory = getPageDirectory(build);
  const storedKeys = new Set(await services.storage.listKeys(directory));
  return pages.filter(
    page => !storedKeys.has(`${directory}/${getPageFileName(page, 'size')}`),
  );
}

/** Renders the batch with the index `part`, and queues the next. The last one ends the build. */
export const renderPageBatch: Stage = async (context, { part = 0 }) => {
  const { services, build } = context;
  const { mediaId } = build;
  const pageCount = build.draft?.previews.pageCount ?? 0;
  const lastPage = Math.min(pageCount, (part + 1) * PAGES_PER_BATCH);
  const pages = await listMissingPages(
    context,
    range(part * PAGES_PER_BATCH + 1, lastPage + 1),
  );
  if (pages.length > 0) {
    await renderAndStorePages(context, build, pages).catch(err => {
      if (!isDecodingError(err)) {
        throw err;
      }
      // The batch's intact pages are rendered on request, one by one.
      services.logger.warn({ err, mediaId, part }, 'pages were not rendered');
    });
  }
  if (lastPage === pageCount) {
    return {};
  }
  await publishProgress(services, build, lastPage / pageCount);
  await enqueueStages(services.db, 'render_pages', [
    { mediaId, part: part + 1 },
  ]);
  return null;
};
