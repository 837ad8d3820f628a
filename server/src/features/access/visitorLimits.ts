import type { Context } from 'hono';
import {
  getClientAddress,
  type HttpEnvironment,
} from '../../platform/http/router';
import { consumeAttempt } from '../../platform/rateLimit';
import { getAuthorId } from './authors';
import type { Viewer } from './viewer';

const WINDOW_SECONDS = 3600;

/**
 * For each share. Anyone can open further visits, so the client's address has a limit too. Both
 * are below the share's own limits, so that one visitor cannot exhaust those.
 */
export const HOURLY_VISITOR_LIMITS = {
  comments: { perVisitor: 500, perClient: 750 },
  attachments: { perVisitor: 50, perClient: 75 },
  decisions: { perVisitor: 2000, perClient: 6000 },
};

/** For each share and process. */
export const VISITOR_SOCKET_LIMITS = { perVisitor: 20, perClient: 500 };

/** Throws 429 past a limit. Does nothing for a viewer who is no visitor. */
export async function consumeVisitorQuota<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  viewer: Viewer,
  resource: keyof typeof HOURLY_VISITOR_LIMITS,
  count = 1,
): Promise<void> {
  if (!viewer.share) {
    return;
  }
  const { perVisitor, perClient } = HOURLY_VISITOR_LIMITS[resource];
  // In this order, a visitor's refused requests cost the others at their address nothing.
  for (const [scope, maxAttempts, subject] of [
    ['visitor', perVisitor, getAuthorId(viewer)],
    ['client', perClient, getClientAddress(context)],
  ] as const) {
    await consumeAttempt(
      context.get('services').db,
      {
        name: `per-${scope}-${resource}`,
        maxAttempts,
        windowSeconds: WINDOW_SECONDS,
      },
      `${viewer.share.id} ${subject}`,
      count,
    );
  }
}
