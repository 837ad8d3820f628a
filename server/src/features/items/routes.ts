import { createRoute } from '@hono/zod-openapi';
import {
  bulkResultSchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  namedItemSchema,
  placeItemsRequestSchema,
  renameItemsRequestSchema,
  renameResultSchema,
  undoRenameRequestSchema,
} from '../../../../domain/schemas/items';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { renameItems, undoRename } from './bulkRename';
import { copyItems } from './copyItems';
import { moveItems } from './moveItems';
import { renameItem } from './renameItem';

export const itemRoutes = createRouter();

itemRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/items/rename',
    summary: 'Rename an asset or a folder',
    request: { params: idParamsSchema, body: describeBody(namedItemSchema) },
    responses: describeReply(namedItemSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const item = context.req.valid('json');
    return context.json(await renameItem(services, viewer, id, item), 200);
  },
);

itemRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/items/move',
    summary: 'Move assets and folders within their project',
    request: {
      params: idParamsSchema,
      body: describeBody(placeItemsRequestSchema),
    },
    responses: describeReply(bulkResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(await moveItems(services, viewer, id, request), 200);
  },
);

itemRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/items/copy',
    summary: 'Copy assets and folders to any folder of the workspace',
    request: {
      params: idParamsSchema,
      body: describeBody(placeItemsRequestSchema),
    },
    responses: describeReply(bulkResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(await copyItems(services, viewer, id, request), 200);
  },
);

itemRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/items/bulk-rename',
    summary: 'Rename many assets and folders',
    request: {
      params: idParamsSchema,
      body: describeBody(renameItemsRequestSchema),
    },
    responses: describeReply(renameResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { items } = context.req.valid('json');
    return context.json(await renameItems(services, viewer, id, items), 200);
  },
);

itemRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/items/bulk-rename/undo',
    summary: 'Undo your own bulk rename of the last hour',
    request: {
      params: idParamsSchema,
      body: describeBody(undoRenameRequestSchema),
    },
    responses: describeReply(bulkResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { renameId } = context.req.valid('json');
    return context.json(await undoRename(services, viewer, id, renameId), 200);
  },
);
