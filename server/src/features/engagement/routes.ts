import { createRoute } from '@hono/zod-openapi';
import {
  createListSchema,
  emptySchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  engagementQuerySchema,
  playbackReportSchema,
  versionEngagementSchema,
} from '../../../../domain/schemas/engagement';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY, VISITORS_ONLY } from '../access/routeRules';
import { readEngagement } from './readEngagement';
import { savePlayback } from './savePlayback';

export const engagementRoutes = createRouter();

engagementRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'post',
    path: '/visit/playback',
    summary: 'Report the ranges that the visitor has played',
    request: { body: describeBody(playbackReportSchema) },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await savePlayback(services, viewer, context.req.valid('json').ranges);
    return context.json({}, 200);
  },
);

engagementRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/shares/{id}/engagement',
    summary: 'List what a recipient of a share has played and downloaded',
    request: { params: idParamsSchema, query: engagementQuerySchema },
    responses: describeReply(createListSchema(versionEngagementSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { authorId } = context.req.valid('query');
    const items = await readEngagement(services, viewer, id, authorId);
    return context.json({ items }, 200);
  },
);
