import { createRoute } from '@hono/zod-openapi';
import {
  createListSchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  createWorkspaceRequestSchema,
  workspaceRequestSchema,
  workspaceSchema,
} from '../../../../domain/schemas/projects';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  createWorkspace,
  listViewerWorkspaces,
  renameWorkspace,
} from './service';

export const workspaceRoutes = createRouter();

workspaceRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/workspaces',
    summary: "List the user's workspaces",
    responses: describeReply(createListSchema(workspaceSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const items = await listViewerWorkspaces(services.db, viewer);
    return context.json({ items }, 200);
  },
);

workspaceRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/workspaces',
    summary: 'Create a workspace',
    request: { body: describeBody(createWorkspaceRequestSchema) },
    responses: describeReply(workspaceSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    return context.json(await createWorkspace(services, viewer, request), 200);
  },
);

workspaceRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/workspaces/{id}',
    summary: 'Rename a workspace',
    request: {
      params: idParamsSchema,
      body: describeBody(workspaceRequestSchema),
    },
    responses: describeReply(workspaceSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { name } = context.req.valid('json');
    return context.json(await renameWorkspace(services, viewer, id, name), 200);
  },
);
