import { chunk } from 'es-toolkit';
import { getPageFileName } from '../../../../../domain/documentPages';
import type { Rendition } from '../../../../../domain/schemas/media';
import type { RenderedPage } from '../../../media/document/renderDocument';
import { runDocumentProcess } from '../../../media/document/runDocumentProcess';
import type { PictureFile } from '../../../media/sizes';
import { ensureLocalOriginal } from '../stages/localOriginal';
import { storePicture } from '../stages/prepareImage';
import type { InputContext } from '../stages/stageContext';
import { storeText } from '../stages/storeOutputs';
import type { BuildRef } from '../tables';
import { getPageDirectory } from './pageKeys';

const CONCURRENT_PAGE_WRITES = 12;

/** The size file is stored last, so a page that has one is complete. */
export async function storePage(
  context: InputContext,
  build: BuildRef,
  { page, isDamaged, images }: RenderedPage,
): Promise<Rendition[]> {
  const directory = getPageDirectory(build);
  const storeImage = (file: PictureFile): Promise<Omit<Rendition, 'label'>> =>
    storePicture(context, file, `${directory}/${file.fileName}`);
  const [screen, zoom] = await Promise.all([
    storeImage(images.screen),
    storeImage(images.zoom),
    storeImage(images.thumb),
  ]);
  await storeText(
    context,
    `${directory}/${getPageFileName(page, 'size')}`,
    JSON.stringify({ width: zoom.width, height: zoom.height, isDamaged }),
  );
  return [
    { ...screen, label: 'screen' },
    { ...zoom, label: 'zoom' },
  ];
}

/** Resolves to the pages that did not fit in `timeBudgetMs`. */
export async function renderAndStorePages(
  context: InputContext,
  build: BuildRef,
  pages: number[],
  timeBudgetMs?: number,
): Promise<number[]> {
  const path = await ensureLocalOriginal(context);
  const document = await runDocumentProcess(context, {
    path,
    pages,
    timeBudgetMs,
  });
  for (const group of chunk(document.pages, CONCURRENT_PAGE_WRITES)) {
    await Promise.all(group.map(page => storePage(context, build, page)));
  }
  return pages.slice(document.pages.length);
}
