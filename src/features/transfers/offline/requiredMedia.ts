import { compact, maxBy, range, uniqBy } from 'es-toolkit';
import { getPageKey, PAGE_FILE_LABELS } from '../../../../domain/documentPages';
import type { Version } from '../../../../domain/schemas/assets';
import type { Media, Rendition } from '../../../../domain/schemas/media';

export interface RequiredMedia {
  key: string;
  /** Known only for renditions, which are nearly all of the total. Each page counts as much as the first. */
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

function listStoredRenditions({
  renditions,
}: Pick<Media, 'renditions'>): Rendition[] {
  return renditions.filter(({ label }) => label !== 'stream');
}

function selectRenditions({
  kind,
  renditions,
  programmes = [],
  processing,
  pageCount,
}: Media): Rendition[] {
  // The server would render each missing page in a job of its own.
  if (pageCount && processing) {
    return [];
  }
  const files = listStoredRenditions({ renditions });
  // A video's other programmes are HLS playlists, which iOS cannot play from files.
  return kind === 'video'
    ? compact([selectVideoRendition(files, processing)])
    : [...files, ...programmes.flatMap(listStoredRenditions)];
}

function listPageFiles(media: Media): RequiredMedia[] {
  const pageCount = media.processing ? 0 : (media.pageCount ?? 0);
  // An earlier version is kept without its `zoom` rendition.
  const hasZoom = media.renditions.some(({ label }) => label === 'zoom');
  const labels = PAGE_FILE_LABELS.filter(label => hasZoom || label !== 'zoom');
  return range(pageCount).flatMap(index =>
    labels.map(label => ({
      key: getPageKey(media, index + 1, label),
      sizeBytes:
        media.renditions.find(rendition => rendition.label === label)
          ?.sizeBytes ?? null,
    })),
  );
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
      ...listPageFiles(media),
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
