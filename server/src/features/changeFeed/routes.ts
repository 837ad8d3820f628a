import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  changePageSchema,
  changesQuerySchema,
  overviewSchema,
} from '../../../../domain/schemas/sync';
import { createRouter, describeReply } from '../../platform/http/router';
import { requireProjectAccess } from '../access/projectAccess';
import { USERS_AND_VISITORS } from '../access/routeRules';
import { readChanges } from './changes';
import { readOverview } from './overview';

export const changeFeedRoutes = createRouter();

changeFeedRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/overview',
    summary: "Read the viewer's workspaces, projects, fields and people",
    responses: describeReply(overviewSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await readOverview(services, viewer), 200);
  },
);

changeFeedRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/projects/{id}/changes',
    summary: "Read a page of a project's records since a cursor",
    request: { params: idParamsSchema, query: changesQuerySchema },
    responses: describeReply(changePageSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const access = await requireProjectAccess(services.db, viewer, id);
    const query = context.req.valid('query');
    return context.json(await readChanges(services.db, access, query), 200);
  },
);
