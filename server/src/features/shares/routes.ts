import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../../../domain/schemas/common';
import {
  createShareRequestSchema,
  receivedShareSchema,
  shareDetailsSchema,
  shareSchema,
  sharesQuerySchema,
  updateShareRequestSchema,
} from '../../../../domain/schemas/shares';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { mailOptOutRoutes } from './mailOptOutRoutes';
import { listManagedShares } from './managedShares';
import { offerRoutes } from './offerRoutes';
import { listReceivedShares } from './receivedShares';
import { readShareDetails } from './records';
import { visitRoutes } from './visitRoutes';
import { createShare, revokeShare, updateShare } from './writeShares';

export const shareRoutes = createRouter();

shareRoutes.route('/', mailOptOutRoutes);
shareRoutes.route('/', offerRoutes);
shareRoutes.route('/', visitRoutes);

shareRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/shares',
    summary: 'List the shares that the user may manage',
    request: { query: sharesQuerySchema },
    responses: describeReply(createPageSchema(shareSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const query = context.req.valid('query');
    return context.json(await listManagedShares(services, viewer, query), 200);
  },
);

shareRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/received-shares',
    summary: 'List the live shares to which the user is invited',
    request: { query: pageQuerySchema },
    responses: describeReply(createPageSchema(receivedShareSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { cursor } = context.req.valid('query');
    return context.json(
      await listReceivedShares(services, viewer, cursor),
      200,
    );
  },
);

shareRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/shares',
    summary: 'Create a share, and mail its invitees',
    request: { body: describeBody(createShareRequestSchema) },
    responses: describeReply(shareSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    return context.json(await createShare(services, viewer, request), 200);
  },
);

shareRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/shares/{id}',
    summary: 'Read a share with its assets and recipients',
    request: { params: idParamsSchema },
    responses: describeReply(shareDetailsSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await readShareDetails(services, viewer, id), 200);
  },
);

shareRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/shares/{id}',
    summary: 'Change a share, keeping its link',
    request: {
      params: idParamsSchema,
      body: describeBody(updateShareRequestSchema),
    },
    responses: describeReply(shareSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(await updateShare(services, viewer, id, request), 200);
  },
);

shareRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/shares/{id}/revoke',
    summary: "End a share's link permanently",
    request: { params: idParamsSchema },
    responses: describeReply(shareSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await revokeShare(services, viewer, id), 200);
  },
);
