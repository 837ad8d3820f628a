import type { Context } from 'hono';
import { routePath } from 'hono/route';
import {
  getClientAddress,
  type HttpEnvironment,
} from '../../platform/http/router';
import {
  consumeCounters,
  isRateLimitError,
  type AttemptCounter,
} from '../../platform/rateLimit';
import { getAuthorId } from './authors';
import type { Viewer, VisitorViewer } from './viewer';

const WINDOW_SECONDS = 3600;

type VisitorResource =
  'comments' | 'attachments' | 'decisions' | 'uploads' | 'writes';

/** For each share. */
interface Allowance {
  perVisitor: number;
  perClient: number;
  perShare?: number;
}

/**
 * A visitor first uses their `reserved` count, and then the allowance that they share with others.
 * Anyone can open further visits, so the client's address has limits too.
 */
export const HOURLY_VISITOR_LIMITS: Record<
  VisitorResource,
  Allowance & { reserved: number }
> = {
  comments: { reserved: 100, perVisitor: 400, perClient: 750, perShare: 1000 },
  attachments: { reserved: 10, perVisitor: 40, perClient: 75, perShare: 100 },
  decisions: { reserved: 200, perVisitor: 2000, perClient: 6000 },
  uploads: { reserved: 200, perVisitor: 2000, perClient: 6000 },
  writes: { reserved: 200, perVisitor: 2000, perClient: 6000 },
};

// How many visitors can use their whole reserved count in one hour.
export const RESERVATIONS_PER_CLIENT = 30;
const RESERVATIONS_PER_SHARE = 100;

/** A writing route that is not listed counts as `writes`. Null is for one whose repetition stores nothing more. */
const ROUTE_RESOURCES: Record<string, VisitorResource | null> = {
  'POST /assets/:id/comments': 'comments',
  'PUT /assets/:id/attachments/:key': 'attachments',
  'PATCH /assets/:id': 'decisions',
  'POST /projects/:id/field-edits': 'decisions',
  'POST /projects/:id/decisions/withdraw': 'decisions',
  'POST /uploads': 'uploads',
  'PUT /uploads/:id/chunks/:n': null,
  'POST /uploads/:id/complete': null,
  'POST /visit/playback': null,
  'PUT /visit/mail': null,
  'DELETE /visit': null,
};

/** For each share and process. */
export const VISITOR_SOCKET_LIMITS = { perVisitor: 20, perClient: 500 };

function listCounters(
  visitor: VisitorViewer,
  clientAddress: string,
  allowanceName: string,
  { perVisitor, perClient, perShare }: Allowance,
): AttemptCounter[] {
  const { share } = visitor;
  const counters: AttemptCounter[] = [];
  for (const [scope, maxAttempts, subject] of [
    ['visitor', perVisitor, getAuthorId(visitor)],
    ['client', perClient, clientAddress],
    ['share', perShare, 'all'],
  ] as const) {
    // An invitee is the same visitor in every visit, so their own limit suffices.
    if (maxAttempts && (scope === 'visitor' || share.visibility === 'public')) {
      const name = `per-${scope}-${allowanceName}`;
      const limit = { name, maxAttempts, windowSeconds: WINDOW_SECONDS };
      counters.push([limit, `${share.id} ${subject}`]);
    }
  }
  return counters;
}

/** Throws 429 past a limit. Does nothing for a viewer who is no visitor. */
export async function consumeVisitorQuota<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  viewer: Viewer,
  resource: VisitorResource,
  count = 1,
): Promise<void> {
  if (viewer.kind !== 'visitor' || count < 1) {
    return;
  }
  const consumeAllowance = (
    name: string,
    allowance: Allowance,
  ): Promise<void> =>
    consumeCounters(
      context.get('services').db,
      listCounters(viewer, getClientAddress(context), name, allowance),
      count,
    );
  const { reserved, ...sharedAllowance } = HOURLY_VISITOR_LIMITS[resource];
  try {
    await consumeAllowance(`reserved-${resource}`, {
      perVisitor: reserved,
      perClient: reserved * RESERVATIONS_PER_CLIENT,
      perShare: reserved * RESERVATIONS_PER_SHARE,
    });
  } catch (error) {
    if (!isRateLimitError(error)) {
      throw error;
    }
    await consumeAllowance(`shared-${resource}`, sharedAllowance);
  }
}

/** Counts a visitor's request unless it only reads. Every bearer rule calls this. */
export async function consumeRouteQuota<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  viewer: Viewer,
): Promise<void> {
  const { method } = context.req;
  if (['GET', 'HEAD'].includes(method)) {
    return;
  }
  const resource = ROUTE_RESOURCES[`${method} ${routePath(context)}`];
  if (resource !== null) {
    await consumeVisitorQuota(context, viewer, resource ?? 'writes');
  }
}
