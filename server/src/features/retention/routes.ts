import { createRoute } from '@hono/zod-openapi';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import { projectSchema } from '../../../../domain/schemas/projects';
import {
  purgeImpactSchema,
  purgeRequestSchema,
  purgeResultSchema,
  restoreProjectRequestSchema,
  shareCountsSchema,
} from '../../../../domain/schemas/storage';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  deleteProject,
  getShareCounts,
  previewProjectPurge,
  purgeProject,
  restoreProject,
} from './projectDeletion';
import { previewItemPurge, purgeItems } from './purgeItems';

export const retentionRoutes = createRouter();

retentionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/projects/{id}',
    summary:
      'Delete a project, and revoke its shares. It can be restored for 30 days',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await deleteProject(services, viewer, id);
    return context.json({}, 200);
  },
);

retentionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/restore',
    summary: 'Restore a deleted project',
    request: {
      params: idParamsSchema,
      body: describeBody(restoreProjectRequestSchema),
    },
    responses: describeReply(projectSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await restoreProject(services, viewer, id, context.req.valid('json')),
      200,
    );
  },
);

retentionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/purge',
    summary: 'Permanently delete a deleted project',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await purgeProject(services, viewer, id);
    return context.json({}, 200);
  },
);

retentionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects/{id}/purge-preview',
    summary: 'Count what deleting a project permanently would remove',
    request: { params: idParamsSchema },
    responses: describeReply(purgeImpactSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await previewProjectPurge(services, viewer, id), 200);
  },
);

retentionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects/{id}/share-counts',
    summary: 'Count the shares that closing or reopening a project affects',
    request: { params: idParamsSchema },
    responses: describeReply(shareCountsSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getShareCounts(services, viewer, id), 200);
  },
);

retentionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/trash/purge-preview',
    summary:
      'Count what deleting entries of the Trash permanently would remove',
    request: { params: idParamsSchema, body: describeBody(purgeRequestSchema) },
    responses: describeReply(purgeImpactSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await previewItemPurge(services, viewer, id, context.req.valid('json')),
      200,
    );
  },
);

retentionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/trash/purge',
    summary: 'Permanently delete entries of the Trash',
    request: { params: idParamsSchema, body: describeBody(purgeRequestSchema) },
    responses: describeReply(purgeResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await purgeItems(services, viewer, id, context.req.valid('json')),
      200,
    );
  },
);
