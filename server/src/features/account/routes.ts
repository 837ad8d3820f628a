import { createRoute } from '@hono/zod-openapi';
import {
  setPasswordRequestSchema,
  updateProfileRequestSchema,
} from '../../../../domain/schemas/account';
import { userSchema } from '../../../../domain/schemas/auth';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { getUserRecord } from '../auth/users';
import { setPassword } from './password';
import { renameUser } from './profile';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    responses: describeReply(userSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await getUserRecord(services, viewer.userId), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/me',
    summary: "Change the user's name",
    request: { body: describeBody(updateProfileRequestSchema) },
    responses: describeReply(userSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await renameUser(services, viewer, context.req.valid('json').displayName);
    return context.json(await getUserRecord(services, viewer.userId), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/me/password',
    summary: "Set the password, and end the user's other sessions",
    request: { body: describeBody(setPasswordRequestSchema) },
    responses: describeReply(userSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await setPassword(services, viewer, context.req.valid('json'));
    return context.json(await getUserRecord(services, viewer.userId), 200);
  },
);
