import { createRoute } from '@hono/zod-openapi';
import { emptySchema } from '../../../../domain/schemas/common';
import {
  guestCodeRequestSchema,
  guestMailRequestSchema,
  guestProofRequestSchema,
  visitSchema,
} from '../../../../domain/schemas/visits';
import { HttpError } from '../../platform/http/errors';
import {
  createRouter,
  describeBody,
  describeReply,
  getClientAddress,
} from '../../platform/http/router';
import { VISITORS_ONLY } from '../access/routeRules';
import { setShareMailEnabled } from '../shares/mailOptOut';
import { describeVisit } from '../shares/visits';
import { proveGuestEmail, requestGuestCode } from './proveEmail';

export const guestRoutes = createRouter();

guestRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'post',
    path: '/visit/email-code',
    summary: 'Mail a guest the code that proves their address',
    request: { body: describeBody(guestCodeRequestSchema) },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { email } = context.req.valid('json');
    await requestGuestCode(services, viewer, email, getClientAddress(context));
    return context.json({}, 200);
  },
);

guestRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'post',
    path: '/visit/verify',
    summary:
      "Prove a guest's address, which makes them one person on every device",
    request: { body: describeBody(guestProofRequestSchema) },
    responses: describeReply(visitSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { code } = context.req.valid('json');
    return context.json(await proveGuestEmail(services, viewer, code), 200);
  },
);

guestRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'put',
    path: '/visit/mail',
    summary: "Turn a guest's mail about the share on or off",
    request: { body: describeBody(guestMailRequestSchema) },
    responses: describeReply(visitSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    if (!viewer.guestEmail) {
      throw new HttpError(409, 'email_unknown', 'Confirm your email first.');
    }
    const address = { shareId: viewer.share.id, email: viewer.guestEmail };
    await setShareMailEnabled(
      services.db,
      address,
      context.req.valid('json').isEnabled,
    );
    return context.json(await describeVisit(services, viewer), 200);
  },
);
