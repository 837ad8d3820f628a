import { createRoute } from '@hono/zod-openapi';
import { MAX_SHARE_ASSETS } from '../../../../domain/limits';
import {
  assetWithUrlsSchema,
  choosePosterRequestSchema,
  editFieldsRequestSchema,
  patchAssetRequestSchema,
  rebuildPreviewsRequestSchema,
  undoFieldEditRequestSchema,
  withdrawDecisionsRequestSchema,
} from '../../../../domain/schemas/assets';
import {
  bulkResultSchema,
  emptySchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_AND_VISITORS, USERS_ONLY } from '../access/routeRules';
import { consumeVisitorQuota } from '../access/visitorLimits';
import { followMovedVersions } from '../versions/followMovedVersions';
import { choosePoster } from './choosePoster';
import { editFields } from './editFields';
import { rebuildPreviews } from './rebuildPreviews';
import { getAsset, patchAsset } from './service';
import { undoFieldEdit } from './undoFieldEdit';
import { withdrawDecisions } from './withdrawDecisions';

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
    const request = context.req.valid('json');
    const targets = await followMovedVersions(services.db, request.targets);
    const decisionCount = Math.min(targets.length, MAX_SHARE_ASSETS);
    // The route's rule has counted the first.
    await consumeVisitorQuota(context, viewer, 'decisions', decisionCount - 1);
    const results = await editFields(services, viewer, id, {
      ...request,
      targets,
    });
    return context.json({ results }, 200);
  },
);

assetRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/field-edits/undo',
    summary: "Undo one's own field edit, keeping every later write",
    request: {
      params: idParamsSchema,
      body: describeBody(undoFieldEditRequestSchema),
    },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await undoFieldEdit(services, viewer, id, context.req.valid('json').undoId);
    return context.json({}, 200);
  },
);

assetRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/projects/{id}/decisions/withdraw',
    summary: "Withdraw one's own decisions, or set someone else's aside",
    request: {
      params: idParamsSchema,
      body: describeBody(withdrawDecisionsRequestSchema),
    },
    responses: describeReply(bulkResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    const targets = await followMovedVersions(services.db, request.targets);
    const results = await withdrawDecisions(services, viewer, id, {
      ...request,
      targets,
    });
    return context.json({ results }, 200);
  },
);

assetRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/preview-rebuilds',
    summary: 'Make the previews of many assets again',
    request: {
      params: idParamsSchema,
      body: describeBody(rebuildPreviewsRequestSchema),
    },
    responses: describeReply(bulkResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { targets } = context.req.valid('json');
    const results = await rebuildPreviews(services, viewer, id, targets);
    return context.json({ results }, 200);
  },
);

assetRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/assets/{id}/thumbnail',
    summary: "Have a video's thumbnails made from one of its frames",
    request: {
      params: idParamsSchema,
      body: describeBody(choosePosterRequestSchema),
    },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await choosePoster(services, viewer, id, context.req.valid('json'));
    return context.json({}, 200);
  },
);
