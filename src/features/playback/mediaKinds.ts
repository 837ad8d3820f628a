import type { Media } from '../../../domain/schemas/media';

/** A video or sound with something to play. */
export function isPlayable(media: Media | undefined): boolean {
  return (
    (media?.kind === 'video' || media?.kind === 'audio') &&
    media.renditions.length > 0
  );
}

/** A video or image with something to show, and so to zoom and draw on. */
export function hasPicture(media: Media | undefined): boolean {
  return (
    (media?.kind === 'video' || media?.kind === 'image') &&
    media.renditions.length > 0
  );
}

/** False for a document, which never has a preview. */
export function expectsPreview({ kind, previewError }: Media): boolean {
  return kind !== 'file' || previewError !== null;
}
