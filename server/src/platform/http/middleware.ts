import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { MAX_JSON_BODY_BYTES } from '../../../../domain/limits';
import { HttpError } from './errors';
import type { HttpEnvironment } from './router';

/** Logs the route pattern, never the URL, since paths hold media signatures and share tokens. */
export const logRequest = createMiddleware<HttpEnvironment>(
  async (context, next) => {
    const startMs = performance.now();
    await next();
    context.var.services.logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startMs),
      },
      'request',
    );
  },
);

// `bodyLimit` wraps the body in a web stream, which a declared length makes unnecessary.
export const limitJsonBody = except(
  ({ req }) => Number(req.header('Content-Length')) <= MAX_JSON_BODY_BYTES,
  bodyLimit({
    maxSize: MAX_JSON_BODY_BYTES,
    onError: () => {
      throw new HttpError(413, 'too_large', 'A request can be up to 1 MB.', {
        Connection: 'close',
      });
    },
  }),
);
