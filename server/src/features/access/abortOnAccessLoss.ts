import { finished } from 'node:stream';
import type { Context } from 'hono';
import { HttpError } from '../../platform/http/errors';
import type { HttpEnvironment } from '../../platform/http/router';
import { checkCachedAccess, type LoadCached } from './accessCache';
import { findViewer } from './tokens';
import { getCredential, type Viewer } from './viewer';

const CHECK_INTERVAL_MS = 2000;

/** Refuses with a falsy result or a 4xx error. */
type CheckAccess = (viewer: Viewer, loadCached: LoadCached) => Promise<unknown>;

/**
 * Closes the connection if, before the response ends, the session or visit of `viewer` ends or
 * `checkAccess` refuses. A response that takes less than CHECK_INTERVAL_MS runs no check.
 */
export function abortOnAccessLoss<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  viewer: Viewer,
  checkAccess: CheckAccess,
): void {
  const services = context.get('services');
  const response = context.env.outgoing;
  const credential = getCredential(viewer);

  const isRefused = async (): Promise<boolean> => {
    try {
      return !(await checkCachedAccess(services, async loadCached => {
        const currentViewer = await loadCached(`viewer ${credential.id}`, () =>
          findViewer(services, credential),
        );
        return (
          (currentViewer && (await checkAccess(currentViewer, loadCached))) ||
          null
        );
      }));
    } catch (error) {
      if (error instanceof HttpError && error.status < 500) {
        return true;
      }
      // A database outage must not end every download, and nothing is revoked during one.
      services.logger.warn(
        { err: error },
        'Access check of a running response failed',
      );
      return false;
    }
  };

  const timer = setTimeout(async () => {
    if (await isRefused()) {
      response.destroy();
    } else {
      // Does nothing once the timer is cleared.
      timer.refresh();
    }
  }, CHECK_INTERVAL_MS);
  finished(response, () => clearTimeout(timer));
}
