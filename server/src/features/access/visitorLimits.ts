import type { Context } from 'hono';
import {
  getClientAddress,
  type HttpEnvironment,
} from '../../platform/http/router';
import { consumeCounters, type AttemptCounter } from '../../platform/rateLimit';
import { getAuthorId } from './authors';
import type { Viewer } from './viewer';

const WINDOW_SECONDS = 3600;

type VisitorResource = 'comments' | 'attachments' | 'decisions';

interface VisitorLimits {
  perVisitor: number;
  perClient: number;
  perShare?: number;
}

/**
 * For each share. Anyone can open further visits, so the client's address has a limit too. Both
 * are below `perShare`, so that one visitor cannot exhaust that.
 */
export const HOURLY_VISITOR_LIMITS: Record<VisitorResource, VisitorLimits> = {
  comments: { perVisitor: 500, perClient: 750, perShare: 1000 },
  attachments: { perVisitor: 50, perClient: 75, perShare: 100 },
  decisions: { perVisitor: 2000, perClient: 6000 },
};

/** For each share and process. */
export const VISITOR_SOCKET_LIMITS = { perVisitor: 20, perClient: 500 };

/** Throws 429 past a limit. Does nothing for a viewer who is no visitor. */
export async function consumeVisitorQuota<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  viewer: Viewer,
  resource: VisitorResource,
  count = 1,
): Promise<void> {
  if (!viewer.share) {
    return;
  }
  const { perVisitor, perClient, perShare } = HOURLY_VISITOR_LIMITS[resource];
  const counters: AttemptCounter[] = [];
  for (const [scope, maxAttempts, subject] of [
    ['visitor', perVisitor, getAuthorId(viewer)],
    ['client', perClient, getClientAddress(context)],
    ['share', perShare, 'all'],
  ] as const) {
    if (maxAttempts !== undefined) {
      const name = `per-${scope}-${resource}`;
      const limit = { name, maxAttempts, windowSeconds: WINDOW_SECONDS };
      counters.push([limit, `${viewer.share.id} ${subject}`]);
    }
  }
  await consumeCounters(context.get('services').db, counters, count);
}
