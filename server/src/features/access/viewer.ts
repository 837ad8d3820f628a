import {
  and,
  eq,
  isNotNull,
  isNull,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import {
  definePreparedQuery,
  matchAnyId,
  type Executor,
} from '../../platform/database';
import { sessions } from '../auth/tables';
import { shares, shareVisits, type ShareRow } from '../shares/tables';
import { users } from '../users/tables';
import { matchLiveShares } from './shareState';

export interface UserViewer {
  kind: 'user';
  userId: string;
  sessionId: string;
  share: null;
}

export interface VisitorViewer {
  kind: 'visitor';
  visitId: string;
  /** Null for a guest. */
  userId: string | null;
  guestName: string | null;
  guestEmail: string | null;
  primaryVisitId: string | null;
  share: ShareRow;
}

/** Who is asking: a signed-in user, or the recipient of one share. */
export type Viewer = UserViewer | VisitorViewer;

/** What a token or media URL names: a session or a share visit. */
export interface Credential {
  kind: Viewer['kind'];
  id: string;
}

export function isUserViewer(viewer: Viewer): viewer is UserViewer {
  return viewer.kind === 'user';
}

export function getCredential(viewer: Viewer): Credential {
  const id = viewer.kind === 'user' ? viewer.sessionId : viewer.visitId;
  return { kind: viewer.kind, id };
}

const getSessionsQuery = definePreparedQuery(executor =>
  executor
    .select({ sessionId: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(matchAnyId(sessions.id, sql.placeholder('sessionIds')))
    .prepare('find_sessions'),
);

async function findUserViewers(
  executor: Executor,
  sessionIds: string[],
): Promise<UserViewer[]> {
  if (sessionIds.length === 0) {
    return [];
  }
  const rows = await getSessionsQuery(executor).execute({ sessionIds });
  return rows.map(row => ({ kind: 'user', share: null, ...row }));
}

/** The visits that their share's gate admits at `now`. The query must join `shares` and `users`. */
export function matchAdmittedVisits(now: Date | Placeholder): SQL | undefined {
  return and(
    eq(shareVisits.gateVersion, shares.gateVersion),
    matchLiveShares(now),
    or(
      eq(shares.visibility, 'public'),
      sql`${users.email} = any(${shares.invitees})`,
    ),
  );
}

const getVisitsQuery = definePreparedQuery(executor =>
  executor
    .select({
      visitId: shareVisits.id,
      userId: shareVisits.userId,
      guestName: shareVisits.guestName,
      guestEmail: shareVisits.guestEmail,
      primaryVisitId: shareVisits.primaryVisitId,
      share: shares,
    })
    .from(shareVisits)
    .innerJoin(shares, eq(shares.id, shareVisits.shareId))
    .leftJoin(users, eq(users.id, shareVisits.userId))
    .where(
      and(
        matchAnyId(shareVisits.id, sql.placeholder('visitIds')),
        matchAdmittedVisits(sql.placeholder('now')),
        or(isNull(shareVisits.userId), isNotNull(shareVisits.sessionId)),
      ),
    )
    .prepare('find_visits'),
);

async function findVisitorViewers(
  executor: Executor,
  visitIds: string[],
  now: Date,
): Promise<VisitorViewer[]> {
  if (visitIds.length === 0) {
    return [];
  }
  const rows = await getVisitsQuery(executor).execute({ visitIds, now });
  return rows.map(row => ({ kind: 'visitor', ...row }));
}

/** Resolves credentials to viewers, omitting ended sessions and visits. */
export async function findViewers(
  executor: Executor,
  credentials: Credential[],
  now: Date,
): Promise<Viewer[]> {
  const listIds = (kind: Credential['kind']): string[] =>
    credentials.filter(entry => entry.kind === kind).map(entry => entry.id);
  return [
    ...(await findUserViewers(executor, listIds('user'))),
    ...(await findVisitorViewers(executor, listIds('visitor'), now)),
  ];
}
