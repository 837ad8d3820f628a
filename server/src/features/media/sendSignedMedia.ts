import type { Context } from 'hono';
import { isThumbnailKey } from '../../../../domain/mediaUrl';
import { createNotFoundError } from '../../platform/http/errors';
import type { HttpEnvironment } from '../../platform/http/router';
import type { Services } from '../../platform/services';
import { sendObject, type StoredFile } from '../../platform/storage/sendObject';
import { abortOnAccessLoss } from '../access/abortOnAccessLoss';
import { checkCachedAccess, type LoadCached } from '../access/accessCache';
import { getAuthorId } from '../access/authors';
import { findViewer, readMediaToken } from '../access/tokens';
import type { Viewer } from '../access/viewer';
import type { FileRequest } from './stream/onDemandFiles';

// A user's cached thumbnails serve offline browsing. All else must not outlast the access by much.
const USER_THUMBNAIL_MAX_AGE_SECONDS = 365 * 24 * 3600;
const DEFAULT_MAX_AGE_SECONDS = 600;

interface SignedMediaRequest {
  token: string;
  mediaKey: string;
  /** Resolves to null if `viewer` may not read `mediaKey`. */
  findFile(viewer: Viewer, request: FileRequest): Promise<StoredFile | null>;
}

export function findCachedSize(
  { storage }: Services,
  loadCached: LoadCached,
  key: string,
): Promise<number | null> {
  return loadCached(`size ${key}`, () => storage.findObjectSize(key));
}

/** Answers a request for a URL from `buildMediaUrl`. Every refusal is a 404. */
export async function sendSignedMedia(
  context: Context<HttpEnvironment>,
  { token, mediaKey, findFile }: SignedMediaRequest,
): Promise<Response> {
  const services = context.get('services');
  const credential = readMediaToken(services, token, mediaKey);
  // It includes the cache tag, so a new watermark's URL never meets the cached viewer of the old one.
  const [credentialId] = token.split('.');
  const findViewerFile = (
    viewer: Viewer,
    loadCached: LoadCached,
  ): Promise<StoredFile | null> =>
    findFile(viewer, {
      services,
      loadCached,
      waiter: {
        viewerId: getAuthorId(viewer),
        isConnected: () => !context.env.outgoing.destroyed,
      },
    });
  const permitted =
    credential &&
    (await checkCachedAccess(services, async loadCached => {
      const viewer = await loadCached(`viewer ${credentialId}`, () =>
        findViewer(services, credential),
      );
      const file = viewer && (await findViewerFile(viewer, loadCached));
      if (!file) {
        return null;
      }
      const sizeBytes = await findCachedSize(services, loadCached, file.key);
      return sizeBytes === null ? null : { viewer, file, sizeBytes };
    }));
  if (!permitted) {
    throw createNotFoundError('file');
  }
  const { viewer, file, sizeBytes } = permitted;
  // A watermark that is added meanwhile changes the file.
  abortOnAccessLoss(
    context,
    viewer,
    async (currentViewer, loadCached) =>
      (await findViewerFile(currentViewer, loadCached))?.key === file.key,
  );
  return sendObject(context, {
    ...file,
    sizeBytes,
    maxAgeSeconds:
      !viewer.share && isThumbnailKey(mediaKey)
        ? USER_THUMBNAIL_MAX_AGE_SECONDS
        : DEFAULT_MAX_AGE_SECONDS,
  });
}
