import { compact, maxBy, uniqBy } from 'es-toolkit';
import type { Media, Rendition } from '../../../../domain/schemas/media';

export interface RequiredMedia {
  key: string;
  /** Known only for renditions, which are nearly all of the total. */
  sizeBytes: number | null;
}

/** The sharpest frame-exact rendition. The original, which can be huge, is the last resort. */
function selectVideoRendition(renditions: Rendition[]): Rendition | undefined {
  const exact = renditions.filter(({ frameExact }) => frameExact);
  const rungs = exact.filter(({ label }) => label !== 'original');
  return maxBy(rungs, ({ height }) => height ?? 0) ?? exact[0];
}

function selectRenditions({
  kind,
  renditions,
  processing,
}: Media): Rendition[] {
  if (kind !== 'video') {
    return renditions;
  }
  // While jobs remain, a frame-exact rendition is still to come.
  return compact([
    selectVideoRendition(renditions) ??
      (processing ? undefined : renditions[0]),
  ]);
}

/** What the Player reads for `media`, small files first. */
export function listRequiredMedia(media: Media): RequiredMedia[] {
  const supportKeys = compact([
    media.thumbKey,
    ...media.thumbnails.map(({ key }) => key),
    media.scrubSheet?.key,
    media.waveformKey,
    media.frameTiming?.frameTimesKey,
  ]);
  return uniqBy(
    [
      ...supportKeys.map(key => ({ key, sizeBytes: null })),
      ...selectRenditions(media).map(({ key, sizeBytes }) => ({
        key,
        sizeBytes,
      })),
    ],
    ({ key }) => key,
  );
}

export function isAwaitingRendition(media: Media): boolean {
  return media.processing && selectRenditions(media).length === 0;
}

export function canKeepOffline({ processing, renditions }: Media): boolean {
  return processing || renditions.length > 0;
}
