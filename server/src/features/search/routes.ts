import { createRoute } from '@hono/zod-openapi';
import {
  searchPageSchema,
  searchQuerySchema,
} from '../../../../domain/schemas/search';
import { createRouter, describeReply } from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { searchItems } from './service';

export const searchRoutes = createRouter();

searchRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/search',
    summary: 'Find assets, folders, projects and comments',
    request: { query: searchQuerySchema },
    responses: describeReply(searchPageSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const query = context.req.valid('query');
    return context.json(await searchItems(services, viewer, query), 200);
  },
);
