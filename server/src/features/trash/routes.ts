import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  deleteResultSchema,
  itemsRequestSchema,
  restoreRequestSchema,
  restoreResultSchema,
  trashPageSchema,
  trashQuerySchema,
} from '../../../../domain/schemas/items';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { deleteItems } from './deleteItems';
import { listTrash } from './records';
import { restoreItems } from './restoreItems';

export const trashRoutes = createRouter();

trashRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/items/delete',
    summary: 'Move assets and folders to the Trash',
    request: { params: idParamsSchema, body: describeBody(itemsRequestSchema) },
    responses: describeReply(deleteResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { items } = context.req.valid('json');
    return context.json(await deleteItems(services, viewer, id, items), 200);
  },
);

trashRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects/{id}/trash',
    summary: "List a project's Trash, newest first",
    request: { params: idParamsSchema, query: trashQuerySchema },
    responses: describeReply(trashPageSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const query = context.req.valid('query');
    return context.json(await listTrash(services, viewer, id, query), 200);
  },
);

trashRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/trash/restore',
    summary: 'Undo deletions',
    request: {
      params: idParamsSchema,
      body: describeBody(restoreRequestSchema),
    },
    responses: describeReply(restoreResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { deletionIds } = context.req.valid('json');
    return context.json(
      await restoreItems(services, viewer, id, deletionIds),
      200,
    );
  },
);
