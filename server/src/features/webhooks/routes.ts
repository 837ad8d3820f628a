import { createRoute } from '@hono/zod-openapi';
import {
  createListSchema,
  emptySchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  createdWebhookSchema,
  createWebhookRequestSchema,
  deliverySchema,
  updateWebhookRequestSchema,
  webhookSchema,
} from '../../../../domain/schemas/webhooks';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  createWebhook,
  deleteWebhook,
  listDeliveries,
  listWebhooks,
  sendTestDelivery,
  updateWebhook,
} from './service';

export const webhookRoutes = createRouter();

webhookRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/workspaces/{id}/webhooks',
    summary: "List a workspace's webhooks",
    request: { params: idParamsSchema },
    responses: describeReply(createListSchema(webhookSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const items = await listWebhooks(services, viewer, id);
    return context.json({ items }, 200);
  },
);

webhookRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/webhooks',
    summary: 'Create a webhook',
    request: { body: describeBody(createWebhookRequestSchema) },
    responses: describeReply(createdWebhookSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    return context.json(await createWebhook(services, viewer, request), 200);
  },
);

webhookRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/webhooks/{id}',
    summary: 'Change a webhook, or turn it on or off',
    request: {
      params: idParamsSchema,
      body: describeBody(updateWebhookRequestSchema),
    },
    responses: describeReply(webhookSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const webhook = await updateWebhook(
      services,
      viewer,
      context.req.valid('param').id,
      context.req.valid('json'),
    );
    return context.json(webhook, 200);
  },
);

webhookRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/webhooks/{id}',
    summary: 'Delete a webhook and its deliveries',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await deleteWebhook(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);

webhookRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/webhooks/{id}/deliveries',
    summary: "List a webhook's latest deliveries",
    request: { params: idParamsSchema },
    responses: describeReply(createListSchema(deliverySchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const items = await listDeliveries(services, viewer, id);
    return context.json({ items }, 200);
  },
);

webhookRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/webhooks/{id}/test',
    summary: 'Send a test event, and return its delivery',
    request: { params: idParamsSchema },
    responses: describeReply(deliverySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await sendTestDelivery(services, viewer, id), 200);
  },
);
