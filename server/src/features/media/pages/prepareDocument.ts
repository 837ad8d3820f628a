import { MAX_DOCUMENT_BYTES } from '../../../../../domain/limits';
import { runDocumentProcess } from '../../../media/document/runDocumentProcess';
import { PreviewError } from '../../../media/previewErrors';
import type { MediaChange } from '../publishMedia';
import { ensureLocalOriginal } from '../stages/localOriginal';
import type { StageContext } from '../stages/stageContext';
import { storeThumbnails } from '../stages/storeOutputs';
import { storePage } from './storePages';

// Some programs append padding after the end marker.
const END_MARKER_SEARCH_BYTES = 64 * 1024;

/** PDFium opens some truncated files, and shows their missing pages as blank. */
async function assertEndMarker({
  row,
  readInput,
}: StageContext): Promise<void> {
  const length = Math.min(row.sizeBytes, END_MARKER_SEARCH_BYTES);
  const tail = await readInput(row.sizeBytes - length, length);
  if (!tail.includes('%%EOF')) {
    throw new PreviewError(
      'incomplete',
      `No %%EOF in the last ${length} bytes`,
    );
  }
}

/** Renders only the first page, so its wait does not grow with the page count. */
export async function prepareDocument(
  context: StageContext,
): Promise<MediaChange> {
  const { sizeBytes } = context.row;
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new PreviewError('documentTooLarge', `PDF has ${sizeBytes} bytes`);
  }
  await assertEndMarker(context);
  const {
    pageCount,
    pages: [firstPage],
  } = await runDocumentProcess(context, {
    path: await ensureLocalOriginal(context),
    pages: [1],
    includesThumbnails: true,
  });
  if (!firstPage) {
    throw new Error('The document process returned no page');
  }
  if (firstPage.isDamaged) {
    throw new PreviewError('unreadable', 'Page 1 failed to load');
  }
  return {
    state: pageCount > 1 ? 'encoding' : 'ended',
    addedRenditions: await storePage(context, context.build, firstPage),
    previews: {
      pageCount,
      thumbnails: await storeThumbnails(context, firstPage.thumbnails),
    },
  };
}
