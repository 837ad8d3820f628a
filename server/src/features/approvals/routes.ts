import { createRoute } from '@hono/zod-openapi';
import {
  approvalRequestSchema,
  candidateListSchema,
  createApprovalSchema,
  updateApprovalSchema,
  waitingListSchema,
} from '../../../../domain/schemas/approvals';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { listCandidates } from './candidates';
import { askAgain, createRequest } from './createRequest';
import { readRequest } from './records';
import { remindApprovers } from './reminders';
import { cancelRequest, updateRequest } from './updateRequest';
import { readWaitingList } from './waitingList';

/** Each takes a request's id and no body, and replies with a request. */
const REQUEST_ROUTES = [
  {
    method: 'get',
    path: '/approval-requests/{id}',
    summary: 'Read an approval request',
    run: readRequest,
  },
  {
    method: 'post',
    path: '/approval-requests/{id}/cancel',
    summary: 'Cancel an approval request, and take it off its share',
    run: cancelRequest,
  },
  {
    method: 'post',
    path: '/approval-requests/{id}/remind',
    summary: 'Remind the approvers who have not answered, at most once a day',
    run: remindApprovers,
  },
  {
    method: 'post',
    path: '/approval-requests/{id}/ask-again',
    summary: 'Ask the same people about the newest versions, in a new request',
    run: askAgain,
  },
] as const;

export const approvalRoutes = createRouter();

approvalRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/approval-requests',
    summary: 'Ask people to approve the newest versions of assets',
    request: { body: describeBody(createApprovalSchema) },
    responses: describeReply(approvalRequestSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const approval = context.req.valid('json');
    return context.json(await createRequest(services, viewer, approval), 200);
  },
);

approvalRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/approval-requests/{id}',
    summary: 'Change an approval request',
    request: {
      params: idParamsSchema,
      body: describeBody(updateApprovalSchema),
    },
    responses: describeReply(approvalRequestSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const update = context.req.valid('json');
    return context.json(await updateRequest(services, viewer, id, update), 200);
  },
);

for (const { run, ...route } of REQUEST_ROUTES) {
  approvalRoutes.openapi(
    createRoute({
      ...USERS_ONLY,
      ...route,
      request: { params: idParamsSchema },
      responses: describeReply(approvalRequestSchema),
    }),
    async context => {
      const { services, viewer } = context.var;
      const { id } = context.req.valid('param');
      return context.json(await run(services, viewer, id), 200);
    },
  );
}

approvalRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/waiting-approvals',
    summary:
      'List what waits for the user and for others, and what was signed off this week',
    responses: describeReply(waitingListSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await readWaitingList(services, viewer), 200);
  },
);

approvalRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects/{id}/approver-candidates',
    summary:
      "List the project's people, invitees and confirmed guests, with their addresses",
    request: { params: idParamsSchema },
    responses: describeReply(candidateListSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await listCandidates(services, viewer, id), 200);
  },
);
