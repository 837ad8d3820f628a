import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import {
  importWatermarkRenderer,
  watermarkSchema,
  type Watermark,
} from '../../../media/watermark/watermark';
import { defineJob, enqueueJobOnce } from '../../../platform/jobs';
import { PRIORITIES } from '../jobOrder';
import { findCachedSize } from '../sendSignedMedia';
import type { WaitLimits } from '../stream/awaitedJobs';
import { waitUntilStored, type FileRequest } from '../stream/onDemandFiles';
import { getMarkedKey, storeSweptFile } from './markedCopies';

// A gallery asks for a screen of posters at once, and an image that is refused does not retry.
const PICTURE_LIMITS: WaitLimits = { maxViewerRequests: 64, maxMediaJobs: 256 };
// Up to this size a picture takes a few milliseconds, so it need not queue behind segments.
const MAX_URGENT_BYTES = 200 * 1024;

/** A failure is logged and not retried: the next request for the picture queues it again. */
export const markPictureJob = defineJob({
  name: 'mark_picture',
  pool: 'watermark',
  payloadSchema: z.object({
    sourceKey: z.string(),
    watermark: watermarkSchema,
  }),
  run: async (services, { sourceKey, watermark }) => {
    try {
      const { renderMarkedPicture } = await importWatermarkRenderer();
      const preview = await buffer(
        await services.storage.readObject(sourceKey),
      );
      await storeSweptFile(
        services,
        getMarkedKey(sourceKey, watermark),
        await renderMarkedPicture(watermark, preview),
      );
    } catch (err) {
      services.logger.warn({ err, sourceKey }, 'picture was not marked');
    }
  },
});

/** Resolves to the storage key of the marked copy, or to null if `sourceKey` is not stored. */
export async function requestMarkedPicture(
  request: FileRequest,
  sourceKey: string,
  watermark: Watermark,
): Promise<string | null> {
  const { services, loadCached, waiter } = request;
  const sizeBytes = await findCachedSize(services, loadCached, sourceKey);
  if (sizeBytes === null) {
    return null;
  }
  const [mediaId = ''] = sourceKey.split('/');
  const key = getMarkedKey(sourceKey, watermark);
  await waitUntilStored(
    { ...request, waiter: { ...waiter, limits: PICTURE_LIMITS } },
    {
      mediaId,
      storageKey: key,
      jobKey: key,
      enqueueJob: priority =>
        enqueueJobOnce(
          services.db,
          markPictureJob,
          { sourceKey, watermark },
          {
            key,
            priority:
              sizeBytes <= MAX_URGENT_BYTES ? PRIORITIES.awaited : priority,
          },
        ),
    },
  );
  return key;
}
