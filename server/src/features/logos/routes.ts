import { createRoute } from '@hono/zod-openapi';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import { createRouter, describeReply } from '../../platform/http/router';
import { OBJECT_REPLIES, sendObject } from '../../platform/storage/sendObject';
import { NO_TOKEN, USERS_ONLY } from '../access/routeRules';
import { getLogoKeys } from '../workspaces/studios';
import { receiveLogo, removeLogo } from './service';

const LOGO_MAX_AGE_SECONDS = 365 * 24 * 3600;

export const logoRoutes = createRouter();

logoRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/workspaces/{id}/logo',
    summary: "Upload the workspace's logo as the request's bytes",
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await receiveLogo(services, viewer, id, context.env.incoming);
    return context.json({}, 200);
  },
);

logoRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/workspaces/{id}/logo',
    summary: "Remove the workspace's logo",
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await removeLogo(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);

logoRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/logos/{id}/logo.png',
    summary: "Read a workspace's logo",
    request: { params: idParamsSchema },
    responses: OBJECT_REPLIES,
  }),
  context =>
    sendObject(context, {
      key: getLogoKeys(context.req.valid('param').id).imageKey,
      mime: 'image/png',
      maxAgeSeconds: LOGO_MAX_AGE_SECONDS,
    }),
);
