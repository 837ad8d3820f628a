import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { formatEmail } from '../../../../domain/emailDomain';
import { createRouter } from '../../platform/http/router';
import { renderLinkPage } from '../../platform/mailLayout';
import { NO_TOKEN } from '../access/routeRules';
import { readOptOutToken, setShareMailEnabled } from './mailOptOut';

const OPT_OUT_ROUTE = {
  ...NO_TOKEN,
  path: '/stop-mail/{token}',
  request: { params: z.object({ token: z.string() }) },
  responses: { 200: { description: 'An HTML page' } },
};

export const mailOptOutRoutes = createRouter();

// Mail scanners open links, so only the POST has an effect.
mailOptOutRoutes.openapi(
  createRoute({
    ...OPT_OUT_ROUTE,
    method: 'get',
    summary: "Ask whether to stop a share's mail to one address",
  }),
  context => {
    const { email } = readOptOutToken(
      context.var.services,
      context.req.valid('param').token,
    );
    return context.html(
      renderLinkPage(
        'Stop emails about this review?',
        `They go to ${formatEmail(email)}. The review link keeps working.`,
        'Stop emails',
      ),
    );
  },
);

mailOptOutRoutes.openapi(
  createRoute({
    ...OPT_OUT_ROUTE,
    method: 'post',
    summary: "Stop a share's mail to one address",
  }),
  async context => {
    const { services } = context.var;
    const address = readOptOutToken(services, context.req.valid('param').token);
    await setShareMailEnabled(services.db, address, false);
    return context.html(
      renderLinkPage(
        'Emails stopped',
        `${formatEmail(address.email)} won't get these emails any more.`,
      ),
    );
  },
);
