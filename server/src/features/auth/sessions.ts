import { randomBytes } from 'node:crypto';
import { eq, or } from 'drizzle-orm';
import type { Session } from '../../../../domain/schemas/auth';
import { getOnlyRow, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { computeSignature, hashToken } from '../../platform/signing';
import { createSessionEndedError } from '../access/routeRules';
import { createAccessToken, createMediaGrant } from '../access/tokens';
import type { UserViewer } from '../access/viewer';
import type { UserRow } from '../users/tables';
import { deleteUserChallenges } from './challenges';
import { sessions, type SessionRow } from './tables';
import { getUserRow, toUserRecord } from '../users/records';

async function buildSessionReply(
  services: Services,
  sessionId: string,
  refreshToken: string,
  user: UserRow,
): Promise<Session> {
  return {
    accessToken: await createAccessToken(services, sessionId),
    refreshToken,
    mediaGrant: createMediaGrant(services, { kind: 'user', id: sessionId }),
    user: toUserRecord(services, user),
  };
}

export async function startSession(
  services: Services,
  executor: Executor,
  user: UserRow,
  method: SessionRow['method'],
): Promise<Session> {
  const { SIGNIN_ONLY } = services.settings;
  if (SIGNIN_ONLY && !SIGNIN_ONLY.includes(user.email)) {
    throw new HttpError(
      403,
      'sign_in_paused',
      'Sign-in is paused while an admin checks this server. Try again later.',
    );
  }
  const refreshToken = randomBytes(32).toString('base64url');
  const rows = await executor
    .insert(sessions)
    .values({
      userId: user.id,
      method,
      refreshTokenHash: hashToken(refreshToken),
      createdAt: services.clock.now(),
    })
    .returning();
  return buildSessionReply(services, getOnlyRow(rows).id, refreshToken, user);
}

/**
 * Rotates the refresh token. The successor derives from the presented token and SECRET, so a retry
 * after a lost reply, or a second tab, receives the same successor until that one is used.
 */
export async function refreshSession(
  services: Services,
  refreshToken: string,
): Promise<Session> {
  const { db, settings } = services;
  const presentedHash = hashToken(refreshToken);
  const nextToken = computeSignature(
    settings.SECRET,
    'refresh-token',
    refreshToken,
  ).toString('base64url');
  const [session] = await db
    .update(sessions)
    .set({
      refreshTokenHash: hashToken(nextToken),
      previousRefreshTokenHash: presentedHash,
    })
    .where(
      or(
        eq(sessions.refreshTokenHash, presentedHash),
        eq(sessions.previousRefreshTokenHash, presentedHash),
      ),
    )
    .returning();
  if (!session) {
    throw createSessionEndedError();
  }
  const user = await getUserRow(db, session.userId);
  return buildSessionReply(services, session.id, nextToken, user);
}

export async function endSession(
  { db }: Services,
  viewer: UserViewer,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, viewer.sessionId));
}

export async function endAllSessions(
  { db }: Services,
  viewer: UserViewer,
): Promise<void> {
  await db.transaction(async tx => {
    await deleteUserChallenges(tx, viewer.userId);
    await tx.delete(sessions).where(eq(sessions.userId, viewer.userId));
  });
}
