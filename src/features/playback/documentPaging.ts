import { clamp } from 'es-toolkit';
import type { Media } from '../../../domain/schemas/media';
import { fitPicture, type Size } from './zoomGeometry';

const PAGE_MARGIN = 6;

/** The page of a document that is on screen. Pages count from 1. */
export interface DocumentPaging {
  page: number;
  pageCount: number;
  /** A page outside the document selects the nearest one. */
  selectPage: (page: number) => void;
}

/** Null without `pageCount`. `requestedPage` may come from a longer version of the document. */
export function createDocumentPaging(
  pageCount: number | undefined,
  requestedPage: number | undefined,
  onSelect: (page: number) => void,
): DocumentPaging | null {
  return pageCount
    ? {
        page: resolvePage(pageCount, requestedPage),
        pageCount,
        selectPage: page => onSelect(resolvePage(pageCount, page)),
      }
    : null;
}

export function resolvePage(pageCount = 1, requestedPage = 1): number {
  return clamp(requestedPage, 1, pageCount);
}

/** Like `fitPicture`, but a document's page has a margin, so that its edges show on a light theme. */
export function fitStagePicture(media: Media | undefined, stage: Size): Size {
  const inset = media?.pageCount ? 2 * PAGE_MARGIN : 0;
  return fitPicture(media, {
    width: stage.width - inset,
    height: stage.height - inset,
  });
}
