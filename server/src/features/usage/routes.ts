import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '../../../../domain/schemas/common';
import { workspaceUsageSchema } from '../../../../domain/schemas/storage';
import { createRouter, describeReply } from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { readWorkspaceUsage } from './readWorkspaceUsage';

export const usageRoutes = createRouter();

usageRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/workspaces/{id}/storage',
    summary:
      "Read a workspace's use of storage by project, deleted ones included",
    request: { params: idParamsSchema },
    responses: describeReply(workspaceUsageSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await readWorkspaceUsage(services, viewer, id), 200);
  },
);
