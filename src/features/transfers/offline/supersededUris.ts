import { isPageKey } from '../../../../domain/documentPages';
import { isThumbnailKey } from '../../../../domain/mediaUrl';
import { listMissingMedia, type KeptAsset, type MediaByKey } from './keptAsset';
import type { OfflineState } from './offlineStore';

/** A rebuild changes only the directory between the media's id and the file's name. */
function omitBuildDirectory(key: string): string {
  return key.replace(/\/.*\//, '/');
}

function listSupersededUris(
  kept: KeptAsset,
  media: MediaByKey,
): [string, string][] {
  const uris = new Map(
    kept.supersededKeys.map(key => [
      omitBuildDirectory(key),
      media.get(key)?.uri,
    ]),
  );
  return listMissingMedia(kept, media).flatMap(({ key, sizeBytes }) => {
    const uri = uris.get(omitBuildDirectory(key));
    const isRendition = sizeBytes !== null;
    // The record describes the layout of a scrub sheet or a frame table, so those must be its own.
    return uri && (isRendition || isThumbnailKey(key) || isPageKey(key))
      ? [[key, uri]]
      : [];
  });
}

/** Maps each rebuilt preview that is not downloaded yet to the local URI of the one that it replaces. */
export function selectSupersededUris({
  keptAssets,
  media,
}: OfflineState): Map<string, string> {
  return new Map(
    [...keptAssets.values()]
      .filter(kept => kept.supersededKeys.length > 0)
      .flatMap(kept => listSupersededUris(kept, media)),
  );
}
