import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { emptySchema } from '../../../../domain/schemas/common';
import {
  guestNameRequestSchema,
  openVisitRequestSchema,
  visitSchema,
} from '../../../../domain/schemas/visits';
import { studioSchema } from '../../../../domain/schemas/studios';
import { createNotFoundError } from '../../platform/http/errors';
import {
  createRouter,
  describeBody,
  describeReply,
  getClientAddress,
} from '../../platform/http/router';
import { OBJECT_REPLIES, sendObject } from '../../platform/storage/sendObject';
import {
  authenticateRequest,
  NO_TOKEN,
  VISITORS_ONLY,
} from '../access/routeRules';
import { isUserViewer } from '../access/viewer';
import { getKeyMime, toStorageKey } from '../media/keys';
import { getStudio } from '../workspaces/studios';
import { findShareCover } from './cover';
import { requireLiveShare } from './gate';
import { saveGuestName } from './guestName';
import { describeVisit, endVisit, openVisit } from './visits';

const tokenParamsSchema = z.object({ token: z.string() });

export const visitRoutes = createRouter();

visitRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'post',
    path: '/share-links/{token}/visits',
    summary: "Pass a share's gate, as a guest or with a user's bearer token",
    request: {
      params: tokenParamsSchema,
      body: describeBody(openVisitRequestSchema),
    },
    responses: describeReply(visitSchema),
  }),
  async context => {
    const { services } = context.var;
    const authorization = context.req.header('Authorization');
    const viewer = authorization ? await authenticateRequest(context) : null;
    const visit = await openVisit(
      services,
      context.req.valid('param').token,
      {
        user: viewer && isUserViewer(viewer) ? viewer : null,
        clientAddress: getClientAddress(context),
      },
      context.req.valid('json'),
    );
    return context.json(visit, 200);
  },
);

visitRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/share-links/{token}/studio',
    summary: "Read the name and logo that a share's gate shows",
    request: { params: tokenParamsSchema },
    responses: describeReply(studioSchema),
  }),
  async context => {
    const { services } = context.var;
    const { token } = context.req.valid('param');
    const { projectId } = await requireLiveShare(services, token);
    return context.json(await getStudio(services.db, projectId), 200);
  },
);

visitRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/share-links/{token}/poster',
    summary: 'Read the first thumbnail of a share that has no gate',
    request: { params: tokenParamsSchema },
    responses: OBJECT_REPLIES,
  }),
  async context => {
    const { token } = context.req.valid('param');
    const cover = await findShareCover(context.var.services, token);
    if (!cover?.poster) {
      throw createNotFoundError('file');
    }
    const { key } = cover.poster;
    return sendObject(context, {
      key: toStorageKey(key),
      mime: getKeyMime(key),
    });
  },
);

visitRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'get',
    path: '/visit',
    summary: "Read the visitor's share as it is now",
    responses: describeReply(visitSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await describeVisit(services, viewer), 200);
  },
);

visitRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'patch',
    path: '/visit',
    summary: "Set or correct a guest's name",
    request: { body: describeBody(guestNameRequestSchema) },
    responses: describeReply(visitSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { guestName } = context.req.valid('json');
    const visit = await saveGuestName(
      services,
      viewer,
      guestName,
      getClientAddress(context),
    );
    return context.json(visit, 200);
  },
);

visitRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'delete',
    path: '/visit',
    summary: 'End the visit permanently',
    responses: describeReply(emptySchema),
  }),
  async context => {
    await endVisit(context.var.services, context.var.viewer);
    return context.json({}, 200);
  },
);
