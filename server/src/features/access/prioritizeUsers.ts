import { setImmediate } from 'node:timers/promises';
import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { HttpEnvironment } from '../../platform/http/router';

// An access token is a JWT. A visit token has two parts.
const ACCESS_TOKEN_PART_COUNT = 3;

let lastAdmission = Promise.resolve();

/** It verifies nothing: a forged credential is only refused sooner. */
function claimsUserCredential({ req }: Context<HttpEnvironment>): boolean {
  return (
    req.path.startsWith('/media/user_') ||
    req.header('Authorization')?.split('.').length === ACCESS_TOKEN_PART_COUNT
  );
}

/**
 * Starts users' requests at once, and all others at one per turn of the event loop. A crowd of
 * guests then waits here, not ahead of a user's queries.
 */
export const prioritizeUsers = createMiddleware<HttpEnvironment>(
  async (context, next) => {
    if (!claimsUserCredential(context)) {
      lastAdmission = lastAdmission.then(() => setImmediate());
      await lastAdmission;
    }
    await next();
  },
);
