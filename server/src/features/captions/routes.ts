import { createRoute } from '@hono/zod-openapi';
import {
  addCaptionTrackRequestSchema,
  updateCaptionTrackRequestSchema,
} from '../../../../domain/schemas/captions';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  addCaptionTrack,
  removeCaptionTrack,
  setCaptionTrackShared,
} from './service';

export const captionRoutes = createRouter();

captionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/versions/{id}/caption-tracks',
    summary: 'Add a caption file to a version of a video',
    request: {
      params: idParamsSchema,
      body: describeBody(addCaptionTrackRequestSchema),
    },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { assetId } = context.req.valid('json');
    await addCaptionTrack(services, viewer, id, assetId);
    return context.json({}, 200);
  },
);

captionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/caption-tracks/{id}',
    summary: "Show a caption track on its version's shares, or withhold it",
    request: {
      params: idParamsSchema,
      body: describeBody(updateCaptionTrackRequestSchema),
    },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { isShared } = context.req.valid('json');
    await setCaptionTrackShared(services, viewer, id, isShared);
    return context.json({}, 200);
  },
);

captionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/caption-tracks/{id}',
    summary: 'Remove a caption track from its version, and keep the file',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await removeCaptionTrack(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);
