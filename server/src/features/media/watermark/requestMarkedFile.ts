import { basename, dirname } from 'node:path/posix';
import type { MediaPreviews } from '../../../../../domain/schemas/media';
import { STREAM_INDEX_FILE_NAME } from '../../../media/plans/streamPlans';
import type { Watermark } from '../../../media/watermark/watermark';
import { hashValue } from '../../../platform/signing';
import type { StoredFile } from '../../../platform/storage/sendObject';
import { getCredential, type Viewer } from '../../access/viewer';
import { getKeyMime, parseStreamKey } from '../keys';
import { requestPage } from '../pages/requestPage';
import {
  enqueueLookahead,
  requestOnDemandFile,
  type FileRequest,
  type OnDemandStream,
} from '../stream/onDemandFiles';
import { findBuildStream } from '../stream/requestStreamFile';
import { admitViewer } from './admission';
import { classifyKey, isOnDemandKey } from './classifyKey';
import { findWatermark } from './markedCopies';
import { requestMarkedPicture } from './markedPictures';
import { describeMarkedFile, requestRenditionStream } from './markedStreams';
import { resolveSoundAlias } from './programmeSounds';

interface MarkedTarget {
  viewer: Viewer;
  previews: MediaPreviews;
  mediaKey: string;
}

async function requestMarkedStreamFile(
  request: FileRequest,
  { viewer, previews, mediaKey }: MarkedTarget,
  watermark: Watermark,
): Promise<string | null> {
  const { services, loadCached } = request;
  const buildRef = parseStreamKey(mediaKey);
  const sharedStream = await (buildRef
    ? findBuildStream(request, buildRef)
    : requestRenditionStream(request, mediaKey));
  if (!sharedStream) {
    return null;
  }
  const stream: OnDemandStream = {
    ...sharedStream,
    describeFile: (fileName, target) => {
      const key = `${dirname(mediaKey)}/${fileName}`;
      return classifyKey(previews, key) === 'clean'
        ? sharedStream.describeFile(fileName, target)
        : describeMarkedFile(services, { mediaKey: key, watermark });
    },
  };
  const track = stream.tracks.find(({ size }) => size);
  if (track) {
    const visitId = getCredential(viewer).id;
    const enqueueStart = (): Promise<void> =>
      enqueueLookahead(request, stream, { track, index: 0 });
    await loadCached(`admission ${visitId}`, () =>
      admitViewer(services, visitId, enqueueStart),
    );
    // The encode runs while the player fetches the playlists and headers.
    if (basename(mediaKey) === STREAM_INDEX_FILE_NAME) {
      await enqueueStart();
    }
  }
  return requestOnDemandFile(request, stream, basename(mediaKey));
}

async function requestStorageKey(
  request: FileRequest,
  target: MarkedTarget,
  watermark: Watermark,
): Promise<string | null> {
  const { previews, mediaKey } = target;
  const keyClass = classifyKey(previews, mediaKey);
  if (keyClass === 'refused') {
    return null;
  }
  if (isOnDemandKey(mediaKey)) {
    return (
      resolveSoundAlias(previews, mediaKey) ??
      requestMarkedStreamFile(request, target, watermark)
    );
  }
  await requestPage(request, mediaKey);
  return keyClass === 'clean'
    ? mediaKey
    : requestMarkedPicture(request, mediaKey, watermark);
}

/** Null for a guest who has given no name, and if `requestKey` finds nothing. */
async function requestForViewer(
  { services }: FileRequest,
  viewer: Viewer,
  requestKey: (watermark: Watermark) => Promise<string | null>,
): Promise<StoredFile | null> {
  const watermark = await findWatermark(services, viewer);
  const key = watermark && (await requestKey(watermark));
  return key ? { key, mime: getKeyMime(key), variant: hashValue(key) } : null;
}

/** What the visitor of a watermarked share gets for a media key that they may read. */
export function requestMarkedFile(
  request: FileRequest,
  target: MarkedTarget,
): Promise<StoredFile | null> {
  return requestForViewer(request, target.viewer, watermark =>
    requestStorageKey(request, target, watermark),
  );
}

/** The same for a preview that belongs to no media, such as an attachment's. */
export function requestMarkedPreview(
  request: FileRequest,
  viewer: Viewer,
  storageKey: string,
): Promise<StoredFile | null> {
  return requestForViewer(request, viewer, watermark =>
    requestMarkedPicture(request, storageKey, watermark),
  );
}
