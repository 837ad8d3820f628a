import { splitExtension } from './names';
import type { Asset } from './schemas/assets';
import { canReviewMedia, type PreviewFacts } from './shareRules';

export const CAPTION_EXTENSIONS = ['.srt', '.vtt'];

export function isCaptionExtension(extension: string): boolean {
  return CAPTION_EXTENSIONS.includes(extension.toLowerCase());
}

export function isCaptionFileName(name: string): boolean {
  return isCaptionExtension(splitExtension(name).extension);
}

/** Omits each caption file that is a track of a video in `assets`, since it is reviewed with that video. */
export function omitJoinedCaptionFiles(assets: Asset[]): Asset[] {
  const joinedIds = new Set(
    assets.flatMap(({ captionTracks = [] }) =>
      captionTracks.map(({ assetId }) => assetId),
    ),
  );
  return assets.filter(({ id }) => !joinedIds.has(id));
}

/** Visitors read captions on their video, so the file itself is listed only for download. */
export function isListedInGallery(
  asset: PreviewFacts & { name: string },
  canDownload: boolean,
): boolean {
  return !isCaptionFileName(asset.name) || canReviewMedia(asset, canDownload);
}
