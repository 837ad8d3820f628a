import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  versionRestoreResultSchema,
  versionResultSchema,
} from '../../../../domain/schemas/items';
import { createRouter, describeReply } from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { removeVersion, restoreVersion } from './versionRemoval';

export const versionRoutes = createRouter();

versionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/versions/{id}',
    summary: 'Move one version of an asset to the Trash',
    request: { params: idParamsSchema },
    responses: describeReply(versionResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const shareImpact = await removeVersion(services, viewer, id);
    return context.json({ shareImpact }, 200);
  },
);

versionRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/versions/{id}/restore',
    summary: 'Restore a removed version',
    request: { params: idParamsSchema },
    responses: describeReply(versionRestoreResultSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await restoreVersion(services, viewer, id), 200);
  },
);
