import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  assetListLinkSchema,
  assetListRequestSchema,
} from '../../../../domain/schemas/assetLists';
import { idParamsSchema } from '../../../../domain/schemas/common';
import { sendGeneratedFile } from '../../platform/http/fileReplies';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { NO_TOKEN, USERS_ONLY } from '../access/routeRules';
import { createAssetListLink, getAssetListByToken } from './service';

export const assetListRoutes = createRouter();

assetListRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/asset-lists',
    summary:
      "Create a link to a CSV of assets' fields or a timeline of their clips, valid for 6 hours",
    request: {
      params: idParamsSchema,
      body: describeBody(assetListRequestSchema),
    },
    responses: describeReply(assetListLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await createAssetListLink(services, viewer, id, request),
      200,
    );
  },
);

assetListRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/asset-lists/{token}',
    summary: 'Download a CSV of fields or a timeline of clips',
    request: { params: z.object({ token: z.string() }) },
    responses: { 200: { description: 'The list, as UTF-8 text' } },
  }),
  async context => {
    const { token } = context.req.valid('param');
    return sendGeneratedFile(
      context,
      await getAssetListByToken(context.var.services, token),
    );
  },
);
