import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  createExportRequestSchema,
  exportLinkSchema,
} from '../../../../domain/schemas/items';
import {
  formatDisposition,
  toResponseBody,
} from '../../platform/http/fileReplies';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { NO_TOKEN, USERS_AND_VISITORS } from '../access/routeRules';
import { guardDownload } from '../downloads/guardDownload';
import { recordDownload } from '../downloads/recordDownload';
import { createExportLink, getArchiveByToken, ZIP_MIME } from './service';
import { streamArchive } from './streamArchive';

export const exportRoutes = createRouter();

exportRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/projects/{id}/exports',
    summary: 'Create a link to a ZIP of assets and folders, valid for 6 hours',
    request: {
      params: idParamsSchema,
      body: describeBody(createExportRequestSchema),
    },
    responses: describeReply(exportLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await createExportLink(services, viewer, id, request),
      200,
    );
  },
);

exportRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/exports/{token}',
    summary: 'Download a ZIP',
    request: { params: z.object({ token: z.string() }) },
    responses: { 200: { description: 'The archive, streamed' } },
  }),
  async context => {
    const { services } = context.var;
    const { token } = context.req.valid('param');
    const { fileName, entries, download } = await getArchiveByToken(
      services,
      token,
    );
    const { body, sizeBytes } = await streamArchive(services.storage, entries);
    const reply = context.body(
      toResponseBody(body, context.env.outgoing),
      200,
      {
        'Content-Disposition': formatDisposition(fileName),
        'Content-Length': String(sizeBytes),
        'Content-Type': ZIP_MIME,
      },
    );
    guardDownload(context, download);
    await recordDownload(context, download, reply);
    return reply;
  },
);
