import { createRoute } from '@hono/zod-openapi';
import { omit } from 'es-toolkit';
import {
  fileParamsSchema,
  fileQuerySchema,
  uploadResultSchema,
} from '../../../../domain/schemas/uploads';
import {
  BINARY_BODY,
  createRouter,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { receiveFile } from './receiveFile';

const route = createRoute({
  ...USERS_ONLY,
  method: 'put',
  path: '/projects/{id}/files/{path}',
  summary: 'Upload a whole file to a path such as Renders/Day 1/cut.mov',
  request: {
    params: fileParamsSchema,
    query: fileQuerySchema,
    body: BINARY_BODY,
  },
  responses: describeReply(uploadResultSchema),
});

export const fileRoutes = createRouter();

// OpenAPI has no syntax for a parameter that spans slashes, so the documented path differs.
fileRoutes.openAPIRegistry.registerPath(omit(route, ['middleware']));

fileRoutes.openapi(
  { ...route, hide: true, path: '/projects/:id/files/:path{.+}' },
  async context => {
    const { services, viewer } = context.var;
    const { id: projectId, path } = context.req.valid('param');
    const target = { ...context.req.valid('query'), projectId, path };
    return context.json(
      await receiveFile(services, viewer, target, context.env.incoming),
      200,
    );
  },
);
