import { clamp } from 'es-toolkit';
import type { Media } from '../../../domain/schemas/media';
import { fitPicture, type Size } from './zoomGeometry';

const PAGE_MARGIN = 6;

/** The page of a document that is on screen. Pages count from 1. */
export interface DocumentPaging {
  page: number;
  pageCount: number;
  /** The page that was asked for, which this version may lack. */
  requestedPage: number;
  /** A page outside the document selects the nearest one. */
  selectPage: (page: number) => void;
}

/** From each listed page on, a compared version shows the page that is this many further. */
export type PageOffsets = Readonly<Record<number, number>>;

/** Null without `pageCount`. `sharedPage` may come from a longer version of the document. */
export function createDocumentPaging(
  pageCount: number | undefined,
  sharedPage: number,
  onSelect: (sharedPage: number) => void,
  pageOffsets: PageOffsets = {},
): DocumentPaging | null {
  const offset =
    Object.entries(pageOffsets)
      .filter(([firstPage]) => Number(firstPage) <= Math.max(1, sharedPage))
      .at(-1)?.[1] ?? 0;
  const requestedPage = sharedPage + offset;
  return pageCount
    ? {
        page: resolvePage(pageCount, requestedPage),
        pageCount,
        requestedPage,
        selectPage: page => onSelect(resolvePage(pageCount, page) - offset),
      }
    : null;
}

/** Whether `paging` has no page to pair with the one that `other` shows. */
export function lacksPairedPage(
  paging: DocumentPaging,
  other: DocumentPaging,
): boolean {
  const measureOverrun = ({ page, requestedPage }: DocumentPaging): number =>
    Math.abs(requestedPage - page);
  return measureOverrun(paging) > measureOverrun(other);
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
