import { compact, maxBy, uniqBy } from 'es-toolkit';
import type { Version } from '../../../../domain/schemas/assets';
import type { Media, Rendition } from '../../../../domain/schemas/media';

export interface RequiredMedia {
  key: string;
  /** Known only for renditions, which are nearly all of the total. */
  sizeBytes: number | null;
}

/** The sharpest frame-exact encode. The original, which can be huge, is the last resort. */
function selectVideoRendition(
  files: Rendition[],
  processing: boolean,
): Rendition | undefined {
  const exact = files.filter(({ frameExact }) => frameExact);
  const encoded = exact.filter(({ label }) => label !== 'original');
  // While jobs remain, an encode is still to come.
  const fallback = processing ? undefined : (exact[0] ?? files[0]);
  return maxBy(encoded, ({ height }) => height ?? 0) ?? fallback;
}

function selectRenditions({
  kind,
  renditions,
  processing,
}: Media): Rendition[] {
  const files = renditions.filter(({ label }) => label !== 'stream');
  return kind === 'video'
    ? compact([selectVideoRendition(files, processing)])
    : files;
}

/** What the Player reads for `media`, small files first. */
export function listRequiredMedia(media: Version): RequiredMedia[] {
  const { captionTracks = [], textTracks = [] } = media;
  const supportKeys = compact([
    media.thumbKey,
    ...media.thumbnails.map(({ key }) => key),
    media.scrubSheet?.key,
    media.waveformKey,
    media.frameTiming?.frameTimesKey,
    ...[...captionTracks, ...textTracks].map(track => track.cuesKey),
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

/** With `none`, processing has ended without anything to play. */
export type RenditionState = 'ready' | 'pending' | 'none';

export function getRenditionState(media: Media): RenditionState {
  if (selectRenditions(media).length > 0) {
    return 'ready';
  }
  return media.processing ? 'pending' : 'none';
}
