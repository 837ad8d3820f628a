import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { compress } from 'hono/compress';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import { createRouter, type HttpEnvironment } from '../../platform/http/router';
import { OBJECT_REPLIES } from '../../platform/storage/sendObject';
import { NO_TOKEN } from '../access/routeRules';
import { canSeeCleanPictures } from '../access/watermark';
import { getKeyMime, toStorageKey } from './keys';
import { findReadablePreviews } from './mediaAccess';
import { requestPage } from './pages/requestPage';
import { sendSignedMedia } from './sendSignedMedia';
import { requestStreamFile } from './stream/requestStreamFile';
import { requestMarkedFile } from './watermark/requestMarkedFile';

const fileParamsSchema = z.object({
  token: z.string(),
  mediaId: idSchema,
  file: z.string(),
});

function sendMediaFile(
  context: Context<HttpEnvironment>,
  { token, mediaId, file }: z.infer<typeof fileParamsSchema>,
): Promise<Response> {
  const mediaKey = `${mediaId}/${file}`;
  return sendSignedMedia(context, {
    token,
    mediaKey,
    findFile: async (viewer, request) => {
      const previews = await findReadablePreviews(
        request.services.db,
        request.loadCached,
        viewer,
        mediaId,
        mediaKey,
      );
      if (!previews) {
        return null;
      }
      if (!canSeeCleanPictures(viewer)) {
        return requestMarkedFile(request, { viewer, previews, mediaKey });
      }
      await requestStreamFile(request, mediaKey);
      await requestPage(request, mediaKey);
      return { key: toStorageKey(mediaKey), mime: getKeyMime(mediaKey) };
    },
  });
}

export const mediaRoutes = createRouter();

// A long film's playlist shrinks to a tenth.
mediaRoutes.use(
  '/media/:token/:mediaId/:directory/:file{[^/]+\\.m3u8}',
  compress({ contentTypeFilter: /mpegurl/ }),
);

mediaRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/media/{token}/{mediaId}/{file}',
    summary: 'Read a thumbnail, a rendition or other derived media',
    request: { params: fileParamsSchema },
    responses: OBJECT_REPLIES,
  }),
  context => sendMediaFile(context, context.req.valid('param')),
);

mediaRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/media/{token}/{mediaId}/{directory}/{file}',
    summary: "Read a stream's playlist or segment, or a document's page",
    request: { params: fileParamsSchema.extend({ directory: z.string() }) },
    responses: OBJECT_REPLIES,
  }),
  context => {
    const { directory, file, ...params } = context.req.valid('param');
    return sendMediaFile(context, { ...params, file: `${directory}/${file}` });
  },
);
