import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  activityFilterSchema,
  activityPageSchema,
  activityQuerySchema,
} from '../../../../domain/schemas/activityLog';
import { idParamsSchema } from '../../../../domain/schemas/common';
import { generatedFileLinkSchema } from '../../../../domain/schemas/downloads';
import { sendGeneratedFile } from '../../platform/http/fileReplies';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { NO_TOKEN, USERS_ONLY } from '../access/routeRules';
import { createLogLink, exportLog, getLogByToken } from './exportLog';
import { readLogPage } from './readLog';

const CSV_REPLIES = { 200: { description: 'The activity, as CSV' } };

export const activityLogRoutes = createRouter();

activityLogRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects/{id}/activity',
    summary: "List a project's activity, newest first",
    request: { params: idParamsSchema, query: activityQuerySchema },
    responses: describeReply(activityPageSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await readLogPage(services, viewer, id, context.req.valid('query')),
      200,
    );
  },
);

activityLogRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/activity-link',
    summary: "Create a link to the activity's CSV, valid for 6 hours",
    request: {
      params: idParamsSchema,
      body: describeBody(activityFilterSchema),
    },
    responses: describeReply(generatedFileLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await createLogLink(services, viewer, id, context.req.valid('json')),
      200,
    );
  },
);

activityLogRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects/{id}/activity.csv',
    summary: "Export a project's activity",
    request: { params: idParamsSchema, query: activityFilterSchema },
    responses: CSV_REPLIES,
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const filter = context.req.valid('query');
    return sendGeneratedFile(
      context,
      await exportLog(services, viewer, id, filter),
    );
  },
);

activityLogRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/activity-exports/{token}',
    summary: "Download a project's activity",
    request: { params: z.object({ token: z.string() }) },
    responses: CSV_REPLIES,
  }),
  async context => {
    const { token } = context.req.valid('param');
    return sendGeneratedFile(
      context,
      await getLogByToken(context.var.services, token),
    );
  },
);
