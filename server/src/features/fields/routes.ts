import { createRoute } from '@hono/zod-openapi';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import {
  createFieldRequestSchema,
  fieldDefinitionSchema,
  fieldOrderRequestSchema,
  fieldUsageSchema,
  updateFieldRequestSchema,
} from '../../../../domain/schemas/fields';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  createField,
  deleteField,
  getFieldUsage,
  reorderFields,
  updateField,
} from './service';

export const fieldRoutes = createRouter();

fieldRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/fields',
    summary: 'Create a custom field',
    request: { body: describeBody(createFieldRequestSchema) },
    responses: describeReply(fieldDefinitionSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    return context.json(await createField(services, viewer, request), 200);
  },
);

fieldRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/fields/{id}',
    summary: 'Rename a custom field or change its options',
    request: {
      params: idParamsSchema,
      body: describeBody(updateFieldRequestSchema),
    },
    responses: describeReply(fieldDefinitionSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const changes = context.req.valid('json');
    return context.json(await updateField(services, viewer, id, changes), 200);
  },
);

fieldRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/fields/{id}',
    summary: 'Delete a custom field and its values',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await deleteField(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);

fieldRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/fields/{id}/usage',
    summary: 'Count the assets that have a value in a custom field',
    request: { params: idParamsSchema },
    responses: describeReply(fieldUsageSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getFieldUsage(services, viewer, id), 200);
  },
);

fieldRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/workspaces/{id}/field-order',
    summary: "Reorder a workspace's custom fields",
    request: {
      params: idParamsSchema,
      body: describeBody(fieldOrderRequestSchema),
    },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { fieldIds } = context.req.valid('json');
    await reorderFields(services, viewer, id, fieldIds);
    return context.json({}, 200);
  },
);
