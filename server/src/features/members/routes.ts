import { createRoute } from '@hono/zod-openapi';
import {
  createListSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
} from '../../../../domain/schemas/common';
import {
  inviteReplySchema,
  inviteRequestSchema,
  liveSharesQuerySchema,
  liveShareSummarySchema,
  memberSchema,
  memberSharesQuerySchema,
  removalQuerySchema,
  updateMemberRequestSchema,
} from '../../../../domain/schemas/members';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { inviteMembers, resendInvitation } from './invitations';
import { acceptInvitation, declineInvitation } from './receivedInvitations';
import {
  addProjectMember,
  changeMemberRole,
  getMemberShareSummary,
  getOwnShareSummary,
  leaveWorkspace,
  listMembers,
  removeMember,
  removeProjectMember,
} from './service';

const reviewerParamsSchema = idParamsSchema.extend({ memberId: idSchema });

export const memberRoutes = createRouter();

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/workspaces/{id}/members',
    summary: "List a workspace's invited and active members",
    request: { params: idParamsSchema },
    responses: describeReply(createListSchema(memberSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      { items: await listMembers(services, viewer, id) },
      200,
    );
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/workspaces/{id}/members',
    summary: 'Invite addresses to a workspace',
    request: {
      params: idParamsSchema,
      body: describeBody(inviteRequestSchema),
    },
    responses: describeReply(inviteReplySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await inviteMembers(services, viewer, id, request),
      200,
    );
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/workspaces/{id}/leave',
    summary: 'Leave a workspace',
    request: { params: idParamsSchema, query: removalQuerySchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await leaveWorkspace(services, viewer, id, context.req.valid('query'));
    return context.json({}, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/members/{id}',
    summary: "Change a member's role",
    request: {
      params: idParamsSchema,
      body: describeBody(updateMemberRequestSchema),
    },
    responses: describeReply(memberSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await changeMemberRole(services, viewer, id, request),
      200,
    );
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/members/{id}',
    summary: 'Remove a member, or withdraw an invitation',
    request: { params: idParamsSchema, query: removalQuerySchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await removeMember(services, viewer, id, context.req.valid('query'));
    return context.json({}, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/members/{id}/live-shares',
    summary: 'Count the live shares that a member created',
    request: { params: idParamsSchema, query: memberSharesQuerySchema },
    responses: describeReply(liveShareSummarySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { projectId } = context.req.valid('query');
    return context.json(
      await getMemberShareSummary(services, viewer, id, projectId),
      200,
    );
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/me/live-shares',
    summary: 'Count the live shares that the user created',
    request: { query: liveSharesQuerySchema },
    responses: describeReply(liveShareSummarySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { workspaceId } = context.req.valid('query');
    return context.json(
      await getOwnShareSummary(services, viewer, workspaceId),
      200,
    );
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/members/{id}/resend',
    summary: 'Mail an invitation again',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await resendInvitation(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/projects/{id}/reviewers/{memberId}',
    summary: 'Add a reviewer to a project, or a member to a private one',
    request: { params: reviewerParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id, memberId } = context.req.valid('param');
    await addProjectMember(services, viewer, id, memberId);
    return context.json({}, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/projects/{id}/reviewers/{memberId}',
    summary: 'Remove a reviewer from a project, or a member from a private one',
    request: { params: reviewerParamsSchema, query: removalQuerySchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id, memberId } = context.req.valid('param');
    await removeProjectMember(
      services,
      viewer,
      { projectId: id, memberId },
      context.req.valid('query'),
    );
    return context.json({}, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/invitations/{id}/accept',
    summary: 'Accept an invitation to a workspace',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await acceptInvitation(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);

memberRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/invitations/{id}/decline',
    summary: 'Decline an invitation to a workspace',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await declineInvitation(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);
