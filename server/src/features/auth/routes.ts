import { createRoute } from '@hono/zod-openapi';
import {
  emailLinkRequestSchema,
  loginRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  verifyRequestSchema,
} from '../../../../domain/schemas/auth';
import { emptySchema } from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
  getClientAddress,
} from '../../platform/http/router';
import { NO_TOKEN, USERS_ONLY } from '../access/routeRules';
import { requestSignInMail, signInWithEmail } from './emailSignIn';
import { signInWithPassword } from './passwordSignIn';
import { endAllSessions, endSession, refreshSession } from './sessions';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    request: { body: describeBody(loginRequestSchema) },
    responses: describeReply(sessionSchema),
  }),
  async context => {
    const session = await signInWithPassword(
      context.var.services,
      context.req.valid('json'),
      getClientAddress(context),
    );
    return context.json(session, 200);
  },
);

authRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'post',
    path: '/auth/email-link',
    summary: 'Mail a sign-in link and code',
    request: { body: describeBody(emailLinkRequestSchema) },
    responses: describeReply(emptySchema),
  }),
  async context => {
    await requestSignInMail(
      context.var.services,
      context.req.valid('json'),
      getClientAddress(context),
    );
    return context.json({}, 200);
  },
);

authRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'post',
    path: '/auth/verify',
    summary: 'Sign in or sign up with a mailed link or code',
    request: { body: describeBody(verifyRequestSchema) },
    responses: describeReply(sessionSchema),
  }),
  async context => {
    const session = await signInWithEmail(
      context.var.services,
      context.req.valid('json'),
      getClientAddress(context),
    );
    return context.json(session, 200);
  },
);

authRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    request: { body: describeBody(refreshRequestSchema) },
    responses: describeReply(sessionSchema),
  }),
  async context => {
    const { refreshToken } = context.req.valid('json');
    return context.json(
      await refreshSession(context.var.services, refreshToken),
      200,
    );
  },
);

authRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    responses: describeReply(emptySchema),
  }),
  async context => {
    await endSession(context.var.services, context.var.viewer);
    return context.json({}, 200);
  },
);

authRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/auth/logout-all',
    summary: 'End every session of the user',
    responses: describeReply(emptySchema),
  }),
  async context => {
    await endAllSessions(context.var.services, context.var.viewer);
    return context.json({}, 200);
  },
);
