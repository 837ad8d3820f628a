import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { PROTOCOL } from '../../../../domain/protocol';
import { healthSchema } from '../../../../domain/schemas/health';
import { createRouter, describeReply } from '../../platform/http/router';
import { NO_TOKEN } from '../access/routeRules';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    responses: describeReply(healthSchema),
  }),
  async context => {
    await context.var.services.db.execute(sql`select 1`);
    return context.json(
      { service: 'circletake' as const, protocol: PROTOCOL },
      200,
    );
  },
);
