import { createRoute } from '@hono/zod-openapi';
import {
  apiKeySchema,
  createApiKeyRequestSchema,
  createdApiKeySchema,
} from '../../../../domain/schemas/apiKeys';
import {
  createListSchema,
  emptySchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { createApiKey, listApiKeys, revokeApiKey } from './service';

export const apiKeyRoutes = createRouter();

apiKeyRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/workspaces/{id}/api-keys',
    summary: "List a workspace's API keys",
    request: { params: idParamsSchema },
    responses: describeReply(createListSchema(apiKeySchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const items = await listApiKeys(services, viewer, id);
    return context.json({ items }, 200);
  },
);

apiKeyRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/api-keys',
    summary: 'Create an API key that acts as the caller',
    request: { body: describeBody(createApiKeyRequestSchema) },
    responses: describeReply(createdApiKeySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    return context.json(await createApiKey(services, viewer, request), 200);
  },
);

apiKeyRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/api-keys/{id}',
    summary: 'Revoke an API key',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await revokeApiKey(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);
