import {
  getPageFileName,
  PAGE_FILE_LABELS,
} from '../../../../../domain/documentPages';
import type { BuildRef } from '../tables';

export interface PageRef extends BuildRef {
  /** From 1. */
  page: number;
}

export function getPageDirectory({ mediaId, generation }: BuildRef): string {
  return `${mediaId}/pages-${generation}`;
}

/** Null unless `mediaKey` names one of a page's files. */
export function parsePageKey(mediaKey: string): PageRef | null {
  const [, mediaId, generation, fileName, digits] =
    /^([^/]+)\/pages-([\da-f]+)\/(\w+-([1-9]\d*)\.\w+)$/.exec(mediaKey) ?? [];
  const page = Number(digits);
  const isPageFile = PAGE_FILE_LABELS.some(
    label => getPageFileName(page, label) === fileName,
  );
  return mediaId && generation && isPageFile
    ? { mediaId, generation, page }
    : null;
}
