import { createRoute } from '@hono/zod-openapi';
import {
  profileSchema,
  setPasswordRequestSchema,
  updateProfileRequestSchema,
} from '../../../../domain/schemas/account';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import { removalQuerySchema } from '../../../../domain/schemas/members';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { OBJECT_REPLIES, sendObject } from '../../platform/storage/sendObject';
import { NO_TOKEN, USERS_ONLY } from '../access/routeRules';
import { receiveAvatar, removeAvatar } from './avatar';
import { getAvatarKeys } from '../users/avatarKeys';
import { deleteAccount } from './deleteAccount';
import { setPassword } from './password';
import { getProfile, renameUser } from './profile';

const AVATAR_MAX_AGE_SECONDS = 365 * 24 * 3600;

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    responses: describeReply(profileSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await getProfile(services, viewer), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/me',
    summary: "Change the user's name",
    request: { body: describeBody(updateProfileRequestSchema) },
    responses: describeReply(profileSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await renameUser(services, viewer, context.req.valid('json').displayName);
    return context.json(await getProfile(services, viewer), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/me/password',
    summary: "Set the password, and end the user's other sessions",
    request: { body: describeBody(setPasswordRequestSchema) },
    responses: describeReply(profileSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await setPassword(services, viewer, context.req.valid('json'));
    return context.json(await getProfile(services, viewer), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/me',
    summary: 'Delete the account, and the workspaces that nobody else uses',
    request: { query: removalQuerySchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await deleteAccount(services, viewer, context.req.valid('query'));
    return context.json({}, 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/me/avatar',
    summary: "Upload the user's photo as the request's bytes",
    responses: describeReply(profileSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await receiveAvatar(services, viewer, context.env.incoming);
    return context.json(await getProfile(services, viewer), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'delete',
    path: '/me/avatar',
    summary: "Remove the user's photo",
    responses: describeReply(profileSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await removeAvatar(services, viewer);
    return context.json(await getProfile(services, viewer), 200);
  },
);

accountRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/avatars/{id}/avatar.jpg',
    summary: "Read a user's photo",
    request: { params: idParamsSchema },
    responses: OBJECT_REPLIES,
  }),
  context =>
    sendObject(context, {
      key: getAvatarKeys(context.req.valid('param').id).imageKey,
      mime: 'image/jpeg',
      maxAgeSeconds: AVATAR_MAX_AGE_SECONDS,
    }),
);
