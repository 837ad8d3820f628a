import { createRoute } from '@hono/zod-openapi';
import {
  assetWithUrlsSchema,
  editFieldsRequestSchema,
  patchAssetRequestSchema,
} from '../../../../domain/schemas/assets';
import {
  bulkResultSchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_AND_VISITORS } from '../access/routeRules';
import { editFields } from './editFields';
import { getAsset, patchAsset } from './service';

export const assetRoutes = createRouter();

assetRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/assets/{id}',
    summary: 'Read an asset, with media URLs',
    request: { params: idParamsSchema },
    responses: describeReply(assetWithUrlsSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getAsset(services, viewer, id), 200);
  },
);

assetRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'patch',
    path: '/assets/{id}',
    summary: "Edit an asset's Status, Rating, tags or custom fields",
    request: {
      params: idParamsSchema,
      body: describeBody(patchAssetRequestSchema),
    },
    responses: describeReply(assetWithUrlsSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(await patchAsset(services, viewer, id, request), 200);
  },
);

assetRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/projects/{id}/field-edits',
    summary: 'Apply one field edit to many assets',
    request: {
      params: idParamsSchema,
      body: describeBody(editFieldsRequestSchema),
    },
    responses: describeReply(bulkResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const results = await editFields(
      services,
      viewer,
      id,
      context.req.valid('json'),
    );
    return context.json({ results }, 200);
  },
);
