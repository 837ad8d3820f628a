import { PDF_MIME } from '../../../domain/documentPages';
import type { Media } from '../../../domain/schemas/media';

/** A video or sound with something to play. */
export function isPlayable(media: Media | undefined): boolean {
  return (
    (media?.kind === 'video' || media?.kind === 'audio') &&
    media.renditions.length > 0
  );
}

/** A video, image or document with something to show, and so to zoom and draw on. */
export function hasPicture(media: Media | undefined): boolean {
  return (
    (media?.kind === 'video' ||
      media?.kind === 'image' ||
      media?.pageCount !== undefined) &&
    media.renditions.length > 0
  );
}

/** False for a kind of file that never has a preview. */
export function expectsPreview({ kind, mime, previewError }: Media): boolean {
  return kind !== 'file' || mime === PDF_MIME || previewError !== null;
}
