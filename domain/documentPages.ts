import type { Media } from './schemas/media';

export const PDF_MIME = 'application/pdf';

/** The files of one page: a `pageSizeSchema` as JSON, then its images from small to large. */
export const PAGE_FILE_LABELS = ['size', 'thumb', 'screen', 'zoom'] as const;
type PageFileLabel = (typeof PAGE_FILE_LABELS)[number];
export type PageImageLabel = Exclude<PageFileLabel, 'size'>;

/** Pages count from 1. */
export function getPageFileName(page: number, label: PageFileLabel): string {
  return `${label}-${page}.${label === 'size' ? 'json' : 'jpg'}`;
}

export function isPageKey(mediaKey: string): boolean {
  return /^[^/]+\/pages-/.test(mediaKey);
}

/** A document's renditions show its first page, and all pages share their directory. */
export function getPageKey(
  { renditions }: Pick<Media, 'renditions'>,
  page: number,
  label: PageFileLabel,
): string {
  const firstPageKey = renditions[0]?.key ?? '';
  return firstPageKey.replace(/[^/]*$/, getPageFileName(page, label));
}
