import { and, eq, gt, ne } from 'drizzle-orm';
import type { SetPasswordRequest } from '../../../../domain/schemas/account';
import { HttpError } from '../../platform/http/errors';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import { hashSecret, verifySecret } from '../../platform/secretHash';
import type { Services } from '../../platform/services';
import { createSessionEndedError } from '../access/routeRules';
import type { UserViewer } from '../access/viewer';
import { deleteUserChallenges } from '../auth/challenges';
import { sessions } from '../auth/tables';
import { getUserRow } from '../users/records';
import { users } from '../users/tables';

const RESET_WINDOW_MS = 15 * 60_000;
const PASSWORD_CHANGE_LIMIT: RateLimit = {
  name: 'password-change',
  maxAttempts: 10,
  windowSeconds: 15 * 60,
};

async function hasJustSignedInByMail(
  { db, clock }: Services,
  viewer: UserViewer,
): Promise<boolean> {
  const sessionCount = await db.$count(
    sessions,
    and(
      eq(sessions.id, viewer.sessionId),
      eq(sessions.method, 'email'),
      gt(sessions.createdAt, new Date(clock.now().getTime() - RESET_WINDOW_MS)),
    ),
  );
  return sessionCount > 0;
}

async function assertMayReplacePassword(
  services: Services,
  viewer: UserViewer,
  passwordHash: string,
  currentPassword: string | undefined,
): Promise<void> {
  if (currentPassword === undefined) {
    if (!(await hasJustSignedInByMail(services, viewer))) {
      throw new HttpError(
        403,
        'proof_required',
        'Enter your current password, or ask for a new code by email.',
      );
    }
  } else if (!(await verifySecret(passwordHash, currentPassword))) {
    throw new HttpError(
      400,
      'invalid_credentials',
      "That isn't your current password.",
    );
  }
}

/** Also ends the user's other sessions, and their unused sign-in links. */
export async function setPassword(
  services: Services,
  viewer: UserViewer,
  { password, currentPassword }: SetPasswordRequest,
): Promise<void> {
  const { db } = services;
  // A reset counts per session, so that another session's wrong guesses cannot block it.
  await consumeAttempt(
    db,
    PASSWORD_CHANGE_LIMIT,
    currentPassword === undefined ? viewer.sessionId : viewer.userId,
  );
  const user = await getUserRow(db, viewer.userId);
  if (user.passwordHash) {
    await assertMayReplacePassword(
      services,
      viewer,
      user.passwordHash,
      currentPassword,
    );
  }
  const passwordHash = await hashSecret(password);
  await db.transaction(async tx => {
    await deleteUserChallenges(tx, user.id);
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    // Checked under the row's lock, since a concurrent change may have ended this session.
    if ((await tx.$count(sessions, eq(sessions.id, viewer.sessionId))) === 0) {
      throw createSessionEndedError();
    }
    await tx
      .delete(sessions)
      .where(
        and(eq(sessions.userId, user.id), ne(sessions.id, viewer.sessionId)),
      );
  });
}
