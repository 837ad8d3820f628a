import type { Hono } from 'hono';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { prioritizeUsers } from './features/access/prioritizeUsers';
import { ROUTERS } from './features/registry';
import { checkProtocol } from './platform/http/checkProtocol';
import { createErrorResponse, HttpError } from './platform/http/errors';
import { limitJsonBody, logRequest } from './platform/http/middleware';
import {
  createRouter,
  type HttpEnvironment,
  type Router,
} from './platform/http/router';
import type { Services } from './platform/services';

// The paths whose GET has a large JSON reply. Media is already compressed, and is served in ranges.
const COMPRESSED_PATHS = [
  '/overview',
  '/projects',
  '/projects/:id/changes',
  '/assets/:id/comments',
  '/shares/*',
  '/workspaces/:id/members',
  '/openapi.json',
];

/** By route, not by Content-Type: an attached file may itself be JSON, and has its own limit. */
function limitJsonRoutes(api: Router, router: Router): void {
  for (const definition of router.openAPIRegistry.definitions) {
    if (
      definition.type === 'route' &&
      definition.route.request?.body?.content['application/json']
    ) {
      const { method, path } = definition.route;
      api.on(method, path.replace(/\{(\w+)\}/g, ':$1'), limitJsonBody);
    }
  }
}

/** `pages` serves everything that is not the API: the built app, or a development server. */
export function createApi(
  services: Services,
  pages?: Hono<HttpEnvironment>,
): Router {
  const api = createRouter();
  api.use(async (context, next) => {
    context.set('services', services);
    context.header('Cache-Control', 'no-store');
    context.header('X-Robots-Tag', 'noindex, nofollow');
    await next();
  });
  api.use(logRequest, secureHeaders(), checkProtocol, prioritizeUsers);
  for (const path of COMPRESSED_PATHS) {
    api.use(
      path,
      except(({ req }) => req.method !== 'GET', compress()),
    );
  }

  for (const router of ROUTERS) {
    limitJsonRoutes(api, router);
    api.route('/', router);
  }
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  api.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Circletake', version: '1' },
  });
  if (pages) {
    api.route('/', pages);
  }

  api.notFound(context =>
    context.json(
      new HttpError(404, 'not_found', 'There is no such route.').toBody(),
      404,
    ),
  );
  api.onError((error, context) =>
    createErrorResponse(context, error, services.logger),
  );
  return api;
}
