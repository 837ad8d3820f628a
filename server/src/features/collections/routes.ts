import { createRoute } from '@hono/zod-openapi';
import {
  collectionSchema,
  createCollectionRequestSchema,
  updateCollectionRequestSchema,
} from '../../../../domain/schemas/collections';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  createCollection,
  deleteCollection,
  updateCollection,
} from './service';

export const collectionRoutes = createRouter();

collectionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/collections',
    summary: "Save a filter and view for the project's team",
    request: {
      params: idParamsSchema,
      body: describeBody(createCollectionRequestSchema),
    },
    responses: describeReply(collectionSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await createCollection(services, viewer, id, request),
      200,
    );
  },
);

collectionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/collections/{id}',
    summary: "Change a collection's name, folder, filter or view",
    request: {
      params: idParamsSchema,
      body: describeBody(updateCollectionRequestSchema),
    },
    responses: describeReply(collectionSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await updateCollection(services, viewer, id, request),
      200,
    );
  },
);

collectionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/collections/{id}',
    summary: 'Delete a collection, and none of its assets',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await deleteCollection(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);
