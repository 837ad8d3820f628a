import { createMiddleware } from 'hono/factory';
import { HttpError } from '../../platform/http/errors';
import type { HttpEnvironment } from '../../platform/http/router';
import type { Services } from '../../platform/services';
import { findViewerByToken } from './tokens';
import type { UserViewer, Viewer, VisitorViewer } from './viewer';

type EnvironmentWith<Caller> = HttpEnvironment & {
  Variables: { viewer: Caller };
};

export function createSessionEndedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

export async function authenticateRequest(
  services: Services,
  authorization: string | undefined,
): Promise<Viewer> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  const viewer = token && (await findViewerByToken(services, token));
  if (!viewer) {
    throw createSessionEndedError();
  }
  return viewer;
}

const requireViewer = createMiddleware<EnvironmentWith<Viewer>>(
  async (context, next) => {
    const header = context.req.header('Authorization');
    context.set(
      'viewer',
      await authenticateRequest(context.var.services, header),
    );
    await next();
  },
);

const requireUser = createMiddleware<EnvironmentWith<UserViewer>>(
  async (context, next) => {
    const header = context.req.header('Authorization');
    const viewer = await authenticateRequest(context.var.services, header);
    if (viewer.kind !== 'user') {
      throw new HttpError(403, 'forbidden', "A share link doesn't allow this.");
    }
    context.set('viewer', viewer);
    await next();
  },
);

const requireVisitor = createMiddleware<EnvironmentWith<VisitorViewer>>(
  async (context, next) => {
    const header = context.req.header('Authorization');
    const viewer = await authenticateRequest(context.var.services, header);
    if (viewer.kind !== 'visitor') {
      throw new HttpError(403, 'forbidden', 'Open a share link first.');
    }
    context.set('viewer', viewer);
    await next();
  },
);

const BEARER_SECURITY = [{ bearer: [] }];

// Every route spreads exactly one of these into its definition.

export const USERS_ONLY = {
  security: BEARER_SECURITY,
  middleware: [requireUser] as [typeof requireUser],
};

export const VISITORS_ONLY = {
  security: BEARER_SECURITY,
  middleware: [requireVisitor] as [typeof requireVisitor],
};

export const USERS_AND_VISITORS = {
  security: BEARER_SECURITY,
  middleware: [requireViewer] as [typeof requireViewer],
};

/** No bearer token: the route is public, or its URL or body carries the credential. */
export const NO_TOKEN = { security: [] };
