import type { Context, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { HttpError } from '../../platform/http/errors';
import type { HttpEnvironment } from '../../platform/http/router';
import type { Services } from '../../platform/services';
import { assertRouteAllowsKey } from './apiKeyRoutes';
import { findViewerByToken } from './tokens';
import type { UserViewer, Viewer, VisitorViewer } from './viewer';
import { consumeRouteQuota } from './visitorLimits';

type EnvironmentWith<Caller> = HttpEnvironment & {
  Variables: { viewer: Caller };
};

export function createSessionEndedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

/** Throws 401 for an invalid token, and 403 for an API key that may not call the route. */
export async function authenticateRequest<Environment extends HttpEnvironment>(
  context: Context<Environment>,
): Promise<Viewer> {
  const services: Services = context.get('services');
  const authorization = context.req.header('Authorization');
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  const viewer = token && (await findViewerByToken(services, token));
  if (!viewer) {
    throw createSessionEndedError();
  }
  if (viewer.kind === 'user' && viewer.apiKey) {
    assertRouteAllowsKey(viewer.apiKey, context.req.method, routePath(context));
  }
  return viewer;
}

interface BearerRule<Caller> {
  security: { bearer: string[] }[];
  middleware: [MiddlewareHandler<EnvironmentWith<Caller>>];
}

/** Authenticates the caller. With `restriction`, a viewer of another kind gets its `refusal`. */
function defineBearerRule<Caller extends Viewer>(restriction?: {
  kind: Caller['kind'];
  refusal: string;
}): BearerRule<Caller> {
  const requireViewer = createMiddleware<EnvironmentWith<Caller>>(
    async (context, next) => {
      const viewer = await authenticateRequest(context);
      if (restriction && viewer.kind !== restriction.kind) {
        throw new HttpError(403, 'forbidden', restriction.refusal);
      }
      await consumeRouteQuota(context, viewer);
      context.set('viewer', viewer as Caller);
      await next();
    },
  );
  return { security: [{ bearer: [] }], middleware: [requireViewer] };
}

// Every route spreads exactly one of these into its definition.

export const USERS_ONLY = defineBearerRule<UserViewer>({
  kind: 'user',
  refusal: "A share link doesn't allow this.",
});

export const VISITORS_ONLY = defineBearerRule<VisitorViewer>({
  kind: 'visitor',
  refusal: 'Open a share link first.',
});

export const USERS_AND_VISITORS = defineBearerRule<Viewer>();

/** No bearer token: the route is public, or its URL or body carries the credential. */
export const NO_TOKEN = { security: [] };
