import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  downloadLinkRequestSchema,
  downloadLinkSchema,
} from '../../../../domain/schemas/downloads';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { OBJECT_REPLIES, sendObject } from '../../platform/storage/sendObject';
import { NO_TOKEN, USERS_AND_VISITORS } from '../access/routeRules';
import { guardDownload } from './guardDownload';
import { recordDownload } from './recordDownload';
import { createDownloadLink, getOriginalByToken } from './service';

export const downloadRoutes = createRouter();

downloadRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/assets/{id}/download-link',
    summary: 'Create a link to the original file, valid for 6 hours',
    request: {
      params: idParamsSchema,
      body: describeBody(downloadLinkRequestSchema),
    },
    responses: describeReply(downloadLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { versionId } = context.req.valid('json');
    return context.json(
      await createDownloadLink(services, viewer, id, versionId),
      200,
    );
  },
);

downloadRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/downloads/{token}',
    summary: 'Download an original file',
    request: { params: z.object({ token: z.string() }) },
    responses: OBJECT_REPLIES,
  }),
  async context => {
    const { token } = context.req.valid('param');
    const { original, download } = await getOriginalByToken(
      context.var.services,
      token,
    );
    const reply = await sendObject(context, {
      ...original,
      forceDownload: true,
    });
    guardDownload(context, download);
    await recordDownload(context, download, reply);
    return reply;
  },
);
