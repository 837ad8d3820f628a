import type { Media, Thumbnail } from './schemas/media';
import type { SharePage } from './schemas/visits';

const MIN_CROPPED_ASPECT_RATIO = 1.3;

/** A single asset gets the full width of a reel. */
export function resolveLayout(
  layout: SharePage['layout'],
  assetCount: number,
): SharePage['layout'] {
  return assetCount > 1 ? layout : 'reel';
}

export type PreviewFacts = Pick<Media, 'kind' | 'renditions' | 'previewError'>;

/** False for a file with no preview that the viewer cannot download either. */
export function canReviewMedia(
  { kind, renditions, previewError }: PreviewFacts,
  canDownload: boolean,
): boolean {
  return (
    canDownload ||
    renditions.length > 0 ||
    (kind !== 'file' && previewError === null)
  );
}

/** An asset that is open in a share's Player. */
export interface ShareTarget {
  assetId: string;
  commentId?: string;
}

export function buildShareLink(
  serverUrl: string,
  token: string,
  target?: ShareTarget | null,
  inviteeEmail?: string,
): string {
  const query = [
    target && `assetId=${target.assetId}`,
    target?.commentId && `commentId=${target.commentId}`,
    inviteeEmail && new URLSearchParams({ email: inviteeEmail }).toString(),
  ]
    .filter(Boolean)
    .join('&');
  return `${serverUrl}/s/${token}${query && `?${query}`}`;
}

/** The smallest of the ascending `thumbnails` that fills a 16:9 frame `pixelWidth` wide. */
export function choosePoster(
  thumbnails: readonly Thumbnail[],
  pixelWidth: number,
): { key: string; fit: 'cover' | 'contain' } | null {
  const thumbnail =
    thumbnails.find(
      ({ width, height }) => Math.max(width, height) >= pixelWidth,
    ) ?? thumbnails.at(-1);
  if (!thumbnail) {
    return null;
  }
  const isLandscape =
    thumbnail.width / thumbnail.height >= MIN_CROPPED_ASPECT_RATIO;
  return { key: thumbnail.key, fit: isLandscape ? 'cover' : 'contain' };
}
