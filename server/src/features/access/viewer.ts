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
import { apiKeys } from '../apiKeys/tables';
import { sessions } from '../auth/tables';
import { shares, shareVisits, type ShareRow } from '../shares/tables';
import { users } from '../users/tables';
import { members } from '../workspaces/tables';
import type { ApiKeyScope } from './apiKeyScope';
import { matchLiveShares } from './shareState';

export interface UserViewer {
  kind: 'user';
  userId: string;
  /** For an API key, the key's id, which matches no session. */
  sessionId: string;
  /** Set when the user acts through an API key. */
  apiKey?: ApiKeyScope;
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

/** Who is asking: a signed-in user or their API key, or the recipient of one share. */
export type Viewer = UserViewer | VisitorViewer;

/** What a token or media URL names: a session, a share visit or an API key. */
export interface Credential {
  kind: Viewer['kind'] | 'key';
  id: string;
}

export function isUserViewer(viewer: Viewer): viewer is UserViewer {
  return viewer.kind === 'user';
}

export function getCredential(viewer: Viewer): Credential {
  if (viewer.kind === 'user' && viewer.apiKey) {
    return { kind: 'key', id: viewer.apiKey.id };
  }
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

async function findKeyViewers(
  executor: Executor,
  keyIds: string[],
): Promise<UserViewer[]> {
  if (keyIds.length === 0) {
    return [];
  }
  const { id, projectId, readOnly } = apiKeys;
  const rows = await executor
    .select({
      userId: users.id,
      sessionId: id,
      apiKey: { id, projectId, readOnly, workspaceId: members.workspaceId },
    })
    .from(apiKeys)
    .innerJoin(members, eq(members.id, apiKeys.memberId))
    .innerJoin(users, eq(users.id, members.userId))
    .where(matchAnyId(id, keyIds));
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

/** Resolves credentials to viewers, omitting ended sessions, visits and keys. */
export async function findViewers(
  executor: Executor,
  credentials: Credential[],
  now: Date,
): Promise<Viewer[]> {
  const listIds = (kind: Credential['kind']): string[] =>
    credentials.filter(entry => entry.kind === kind).map(entry => entry.id);
  return [
    ...(await findUserViewers(executor, listIds('user'))),
    ...(await findKeyViewers(executor, listIds('key'))),
    ...(await findVisitorViewers(executor, listIds('visitor'), now)),
  ];
}
