import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  comparisonQuerySchema,
  comparisonSchema,
} from '../../../../domain/schemas/comparisons';
import { createRouter, describeReply } from '../../platform/http/router';
import { USERS_AND_VISITORS } from '../access/routeRules';
import { requestComparison } from './service';

export const comparisonRoutes = createRouter();

comparisonRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/versions/{id}/changes',
    summary:
      'Get what changed since the version `from`. Poll while the state is pending',
    request: { params: idParamsSchema, query: comparisonQuerySchema },
    responses: describeReply(comparisonSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const versionIds = {
      from: context.req.valid('query').from,
      to: context.req.valid('param').id,
    };
    return context.json(
      await requestComparison(services, viewer, versionIds),
      200,
    );
  },
);
