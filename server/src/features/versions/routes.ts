import { createRoute } from '@hono/zod-openapi';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import { createRouter, describeReply } from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { setVersionRemoved } from './service';

export const versionRoutes = createRouter();

versionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/versions/{id}',
    summary: 'Remove one version of an asset',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await setVersionRemoved(services, viewer, id, true);
    return context.json({}, 200);
  },
);

versionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/versions/{id}/restore',
    summary: 'Restore a removed version',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await setVersionRemoved(services, viewer, id, false);
    return context.json({}, 200);
  },
);
