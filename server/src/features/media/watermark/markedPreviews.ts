import { WATERMARKED_RESOLUTIONS } from '../../../../../domain/renditionSizes';
import type {
  MediaPreviews,
  Rendition,
} from '../../../../../domain/schemas/media';
import { getIndexFileName } from '../../../media/plans/streamPlans';
import { hashValue } from '../../../platform/signing';
import type { Viewer } from '../../access/viewer';
import { canSeeCleanPictures } from '../../access/watermark';

/** The directory of the stream that is made from `rendition`. It changes with a rebuild. */
function getStreamDirectory({ key }: Rendition): string {
  return key.replace(/\/.*/, `/stream-marked-${hashValue(key)}`);
}

export function isRenditionStreamKey(mediaKey: string): boolean {
  return /^[^/]+\/stream-marked-[\da-f]+\/[^/]+$/.test(mediaKey);
}

function listStreamSources({ renditions }: MediaPreviews): Rendition[] {
  return renditions.filter(({ label }) =>
    WATERMARKED_RESOLUTIONS.includes(label),
  );
}

export function findStreamSource(
  previews: MediaPreviews,
  directory: string,
): Rendition | undefined {
  return listStreamSources(previews).find(
    source => getStreamDirectory(source) === directory,
  );
}

/** The previews of `viewer`'s records. On a watermarked share, a video plays only from streams. */
export function getOfferedPreviews(
  viewer: Viewer,
  previews: MediaPreviews,
): MediaPreviews {
  if (canSeeCleanPictures(viewer)) {
    return previews;
  }
  const sources = listStreamSources(previews);
  const mapRenditions = (
    renditions: Rendition[],
    programmeIndex: number,
  ): Rendition[] =>
    renditions.flatMap(rendition => {
      const { label, width } = rendition;
      if (label === 'audio' || label === 'screen' || label === 'zoom') {
        return rendition;
      }
      if (label === 'stream') {
        return { ...rendition, isWatermarked: width !== null };
      }
      const source = sources.find(entry => entry.label === label);
      return source
        ? {
            ...rendition,
            key: `${getStreamDirectory(source)}/${getIndexFileName(programmeIndex)}`,
            playlistKey: undefined,
            isWatermarked: true,
          }
        : [];
    });
  return {
    ...previews,
    renditions: mapRenditions(previews.renditions, 0),
    programmes: previews.programmes?.map((programme, index) => ({
      ...programme,
      renditions: mapRenditions(programme.renditions, index),
    })),
  };
}
