import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import { createNotFoundError } from '../../platform/http/errors';
import { createRouter } from '../../platform/http/router';
import { OBJECT_REPLIES, sendObject } from '../../platform/storage/sendObject';
import { NO_TOKEN } from '../access/routeRules';
import { findViewerByMediaGrant } from '../access/tokens';
import type { Viewer } from '../access/viewer';
import { getKeyMime, toStorageKey } from './keys';
import { canReadMediaKey } from './mediaAccess';

// A user's cache serves offline browsing. A visitor's must not outlast the share by much.
export const MEDIA_MAX_AGE_SECONDS: Record<Viewer['kind'], number> = {
  user: 365 * 24 * 3600,
  visitor: 600,
};

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/media/{grant}/{mediaId}/{file}',
    summary: 'Read a thumbnail, a rendition or other derived media',
    request: {
      params: z.object({
        grant: z.string(),
        mediaId: idSchema,
        file: z.string(),
      }),
    },
    responses: OBJECT_REPLIES,
  }),
  async context => {
    const { services } = context.var;
    const { grant, mediaId, file } = context.req.valid('param');
    const key = `${mediaId}/${file}`;
    const viewer = await findViewerByMediaGrant(services, grant);
    if (
      !viewer ||
      !(await canReadMediaKey(services.db, viewer, mediaId, key))
    ) {
      throw createNotFoundError('file');
    }
    return sendObject(context, {
      key: toStorageKey(key),
      mime: getKeyMime(key),
      maxAgeSeconds: MEDIA_MAX_AGE_SECONDS[viewer.kind],
    });
  },
);
