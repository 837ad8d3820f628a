import { createRoute } from '@hono/zod-openapi';
import { assetSchema } from '../../../../domain/schemas/assets';
import { idParamsSchema } from '../../../../domain/schemas/common';
import { stackRequestSchema } from '../../../../domain/schemas/stacks';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { stackAssets } from './stackAssets';
import { unstackVersion } from './unstackVersion';

export const stackRoutes = createRouter();

stackRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/stacks',
    summary: 'Stack assets as the versions of one',
    request: { params: idParamsSchema, body: describeBody(stackRequestSchema) },
    responses: describeReply(assetSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { assetIds } = context.req.valid('json');
    return context.json(await stackAssets(services, viewer, id, assetIds), 200);
  },
);

stackRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/versions/{id}/unstack',
    summary: 'Make a version an asset of its own',
    request: { params: idParamsSchema },
    responses: describeReply(assetSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await unstackVersion(services, viewer, id), 200);
  },
);
